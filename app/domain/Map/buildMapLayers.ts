import type { MapColors } from "../../types/map";
import type { MapScene } from "./buildMapScene";
import { PATH_UNITS_PER_PIXEL } from "./svgPath";

const STROKE_WIDTHS = { coastalHalo: 7, coastline: 0.75, graticule: 0.75, trackCasing: 6, track: 3 };
const BOLD_STROKE_WIDTHS = { coastalHalo: 0, coastline: 1.25, graticule: 0.75, trackCasing: 9, track: 4.5 };

/** The attributes of one SVG path. All layers have round caps and joins. */
export interface MapLayer {
  id: string;
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

interface LayerOptions {
  colors: MapColors;
  isBold?: boolean;
}

/** Returns the paths of `scene` in drawing order, for the screen and for exported documents alike. */
export function buildMapLayers(scene: MapScene, { colors, isBold }: LayerOptions): MapLayer[] {
  const widths = isBold ? BOLD_STROKE_WIDTHS : STROKE_WIDTHS;
  const buildStroke = (id: keyof typeof widths, d: string) => ({
    id,
    d,
    fill: "none",
    stroke: colors[id],
    strokeWidth: widths[id] * PATH_UNITS_PER_PIXEL,
  });
  const track = buildStroke("track", scene.recordedPath);
  const dashWidth = track.strokeWidth * 0.75;

  const layers: MapLayer[] = [
    buildStroke("coastalHalo", scene.coastPath),
    { id: "land", d: scene.landPath, fill: colors.land },
    buildStroke("coastline", scene.coastPath),
    buildStroke("graticule", scene.graticulePath),
    buildStroke("trackCasing", scene.recordedPath),
    {
      ...track,
      id: "estimatedTrack",
      d: scene.estimatedPath,
      strokeWidth: dashWidth,
      strokeDasharray: `${dashWidth} ${dashWidth * 2.5}`,
    },
    track,
  ];
  return layers.filter(({ d, strokeWidth }) => d !== "" && strokeWidth !== 0);
}
