import { getElement, interpolatePoint } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { createRandomGenerator } from "../../../drawing/random";
import { drawEllipse, drawShape, drawStroke } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";
import { repeatElement, transformGroup, type Drawing } from "../../../drawing/svg";
import type { Bill, Face, Mandible, Tuft } from "./types";

const PLUME_FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8, 1];
const PLUME_TIP_JITTER = 11;
const BILL_LINE_COLOR = "#1d0c09";

// Coordinates of an eye with radius 10. A penguin's eye is round and its pupil is small.
const EYE_OPENING = "-11,1.5 -7,-6.4 2,-8.8 10.6,-1 6,7.6 -4,8.4";
const IRIS = { center: "0,0", radiusX: 8.4, radiusY: 7.8 };
const PUPIL = { center: "-0.4,0", radiusX: 3.5, fill: "#060505" };
const LID_SHADOW = { path: "-10,-2 0,-7 10,-2.5", fill: "#000", width: 4.5, opacity: 0.5 };
const CATCHLIGHT = {
  center: "-3.4,-3.6",
  radiusX: 2.4,
  radiusY: 1.4,
  fill: "#fff",
  opacity: 0.85,
  angle: -25,
};

function drawRingedEye({ radius, irisColor, ringColor, ringWidth = 2.2 }: Face["eye"]): Drawing {
  return [
    transformGroup(
      `scale(${(radius + ringWidth) / 10})`,
      drawShape({ outline: EYE_OPENING, fill: ringColor }),
    ),
    transformGroup(`scale(${radius / 10})`, [
      drawShape({ outline: EYE_OPENING, fill: "#0c0a0a" }),
      drawEllipse({ ...IRIS, fill: irisColor }),
      drawEllipse(PUPIL),
      drawStroke(LID_SHADOW),
      drawEllipse(CATCHLIGHT),
    ]),
  ];
}

function drawMandible({ outline, fill, plates = [] }: Mandible, gloss: number): string {
  return drawPart({
    outline,
    fill,
    markings: plates.map(drawShape),
    shade: 0.36,
    light: 0.08,
    grain: 0.05,
    gloss,
  });
}

function drawBill({ upper, lower, gapeLine, grooves = [], bareSkin }: Bill): Drawing {
  return [
    bareSkin ? drawShape({ blur: 0.8, ...bareSkin }) : [],
    drawMandible(lower, 0.08),
    drawMandible(upper, 0.22),
    grooves.map((path) => drawStroke({ path, fill: BILL_LINE_COLOR, width: 3, opacity: 0.5 })),
    drawStroke({ path: gapeLine, fill: BILL_LINE_COLOR, width: 3.6 }),
  ];
}

function drawTuft({ guides, count, width, colors }: Tuft): string {
  const getRandom = createRandomGenerator(guides);
  const getFirstGuidePoint = createCurve(guides[0]);
  const getSecondGuidePoint = createCurve(guides[1]);
  return repeatElement(count, (_fraction, index) => {
    const blend = getRandom();
    const length = getRandom(0.55, 1);
    const jitter = getRandom(-PLUME_TIP_JITTER, PLUME_TIP_JITTER);
    const path = PLUME_FRACTIONS.map((fraction) => {
      const progress = fraction * length;
      const { x, y } = interpolatePoint(getFirstGuidePoint(progress), getSecondGuidePoint(progress), blend);
      return { x: x + jitter * progress ** 2, y: y - jitter * progress ** 2 };
    });
    return drawStroke({
      path,
      fill: getElement(colors, index % colors.length),
      width: width * getRandom(0.6, 1.2),
    });
  });
}

/** Draws the bill, eye and crest in head coordinates. */
export function drawFace({ bill, eye, crest = [] }: Face): Drawing {
  return [drawBill(bill), drawRingedEye(eye), crest.map(drawTuft)];
}
