import { drawPart, type Part } from "../../../drawing/part";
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
  axis: "58,250 190,200 360,250 540,380 750,460 940,410 1010,260 900,140 740,190 640,380 540,520 400,520 260,480 140,570 190,730 400,780 640,670 860,740 1030,740 1140,620",
  radii: [30, 40, 50, 42, 52, 44, 50, 40, 44, 34, 26, 5],
};
/** Overlapping ranges of the body in painting order, so that the front passes over the loop. */
const REAR_RANGE = [0.24, 1] as const;
const FRONT_RANGE = [0, 0.33] as const;
const FRONT_FADE_RANGE = [0.3, 0.27];
const HEAD_LENGTH = 0.028;
const CROSSING_SHADOW = {
  path: "560,440 606,470 656,486",
  fill: "#3a1a16",
  width: 50,
  opacity: 0.6,
  blur: 12,
};
const SKIN = {
  fill: { axis: "100,150 900,850", colors: ["#dcc09c", "#c99a7c", "#a86c5a"] },
  gloss: 0.45,
  shade: 0.42,
  grain: 0.12,
  edgeOpacity: 0.25,
};
const WRINKLES_PER_BODY = 620;

function createWormSurface(): TubeSurface {
  const smoothSurface = createTubeSurface(BODY);
  return (along, across) => {
    const headTaper = Math.sin((Math.min(1, Math.max(0, along) / HEAD_LENGTH) * Math.PI) / 2) ** 0.7;
    const corrugation = 1 + 0.07 * Math.sin(along * 230) * Math.sin(along * 19);
    return smoothSurface(along, across * headTaper * corrugation);
  };
}

function buildSection(surface: TubeSurface, [start, end]: readonly [number, number]): Part {
  const getRandom = createRandomGenerator(start);
  const wrinkles = repeatElement(Math.round(WRINKLES_PER_BODY * (end - start)), () => {
    const ring = buildRing(surface, getRandom(start + HEAD_LENGTH, end), 0.002);
    const firstIndex = Math.floor(getRandom(0, 3));
    return drawStroke({
      path: ring.slice(firstIndex, firstIndex + 3),
      fill: "#7d4438",
      width: getRandom(1.5, 4),
      opacity: getRandom(0.06, 0.24),
    });
  });
  const grooves = [-0.45, 0.4].map((across) =>
    drawLine(buildLengthwiseLine(surface, across, start, end), { color: "#8a5242", width: 7, opacity: 0.1 }),
  );
  return { ...SKIN, outline: buildTubeOutline(surface, start, end), markings: [grooves, wrinkles] };
}

function drawRibbonWorm(): Drawing {
  const surface = createWormSurface();
  const cephalicSlit = buildLengthwiseLine(surface, 0.62, 0.002, HEAD_LENGTH);
  return [
    drawPart({ ...buildSection(surface, REAR_RANGE), details: drawStroke(CROSSING_SHADOW) }),
    drawPart({
      ...buildSection(surface, FRONT_RANGE),
      fadeAxis: FRONT_FADE_RANGE.map((along) => surface(along, 0)),
      details: drawStroke({ path: cephalicSlit, fill: "#6e382d", width: 4, opacity: 0.7 }),
    }),
  ];
}

export const antarcticRibbonWorm: SpeciesIllustration = {
  speciesId: "antarctic-ribbon-worm",
  mainView: { caption: "Adult", draw: drawRibbonWorm },
};
