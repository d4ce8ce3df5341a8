import { drawMarking, drawShape, drawStroke } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import { drawHatching, drawSpots } from "../../../drawing/textures";
import type { Pattern } from "./types";

export function drawPattern({
  washes = [],
  patches = [],
  lines = [],
  streaks = [],
  spots = [],
}: Pattern = {}): Drawing {
  return [
    washes.map(drawShape),
    patches.map(drawMarking),
    lines.map(drawStroke),
    streaks.map(drawHatching),
    spots.map(drawSpots),
  ];
}
