import { drawPart } from "../../../drawing/part";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import { mixColors, SHADOW_COLOR } from "./colors";
import { scaleLandmarks, transformDrawing } from "./placement";
import type { LegPose, Legs } from "./types";

// The x coordinates are fractions of the length of the tarsus or of the toes.
const TARSUS = "-0.2,-5.5! 0.3,-4.4 0.96,-4.4 1.16,0! 0.96,4.4 0.3,4.4 -0.2,5.5!";
const TARSUS_FADE_AXIS = "-0.2,0 0.12,0";
const WEB = "0,0! 0.9,-1! 0.86,-0.5 1,0! 0.86,0.5 0.92,1!";
const WEB_MARGIN = "0.9,-1 0.86,-0.5 1,0! 0.86,0.5 0.92,1";
const TOES = ["-0.1,0 0.45,-0.58 1,-1.05", "-0.1,0 0.5,0.03 1.1,0", "-0.1,0 0.45,0.58 1.02,1.05"];

export function drawLeg({ tarsusLength, toeLength, color, webColor = color }: Legs, pose: LegPose): string {
  const scaleFoot = (landmarks: string) => scaleLandmarks(landmarks, toeLength, toeLength * pose.spread);
  const toeColor = mixColors(color, SHADOW_COLOR, 0.22);
  return transformDrawing({ origin: pose.heel, scale: 1, angle: pose.angle }, [
    transformDrawing({ origin: { x: tarsusLength, y: 0 }, scale: 1, angle: pose.footAngle }, [
      drawShape({ outline: scaleFoot(WEB), fill: webColor }),
      drawStroke({ path: scaleFoot(WEB_MARGIN), fill: toeColor, width: 4, opacity: 0.7 }),
      TOES.map((toe) => drawStroke({ path: scaleFoot(toe), fill: toeColor, width: 4.6 })),
    ]),
    drawPart({
      outline: scaleLandmarks(TARSUS, tarsusLength, 1),
      fill: color,
      shade: 0.2,
      edgeOpacity: 0,
      fadeAxis: scaleLandmarks(TARSUS_FADE_AXIS, tarsusLength, 1),
    }),
  ]);
}
