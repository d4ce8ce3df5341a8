import { getElement } from "../../../drawing/geometry";
import { drawEllipse, drawMarking, drawShape, drawStroke, type Marking } from "../../../drawing/shapes";
import { transformGroup, type Drawing } from "../../../drawing/svg";
import { drawHatching, scatterElements } from "../../../drawing/textures";

export interface Ground {
  surface: "ice" | "shingle";
  /** The y coordinate of the middle of the surface. */
  level: number;
  /** Path along which the body touches the surface. */
  contactLine: string;
}

const FLOE_EDGE = { roughness: 14, frequency: ".012 .03" };
const FLOE_LAYERS: Marking[] = [
  {
    ...FLOE_EDGE,
    outline: "52,0! 1148,-8! 1140,24! 1060,56! 985,92! 805,116! 660,102! 440,120! 300,92! 150,78! 60,30!",
    fill: { axis: "0,10 0,125", colors: ["#c4e0ee", "#8dbdd6"] },
  },
  {
    ...FLOE_EDGE,
    outline:
      "52,0! 120,-46 260,-72 600,-90 950,-80 1100,-52 1148,-8! 1065,26! 985,62! 800,84! 660,72! 440,88! 300,62! 150,46!",
    fill: { axis: "0,-90 0,40", colors: ["#eef5fb", "#fdfeff"] },
  },
];
const SNOW_RIPPLES = {
  region: "100,-6 600,-60 1060,-20 790,66 400,66",
  count: 140,
  angle: 0,
  length: 34,
  colors: ["#b5d0e2"],
  opacity: 0.2,
  width: 3,
};
const BEACH = {
  outline: "80,6 260,-34 620,-44 980,-34 1120,4 960,44 600,58 240,44",
  fill: "#9a9d9c",
  opacity: 0.7,
  blur: 9,
};
const PEBBLE_COLORS = ["#7d8184", "#94938d", "#aaa8a0", "#686d72", "#bcbcb6"];
const PEBBLE_COUNT = 900;

function drawShingle(): Drawing {
  return [
    drawShape(BEACH),
    scatterElements(BEACH.outline, PEBBLE_COUNT, ({ x, y }, getRandom) => {
      const radiusX = 3 + 9 * getRandom() ** 3;
      const radiusY = radiusX * getRandom(0.4, 0.6);
      const fill = getElement(PEBBLE_COLORS, Math.floor(getRandom(0, PEBBLE_COLORS.length)));
      return [
        drawEllipse({
          center: { x: x + 1, y: y + radiusY * 0.4 },
          radiusX,
          radiusY,
          fill: "#39414a",
          opacity: 0.45,
        }),
        drawEllipse({ center: { x, y }, radiusX, radiusY, fill, angle: getRandom(-14, 14) }),
      ];
    }),
  ];
}

export function drawGround({ surface, level, contactLine }: Ground): Drawing {
  return [
    transformGroup(
      `translate(0 ${level})`,
      surface === "ice" ? [FLOE_LAYERS.map(drawMarking), drawHatching(SNOW_RIPPLES)] : drawShingle(),
    ),
    drawStroke({ path: contactLine, fill: "#4d6780", width: 56, opacity: 0.4, blur: 13 }),
    drawStroke({ path: contactLine, fill: "#18222e", width: 18, opacity: 0.65, blur: 5 }),
  ];
}
