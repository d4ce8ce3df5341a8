import type { Bill, Head } from "../anatomy/body";
import type { FeatherStyle } from "../anatomy/feather";

export const SKUA_EYE: Head["eye"] = { radius: 9, irisColor: "#2a1a10", ringColor: "#6f6254" };
export const SKUA_TAIL: FeatherStyle = { fill: "#332921", fringe: { color: "#4d4034", width: 1.5 } };

/** Spread primaries, whose white bases form the wing flash. */
export const FLASHED_PRIMARIES: Partial<FeatherStyle> = {
  fill: ["#fff", "#fff", "#fff", "#fff", "#fff", "#f4f0e8", "#40352c", "#2b231d", "#241d18"],
};

export const SLENDER_BILL: Bill = {
  upperMandible: "-56,0! -82,6 -102,8! -120,13 -133,28 -133,47! -122,35 -98,32 -58,29 -22,31! -50,21 -60,11",
  lowerMandible: "-22,31! -58,27 -98,30 -127,36! -120,45 -107,51! -90,45 -54,44! -52,36",
  nostril: "-90,22 -98,21 -107,23",
  fill: "#2a292c",
  marks: [{ outline: "-54,-2! -103,5! -98,18 -60,20!", fill: "#48484c", roughness: 0 }],
};
