import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { createPadding, fitCamera, snapCamera } from "../../domain/Map/camera";
import { projectPosition } from "../../domain/Map/projection";
import { getTrackCorners } from "../../domain/Map/trackGeometry";
import { EMPTY_TRACK } from "../../domain/Track/buildTrack";
import { useLayoutSize } from "../../hooks/Common/useLayoutSize";
import type { Size } from "../../types/map";
import type { Coordinates } from "../../types/position";
import type { TrackDay } from "../../types/track";
import { MapDrawing } from "./MapDrawing";
import { MapMarker, MARKER_BOX, type MapMarkerProps } from "./MapMarker";

export interface ExcerptMarker extends MapMarkerProps {
  position: Coordinates;
}

interface MapExcerptProps {
  /** The accessible name. Without it the map is decorative. */
  label?: string;
  trackDays?: readonly TrackDay[];
  markers?: readonly ExcerptMarker[];
  /** The positions to fit; by default the track and the markers. */
  focus?: readonly Coordinates[];
  /** The width shown around a single position. */
  minWidthKm?: number;
  /** Gives the map its size. */
  style: StyleProp<ViewStyle>;
}

const PADDING_RATIO = 0.16;

/** A map without gestures. */
export function MapExcerpt({
  label,
  trackDays = EMPTY_TRACK.days,
  markers = [],
  focus,
  minWidthKm = 40,
  style,
}: MapExcerptProps) {
  const { map } = useTheme();
  const { size, onLayout } = useLayoutSize();

  function renderMap(mapSize: Size) {
    const positions = focus ?? [...getTrackCorners(trackDays), ...markers.map(({ position }) => position)];
    const padding = createPadding(Math.min(mapSize.width, mapSize.height) * PADDING_RATIO);
    const viewport = { ...snapCamera(fitCamera(positions, mapSize, { padding, minWidthKm })), ...mapSize };
    return (
      <>
        <MapDrawing {...viewport} trackDays={trackDays} />
        {markers.map(({ position, ...markerProps }, index) => {
          const { x, y } = projectPosition(viewport, position);
          return (
            <View key={index} style={[styles.marker, { left: x + MARKER_BOX.x, top: y + MARKER_BOX.y }]}>
              <MapMarker {...markerProps} />
            </View>
          );
        })}
      </>
    );
  }

  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: map.sea }, style]}
    >
      <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
        {size && renderMap(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", pointerEvents: "none" },
  marker: { position: "absolute" },
});
