import { mapLandmarks, type Landmarks } from "../../drawing/geometry";
import { drawPart } from "../../drawing/part";
import { buildDisplacementPrimitives, drawMarking, drawShape } from "../../drawing/shapes";
import { applyFilter, transformGroup, type Drawing } from "../../drawing/svg";
import { scatterElements } from "../../drawing/textures";
import { pickColor } from "./growth";

export interface Rock {
  outline: string;
  color: string;
  litFaces: readonly string[];
  shadedFaces: readonly string[];
}

const RELIEF_PRIMITIVES =
  '<feTurbulence type="fractalNoise" baseFrequency=".016 .024" numOctaves="5" seed="7"/>' +
  '<feDiffuseLighting surfaceScale="11"><feDistantLight azimuth="235" elevation="48"/></feDiffuseLighting>' +
  '<feColorMatrix values="0 0 0 0 .06 0 0 0 0 .07 0 0 0 0 .1 -.75 0 0 0 .68"/>';
const FACE_EDGE = { roughness: 16, frequency: ".03", blur: 1.5 };
const PEBBLE_OUTLINE = "-10,1! -7,-5 1,-7! 8,-4! 10,2! 4,6 -5,6!";
const PEBBLE_COLORS = ["#a5a39d", "#8c8f93", "#b3aa9a", "#7b7e83", "#9a8f82"];
const SOIL = { fill: "#575047", roughness: 30, frequency: ".03 .08", blur: 3 };

function drawRelief(outline: Landmarks): string {
  return applyFilter(drawShape({ outline, fill: "#000" }), outline, 0, RELIEF_PRIMITIVES);
}

/** Displaces `drawing` by noise, so that its `outline` becomes ragged. */
export function roughenEdge(drawing: Drawing, outline: Landmarks, roughness: number): string {
  return applyFilter(drawing, outline, roughness, buildDisplacementPrimitives(".018", roughness, 0.4));
}

/** Draws a boulder. `crust` is drawn on its surface and clipped to it. */
export function drawRock({ outline, color, litFaces, shadedFaces }: Rock, crust: Drawing = []): string {
  const boulder = drawPart({
    outline,
    fill: color,
    shade: 0.4,
    light: 0.05,
    markings: [
      litFaces.map((face) => drawMarking({ ...FACE_EDGE, outline: face, fill: "#fff", opacity: 0.2 })),
      shadedFaces.map((face) => drawMarking({ ...FACE_EDGE, outline: face, fill: "#11151c", opacity: 0.32 })),
      drawRelief(outline),
      crust,
    ],
  });
  return roughenEdge(boulder, outline, 24);
}

export function drawGravel(region: string, pebbleCount: number): Drawing {
  const pebbles = scatterElements(region, pebbleCount, (center, getRandom) => {
    const size = 0.6 + getRandom() ** 5 * 2.6;
    const outline = mapLandmarks(PEBBLE_OUTLINE, (point) => ({
      x: center.x + (point.x + getRandom(-2, 2)) * size,
      y: center.y + (point.y + getRandom(-1.5, 1.5)) * size * 0.85,
    }));
    const axis = [
      { x: center.x, y: center.y - 3 * size },
      { x: center.x + 4 * size, y: center.y + 9 * size },
    ];
    return [
      transformGroup(
        `translate(${size} ${size * 1.4})`,
        drawShape({ outline, fill: "#1b1a1a", opacity: 0.45 }),
      ),
      drawShape({ outline, fill: { axis, colors: [pickColor(PEBBLE_COLORS, getRandom), "#45464a"] } }),
    ];
  });
  return [drawMarking({ ...SOIL, outline: region }), pebbles];
}
