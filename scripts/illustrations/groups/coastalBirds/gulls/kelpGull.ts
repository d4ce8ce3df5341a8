import type { Head } from "../anatomy/body";
import type { WingPlumage } from "../anatomy/foldedWing";
import type { StandingBird } from "../anatomy/standingBird";
import { WHITE_BODY, WHITE_FEATHER } from "../anatomy/whitePlumage";
import { drawFlyingKelpGull } from "./kelpGullFlight";

const HEAD: Head = {
  crown: "-60,4! -42,-12 -12,-30 30,-37 70,-24 98,10 114,62",
  throat: "-58,46! -38,62 -32,94",
  bill: {
    upperMandible: "-58,2! -90,9 -120,13 -142,26 -150,52! -138,41 -110,36 -60,32 -24,33! -54,24 -64,14",
    lowerMandible: "-24,33! -60,30 -110,34 -143,42! -134,51 -119,57! -98,49 -56,47! -54,39",
    nostril: "-86,22 -98,23 -110,26",
    fill: { axis: "-50,20 -150,40", colors: ["#edc63e", "#f6bd1e", "#f3d36a"] },
    marks: [{ outline: "-130,50 -122,42 -109,44 -108,56 -122,60", fill: "#dc3c1e", roughness: 2, blur: 1.2 }],
  },
  eye: { radius: 9, irisColor: "#ddd29a", ringColor: "#d9582c" },
};

const WING: WingPlumage = {
  base: { fill: "#292c33", fringe: { color: "#383c45", width: 1.6 } },
  frontBlur: 0.8,
  secondaries: { tip: { color: "#ffffff", length: 26 } },
  tertials: { tip: { color: "#ffffff", length: 20 } },
  patches: [{ region: "79,4! 91,12 98,44 99,74 90,96 72,100! 87,84 89,58 85,28", style: WHITE_FEATHER }],
  primaries: { fill: "#141519", tip: { color: "#ffffff", length: 14 } },
};

export const kelpGull: StandingBird = {
  speciesId: "kelp-gull",
  caption: "Adult",
  head: HEAD,
  shape: {
    head: { origin: "265,140", scale: 1.04 },
    back: "408,262 460,298 560,326 720,384 860,456 950,496",
    belly: "222,292 214,362 238,446 310,526 420,580 530,598 660,582 800,552 950,526",
    wing: {
      upperEdge: "402,268 470,294 570,316 720,366 840,422 905,460",
      lowerEdge: "335,430 400,490 520,524 660,528 800,508 900,484",
      primaryTips: "930,462 1020,474 1110,486",
    },
    tail: { bases: "840,480 840,526", tips: "1016,508 1006,536", count: 4, width: 28 },
    legs: {
      near: "528,570 544,634 532,764",
      far: "456,560 466,624 446,750",
      width: 19,
      foot: "webbed",
      footScale: 1,
    },
  },
  body: WHITE_BODY,
  wing: WING,
  tail: WHITE_FEATHER,
  legColor: "#bdb85e",
  secondView: { caption: "In flight", draw: () => drawFlyingKelpGull(HEAD) },
};
