import { formatPoint, parsePoint, type Point } from "./geometry";
import { drawEllipse, drawShape, drawStroke } from "./shapes";
import { transformGroup } from "./svg";

export interface Eye {
  center: string | Point;
  radius: number;
  irisColor: string;
  ringColor?: string;
  angle?: number;
}

// Coordinates of an eye with radius 10, centred on the origin.
const RING_OUTLINE = "-14,1! -7,-8 4,-9.5 13.5,0! 6,8.5 -5,9";
const OPENING = { outline: "-12,1! -6,-6.8 4,-7.8 11.5,0! 5,7 -4,7.5", fill: "#0a0909" };
const IRIS = { center: "0,0.3", radiusX: 7.6, radiusY: 6.6 };
const PUPIL = { center: "0,0", radiusX: 4, fill: "#050505" };
const LID_SHADOW = { path: "-10,-2 0,-6 10,-2", fill: "#000", width: 4, opacity: 0.6 };
const HIGHLIGHT = { center: "-3,-3", radiusX: 2.4, radiusY: 1.4, fill: "#fff", opacity: 0.8, angle: -20 };

export function drawEye({ center, radius, irisColor, ringColor = "#555", angle = 0 }: Eye): string {
  return transformGroup(
    `translate(${formatPoint(parsePoint(center))}) rotate(${angle}) scale(${radius / 10})`,
    [
      drawShape({ outline: RING_OUTLINE, fill: ringColor }),
      drawShape(OPENING),
      drawEllipse({ ...IRIS, fill: irisColor }),
      drawEllipse(PUPIL),
      drawStroke(LID_SHADOW),
      drawEllipse(HIGHLIGHT),
    ],
  );
}
