import type { SharedValue } from "react-native-reanimated";

import type { SightingPin } from "../../domain/Map/createPinIndex";
import { PIN_BOX, type OverlayLayout } from "../../domain/Map/layOutOverlays";
import type { Camera, MapSelection, MapSite, Size } from "../../types/map";
import { Touchable } from "../Common/Touchable";
import { MapAnchor } from "./MapAnchor";
import { MapLabel } from "./MapLabel";
import { MapMarker, MARKER_BOX } from "./MapMarker";
import { ShipMarker } from "./ShipMarker";
import { SightingPinButton } from "./SightingPinButton";

interface MapOverlaysProps {
  layout: OverlayLayout;
  liveCamera: SharedValue<Camera>;
  mapSize: Size;
  selection: MapSelection;
  onSitePress(site: MapSite): void;
  onPinPress(pin: SightingPin): void;
}

/** Labels, sites, the ship and sighting pins, in drawing order. */
export function MapOverlays({
  layout,
  selection,
  onSitePress,
  onPinPress,
  ...anchorProps
}: MapOverlaysProps) {
  const { graticuleLabels, siteLayouts, pins } = layout;

  return (
    <>
      {graticuleLabels.map(({ text, position, box }) => (
        <MapAnchor key={text} {...anchorProps} position={position} box={box}>
          <MapLabel text={text} isMinor />
        </MapAnchor>
      ))}
      {siteLayouts.map(
        ({ site, label }) =>
          label && (
            <MapAnchor key={site.id} {...anchorProps} position={site} box={label.box}>
              <MapLabel text={label.text} textAnchor={label.textAnchor} />
            </MapAnchor>
          ),
      )}
      {siteLayouts.map(({ site }) => (
        <MapAnchor key={site.id} {...anchorProps} position={site} box={MARKER_BOX}>
          <Touchable
            aria-label={`${site.name}, ${site.isVisited ? "visited" : "landing site"}`}
            aria-selected={site.id === selection.siteId}
            haptic="light"
            onPress={() => onSitePress(site)}
          >
            <MapMarker
              kind={site.isVisited ? "visitedSite" : "site"}
              isSelected={site.id === selection.siteId}
            />
          </Touchable>
        </MapAnchor>
      ))}
      <ShipMarker {...anchorProps} />
      {pins.map((pin) => (
        <MapAnchor key={pin.coverSighting.id} {...anchorProps} position={pin} box={PIN_BOX}>
          <SightingPinButton
            pin={pin}
            isSelected={pin.coverSighting.id === selection.sightingId}
            onPress={() => onPinPress(pin)}
          />
        </MapAnchor>
      ))}
    </>
  );
}
