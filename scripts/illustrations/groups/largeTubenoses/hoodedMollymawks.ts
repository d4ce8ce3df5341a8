import { ALBATROSS_BILL, ALBATROSS_BODY, ALBATROSS_HEAD, HOOD_OUTLINE } from "./albatrossAnatomy";
import { BILL_BASE_LINE, DARK_EDGED_UNDERWING, MARGIN_COLOR, MOLLYMAWK } from "./mollymawkPlumage";
import { createPortraitView } from "./portrait";
import { BANKING_FROM_BELOW, FLEXED_FROM_BELOW } from "./poses";
import { WHITE_PLUMAGE } from "./template/colors";
import { createFlightIllustration } from "./template/flight";
import type { BodyShape, Mark, Tubenose, WingPattern } from "./template/types";

const GAPE_STRIPE: Mark = { path: "46,-4 30,22 15,52", fill: "#e8822c", width: 8 };
const EYE_CRESCENT: Mark = { path: "136,-58 158,-58 174,-72 174,-92", fill: "#ffffff", width: 9, blur: 1 };
const DARK_BROW: readonly Mark[] = [
  { outline: "20,-60 90,-116 170,-116 220,-88 160,-56 90,-44", fill: "#474a55", opacity: 0.55, blur: 13 },
  { outline: "44,-68! 108,-102 156,-108 192,-94! 150,-70 112,-66", fill: "#24252c", opacity: 0.9, blur: 5 },
];
const CAP_OUTLINE = "-20,-84 60,-102 140,-122 230,-136 290,-200 150,-260 0,-190";
const MANDIBLE_STRIPE_PATH = "18,46 -60,42 -160,35 -262,37";

const SHY_BODY: BodyShape = {
  ...ALBATROSS_BODY,
  head: { ...ALBATROSS_HEAD, crown: "38,-142 100,-182 180,-196 275,-186" },
  headPlacement: { origin: { x: -246, y: 4 }, scale: 0.35, angle: -11 },
};

const GREY_HEADED: Tubenose = {
  ...MOLLYMAWK,
  speciesId: "grey-headed-albatross",
  girthScale: 1.03,
  wing: { spanScale: 0.98, chordScale: 0.92, secondaryCount: 28 },
  tail: { length: 130, width: 66, graduation: 22, colors: ["#94969e", "#6b6d76", "#46474f"] },
  bill: {
    shape: ALBATROSS_BILL,
    lengthScale: 0.9,
    depthScale: 0.96,
    color: "#29292e",
    plateColors: { nail: ["#f3c132", "#ee9440", "#e8705a"] },
    marks: [
      { path: "4,-94 -55,-73 -125,-54 -205,-44 -280,-46", fill: "#f3c132", width: 17 },
      { path: MANDIBLE_STRIPE_PATH, fill: "#efb92e", width: 12 },
      GAPE_STRIPE,
    ],
  },
  headMarks: [
    { outline: HOOD_OUTLINE, fill: "#989da7", blur: 46 },
    { outline: CAP_OUTLINE, fill: "#c9cdd5", opacity: 0.5, blur: 26 },
    ...DARK_BROW,
    EYE_CRESCENT,
  ],
};

const GREY_HEADED_UNDERWING: WingPattern = {
  ...DARK_EDGED_UNDERWING,
  patches: [
    {
      polygon: "0,-20 2,2 10,23 22,31 34,23 50,22 62,27 72,28 90,36 90,-20",
      color: MARGIN_COLOR,
      softness: 1.5,
    },
  ],
};

const BULLERS: Tubenose = {
  ...MOLLYMAWK,
  speciesId: "bullers-albatross",
  girthScale: 0.93,
  wing: { spanScale: 0.98, chordScale: 0.84, secondaryCount: 28 },
  tail: { length: 138, width: 64, graduation: 18, colors: ["#8d8e95", "#4b4b52"] },
  bill: {
    shape: ALBATROSS_BILL,
    lengthScale: 0.98,
    depthScale: 0.93,
    color: "#26262b",
    plateColors: { ridge: ["#f8cf35", "#f6c52b"], nail: ["#f6c52b", "#f5cb4a"] },
    marks: [
      { outline: "28,26! 16,52! -60,47 -160,39 -240,39 -278,46! -268,27! -120,24", fill: "#f0bf2a" },
      GAPE_STRIPE,
    ],
  },
  headMarks: [
    { outline: HOOD_OUTLINE, fill: "#a8aeb9", blur: 16 },
    { outline: CAP_OUTLINE, fill: "#f7f8f9", blur: 13 },
    ...DARK_BROW,
    EYE_CRESCENT,
  ],
};

const WHITE_SECONDARY_COLORS = [...Array<string>(9).fill("#f1f1ef"), "#3a3a40", MARGIN_COLOR];

const BULLERS_UNDERWING: WingPattern = {
  ...DARK_EDGED_UNDERWING,
  secondaryColors: WHITE_SECONDARY_COLORS,
  patches: [{ polygon: "0,-20 2,2 8,17 50,16 64,20 90,28 90,-20", color: MARGIN_COLOR, softness: 1 }],
};

const WHITE_CAPPED: Tubenose = {
  ...MOLLYMAWK,
  speciesId: "white-capped-albatross",
  body: SHY_BODY,
  girthScale: 1.08,
  wing: { spanScale: 1.07, chordScale: 0.95, secondaryCount: 32 },
  tail: { length: 132, width: 80, graduation: 18, colors: ["#b5b6bb", "#6f7078"] },
  bill: {
    shape: ALBATROSS_BILL,
    lengthScale: 1,
    depthScale: 1.1,
    color: "#c3c6b8",
    plateColors: {
      ridge: ["#d3d3b8", "#cfcfb4"],
      nail: ["#e0d484", "#f1cf45"],
      mandibleTip: ["#d5cf98", "#e6cc62"],
    },
    marks: [BILL_BASE_LINE, GAPE_STRIPE],
  },
  headMarks: [
    { outline: "20,-70 150,-104 300,-90 330,0 220,50 80,10", fill: "#b4b9c3", opacity: 0.6, blur: 24 },
    ...DARK_BROW,
    { outline: CAP_OUTLINE, fill: "#ffffff", blur: 5 },
  ],
};

const THUMB_MARK = { polygon: "0,-20 1,22 6,26 9,4 9,-20", color: MARGIN_COLOR, softness: 1 };

const WHITE_CAPPED_UNDERWING: WingPattern = {
  covertColor: WHITE_PLUMAGE,
  primaryColors: [WHITE_PLUMAGE, WHITE_PLUMAGE, WHITE_PLUMAGE, "#dcdcde", "#45454b", "#26262b"],
  secondaryColors: WHITE_SECONDARY_COLORS,
  patches: [
    { polygon: "2,-20 2,6 40,6 50,10 70,10 90,14 90,-20", color: MARGIN_COLOR, softness: 0.5 },
    THUMB_MARK,
  ],
};

const SALVINS: Tubenose = {
  ...WHITE_CAPPED,
  speciesId: "salvins-albatross",
  girthScale: 1.04,
  wing: { spanScale: 1.05, chordScale: 0.91, secondaryCount: 31 },
  tail: { length: 128, width: 72, graduation: 16, colors: ["#a3a3a7", "#5f5e63"] },
  bill: {
    ...WHITE_CAPPED.bill,
    lengthScale: 0.96,
    depthScale: 1.06,
    color: "#9b9a85",
    plateColors: {
      ridge: ["#e0d6a2", "#d9cd94"],
      nail: ["#d9cd94", "#e3d184"],
      mandibleTip: ["#3b3935", "#242322"],
    },
    marks: [{ path: MANDIBLE_STRIPE_PATH, fill: "#d9cd94", width: 12 }, BILL_BASE_LINE, GAPE_STRIPE],
  },
  headMarks: [
    { outline: HOOD_OUTLINE, fill: "#b0afb1", blur: 22 },
    { outline: CAP_OUTLINE, fill: "#efefef", blur: 18 },
    ...DARK_BROW,
    EYE_CRESCENT,
  ],
};

const SALVINS_UNDERWING: WingPattern = {
  ...WHITE_CAPPED_UNDERWING,
  primaryColors: DARK_EDGED_UNDERWING.primaryColors,
};

export const hoodedMollymawks = [
  createFlightIllustration(
    GREY_HEADED,
    FLEXED_FROM_BELOW,
    GREY_HEADED_UNDERWING,
    createPortraitView(GREY_HEADED),
  ),
  createFlightIllustration(BULLERS, BANKING_FROM_BELOW, BULLERS_UNDERWING),
  createFlightIllustration(WHITE_CAPPED, BANKING_FROM_BELOW, WHITE_CAPPED_UNDERWING),
  createFlightIllustration(SALVINS, FLEXED_FROM_BELOW, SALVINS_UNDERWING),
];
