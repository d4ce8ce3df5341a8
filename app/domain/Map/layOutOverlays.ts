import type { MapSite, Rectangle, ScreenPoint, Viewport } from "../../types/map";
import type { Coordinates } from "../../types/position";
import { moveBox, overlapsAnyBox } from "./boxes";
import { buildGraticule } from "./buildGraticule";
import type { PinIndex } from "./createPinIndex";
import { estimateLabelSize, getSiteBoxes, layOutSites } from "./layOutSites";
import { addOverscan, projectPosition } from "./projection";

/** A pin stands above its position, so that it hides neither the ship nor a site. */
export const PIN_BOX: Rectangle = { x: -22, y: -54, width: 44, height: 54 };
/** The pin without its pointer, beside which a label fits. */
const PIN_HEAD_BOX = { ...PIN_BOX, height: 42 };
const EDGE_MARGIN = 4;

interface GraticuleLabel {
  text: string;
  position: Partial<Coordinates>;
  box: Rectangle;
}

interface OverlayContent {
  sites: readonly MapSite[];
  pinIndex: PinIndex;
  fontSize: number;
  /** Parts of the screen that labels must avoid. */
  obstacles: readonly Rectangle[];
}

/** Places everything that is drawn over the land and the track, in order of precedence. */
export function layOutOverlays(viewport: Viewport, { sites, pinIndex, fontSize, obstacles }: OverlayContent) {
  const pins = pinIndex.getPins(addOverscan(viewport));
  const occupiedBoxes = [
    ...obstacles,
    ...pins.map((pin) => moveBox(PIN_HEAD_BOX, projectPosition(viewport, pin))),
  ];
  const siteLayouts = layOutSites(sites, viewport, fontSize, occupiedBoxes);
  occupiedBoxes.push(...siteLayouts.flatMap(getSiteBoxes));
  const graticuleLabels: GraticuleLabel[] = [];

  function addGraticuleLabel(text: string, position: Partial<Coordinates>, origin: ScreenPoint) {
    const box = { x: EDGE_MARGIN, y: 1, ...estimateLabelSize(text, fontSize) };
    if (overlapsAnyBox(moveBox(box, origin), occupiedBoxes)) return;
    occupiedBoxes.push(moveBox(box, origin));
    graticuleLabels.push({ text, position, box });
  }

  const { parallels, meridians } = buildGraticule(viewport);
  for (const { label, degrees: lat } of parallels) {
    addGraticuleLabel(label, { lat }, { ...projectPosition(viewport, { lat, lon: 0 }), x: 0 });
  }
  for (const { label, degrees: lon } of meridians) {
    addGraticuleLabel(label, { lon }, { ...projectPosition(viewport, { lat: 0, lon }), y: 0 });
  }
  return { pins, siteLayouts, graticuleLabels };
}

export type OverlayLayout = ReturnType<typeof layOutOverlays>;
