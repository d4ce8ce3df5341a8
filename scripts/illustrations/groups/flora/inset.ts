import { drawEllipse } from "../../drawing/shapes";
import { createDefinition, flattenDrawing, transformGroup, type Drawing } from "../../drawing/svg";

const RADIUS = 150;
const ORIGIN = "0,0";

/** Draws a magnified detail in a circle of radius 150 at `center`. `detail` is relative to `center`. */
export function drawInset(center: string, detail: Drawing): string {
  const lens = drawEllipse({ center: ORIGIN, radiusX: RADIUS, fill: "#f3f7f8" });
  const clip = createDefinition("clipPath", "", lens);
  return transformGroup(`translate(${center})`, [
    drawEllipse({ center: ORIGIN, radiusX: RADIUS + 7, fill: "#8fa6b8" }),
    drawEllipse({ center: ORIGIN, radiusX: RADIUS + 5, fill: "#fff" }),
    lens,
    `${clip.markup}<g clip-path="${clip.reference}">${flattenDrawing(detail)}</g>`,
  ]);
}
