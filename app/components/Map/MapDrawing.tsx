import { memo } from "react";
import Svg, { G, Path } from "react-native-svg";

import { COASTLINE_LEVELS } from "../../content/coastline";
import { useTheme } from "../../contexts/ThemeContext";
import { buildMapLayers } from "../../domain/Map/buildMapLayers";
import { buildMapScene } from "../../domain/Map/buildMapScene";
import { PATH_UNITS_PER_PIXEL } from "../../domain/Map/svgPath";
import type { Viewport } from "../../types/map";
import type { TrackDay } from "../../types/track";

interface MapDrawingProps extends Viewport {
  trackDays: readonly TrackDay[];
}

/** The land and the track of one viewport. The sea is its parent's background. */
export const MapDrawing = memo(function MapDrawing({ trackDays, ...viewport }: MapDrawingProps) {
  const theme = useTheme();
  const { width, height } = viewport;
  const layers = buildMapLayers(buildMapScene(viewport, COASTLINE_LEVELS, trackDays), {
    colors: theme.map,
    isBold: theme.isOutdoor,
  });

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${width * PATH_UNITS_PER_PIXEL} ${height * PATH_UNITS_PER_PIXEL}`}
    >
      <G strokeLinecap="round" strokeLinejoin="round">
        {layers.map(({ id, ...attributes }) => (
          <Path key={id} testID={`map-${id}`} {...attributes} />
        ))}
      </G>
    </Svg>
  );
});
