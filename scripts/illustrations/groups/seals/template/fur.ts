import {
  getDistance,
  getElement,
  getUnitVector,
  parseLandmarks,
  type Landmarks,
  type Point,
} from "../../../drawing/geometry";
import { drawShape } from "../../../drawing/shapes";
import { repeatElement, transformGroup, type Drawing } from "../../../drawing/svg";
import { drawHatching, scatterElements } from "../../../drawing/textures";
import { HIGHLIGHT_COLOR, SHADOW_COLOR } from "./relief";

/** Long guard hair or a pup's wool, drawn as tufts. */
export interface Mane {
  region: string;
  tuftCount: number;
  hairLength: number;
  colors: readonly string[];
}

// One hair of length 100 along the positive x axis.
const HAIR_OUTLINE = "0,0! 45,-9 100,4! 45,-2";
const HAIRS_PER_TUFT = 4;

/** Returns the direction of the fur at `point`: the distance-weighted direction of `spine`, in degrees. */
function getFurAngle(spine: readonly Point[], point: Point): number {
  const direction = { x: 0, y: 0 };
  for (const [index, end] of spine.slice(1).entries()) {
    const start = getElement(spine, index);
    const tangent = getUnitVector(start, end);
    const weight = 1 / (getDistance(start, point) + getDistance(end, point)) ** 4;
    direction.x += tangent.x * weight;
    direction.y += tangent.y * weight;
  }
  return (Math.atan2(direction.y, direction.x) * 180) / Math.PI;
}

export function drawShortFur(region: Landmarks, spine: string): Drawing {
  const spinePoints = parseLandmarks(spine);
  return drawHatching({
    region,
    count: 11000,
    angle: (point) => getFurAngle(spinePoints, point),
    length: 8,
    colors: [HIGHLIGHT_COLOR, SHADOW_COLOR],
    opacity: 0.12,
  });
}

export function drawMane({ region, tuftCount, hairLength, colors }: Mane, spine: string): Drawing {
  const spinePoints = parseLandmarks(spine);
  return scatterElements(region, tuftCount, (root, getRandom) => {
    const fill = getElement(colors, Math.floor(getRandom(0, colors.length)));
    const tuftAngle = getFurAngle(spinePoints, root) + getRandom(-12, 12);
    return repeatElement(HAIRS_PER_TUFT, () =>
      transformGroup(
        `translate(${root.x + getRandom(-4, 4)} ${root.y + getRandom(-4, 4)}) ` +
          `rotate(${tuftAngle + getRandom(-8, 8)}) scale(${(hairLength / 100) * getRandom(0.6, 1.2)})`,
        drawShape({ outline: HAIR_OUTLINE, fill, opacity: getRandom(0.2, 0.6) }),
      ),
    );
  });
}
