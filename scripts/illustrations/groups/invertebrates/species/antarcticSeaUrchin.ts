import { getAngleDegrees, getElement, type Point } from "../../../drawing/geometry";
import { drawPart, type Part } from "../../../drawing/part";
import { createRandomGenerator } from "../../../drawing/random";
import { buildDisplacementPrimitives, drawShape } from "../../../drawing/shapes";
import { applyFilter, type Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { getPolarPoint } from "../template/appendages";
import { buildEllipse, drawGranule } from "../template/surfaces";
import { listFractions } from "../template/tube";

const SHELL = { center: { x: 600, y: 450 }, radiusX: 372, radiusY: 284 };
/** Angle by which the upper pole leans towards the viewer. */
const TILT_RADIANS = 0.62;
const MERIDIAN_COUNT = 60;
const SPINES_PER_MERIDIAN = 26;
const SPINE_COLORS = ["#b83a4c", "#9a2f4e", "#cc5a60", "#842a4a"];
const DEBRIS: Part[] = [
  {
    outline:
      "620,262! 680,226 730,232 776,190! 790,226 840,244 892,236! 880,274 930,320 950,384! 900,346 850,330 836,372! 800,310 740,282 680,290",
    fill: "#6d5526",
    grain: 0.22,
    gloss: 0.3,
  },
  {
    outline: "376,320! 396,268 450,240 506,248! 480,284! 492,312! 440,316! 420,338!",
    fill: "#ddd0b6",
    grain: 0.2,
  },
];
const DEBRIS_EDGE_PRIMITIVES = buildDisplacementPrimitives(".04", 20, 0.5);
/** Every nth spine is drawn over the debris, which holds it in place. */
const PROTRUDING_SPINE_INTERVAL = 7;

/** Projects a point of the shell. `depth` is positive on the side that faces the viewer. */
function projectShellPoint(longitude: number, colatitude: number, scale: number) {
  const forward = Math.sin(colatitude) * Math.cos(longitude);
  const upward = Math.cos(colatitude);
  return {
    x: SHELL.center.x + SHELL.radiusX * scale * Math.sin(colatitude) * Math.sin(longitude),
    y:
      SHELL.center.y +
      SHELL.radiusY * scale ** 1.25 * (forward * Math.sin(TILT_RADIANS) - upward * Math.cos(TILT_RADIANS)),
    depth: forward * Math.cos(TILT_RADIANS) + upward * Math.sin(TILT_RADIANS),
  };
}

function buildSpines() {
  const getRandom = createRandomGenerator(SHELL);
  const spines = listFractions(MERIDIAN_COUNT).flatMap((turn) =>
    listFractions(SPINES_PER_MERIDIAN).map((fraction) => {
      const longitude = turn * 2 * Math.PI;
      const colatitude = Math.acos(0.95 - 1.8 * fraction + getRandom(-0.04, 0.04));
      return {
        root: projectShellPoint(longitude, colatitude, 0.99),
        tip: projectShellPoint(
          longitude + getRandom(-0.07, 0.07),
          colatitude + getRandom(-0.08, 0.06),
          getRandom(1.12, 1.3),
        ),
        color: getElement(SPINE_COLORS, Math.floor(getRandom(0, SPINE_COLORS.length))),
      };
    }),
  );
  return spines.sort((first, second) => first.root.depth - second.root.depth);
}

function drawSpine({ root, tip, color }: { root: Point; tip: Point; color: string }): Drawing {
  const angle = getAngleDegrees(root, tip);
  const outline = [
    getPolarPoint(root, angle - 90, 4.2),
    getPolarPoint(tip, angle - 90, 1),
    getPolarPoint(tip, angle + 90, 1),
    getPolarPoint(root, angle + 90, 4.2),
  ];
  return [
    drawGranule(root, 6, color, "#2c0a18"),
    drawShape({
      outline: outline.map((point) => ({ ...point, isCorner: true })),
      fill: { axis: [root, tip], colors: [color, color, "#eab0a8"] },
    }),
  ];
}

function drawSeaUrchin(): Drawing {
  const spines = buildSpines();
  const nearSpines = spines.filter(({ root }) => root.depth >= 0);
  return [
    spines.filter(({ root }) => root.depth < 0).map(drawSpine),
    drawPart({
      outline: buildEllipse(SHELL.center, SHELL.radiusX, SHELL.radiusY),
      fill: "#6d1d36",
      shade: 0.7,
      grain: 0.1,
    }),
    nearSpines.map(drawSpine),
    DEBRIS.map((part) => applyFilter(drawPart(part), part.outline, 0, DEBRIS_EDGE_PRIMITIVES)),
    nearSpines.filter((_, index) => index % PROTRUDING_SPINE_INTERVAL === 0).map(drawSpine),
  ];
}

export const antarcticSeaUrchin: SpeciesIllustration = {
  speciesId: "antarctic-sea-urchin",
  mainView: { caption: "Adult, carrying weed and shell", draw: drawSeaUrchin },
};
