import type { Bill, Head } from "../anatomy/body";
import type { FeatherStyle } from "../anatomy/feather";
import type { WingPlumage } from "../anatomy/foldedWing";

export const CAP_COLOR = "#16171c";
export const TERN_EYE: Head["eye"] = { radius: 9, irisColor: "#241812", ringColor: "#3c3d44" };
export const TERN_TAIL: FeatherStyle = { fill: "#fcfcfb", relief: 0.5, vane: "attenuated" };

/** Builds a dagger-shaped bill that extends `length` in front of the eye. */
export function buildBill(length: number, depth: number, fill: Bill["fill"]): Bill {
  const middleX = -(length + 50) / 2;
  return {
    upperMandible: `-50,${24 - depth * 0.6}! ${middleX},${27 - depth * 0.42} ${-length},38! ${middleX},29 -54,25 -22,27! -46,19`,
    lowerMandible: `-22,27! -54,23 ${middleX},27 ${2 - length},38! ${middleX},${29 + depth * 0.34} -48,${25 + depth * 0.45}!`,
    nostril: "-62,18 -72,19 -84,22",
    fill,
  };
}

export function buildWingPlumage(fill: string, primaryColor: string): WingPlumage {
  return {
    base: { fill, relief: 0.26 },
    frontBlur: 8,
    secondaries: { tip: { color: "#f8f9fa", length: 10 } },
    tertials: { fringe: { color: "#e4e8ec", width: 2.5 } },
    primaries: {
      fill: [fill, primaryColor],
      fringe: { color: "#d9dee4", width: 1 },
      relief: 0.6,
      vane: "attenuated",
    },
  };
}
