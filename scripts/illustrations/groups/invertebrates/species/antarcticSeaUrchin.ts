import { getAngleDegrees, getElement, type Point } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { createRandomGenerator } from "../../../drawing/random";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { getPolarPoint } from "../template/appendages";
import { buildEllipse, drawGranule } from "../template/surfaces";
import { listFractions } from "../template/tube";

const SHELL = { center: { x: 600, y: 460 }, radiusX: 350, radiusY: 256 };
/** Angle by which the upper pole leans towards the viewer. */
const TILT_RADIANS = 0.62;
const MERIDIAN_COUNT = 60;
const SPINES_PER_MERIDIAN = 26;
const SPINE_COLORS = ["#b83a4c", "#9a2f4e", "#cc5a60", "#842a4a"];
const SEAWEED = {
  outline:
    "650,250! 680,190 740,176 770,140 840,150 866,196 924,214 930,270 880,300 850,346 790,322 730,324 704,280",
  veins: ["654,250 780,244 920,250", "740,246 790,200 830,164", "760,246 810,290 846,330"],
};
const SHELL_FRAGMENT = {
  outline: "366,300! 390,244 450,214 506,226! 486,270! 492,306! 430,322!",
  ribs: ["484,300 430,270 388,252", "484,296 452,250 432,220", "480,306 420,300 372,290"],
};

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
          getRandom(1.16, 1.4),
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
  return [
    spines.filter(({ root }) => root.depth < 0).map(drawSpine),
    drawPart({
      outline: buildEllipse(SHELL.center, SHELL.radiusX, SHELL.radiusY),
      fill: "#6d1d36",
      shade: 0.7,
      grain: 0.1,
    }),
    spines.filter(({ root }) => root.depth >= 0).map(drawSpine),
    drawPart({
      outline: SEAWEED.outline,
      fill: "#7c6a2c",
      grain: 0.14,
      shade: 0.3,
      gloss: 0.15,
      markings: SEAWEED.veins.map((path) => drawStroke({ path, fill: "#b5a152", width: 5 })),
    }),
    drawPart({
      outline: SHELL_FRAGMENT.outline,
      fill: "#e9dfca",
      grain: 0.08,
      shade: 0.3,
      markings: SHELL_FRAGMENT.ribs.map((path) => drawStroke({ path, fill: "#b3a385", width: 5 })),
    }),
  ];
}

export const antarcticSeaUrchin: SpeciesIllustration = {
  speciesId: "antarctic-sea-urchin",
  mainView: { caption: "Adult, carrying weed and shell", draw: drawSeaUrchin },
};
