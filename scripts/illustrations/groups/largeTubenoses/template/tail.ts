import { drawFeatherRow } from "../../../drawing/feathers";
import type { Point } from "../../../drawing/geometry";
import type { Drawing } from "../../../drawing/svg";
import type { Tail } from "./types";

const FEATHERS_PER_SIDE = 6;
const BASE_HALF_WIDTH = 31;
const TIP_FRACTIONS = [0.05, 0.5, 1];

export function drawTail({ length, width, graduation, colors }: Tail, base: Point): Drawing {
  const isWedge = graduation > width;
  return [-1, 1].map((side) =>
    drawFeatherRow({
      baseCurve: [base, { x: base.x, y: base.y + side * BASE_HALF_WIDTH }],
      tipCurve: TIP_FRACTIONS.map((fraction) => ({
        x: base.x + length - graduation * fraction ** (isWedge ? 0.9 : 1.6),
        y: base.y + (side * fraction * width) / 2,
      })),
      count: FEATHERS_PER_SIDE,
      width: 11 + width / 10,
      fill: (feather) => ({
        axis: [
          { x: 0, y: 0 },
          { x: feather.length, y: 0 },
        ],
        colors,
      }),
      edgeColor: "#85868c",
      edgeOpacity: 0.5,
      isPointed: isWedge,
    }),
  );
}
