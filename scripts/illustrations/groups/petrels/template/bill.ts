import { mapLandmarks, type Landmarks } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import type { Bill, Projection } from "./types";

// Bill coordinates: x runs from the tip (-100) to the forehead (0), y across a depth of 40.
const REFERENCE_SIZE = { length: 100, depth: 40 };
const UPPER_MANDIBLE =
  "2,-19! -30,-15 -56,-11 -70,-13 -85,-11 -96,-1 -100,11 -98,21! -90,11 -78,6 -60,6 -20,6 20,7! 8,-4";
const LOWER_MANDIBLE = "20,6! -40,3 -88,5! -93,15! -80,16 -66,18 -54,16 -26,19 2,22! 6,13";
const UPPER_NAIL = "-58,-24! -62,-6 -72,8! -84,30! -110,30! -110,-24!";
const LOWER_NAIL = "-70,2! -62,24! -100,24! -100,2!";
const TIP = "-88,-20! -87,2 -80,28! -110,28! -110,-20!";
const CULMEN = "4,-24! -59,-20! -61,-6! -30,-7 6,-6!";
// The tube is 100 long here and is scaled by `tubeRatio`.
const NASAL_TUBE = "8,-22! -40,-24 -86,-22 -100,-17 -98,-10! -50,-8 16,-8!";
const NOSTRIL = "-88,-20 -101,-18 -100,-11 -88,-13";
const NOSTRIL_COLOR = "#0b0b0e";
const SURFACE_LINES = [
  { path: "26,7 -20,6 -60,6 -78,6 -92,13", fill: "#08080a", width: 1.5, opacity: 0.85 },
  { path: "4,14 -30,12 -66,11", fill: "#08080a", width: 1, opacity: 0.5 },
  { path: "-58,-13 -63,-3 -72,7", fill: "#08080a", width: 1.1, opacity: 0.55 },
  { path: "-70,6 -66,12 -63,20", fill: "#08080a", width: 1, opacity: 0.45 },
  { path: "-68,-10 -83,-9 -93,0", fill: "#ffffff", width: 1.8, opacity: 0.45 },
  { path: "0,-2 -26,-3 -54,-2", fill: "#ffffff", width: 2, opacity: 0.16 },
];
const BASE = { x: -226, y: -2 };
const DROOP_SLOPE = 0.14;
const LIGHTING = { shade: 0.32, light: 0.14, edgeOpacity: 0.4 };

/** Draws the plates of a tubenose bill on the head that `projectBody` positions. */
export function drawBill(bill: Bill, projectBody: Projection): Drawing {
  const { color, nailColor = color, tubeColor = color, culmenColor = color, tipColor = nailColor } = bill;
  const projectBill = (landmarks: Landmarks, lengthRatio = 1) =>
    mapLandmarks(landmarks, ({ x, y }) => {
      const offsetX = (x * lengthRatio * bill.length) / REFERENCE_SIZE.length;
      const offsetY = (y * bill.depth) / REFERENCE_SIZE.depth - offsetX * DROOP_SLOPE;
      return projectBody({ x: BASE.x + offsetX, y: BASE.y + offsetY });
    });
  const drawPlate = (outline: string, fill: string) => drawShape({ outline: projectBill(outline), fill });
  const tip = drawShape({ outline: projectBill(TIP), fill: tipColor, blur: 1.5 });
  return [
    drawPart({
      ...LIGHTING,
      outline: projectBill(LOWER_MANDIBLE),
      fill: color,
      markings: [drawPlate(LOWER_NAIL, nailColor), tip],
    }),
    drawPart({
      ...LIGHTING,
      outline: projectBill(UPPER_MANDIBLE),
      fill: color,
      markings: [drawPlate(CULMEN, culmenColor), drawPlate(UPPER_NAIL, nailColor), tip],
    }),
    drawPart({
      ...LIGHTING,
      outline: projectBill(NASAL_TUBE, bill.tubeRatio),
      fill: tubeColor,
      gloss: 0.2,
      details: drawShape({ outline: projectBill(NOSTRIL, bill.tubeRatio), fill: NOSTRIL_COLOR }),
    }),
    SURFACE_LINES.map((line) => drawStroke({ ...line, path: projectBill(line.path) })),
  ];
}
