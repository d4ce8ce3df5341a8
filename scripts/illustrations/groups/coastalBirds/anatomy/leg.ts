import {
  getElement,
  getUnitVector,
  interpolatePoint,
  parseLandmarks,
  type Point,
} from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import { repeatElement, type Drawing } from "../../../drawing/svg";
import { drawHatching } from "../../../drawing/textures";
import { placeDrawing, placeLandmarks } from "./placement";

export interface Legs {
  /** Three landmarks: the top of the tibia, the ankle joint and the base of the toes. */
  near: string;
  far: string;
  width: number;
  foot: keyof typeof FEET;
  footScale: number;
}

// Foot coordinates have the base of the toes at the origin. `outline` runs from the instep to the heel.
const FEET = {
  webbed: {
    outline: "-22,-3 -50,-3 -80,-2! -78,6 -100,14! -78,20 -70,31! -36,24 -2,17 12,10",
    ridges: ["-12,0 -46,0 -80,0", "-6,2 -50,10 -99,14", "2,6 -34,20 -70,29"],
    hollows: ["-24,4 -54,5 -84,6", "-20,11 -52,17 -82,21"],
    claws: ["-76,-2 -84,-1 -90,3", "-96,13 -104,14 -110,19", "-66,29 -74,31 -80,36"],
  },
  wading: {
    outline:
      "-22,-2 -48,-4 -74,-4 -74,3 -34,7! -64,8 -96,11 -95,19 -60,19 -28,17! -64,28 -60,35 -30,28 0,18 16,13",
    ridges: ["-16,1 -46,-1 -72,-2", "-8,5 -50,11 -94,13", "-2,11 -32,22 -60,30"],
    hollows: ["-14,6 -28,7 -44,7", "-10,13 -24,17 -38,19"],
    claws: ["-72,-1 -80,0 -87,4", "-93,14 -102,15 -109,20", "-59,31 -67,34 -73,40"],
  },
  perching: {
    outline:
      "-20,-2 -44,-5 -68,-2 -66,4 -32,6! -60,7 -88,12 -86,19 -56,16 -24,15! -54,26 -50,33 -26,25 0,15 26,17 48,17 48,9 20,3",
    ridges: ["-14,1 -42,-2 -66,0", "-8,5 -50,10 -86,14", "-2,9 -28,20 -50,28"],
    hollows: ["-12,5 -26,6 -42,6", "-8,12 -22,15 -36,17"],
    claws: ["-64,0 -77,1 -87,9", "-84,14 -98,16 -108,26", "-49,28 -60,32 -66,42", "44,12 60,12 74,22"],
  },
};
/** Half-widths of the leg, as fractions of `width`, from the tibia (-1) over the ankle (0) to the toes (1). */
const PROFILE = "-1,.66 -.34,.52 0,.69 .22,.52 .55,.46 .86,.54";
const SCUTE_COUNT = 12;

export function getFootPosition(joints: string): Point {
  return getElement(parseLandmarks(joints), 2);
}

export function drawLeg(legs: Legs, side: "near" | "far", fill: string): Drawing {
  const joints = parseLandmarks(legs[side]);
  const top = getElement(joints, 0);
  const ankle = getElement(joints, 1);
  const footPlacement = { origin: getFootPosition(legs[side]), scale: legs.footScale };
  const getEdgePoint = (position: number, offset: number): Point => {
    const center = interpolatePoint(ankle, position < 0 ? top : footPlacement.origin, Math.abs(position));
    const direction = getUnitVector(position > 0 ? ankle : top, position < 0 ? ankle : footPlacement.origin);
    return {
      x: center.x + direction.y * offset * legs.width,
      y: center.y - direction.x * offset * legs.width,
    };
  };
  const buildEdge = (sign: number) =>
    parseLandmarks(PROFILE).map((point) => getEdgePoint(point.x, point.y * sign));
  const foot = FEET[legs.foot];
  const outline = [
    ...buildEdge(-1),
    ...placeLandmarks(foot.outline, footPlacement),
    ...buildEdge(1).reverse(),
  ];
  const scutes = repeatElement(SCUTE_COUNT, (fraction) => {
    const position = 0.05 + fraction * 0.88;
    const path = [getEdgePoint(position, -0.7), getEdgePoint(position + 0.02, 0.25)];
    return drawStroke({ path, fill: "#20140c", width: 1.5, opacity: 0.28 });
  });
  const toes = [
    foot.hollows.map((path) => drawStroke({ path, fill: "#20100a", width: 6, opacity: 0.32, blur: 1 })),
    foot.ridges.map((path) => drawStroke({ path, fill: "#fff", width: 4, opacity: 0.22 })),
    drawHatching({
      region: foot.outline,
      count: 70,
      angle: 80,
      length: 4,
      colors: ["#20140c"],
      opacity: 0.3,
    }),
  ];
  return [
    placeDrawing(
      foot.claws.map((path) => drawStroke({ path, fill: "#26211f", width: 4.5 })),
      footPlacement,
    ),
    drawPart({
      outline,
      fill,
      shade: 0.5,
      light: 0.16,
      grain: 0.12,
      details: [
        scutes,
        placeDrawing(toes, footPlacement),
        side === "far" ? drawShape({ outline, fill: "#141824", opacity: 0.2 }) : [],
      ],
    }),
  ];
}
