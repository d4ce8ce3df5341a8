import {
  getDistance,
  getUnitVector,
  interpolatePoint,
  mapLandmarks,
  type Landmarks,
  type Point,
} from "../../../drawing/geometry";
import { createRandomGenerator } from "../../../drawing/random";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import { buildPath, createCurve } from "../../../drawing/spline";
import { repeatElement, type Drawing } from "../../../drawing/svg";

export interface FeatherStyle {
  /** One colour, or evenly spaced colours from base to tip. */
  fill: string | readonly string[];
  fringe?: { color: string; width: number };
  /** `color` must have six hexadecimal digits. */
  tip?: { color: string; length: number };
  streakColor?: string;
  barColor?: string;
  /** Strength, 0 to 1, of the cast shadow and of the tonal variation between feathers. */
  relief?: number;
  vane?: keyof typeof VANES;
}

export interface PlacedFeather {
  base: Point;
  tip: Point;
  width: number;
  style: FeatherStyle;
}

export interface FeatherFan {
  bases: Landmarks;
  tips: Landmarks;
  count: number;
  width: number;
}

// Feather coordinates: x runs from the base (0) to the tip (1), y across the vane (-1 to 1).
const VANES = {
  rounded: {
    outline: "0,-.5! .4,-.98 .76,-.9 .94,-.52 1,.05 .93,.6 .74,.95 .4,1 0,.5!",
    maxTaperWidths: 0.9,
  },
  pointed: { outline: "0,-.5! .4,-1 .74,-.82 .93,-.3 1,.25 .92,.62 .72,.9 .4,1 0,.5!", maxTaperWidths: 1.5 },
  attenuated: { outline: "0,-.6! .35,-1 .7,-.62 .92,-.1 1,.3! .9,.5 .68,.85 .35,1 0,.6!", maxTaperWidths: 8 },
};
const TAPER_START = 0.7;
const SHAFT = ".15,0 .6,0 .96,.08";
const BAR = "-.006,-.9 .006,0 -.006,.9";
const BAR_SPACING = 19;
const CAMBER = 0.4;

function mapToFeather(landmarks: Landmarks, { base, tip, width }: PlacedFeather): Point[] {
  const direction = getUnitVector(base, tip);
  return mapLandmarks(landmarks, (point) => {
    const center = interpolatePoint(base, tip, point.x);
    const offset = (point.y / 2 + CAMBER * point.x * (1 - point.x)) * width;
    return { x: center.x - direction.y * offset, y: center.y + direction.x * offset };
  });
}

function getShaftPoint({ base, tip }: PlacedFeather, distanceFromTip: number): Point {
  return interpolatePoint(tip, base, distanceFromTip / getDistance(base, tip));
}

/** Returns the outline of `feather`, reduced by `inset`. */
export function buildVane(feather: PlacedFeather, inset = 0): Point[] {
  const { outline, maxTaperWidths } = VANES[feather.style.vane ?? "rounded"];
  const taperLength = (1 - TAPER_START) * getDistance(feather.base, feather.tip);
  const taperScale = Math.min(1, (maxTaperWidths * feather.width) / taperLength);
  const vane = mapLandmarks(outline, (point) =>
    point.x > TAPER_START ? { x: 1 - (1 - point.x) * taperScale, y: point.y } : point,
  );
  return mapToFeather(vane, {
    ...feather,
    tip: getShaftPoint(feather, inset * 1.4),
    width: feather.width - 2 * inset,
  });
}

function drawTip(feather: PlacedFeather): Drawing {
  const { tip } = feather.style;
  if (!tip) return [];
  const axis = [getShaftPoint(feather, tip.length + 2), getShaftPoint(feather, tip.length - 2)];
  return drawShape({
    outline: buildVane(feather, -0.4),
    fill: { axis, colors: [`${tip.color}00`, tip.color] },
  });
}

function drawBars(feather: PlacedFeather, fill: string): Drawing {
  const barCount = Math.round(getDistance(feather.base, feather.tip) / BAR_SPACING);
  return repeatElement(barCount, (fraction) => {
    const bar = mapLandmarks(BAR, (point) => ({
      x: point.x + 0.12 + fraction * 0.76,
      y: point.y * (1 - 0.3 * fraction ** 4),
    }));
    return drawStroke({ path: mapToFeather(bar, feather), fill, width: BAR_SPACING * 0.28, opacity: 0.65 });
  });
}

export function drawFeather(feather: PlacedFeather): Drawing {
  const { fill, fringe, streakColor, barColor, relief = 0.6 } = feather.style;
  const getRandom = createRandomGenerator(feather.tip);
  const paint = typeof fill === "string" ? fill : { axis: [feather.base, feather.tip], colors: fill };
  const outline = buildVane(feather);
  const edge = buildPath(outline.slice(1, -1), { isClosed: false });
  const shaft = mapToFeather(SHAFT, feather);
  const fringeWidth = (fringe?.width ?? 0) * getRandom(0.6, 1.2);
  const tone = getRandom(-1, 1);
  return [
    [7, 3].map(
      (width) =>
        `<path d="${edge}" transform="translate(.8 1.2)" fill="none" stroke="#0c1018" stroke-width="${width}" stroke-opacity="${(relief * getRandom(0.07, 0.17)).toFixed(3)}"/>`,
    ),
    drawShape({ outline, fill: fringe?.color ?? paint }),
    drawShape({ outline: buildVane(feather, fringeWidth), fill: paint }),
    drawTip(feather),
    streakColor
      ? drawStroke({
          path: shaft,
          fill: streakColor,
          width: feather.width * getRandom(0.05, 0.18),
          opacity: getRandom(0.1, 0.75),
        })
      : [],
    barColor ? drawBars(feather, barColor) : [],
    `<path d="${buildPath(shaft, { isClosed: false })}" fill="none" stroke="#000" stroke-opacity="${relief * 0.16}"/>`,
    drawShape({ outline, fill: tone > 0 ? "#fff" : "#000", opacity: Math.abs(tone) * relief * 0.06 }),
  ];
}

/** Returns the feathers of `fan` in painting order. The feather at the start of the curves lies on top. */
export function placeFeathers(fan: FeatherFan, style: FeatherStyle): PlacedFeather[] {
  const getBase = createCurve(fan.bases);
  const getTip = createCurve(fan.tips);
  const getRandom = createRandomGenerator(fan);
  return Array.from({ length: fan.count }, (_, index) => {
    const fraction = 1 - (index + getRandom(-0.15, 0.15)) / (fan.count - 1);
    const base = getBase(fraction);
    const tip = getTip(fraction);
    const lengthRatio = 1 + getRandom(-4, 4) / getDistance(base, tip);
    return {
      base,
      tip: interpolatePoint(base, tip, lengthRatio),
      width: fan.width * getRandom(0.9, 1.1),
      style,
    };
  });
}
