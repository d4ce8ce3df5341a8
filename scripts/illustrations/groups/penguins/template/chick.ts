import { getAngleDegrees, parsePoint, type Point } from "../../../drawing/geometry";
import { drawPart, type Part } from "../../../drawing/part";
import { buildDisplacementPrimitives, drawShape } from "../../../drawing/shapes";
import { applyFilter, type Drawing } from "../../../drawing/svg";
import { drawHatching } from "../../../drawing/textures";
import type { IllustrationView } from "../../../types";
import { drawFace } from "./face";
import { GROUND_SHADOW } from "./ground";
import { drawFeet } from "./limbs";
import { drawPattern } from "./pattern";
import { transformDrawing, transformLandmarks, type Placement } from "./placement";
import type { Face, Pattern } from "./types";

export interface Chick {
  body: Pick<Part, "outline" | "fill">;
  flipper: Pick<Part, "outline" | "fill" | "fadeAxis">;
  pattern: Pattern;
  /** Areas of down, whose filaments extend beyond the outline. */
  down: readonly { region: string; count: number; length: number; colors: readonly string[] }[];
  flipperDownColors: readonly string[];
  face: Face;
  headPlacement: Placement;
  footColor: string;
}

const DOWN_DISPLACEMENT = 11;
const FLIPPER_SHADOW_OFFSET = { origin: "2,16", scale: 1 };

function drawDownyPart(part: Part): string {
  const primitives = buildDisplacementPrimitives(".22 .16", DOWN_DISPLACEMENT, 0.7);
  return applyFilter(
    drawPart({ ...part, edgeOpacity: 0.1, light: 0.08 }),
    part.outline,
    DOWN_DISPLACEMENT,
    primitives,
  );
}

function drawChick(chick: Chick): Drawing {
  const { body, flipper, headPlacement } = chick;
  const eye = parsePoint(headPlacement.origin);
  // Down hangs on the midline and stands outwards towards the edges.
  const getAngle = (point: Point) =>
    getAngleDegrees({ x: eye.x + point.y / 10, y: point.y * 0.85 - 40 }, point) +
    16 * Math.sin(point.x / 9 + 2 * Math.sin(point.y / 21));
  return [
    drawShape(GROUND_SHADOW),
    drawFeet(chick.footColor, 1.05),
    drawDownyPart({ ...body, grain: 0.04, markings: drawPattern(chick.pattern) }),
    chick.down.map((area) => drawHatching({ ...area, angle: getAngle, opacity: 0.42, width: 1.1 })),
    drawShape({
      outline: transformLandmarks(flipper.outline, FLIPPER_SHADOW_OFFSET).slice(1, -1),
      fill: "#15100e",
      opacity: 0.4,
      blur: 10,
    }),
    drawDownyPart(flipper),
    drawHatching({
      region: flipper.outline,
      count: 1500,
      angle: 86,
      length: 11,
      colors: chick.flipperDownColors,
      opacity: 0.4,
    }),
    transformDrawing(drawFace(chick.face), headPlacement),
  ];
}

export function createChickView(chick: Chick): IllustrationView {
  return { caption: "Chick", draw: () => drawChick(chick) };
}
