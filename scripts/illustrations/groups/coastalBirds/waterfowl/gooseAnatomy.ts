import type { Bill, Head } from "../anatomy/body";
import type { WingPlumage } from "../anatomy/foldedWing";
import { WHITE_FEATHER } from "../anatomy/whitePlumage";

export const GOOSE_BILL: Bill = {
  upperMandible: "-48,0! -68,18 -92,32 -107,41 -108,56! -92,51 -64,49 -36,45! -42,22",
  lowerMandible: "-36,44! -64,47 -102,52! -94,59 -68,59 -40,58!",
  nostril: "-62,26 -69,28 -77,34",
  fill: "#252528",
};

export const GOOSE_EYE: Head["eye"] = { radius: 10, irisColor: "#2a1a12", ringColor: "#9a9a9c" };

const WHITE_COVERTS = { region: "5,80! 30,77 60,58! 50,76 36,88 24,96 12,92", style: WHITE_FEATHER };

/** Builds a wing with white coverts and secondaries on either side of a green speculum. */
export function buildWingPlumage(fill: string, fringeColor: string): WingPlumage {
  return {
    base: { fill, fringe: { color: fringeColor, width: 1.6 }, relief: 0.5 },
    greaterCoverts: { fill: ["#23302c", "#2f4f41", "#343e33"], fringe: undefined },
    secondaries: { ...WHITE_FEATHER, fringe: undefined },
    primaries: { fill: "#262426", fringe: { color: "#454244", width: 1 } },
    patches: [WHITE_COVERTS],
  };
}
