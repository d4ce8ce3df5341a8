import {
  getDistance,
  getUnitVector,
  interpolatePoint,
  mapLandmarks,
  parsePoint,
  type Landmarks,
  type Point,
} from "../../../drawing/geometry";
import { drawShading } from "../../../drawing/shading";
import { buildDisplacementPrimitives, drawMarking, drawShape, drawStroke } from "../../../drawing/shapes";
import { createCurve } from "../../../drawing/spline";
import { applyFilter, type Drawing } from "../../../drawing/svg";
import { drawHatching } from "../../../drawing/textures";
import { buildVane, drawFeather, placeFeathers, type FeatherStyle } from "./feather";
import { applyMask, placeDrawing } from "./placement";
import { createFlowField, type FlowField } from "./flowField";
import { drawContourFeathers, drawMarks, type Mark } from "./marks";
import { WATERBIRD_ROWS, type Tract, type WingRow } from "./wingRows";

export interface FoldedWingShape {
  /** From the mantle to the tips of the tertials. */
  upperEdge: Landmarks;
  /** From the carpal joint to the tips of the tertials. */
  lowerEdge: Landmarks;
  /** From the shortest visible primary to the longest. */
  primaryTips: Landmarks;
  rows?: readonly WingRow[];
}

/** Each tract overrides fields of the `base` style. */
export interface WingPlumage extends Partial<Record<Tract | "primaries", Partial<FeatherStyle>>> {
  base: FeatherStyle & { fill: string };
  /** Blur of the boundary between the wing and the breast. */
  frontBlur?: number;
  /** Colour of the primary bases that show below the secondaries. */
  flashColor?: string;
  /** Small feathers of another style that cover `region`, in wing coordinates. */
  patches?: readonly { region: Landmarks; style: WingPlumage["base"] }[];
}

const PRIMARY_BASES = "62,58 44,86";
const FLASH_STROKES = ["62,99 72,102 82,103", "64,103 72,107 80,110"];
const PRIMARY_COUNT = 7;
const OUTLINE = "-8,0! 15,0 35,0 55,1 75,4 94,30 94,75 70,94 50,97 30,99 12,100 -8,100! -10,50";
const VOLUME = "-8,-4 15,-5 35,-5 55,-6 80,-12 104,-20 104,130 80,114 55,107 30,106 10,106 -8,104 -10,50";
const VISIBLE_REGION =
  "30,-40! 12,-4! 1,2! 1,25 0,50 2,74 9,93 24,106 40,150! 80,220! 125,400! 125,-300! 80,-120! 40,-60!";
const CAST_SHADOW = "8,70 10,102 35,109 65,112 96,125 96,60";
const PATCH_FEATHER_LENGTHS = [34, 46] as const;
const FAR_SHOULDER = "0,5! 14,-1 35,-1 55,1! 55,30! 4,30!";
const FAR_WING = { origin: "-26,-11", scale: 1 };
const FRONT_BULGE = 0.18;

function createSurface({ upperEdge, lowerEdge }: FoldedWingShape) {
  const getUpper = createCurve(upperEdge);
  const getLower = createCurve(lowerEdge);
  const depth = getDistance(getUpper(0.35), getLower(0.35));
  const front = interpolatePoint(getUpper(0), getLower(0), 0.5);
  const axis = getUnitVector(front, getUpper(1));
  const length = getDistance(front, getUpper(1));
  const mapPoint = (point: Point): Point => {
    const along = Math.max(0, Math.min(1, point.x / 100));
    const across = point.y / 100;
    const position = interpolatePoint(getUpper(along), getLower(along), across);
    const shift =
      (point.x / 100 - along) * length - Math.sin(Math.PI * across) * (1 - along) * depth * FRONT_BULGE;
    return { x: position.x + axis.x * shift, y: position.y + axis.y * shift };
  };
  return { depth, mapToWing: (landmarks: Landmarks) => mapLandmarks(landmarks, mapPoint) };
}

export function getTractStyle(plumage: WingPlumage, tract: Tract | "primaries"): FeatherStyle {
  return { ...plumage.base, ...(tract === "primaries" && { vane: "pointed" }), ...plumage[tract] };
}

function drawPrimaries(shape: FoldedWingShape, plumage: WingPlumage): Drawing {
  const { depth, mapToWing } = createSurface(shape);
  const fan = {
    bases: mapToWing(PRIMARY_BASES),
    tips: shape.primaryTips,
    count: PRIMARY_COUNT,
    width: depth * 0.2,
  };
  return placeFeathers(fan, getTractStyle(plumage, "primaries")).map(drawFeather);
}

function drawPatch(region: readonly Point[], style: WingPlumage["base"], angle: FlowField): Drawing {
  const fringe: Mark = { pattern: "streaks", region, fill: style.fill, size: 30, spacing: 5 };
  const feathers = drawContourFeathers({ region, feather: style, lengthRange: PATCH_FEATHER_LENGTHS }, angle);
  return [
    drawMarks([{ outline: region, fill: style.fill }, fringe], angle),
    applyMask(feathers, drawShape({ outline: region, fill: "#fff" })),
  ];
}

/** Draws what shows of the far wing: its shoulder above the back, and its tip. */
export function drawFarWing(shape: FoldedWingShape, plumage: WingPlumage): Drawing {
  const primaries = { ...plumage.primaries, tip: undefined };
  return [
    drawShape({ outline: createSurface(shape).mapToWing(FAR_SHOULDER), fill: plumage.base.fill }),
    placeDrawing(drawPrimaries(shape, { ...plumage, primaries }), FAR_WING),
  ];
}

export function drawWingShadow(shape: FoldedWingShape): Drawing {
  return drawShape({
    outline: createSurface(shape).mapToWing(CAST_SHADOW),
    fill: "#121824",
    opacity: 0.22,
    blur: 8,
  });
}

export function drawFoldedWing(shape: FoldedWingShape, plumage: WingPlumage): Drawing {
  const { depth, mapToWing } = createSurface(shape);
  const { base, flashColor, frontBlur = 12, patches = [] } = plumage;
  const feathers = (shape.rows ?? WATERBIRD_ROWS).flatMap(({ tract, tips, baseOffset, count, width }) => {
    const offset = parsePoint(baseOffset);
    const bases = mapLandmarks(tips, (tip) => ({ x: tip.x + offset.x, y: tip.y + offset.y }));
    const fan = { bases: mapToWing(bases), tips: mapToWing(tips), count, width: width * depth };
    return placeFeathers(fan, getTractStyle(plumage, tract));
  });
  const outline = mapToWing(OUTLINE);
  const volume = mapToWing(VOLUME);
  const angle = createFlowField([shape.upperEdge, shape.lowerEdge]);
  const silhouette = [outline, ...feathers.map((feather) => buildVane(feather))].map((vane) =>
    drawShape({ outline: vane, fill: "#fff" }),
  );
  const vanes = [drawShape({ outline, fill: base.fill }), feathers.map(drawFeather)];
  const finish = [
    drawHatching({ region: outline, count: 1600, angle, length: 12, colors: [base.fill], opacity: 0.16 }),
    patches.map(({ region, style }) => drawPatch(mapToWing(region), style, angle)),
    drawShading(volume, { shade: 0.22 + 0.3 * (base.relief ?? 0.6), light: 0.09, gloss: 0 }),
  ];
  return [
    drawPrimaries(shape, plumage),
    flashColor
      ? FLASH_STROKES.map((path) =>
          drawStroke({ path: mapToWing(path), fill: flashColor, width: 4.5, opacity: 0.9 }),
        )
      : [],
    applyMask(
      applyFilter(
        [vanes, applyMask(finish, silhouette)],
        volume,
        20,
        buildDisplacementPrimitives(".1 .45", 2, 0.4),
      ),
      drawMarking({
        outline: mapToWing(VISIBLE_REGION),
        fill: "#fff",
        roughness: 9,
        frequency: ".05 .2",
        blur: frontBlur,
      }),
    ),
  ];
}
