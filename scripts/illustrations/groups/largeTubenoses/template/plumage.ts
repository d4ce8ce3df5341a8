import { drawPart, type Part } from "../../../drawing/part";
import { drawHatching, type Hatching } from "../../../drawing/textures";
import { scaleByLightness } from "./colors";

type FeatheredPart = Pick<Part, "outline" | "markings" | "fadeAxis" | "volume"> & { fill: string };

const BARB_COLORS = ["#ffffff", "#ffffff", "#6c7280", "#30323a"];

/** Draws a part covered in contour feathers, with lighting that suits the lightness of its `fill`. */
export function drawFeatheredPart(
  part: FeatheredPart,
  barbs: Pick<Hatching, "count" | "angle" | "length">,
): string {
  return drawPart({
    ...part,
    details: drawHatching({ ...barbs, region: part.outline, colors: BARB_COLORS, opacity: 0.085 }),
    shade: scaleByLightness(part.fill, 0.6, 0.38),
    light: 0.09,
    grain: scaleByLightness(part.fill, 0.06, 0.015),
  });
}
