// Wing coordinates: x runs from the shoulder (0) over the wrist (220) to the tip (584), y towards the tail.
import { interpolateTracts, reverseTract, type Tract } from "./tract";
import type { Surface } from "./types";

const PRIMARIES: Tract = {
  kind: "primary",
  bases: "288,-82 262,-62 222,-40",
  tips: "588,62 564,69 541,74 506,77 468,78 428,77 388,75 349,71 313,67 280,64",
  count: 10,
  width: 36,
  relief: 1,
  curvature: 0.04,
};
const SECONDARIES: Tract = {
  kind: "secondary",
  bases: "218,-24 140,-6 60,6 -20,14",
  tips: "254,62 162,68 72,80 -16,98",
  count: 18,
  width: 24,
  relief: 0.85,
};
const PRIMARY_COVERTS: Tract = {
  kind: "primary",
  bases: "284,-87 256,-80 232,-68 216,-58",
  tips: "398,-46 356,-22 306,-4 260,8",
  count: 10,
  width: 21,
  relief: 0.9,
};
const GREATER_COVERTS: Tract = {
  kind: "covert",
  bases: "212,-46 140,-28 60,-12 -24,-4",
  tips: "240,12 156,26 70,41 -18,58",
  count: 19,
  width: 21,
  relief: 0.9,
};
const MEDIAN_COVERTS: Tract = {
  kind: "covert",
  bases: "290,-84 240,-76 198,-60 128,-42 54,-28 -26,-20",
  tips: "346,-66 284,-42 220,-22 142,-6 62,8 -22,20",
  count: 27,
  width: 18,
  relief: 0.7,
};
const LESSER_COVERTS: Tract = {
  kind: "covert",
  bases: "292,-84 240,-80 192,-66 124,-48 52,-36 -26,-30",
  tips: "328,-72 270,-58 210,-42 136,-24 60,-11 -22,-2",
  count: 30,
  width: 16,
  relief: 0.5,
};
const MARGINAL_COVERTS: Tract = {
  kind: "covert",
  bases: "270,-93 218,-99 168,-90 100,-70 34,-62 -28,-66",
  tips: "292,-87 238,-94 184,-84 112,-62 42,-51 -24,-54",
  count: 40,
  width: 10,
  relief: 0.15,
};
const ALULA: Tract = {
  kind: "primary",
  bases: "236,-96 228,-88",
  tips: "326,-78 288,-72",
  count: 3,
  width: 14,
  relief: 0.8,
};
const AXILLARIES: Tract = {
  kind: "covert",
  bases: "-30,46 -34,10 -34,-30",
  tips: "30,72 62,38 44,-8",
  count: 7,
  width: 22,
  relief: 0.5,
};

export const FLIGHT_FEATHERS = [PRIMARIES, SECONDARIES];

const SMALL_COVERTS = [MEDIAN_COVERTS, ...interpolateTracts(LESSER_COVERTS, MARGINAL_COVERTS, 5)];
const UNDERWING_COVERTS = [GREATER_COVERTS, PRIMARY_COVERTS, ...SMALL_COVERTS].map((tract): Tract => ({
  ...tract,
  kind: "covert",
  relief: tract.relief * 0.7,
}));

/** The tracts of each surface in painting order. */
export const WING_TRACTS: Record<Surface, readonly Tract[]> = {
  dorsal: [...FLIGHT_FEATHERS, PRIMARY_COVERTS, GREATER_COVERTS, ...SMALL_COVERTS, ALULA],
  ventral: [...[SECONDARIES, PRIMARIES, ...UNDERWING_COVERTS].map(reverseTract), AXILLARIES],
};
