import { parsePoint, type Point } from "../../drawing/geometry";
import { createRandomGenerator, type RandomGenerator } from "../../drawing/random";
import { drawEllipse, drawMarking, drawShape } from "../../drawing/shapes";
import { repeatElement, type Drawing } from "../../drawing/svg";
import { drawSpots } from "../../drawing/textures";
import { buildRibbon, drawLine, movePoint, offsetPath, traceShoot, UPWARD_ANGLE } from "./growth";
import { drawRock, type Rock } from "./rock";

interface Branch {
  base: Point;
  angle: number;
  length: number;
  width: number;
  color: string;
  /** The number of forks between this branch and the tips. */
  forkCount: number;
}

const PERCH: Rock = {
  outline: "150,826! 220,730 380,672! 600,644 800,664! 970,730 1050,826! 820,850 400,850",
  color: "#7c7773",
  litFaces: ["220,730! 380,672! 600,644! 800,664! 700,740! 400,764!"],
  shadedFaces: ["800,664! 1060,826! 760,860! 710,744!"],
};
const MAP_LICHEN = { region: PERCH.outline, count: 70, radius: 11, fill: "#c5c8b4", opacity: 0.55 };
const HOLDFAST = {
  outline: "562,690 580,664 620,664 640,690 600,698",
  fill: { axis: "600,660 600,696", colors: ["#b9bd74", "#4d482c"] },
  roughness: 10,
};
const THALLUS_BASE = "600,676";
/** Fans of main branches, from the farthest to the nearest. */
const FANS = [
  { count: 12, spread: 70, length: 168, color: "#8a924c" },
  { count: 11, spread: 74, length: 146, color: "#b1b863" },
  { count: 7, spread: 76, length: 108, color: "#d0d38c" },
];
const MAIN_BRANCH = { width: 16, forkCount: 4 };
const TAPER_RATIO = 0.76;
const PIGMENT_COLOR = "#1e1f1c";

function drawPigmentBands(path: Point[], width: number, getRandom: RandomGenerator): Drawing {
  return path
    .slice(1)
    .map((_, index) =>
      index % 2 === 1 && getRandom() < 0.3
        ? drawLine(path.slice(index, index + 2), PIGMENT_COLOR, width * 0.85)
        : [],
    );
}

function drawSoralia(path: Point[], width: number, getRandom: RandomGenerator): Drawing {
  return path.map((point) => {
    const center = movePoint(point, getRandom(0, 360), width * 0.24);
    const radiusX = getRandom(1, 2.2);
    return [
      drawEllipse({ center, radiusX: radiusX + 0.9, fill: "#5f642e", opacity: 0.5 }),
      drawEllipse({ center, radiusX, fill: "#eeeec4" }),
    ];
  });
}

function drawBranch(branch: Branch, getRandom: RandomGenerator): Drawing {
  const { angle, length, width, color, forkCount } = branch;
  const curl = getRandom(-36, 36) + (UPWARD_ANGLE - angle) * 0.14;
  const { path, tip } = traceShoot({ ...branch, curl });
  if (forkCount === 0) {
    const outline = buildRibbon(path, (fraction) => (width / 2) * (1 - fraction * 0.72));
    return drawShape({
      outline,
      fill: {
        axis: [branch.base, tip],
        colors: [color, color, PIGMENT_COLOR, color, PIGMENT_COLOR, PIGMENT_COLOR],
      },
    });
  }
  const getHalfWidth = (fraction: number) => (width / 2) * (1 - fraction * (1 - TAPER_RATIO));
  const forks = [-1, 1].map((side) =>
    drawBranch(
      {
        base: tip,
        angle: angle + curl + side * getRandom(8, 32),
        length: length * getRandom(0.6, 0.92),
        width: width * TAPER_RATIO,
        color,
        forkCount: forkCount - 1,
      },
      getRandom,
    ),
  );
  const traceContour = (offset: number) => offsetPath(path, (fraction) => getHalfWidth(fraction) * offset);
  return [
    forks,
    drawEllipse({ center: tip, radiusX: getHalfWidth(1), fill: color }),
    drawShape({ outline: buildRibbon(path, getHalfWidth), fill: color }),
    drawLine(traceContour(0.72), "#363b18", width * 0.26, 0.42),
    drawLine(traceContour(-0.35), "#fbfad6", width * 0.2, 0.35),
    drawLine(traceContour(-1), "#363b18", 0.8, 0.5),
    forkCount === 1 ? drawPigmentBands(path, width, getRandom) : drawSoralia(path, width, getRandom),
  ];
}

export function drawBeardLichen(): Drawing {
  const getRandom = createRandomGenerator(THALLUS_BASE);
  const base = parsePoint(THALLUS_BASE);
  const thallus = FANS.map(({ count, spread, length, color }) =>
    repeatElement(count, (fraction) => {
      const angle = UPWARD_ANGLE + (fraction * 2 - 1) * spread;
      return drawBranch(
        { ...MAIN_BRANCH, base, angle, length: length * getRandom(0.88, 1.08), color },
        getRandom,
      );
    }),
  );
  return [drawRock(PERCH, drawSpots(MAP_LICHEN)), thallus, drawMarking(HOLDFAST)];
}
