import type { MapSite, Rectangle, ScreenPoint, Size, Viewport } from "../../types/map";
import { createSquare, moveBox, overlapsAnyBox } from "./boxes";
import { containsPoint, projectPosition } from "./projection";

export const LABEL_FONT_SIZE = 11.5;

const MARKER_SIZE = 18;
/** No other marker may lie in a square of this size around a marker, so no touch target covers another's centre. */
const MARKER_CLEARANCE = 32;
/** Distances from a marker's centre to its label. The second clears the ship when it lies at the site. */
const LABEL_GAPS = [11, 18];
const MAX_LABEL_LENGTH = 26;
/** Slightly above Inter's mean advance at label weights, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
const LINE_HEIGHT_RATIO = 1.5;
const BASELINE_RATIO = 0.73;
const OUTLINE_MARGIN = 2;

export interface SiteLabel {
  text: string;
  /** Relative to the marker's centre. */
  box: Rectangle;
  textAnchor: "start" | "middle" | "end";
}

export interface SiteLayout {
  site: MapSite;
  point: ScreenPoint;
  label?: SiteLabel;
}

export function estimateLabelSize(text: string, fontSize: number): Size {
  return {
    width: Math.ceil((text.length + 1) * fontSize * CHARACTER_WIDTH_RATIO),
    height: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
  };
}

/** Returns the `x` and `y` of an SVG text element that fills the label's box. */
export function getTextOrigin({ box, textAnchor }: Omit<SiteLabel, "text">): ScreenPoint {
  const anchorOffsets = { start: OUTLINE_MARGIN, middle: box.width / 2, end: box.width - OUTLINE_MARGIN };
  return { x: box.x + anchorOffsets[textAnchor], y: box.y + box.height * BASELINE_RATIO };
}

function listLabelCandidates(name: string, fontSize: number): SiteLabel[] {
  const characters = [...name];
  const text =
    characters.length > MAX_LABEL_LENGTH ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join("")}…` : name;
  const { width, height } = estimateLabelSize(text, fontSize);
  return LABEL_GAPS.flatMap((gap): SiteLabel[] => [
    { text, textAnchor: "start", box: { width, height, x: gap, y: -height / 2 } },
    { text, textAnchor: "end", box: { width, height, x: -gap - width, y: -height / 2 } },
    { text, textAnchor: "middle", box: { width, height, x: -width / 2, y: gap } },
    { text, textAnchor: "middle", box: { width, height, x: -width / 2, y: -gap - height } },
  ]);
}

function containsBox(size: Size, box: Rectangle): boolean {
  return containsPoint(size, box) && containsPoint(size, { x: box.x + box.width, y: box.y + box.height });
}

/** Returns the screen area of a site's marker and label. */
export function getSiteBoxes({ point, label }: SiteLayout): Rectangle[] {
  const markerBox = createSquare(point, MARKER_SIZE);
  return label ? [markerBox, moveBox(label.box, point)] : [markerBox];
}

/**
 * Chooses the sites to draw and a side for each label. A site that would overlap an earlier one of `sites`, or
 * its label, is omitted. A label also avoids `obstacles`, and is omitted if no side is free.
 */
export function layOutSites(
  sites: readonly MapSite[],
  viewport: Viewport,
  fontSize: number,
  obstacles: readonly Rectangle[] = [],
): SiteLayout[] {
  const layouts: SiteLayout[] = [];
  const siteBoxes: Rectangle[] = [];
  const isBoxFree = (box: Rectangle) =>
    containsBox(viewport, box) && !overlapsAnyBox(box, siteBoxes) && !overlapsAnyBox(box, obstacles);

  for (const site of sites) {
    const point = projectPosition(viewport, site);
    if (!containsPoint(viewport, point)) continue;
    if (overlapsAnyBox(createSquare(point, MARKER_CLEARANCE), siteBoxes)) continue;
    const label = listLabelCandidates(site.name, fontSize).find(({ box }) => isBoxFree(moveBox(box, point)));
    layouts.push({ site, point, label });
    siteBoxes.push(...getSiteBoxes({ site, point, label }));
  }
  return layouts;
}
