import { getElement } from "../../../drawing/geometry";
import { drawShape } from "../../../drawing/shapes";
import { repeatElement, type Drawing } from "../../../drawing/svg";
import { scatterElements } from "../../../drawing/textures";
import { drawLine, getPolarPoint, translateDrawing } from "./appendages";

const CUSHION = {
  outline: "80,0 260,-42 600,-54 940,-42 1120,0 940,44 600,58 260,44",
  fill: "#8a9a55",
};
const LEAF_COLORS = ["#6d8339", "#8fa34b", "#b3bd68", "#c8c98a"];
const SHOOT_COUNT = 1100;
const LEAVES_PER_SHOOT = 5;

/** Draws a moss cushion centred on the y coordinate `level`. */
export function drawMoss(level: number): Drawing {
  const shoots = scatterElements(CUSHION.outline, SHOOT_COUNT, (root, getRandom) => {
    const color = getElement(LEAF_COLORS, Math.floor(getRandom(0, LEAF_COLORS.length)));
    return repeatElement(LEAVES_PER_SHOOT, (fraction) =>
      drawLine([root, getPolarPoint(root, -165 + fraction * 150 + getRandom(-14, 14), getRandom(8, 16))], {
        color,
        width: 3,
      }),
    );
  });
  return translateDrawing({ x: 0, y: level }, [drawShape(CUSHION), shoots]);
}
