import { MAP_NOTICE } from "../../constants/messages";
import type { CoastlineLevel } from "../../types/coastline";
import type { MapColors, MapSite, ScreenPoint, Size } from "../../types/map";
import type { Coordinates } from "../../types/position";
import type { Units } from "../../types/settings";
import type { TrackDay } from "../../types/track";
import { escapeXml } from "../../utils/escapeXml";
import { buildMapLayers } from "./buildMapLayers";
import { buildMapScene } from "./buildMapScene";
import { buildScaleBar } from "./buildScaleBar";
import { createPadding, fitCamera } from "./camera";
import { getTextOrigin, LABEL_FONT_SIZE, layOutSites, type SiteLayout } from "./layOutSites";
import { projectPosition } from "./projection";
import { PATH_UNITS_PER_PIXEL } from "./svgPath";
import { getTrackCorners } from "./trackGeometry";

const FOOTER_HEIGHT = 30;
const FIT_OPTIONS = { padding: createPadding(FOOTER_HEIGHT + 8), minWidthKm: 60 };

export interface RouteSvgOptions extends Size {
  coastlineLevels: readonly CoastlineLevel[];
  trackDays: readonly TrackDay[];
  sites: readonly MapSite[];
  /** The positions to fit; by default the track and `sites`. */
  focus?: readonly Coordinates[];
  colors: MapColors;
  units: Units;
}

function renderElement(name: string, attributes: object, content = ""): string {
  const attributeTexts = Object.entries(attributes).map(
    ([key, value]) => `${key.replace(/[A-Z]/g, "-$&").toLowerCase()}="${value}"`,
  );
  return `<${name} ${attributeTexts.join(" ")}>${content}</${name}>`;
}

function renderLabel(text: string, origin: ScreenPoint, textAnchor: string, colors: MapColors): string {
  const outline = { stroke: colors.labelOutline, strokeWidth: 3, paintOrder: "stroke" };
  return renderElement("text", { ...origin, textAnchor, fill: colors.label, ...outline }, escapeXml(text));
}

function renderSiteMarker({ x, y }: ScreenPoint, colors: MapColors): string {
  return renderElement("circle", {
    cx: x,
    cy: y,
    r: 5,
    fill: colors.site,
    stroke: colors.labelOutline,
    strokeWidth: 2,
  });
}

function renderSiteLabel({ point, label }: SiteLayout, colors: MapColors): string {
  if (!label) return "";
  const text = renderLabel(label.text, getTextOrigin(label), label.textAnchor, colors);
  return renderElement("g", { transform: `translate(${point.x} ${point.y})`, fontWeight: 600 }, text);
}

/** Returns how many times closer a map of `sites` alone is than one that also fits the track. */
export function getSiteMagnification(
  size: Size,
  trackDays: readonly TrackDay[],
  sites: readonly MapSite[],
): number {
  const getZoom = (positions: readonly Coordinates[]) => fitCamera(positions, size, FIT_OPTIONS).zoom;
  return sites.length === 0 ? 1 : 2 ** (getZoom(sites) - getZoom([...getTrackCorners(trackDays), ...sites]));
}

/** Returns a standalone SVG document that fits the track and `sites`, with a scale bar and the map's credit. */
export function renderRouteSvg(options: RouteSvgOptions): string {
  const { width, height, coastlineLevels, trackDays, sites, colors, units } = options;
  const camera = fitCamera(options.focus ?? [...getTrackCorners(trackDays), ...sites], options, FIT_OPTIONS);
  const viewport = { ...camera, width, height };
  const scene = buildMapScene(viewport, coastlineLevels, trackDays);
  const layers = buildMapLayers(scene, { colors });
  // The id becomes a class, because one document can embed several maps.
  const paths = layers.map(({ id, ...attributes }) => renderElement("path", { class: id, ...attributes }));
  const footerBox = { x: 0, y: height - FOOTER_HEIGHT, width, height: FOOTER_HEIGHT };
  const scaleBar = buildScaleBar(camera, units);
  const credit = renderLabel(MAP_NOTICE, { x: width - 10, y: height - 10 }, "end", colors);

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}"`,
    ` font-family="Inter, sans-serif" font-size="${LABEL_FONT_SIZE}" stroke-linecap="round" stroke-linejoin="round">`,
    renderElement("rect", { width, height, fill: colors.sea }),
    renderElement("g", { transform: `scale(${1 / PATH_UNITS_PER_PIXEL})` }, paths.join("")),
    // A printed map cannot be zoomed, so a site keeps its marker even where its label has no room.
    ...sites.map((site) => renderSiteMarker(projectPosition(viewport, site), colors)),
    ...layOutSites(sites, viewport, LABEL_FONT_SIZE, [footerBox]).map((layout) =>
      renderSiteLabel(layout, colors),
    ),
    renderElement("rect", { x: 10, y: height - 11, width: scaleBar.width, height: 2, fill: colors.label }),
    renderLabel(scaleBar.label, { x: 10, y: height - 16 }, "start", colors),
    renderElement("g", { fontSize: 9 }, credit),
    "</svg>",
  ].join("");
}
