import type { Head } from "../anatomy/body";
import { PIED_TEXTURE } from "../anatomy/texture";
import type { Figure, StandingBird, StandingShape } from "../anatomy/standingBird";
import { WHITE_BODY, WHITE_FEATHER } from "../anatomy/whitePlumage";
import { buildWingPlumage, GOOSE_BILL, GOOSE_EYE } from "./gooseAnatomy";

const HEAD: Head = {
  crown: "-50,2! -35,-25 -2,-43 40,-42 80,-16 102,30 110,86",
  throat: "-42,56! -14,66 2,84 2,114",
  bill: { ...GOOSE_BILL, marks: [{ center: "-64,16", radiusX: 13, radiusY: 7, angle: 38, fill: "#e8a9a0" }] },
  eye: GOOSE_EYE,
};

const SHAPE: StandingShape = {
  head: { origin: "306,172", scale: 0.82, angle: 3 },
  back: "408,294 444,334 520,350 630,358 760,402 860,470 940,516",
  belly: "280,316 256,384 258,470 308,562 400,632 510,668 620,672 730,644 840,598 934,558",
  wing: {
    upperEdge: "440,330 520,343 630,350 756,392 836,440 892,488",
    lowerEdge: "380,474 440,530 550,562 680,566 800,544 884,514",
    primaryTips: "908,490 946,498 984,506",
  },
  tail: { bases: "850,504 846,556", tips: "1010,534 998,568", count: 5, width: 30 },
  legs: {
    near: "590,640 606,706 594,796",
    far: "510,640 514,698 490,782",
    width: 26,
    foot: "webbed",
    footScale: 1.05,
  },
};

const MALE: Figure = {
  head: HEAD,
  shape: SHAPE,
  body: WHITE_BODY,
  wing: { base: WHITE_FEATHER },
  tail: WHITE_FEATHER,
  legColor: "#efbe2e",
  ground: "rock",
};

const FEMALE: Figure = {
  ...MALE,
  head: {
    ...HEAD,
    bill: { ...GOOSE_BILL, fill: "#e8b0a4" },
    eye: { ...GOOSE_EYE, ringColor: "#fff" },
    marks: [{ outline: "-50,-6 -10,-56 70,-44 70,-12 10,-16", fill: "#7a6450", opacity: 0.8, blur: 8 }],
  },
  shape: { ...SHAPE, head: { origin: "294,184", scale: 0.82, angle: -6 } },
  body: {
    fill: "#2c231f",
    texture: PIED_TEXTURE,
    marks: [
      {
        region: "250,340 390,340 420,480 760,540 700,640 520,680 340,620 230,480",
        barSpacing: 19,
        fill: "#f4f0e8",
      },
      {
        outline: "780,380! 770,540 720,610 600,650 540,700! 980,700! 980,380!",
        fill: "#fbfaf6",
        roughness: 14,
      },
    ],
  },
  wing: buildWingPlumage("#3a2e27", "#4c3e34"),
};

export const kelpGoose: StandingBird = {
  ...MALE,
  speciesId: "kelp-goose",
  caption: "Male (white) and female",
  mate: { figure: FEMALE, placement: { origin: "590,-140", scale: 0.86 } },
};
