import type { Head } from "../anatomy/body";
import { BROWN_TEXTURE } from "../anatomy/texture";
import type { Figure, StandingBird, StandingShape } from "../anatomy/standingBird";
import { WHITE_BODY } from "../anatomy/whitePlumage";
import { buildWingPlumage, GOOSE_BILL, GOOSE_EYE } from "./gooseAnatomy";

const HEAD: Head = {
  crown: "-50,2! -30,-21 4,-35 46,-33 84,-10 106,32 114,90",
  throat: "-42,56! -12,66 6,86 8,120",
  bill: GOOSE_BILL,
  eye: GOOSE_EYE,
};

const SHAPE: StandingShape = {
  head: { origin: "330,84", scale: 0.72, angle: 6 },
  back: "408,226 430,298 490,336 610,346 750,392 860,466 950,516",
  belly: "314,240 286,330 280,420 318,516 410,590 520,630 620,636 730,614 840,580 944,552",
  wing: {
    upperEdge: "444,314 510,332 614,338 750,380 840,432 904,482",
    lowerEdge: "396,440 456,494 560,526 690,536 810,526 896,508",
    primaryTips: "920,484 960,494 1000,504",
  },
  tail: { bases: "860,502 856,550", tips: "1014,536 1000,566", count: 5, width: 28 },
  legs: {
    near: "596,610 618,676 606,790",
    far: "530,600 528,670 494,776",
    width: 22,
    foot: "webbed",
    footScale: 1,
  },
};

const FLANK = "400,460 560,500 800,510 770,574 620,598 470,562";

const FEMALE: Figure = {
  head: { ...HEAD, eye: { ...GOOSE_EYE, ringColor: "#b9926c" } },
  shape: { ...SHAPE, head: { origin: "316,100", scale: 0.72, angle: -5 } },
  body: {
    fill: { axis: "340,240 620,600", colors: ["#a06c44", "#b9783e", "#e6dac6"] },
    texture: BROWN_TEXTURE,
    marks: [
      { region: "290,290 430,280 470,340 420,460 470,610 330,560 260,420", barSpacing: 11, fill: "#33241a" },
      { region: "420,460 560,500 900,500 840,590 620,650 460,610", barSpacing: 17, fill: "#241d1a" },
    ],
  },
  wing: buildWingPlumage("#6c5d50", "#8c7a68"),
  tail: { fill: "#262220" },
  legColor: "#eda82c",
  ground: "grass",
};

export const uplandGoose: StandingBird = {
  speciesId: "upland-goose",
  caption: "Male (white) and female",
  head: HEAD,
  shape: SHAPE,
  body: {
    ...WHITE_BODY,
    marks: [{ region: FLANK, barSpacing: 16, fill: "#1e1e22" }],
  },
  wing: { ...buildWingPlumage("#8b8887", "#a5a2a0"), frontBlur: 24 },
  overlays: [
    { region: "440,322 520,340 600,346 540,390 450,440 392,446 392,380", barSpacing: 10, fill: "#2c2c30" },
  ],
  tail: { fill: "#26262a" },
  legColor: "#2e2e32",
  ground: "grass",
  mate: { figure: FEMALE, placement: { origin: "600,-160", scale: 0.84 } },
};
