import { drawPart } from "../../../drawing/part";
import { createRandomGenerator } from "../../../drawing/random";
import { drawStroke } from "../../../drawing/shapes";
import { repeatElement, type Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { drawLine } from "../template/appendages";
import {
  buildLengthwiseLine,
  buildRing,
  buildTubeOutline,
  createTubeSurface,
  type Tube,
  type TubeSurface,
} from "../template/tube";

const BODY: Tube = {
  axis: "64,300 200,246 380,280 560,400 760,470 940,400 980,250 860,160 710,220 630,400 520,570 340,570 220,640 270,760 460,780 680,690 880,730 1040,730 1140,620",
  radii: [40, 50, 56, 56, 54, 52, 48, 40, 30, 8],
};
/** Overlapping ranges of the body in painting order, so that the front passes over the loop. */
const REAR_RANGE = [0.3, 1] as const;
const FRONT_RANGE = [0.02, 0.36] as const;
const HEAD = "190,204! 130,220 80,250 54,292 70,322 116,320 156,298 210,290!";
const HEAD_FADE_AXIS = "190,246 140,262";
const CEPHALIC_SLIT = { path: "58,300 100,290 156,262", fill: "#5e2c25", width: 6, opacity: 0.8 };
const CROSSING_SHADOW = {
  path: "580,440 626,470 676,482",
  fill: "#3a1a16",
  width: 50,
  opacity: 0.5,
  blur: 12,
};
const SKIN = { fill: "#cf9a82", gloss: 0.4, shade: 0.46, grain: 0.07, edgeOpacity: 0.25 };
const WRINKLES_PER_BODY = 210;

function drawSkinMarkings(surface: TubeSurface, start: number, end: number): Drawing {
  const getRandom = createRandomGenerator(start);
  return [
    drawLine(buildLengthwiseLine(surface, 0, start, end), { color: "#b06f5e", width: 40, opacity: 0.14 }),
    repeatElement(Math.round(WRINKLES_PER_BODY * (end - start)), () => {
      const ring = buildRing(surface, getRandom(start, end), 0.003);
      const firstIndex = Math.floor(getRandom(0, 3));
      return drawStroke({
        path: ring.slice(firstIndex, firstIndex + 3),
        fill: "#7d4438",
        width: getRandom(1.5, 4),
        opacity: getRandom(0.1, 0.3),
      });
    }),
  ];
}

function drawRibbonWorm(): Drawing {
  const surface = createTubeSurface(BODY);
  const buildSection = ([start, end]: readonly [number, number]) => ({
    ...SKIN,
    outline: buildTubeOutline(surface, start, end),
    markings: drawSkinMarkings(surface, start, end),
  });
  return [
    drawPart({ ...buildSection(REAR_RANGE), details: drawStroke(CROSSING_SHADOW) }),
    drawPart({
      ...buildSection(FRONT_RANGE),
      volume: buildTubeOutline(surface, 0, FRONT_RANGE[1] + 0.04),
      edgeOpacity: 0,
    }),
    drawPart({ ...SKIN, outline: HEAD, fadeAxis: HEAD_FADE_AXIS, details: drawStroke(CEPHALIC_SLIT) }),
  ];
}

export const antarcticRibbonWorm: SpeciesIllustration = {
  speciesId: "antarctic-ribbon-worm",
  mainView: { caption: "Adult", draw: drawRibbonWorm },
};
