import { interpolatePoint, parsePoint } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { createRandomGenerator } from "../../../drawing/random";
import {
  buildDisplacementPrimitives,
  drawMarking,
  drawShape,
  drawStroke,
  type Shape,
} from "../../../drawing/shapes";
import { createCurve, samplePath } from "../../../drawing/spline";
import { applyFilter, repeatElement, transformGroup, type Drawing } from "../../../drawing/svg";
import { drawSpots } from "../../../drawing/textures";
import type { SpeciesIllustration } from "../../../types";
import { drawLine } from "../template/appendages";
import { listFractions } from "../template/tube";

const EXTERIOR_TRANSFORM = "translate(0 24) scale(1.06 .82)";
const APEX = "318,112";
const SHELL_MARGIN = "60,400 110,470 240,520 420,534 600,508 730,452 780,388";
const SHELL = `${SHELL_MARGIN} 700,296 570,200 430,128 330,100 286,116 210,200 120,310`;
const SHELL_FILL = { axis: "330,100 380,530", colors: ["#b9ab94", "#7c6a55", "#62513f", "#6d6252"] };
const WORN_APEX = {
  outline: "260,130 320,90 420,120 400,170 320,186",
  fill: "#d9d0bf",
  opacity: 0.8,
  roughness: 34,
  frequency: ".05",
  blur: 3,
};
const CORALLINE_ALGAE = {
  region: "520,260 640,290 700,390 580,420",
  count: 16,
  radius: 15,
  fill: "#c9a0a2",
  opacity: 0.8,
};
const RIB_COUNT = 30;
const GROWTH_LINE_COUNT = 26;

const INTERIOR_TRANSFORM = "translate(864 640) rotate(-14)";
const INTERIOR = "-280,0 -226,-106 -70,-166 110,-168 240,-106 282,0 240,106 110,168 -70,166 -226,106";
const INTERIOR_APEX = "-60,0";
const INTERIOR_FILL = { axis: "-90,-170 70,170", colors: ["#2e1d14", "#6b4526", "#b58a55"] };
const INTERIOR_PATCHES: Shape[] = [
  {
    outline: "-176,0 -130,-68 0,-96 120,-66 156,0 120,66 0,96 -130,68",
    fill: "#c9b9a2",
    opacity: 0.6,
    blur: 7,
  },
  {
    outline: "-150,0 -110,-40 -60,-50 10,-70 98,-48 126,0 98,48 10,70 -60,50 -110,40",
    fill: "#552a16",
    opacity: 0.92,
    blur: 4,
  },
  { outline: "-120,124! 40,124 180,84 236,10! 206,100 60,146", fill: "#fff4dc", opacity: 0.65, blur: 6 },
  { outline: "-30,44! 50,36 100,6! 66,50", fill: "#ffe9cf", opacity: 0.5, blur: 4 },
];

function drawExterior(): Drawing {
  const apex = parsePoint(APEX);
  const getMarginPoint = createCurve(SHELL_MARGIN);
  const getRandom = createRandomGenerator(SHELL);
  const getShellPoint = (around: number, down: number) => {
    const point = interpolatePoint(apex, getMarginPoint(around), down);
    return { x: point.x, y: point.y - Math.sin(down * Math.PI) * 46 * around };
  };
  const growthLines = repeatElement(GROWTH_LINE_COUNT, (fraction) =>
    drawLine(
      listFractions(14).map((around) => getShellPoint(around, 0.14 + 0.85 * fraction ** 0.8)),
      { color: "#2c2118", width: getRandom(1, 5), opacity: getRandom(0.1, 0.36) },
    ),
  );
  const ribs = repeatElement(RIB_COUNT, (fraction) => {
    const around = fraction + getRandom(-0.006, 0.006);
    const path = [0.08, 0.4, 0.7, 1, 1.3].map((down) => getShellPoint(around, down));
    return [
      transformGroup("translate(7 1)", drawStroke({ path, fill: "#261b13", width: 9, opacity: 0.36 })),
      drawStroke({ path, fill: "#cdbd9f", width: getRandom(6, 12), opacity: getRandom(0.25, 0.5) }),
    ];
  });
  return drawPart({
    outline: SHELL,
    fill: SHELL_FILL,
    grain: 0.2,
    shade: 0.32,
    gloss: 0.08,
    markings: [
      applyFilter([ribs, growthLines], SHELL, 0, buildDisplacementPrimitives(".04", 7, 0.9)),
      drawMarking(WORN_APEX),
      drawSpots(CORALLINE_ALGAE),
    ],
  });
}

function drawInterior(): Drawing {
  const apex = parsePoint(INTERIOR_APEX);
  const rim = samplePath(INTERIOR);
  const getRimPoint = createCurve(rim);
  const rays = repeatElement(RIB_COUNT * 2, (around) =>
    drawStroke({
      path: [apex, interpolatePoint(apex, getRimPoint(around), 1.3)],
      fill: "#24140c",
      width: 8,
      opacity: 0.16,
    }),
  );
  return drawPart({
    outline: INTERIOR,
    fill: INTERIOR_FILL,
    shade: 0,
    light: 0,
    grain: 0.06,
    edgeOpacity: 0.7,
    markings: [drawLine(rim, { color: "#a8977c", width: 22 }), rays, INTERIOR_PATCHES.map(drawShape)],
  });
}

export const antarcticLimpet: SpeciesIllustration = {
  speciesId: "antarctic-limpet",
  mainView: {
    caption: "Shell, outside and inside",
    draw: () => [
      transformGroup(EXTERIOR_TRANSFORM, drawExterior()),
      transformGroup(INTERIOR_TRANSFORM, drawInterior()),
    ],
  },
};
