import { parsePoint } from "../../drawing/geometry";
import { createRandomGenerator, type RandomGenerator } from "../../drawing/random";
import { drawShape, drawStroke } from "../../drawing/shapes";
import { repeatElement, transformGroup, type Drawing } from "../../drawing/svg";
import { buildRibbon, createAxis, drawLine, drawStem, offsetPath, placeDrawing, traceShoot } from "./growth";
import { drawRock, type Rock } from "./rock";

interface Frond {
  stipe: string;
  bladeCount: number;
  scale: number;
  /** From the base of a blade to its tip. */
  colors: readonly string[];
}

const FRONDS: Frond[] = [
  {
    stipe: "226,704 186,560 194,410 274,274 424,194 620,160",
    bladeCount: 15,
    scale: 0.72,
    colors: ["#584a1e", "#786628", "#8f7e3e"],
  },
  {
    stipe: "240,704 320,630 480,610 660,650 800,660 910,636",
    bladeCount: 14,
    scale: 0.78,
    colors: ["#5e4e1b", "#826a25", "#9b8238"],
  },
  {
    stipe: "232,704 262,560 370,420 540,330 720,292 850,250",
    bladeCount: 15,
    scale: 1.04,
    colors: ["#7a591b", "#a9822d", "#c0a050"],
  },
];
const BLADE = { base: "58,0", length: 340, halfWidth: 25, undulation: 19, corrugationCount: 7 };
const BLADDER = {
  outline: "0,-2! 14,-3 30,-9 46,-13 58,-7 64,0 58,7 46,13 30,9 14,3 0,2!",
  fill: { axis: "0,-13 0,13", colors: ["#dcb75a", "#a67c26", "#57400f"] },
};
const BLADDER_HIGHLIGHT = { path: "28,-4 42,-8 54,-5", fill: "#fff6d6", width: 3.4, opacity: 0.7 };
const HOLDFAST = { apex: "232,700", branchCount: 70 };
const ANCHOR_ROCK: Rock = {
  outline: "60,836! 84,784 150,752! 260,744 360,764! 424,806 440,840! 250,852",
  color: "#858a8e",
  litFaces: ["84,784! 150,752! 300,748! 230,800! 120,810!"],
  shadedFaces: ["360,764! 440,840! 300,856! 330,806!"],
};

function drawBlade(colors: Frond["colors"], curl: number, getRandom: RandomGenerator): Drawing {
  const base = parsePoint(BLADE.base);
  const { path: midline, tip } = traceShoot({
    base,
    angle: 0,
    length: BLADE.length * getRandom(0.85, 1.1),
    curl,
  });
  const phase = getRandom(0, 2 * Math.PI);
  const path = offsetPath(
    midline,
    (fraction) => BLADE.undulation * fraction * Math.sin(fraction * 9 + phase),
  );
  const getHalfWidth = (fraction: number) =>
    BLADE.halfWidth * Math.abs(Math.sin(Math.PI * fraction ** 0.6)) ** 0.75;
  const outline = buildRibbon(path, (fraction) => getHalfWidth(fraction) * getRandom(0.93, 1.07));
  const corrugations = repeatElement(BLADE.corrugationCount, (position) => {
    const groove = offsetPath(
      path,
      (fraction) => getHalfWidth(fraction) * ((position - 0.5) * 1.55 + getRandom(-0.07, 0.07)),
    );
    return [
      drawLine(groove, "#3d2c0a", 1.8, 0.24),
      transformGroup("translate(0 -2)", drawLine(groove, "#ffeeb0", 1.3, 0.24)),
    ];
  });
  return [
    drawShape({ outline, fill: { axis: [base, tip], colors }, opacity: 0.95 }),
    drawLine(outline, "#4a370e", 1, 0.55),
    corrugations,
    drawShape(BLADDER),
    drawStroke(BLADDER_HIGHLIGHT),
  ];
}

function drawFrond({ stipe, bladeCount, scale, colors }: Frond): Drawing {
  const getRandom = createRandomGenerator(stipe);
  const getFrame = createAxis(stipe);
  const blades = repeatElement(bladeCount, (progress, index) => {
    const { point, angle } = getFrame(1 - progress * 0.82);
    const divergence = (index % 2 === 0 ? 1 : -0.6) * (12 + 34 * progress ** 0.5) + getRandom(-5, 5);
    // The current turns every blade towards the horizontal.
    const curl = -(angle + divergence) * 0.9 + getRandom(-22, 22);
    return placeDrawing(
      point,
      angle + divergence,
      scale * (0.7 + 0.3 * progress ** 0.4),
      drawBlade(colors, curl, getRandom),
    );
  });
  return [blades, drawStem(stipe, "#7d5f1e", 8 * scale)];
}

function drawHoldfast(): string {
  const getRandom = createRandomGenerator(HOLDFAST);
  return repeatElement(HOLDFAST.branchCount, (progress) => {
    const { path } = traceShoot({
      base: parsePoint(HOLDFAST.apex),
      angle: getRandom(38, 142),
      length: 120 - progress * 56,
      curl: getRandom(-50, 50),
    });
    const gnarledPath = path.map((point) => ({ x: point.x + getRandom(-5, 5), y: point.y }));
    return drawStem(gnarledPath, progress < 0.5 ? "#7a5a22" : "#a37d35", 5.5);
  });
}

export function drawGiantKelp(): Drawing {
  return [drawRock(ANCHOR_ROCK), FRONDS.map(drawFrond), drawHoldfast()];
}
