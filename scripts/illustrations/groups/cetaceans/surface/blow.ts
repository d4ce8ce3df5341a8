import { getAngleDegrees, mapLandmarks, type Point } from "../../../drawing/geometry";
import { drawEllipse, drawMarking } from "../../../drawing/shapes";
import type { Drawing } from "../../../drawing/svg";
import { drawHatching, scatterElements } from "../../../drawing/textures";

export interface Blow {
  shape: keyof typeof BLOW_OUTLINES;
  width: number;
  height: number;
  opacity: number;
}

/** Percentages of the width and height of the blow, with the blowhole at the origin. */
const BLOW_OUTLINES = {
  bushy: "-3,0! -14,-24 -38,-52 -48,-76 -28,-96 8,-100 44,-90 54,-68 36,-46 14,-22 3,0!",
  columnar: "-6,0! -18,-26 -32,-56 -40,-82 -16,-99 26,-99 54,-84 44,-58 22,-26 6,0!",
};
const MIST_LAYERS = [
  { scale: 1.02, opacity: 0.4, roughness: 70, blur: 9 },
  { scale: 0.88, opacity: 0.36, roughness: 80, blur: 12 },
  { scale: 0.68, opacity: 0.42, roughness: 60, blur: 15 },
  { scale: 0.42, opacity: 0.55, roughness: 30, blur: 14 },
];
const DROPLET_COUNT = 1100;
const JET_STREAKS = { count: 130, length: 26, colors: ["#fff"], width: 1.2 };

export function drawBlow({ shape, width, height, opacity }: Blow, blowhole: Point): Drawing {
  const buildOutline = (scale: number) =>
    mapLandmarks(BLOW_OUTLINES[shape], (point) => ({
      x: blowhole.x + (point.x * width * scale) / 100,
      y: blowhole.y + (point.y * height * scale) / 100,
    }));
  return [
    MIST_LAYERS.map(({ scale, ...layer }) =>
      drawMarking({
        ...layer,
        outline: buildOutline(scale),
        fill: "#fff",
        frequency: ".028 .02",
        opacity: layer.opacity * opacity,
      }),
    ),
    drawHatching({
      ...JET_STREAKS,
      region: buildOutline(0.55),
      angle: (point) => getAngleDegrees(blowhole, point),
      opacity: opacity / 2,
    }),
    scatterElements(buildOutline(1.06), DROPLET_COUNT, (center, getRandom) =>
      drawEllipse({
        center,
        radiusX: getRandom(0.5, 1.6),
        fill: "#fff",
        opacity: opacity * getRandom(0.1, 0.6),
      }),
    ),
  ];
}
