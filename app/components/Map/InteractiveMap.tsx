import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { SightingPin } from "../../domain/Map/createPinIndex";
import { useLayoutSize } from "../../hooks/Common/useLayoutSize";
import { useMapContent } from "../../hooks/Map/useMapContent";
import { useMapViewport } from "../../hooks/Map/useMapViewport";
import { useOverlayLayout } from "../../hooks/Map/useOverlayLayout";
import type { MapSelection, Size } from "../../types/map";
import type { Sighting } from "../../types/sighting";
import { SightingListModal } from "../Sightings/SightingListModal";
import { LocationBanner } from "../Tracking/LocationBanner";
import { MapControls } from "./MapControls";
import { MapLayersModal } from "./MapLayersModal";
import { MapOverlays } from "./MapOverlays";
import { MapPanel } from "./MapPanel";
import { MovingDrawing } from "./MovingDrawing";
import { SelectionCard } from "./SelectionCard";
import { ShipFollower } from "./ShipFollower";
import { TrackingCard } from "./TrackingCard";

interface InteractiveMapProps {
  size: Size;
  initialSelection?: MapSelection;
}

/** Used until the panel has been measured. */
const ESTIMATED_PANEL_HEIGHT = 130;

export const InteractiveMap = memo(function InteractiveMap({
  size,
  initialSelection = {},
}: InteractiveMapProps) {
  const [selection, setSelection] = useState(initialSelection);
  const [visibility, setVisibility] = useState({ sightings: true, sites: true });
  const [isLayersModalOpen, setIsLayersModalOpen] = useState(false);
  const [listedSightings, setListedSightings] = useState<Sighting[] | null>(null);
  const controls = useLayoutSize();
  const panel = useLayoutSize();
  const panelHeight = panel.size?.height ?? ESTIMATED_PANEL_HEIGHT;

  const content = useMapContent(selection);
  const { selectedSighting, selectedSite, getVoyagePositions } = content;
  const selectedPosition = selectedSighting ?? selectedSite;
  const map = useMapViewport({ size, panelHeight, selectedPosition, getVoyagePositions });
  const { liveCamera, drawnCamera } = map.camera;
  const { layout, pinIndex } = useOverlayLayout(map.viewport, content, {
    visibility,
    panelHeight,
    controlsSize: controls.size,
  });

  function openPin(pin: SightingPin) {
    const expansionZoom = pinIndex.getExpansionZoom(pin, size);
    if (expansionZoom !== null) map.centerPosition(pin, expansionZoom);
    else if (pin.sightingCount > 1) setListedSightings(pinIndex.getSightings(pin));
    else setSelection({ sightingId: pin.coverSighting.id });
  }

  return (
    <>
      <GestureDetector gesture={map.gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <MovingDrawing
            key={JSON.stringify(drawnCamera)}
            viewport={map.viewport}
            liveCamera={liveCamera}
            trackDays={content.trackDays}
          />
          <MapOverlays
            layout={layout}
            liveCamera={liveCamera}
            mapSize={size}
            selection={selection}
            onSitePress={({ id }) => setSelection({ siteId: id })}
            onPinPress={openPin}
          />
        </View>
      </GestureDetector>
      {map.isFollowing && <ShipFollower camera={map.camera} mapSize={size} padding={map.padding} />}
      <MapControls
        isFollowing={map.isFollowing}
        availableHeight={size.height - panelHeight}
        onToggleFollowing={map.toggleFollowing}
        onFitVoyage={map.fitVoyage}
        onOpenLayers={() => setIsLayersModalOpen(true)}
        onZoom={map.changeZoom}
        onLayout={controls.onLayout}
      />
      <MapPanel camera={drawnCamera} onLayout={panel.onLayout}>
        {selectedPosition ? (
          <SelectionCard
            selectedSighting={selectedSighting}
            selectedSite={selectedSite}
            onClose={() => setSelection({})}
          />
        ) : (
          <>
            <LocationBanner />
            <TrackingCard />
          </>
        )}
      </MapPanel>
      {isLayersModalOpen && (
        <MapLayersModal
          visibility={visibility}
          onChange={setVisibility}
          onClose={() => setIsLayersModalOpen(false)}
        />
      )}
      {listedSightings && (
        <SightingListModal sightings={listedSightings} onClose={() => setListedSightings(null)} />
      )}
    </>
  );
});
