import { ALBATROSS_BILL } from "./albatrossAnatomy";
import { BILL_BASE_LINE, DARK_EDGED_UNDERWING, MARGIN_COLOR, MOLLYMAWK } from "./mollymawkPlumage";
import { addPortraitInset, createPortraitView } from "./portrait";
import { BANKING_FROM_BELOW, FLEXED_FROM_BELOW } from "./poses";
import { createFlightIllustration } from "./template/flight";
import type { Tubenose, WingPattern } from "./template/types";

const BLACK_BROWED: Tubenose = {
  ...MOLLYMAWK,
  speciesId: "black-browed-albatross",
  girthScale: 1,
  wing: { spanScale: 1, chordScale: 0.91, secondaryCount: 30 },
  tail: { length: 128, width: 70, graduation: 18, colors: ["#8b8c93", "#62636b", "#3d3d44"] },
  bill: {
    shape: ALBATROSS_BILL,
    lengthScale: 0.94,
    depthScale: 1,
    color: "#f5b95c",
    plateColors: {
      ridge: ["#f7c873", "#f5b256"],
      nail: ["#f4ae5a", "#ea7548", "#ee9560"],
      mandibleTip: ["#f3ab58", "#ea8550"],
    },
    marks: [BILL_BASE_LINE],
  },
  headMarks: [
    { outline: "56,-74 110,-116 180,-116 262,-80 180,-72 116,-58", fill: "#5c5f6a", opacity: 0.55, blur: 11 },
    {
      outline: "84,-76! 116,-104 160,-110 204,-96 246,-76! 186,-78 150,-70 118,-66",
      fill: "#1c1c21",
      blur: 3.5,
    },
  ],
};

const BLACK_BROWED_UNDERWING: WingPattern = {
  ...DARK_EDGED_UNDERWING,
  patches: [
    { polygon: "10,0 14,46 26,52 36,30", color: "#a3a3a9", softness: 8, scatter: 6 },
    {
      polygon: "0,-20 2,2 10,27 21,40 32,31 48,29 60,35 72,36 90,46 90,-20",
      color: MARGIN_COLOR,
      scatter: 2,
    },
  ],
};

const CAMPBELL: Tubenose = {
  ...BLACK_BROWED,
  speciesId: "campbell-albatross",
  body: { ...MOLLYMAWK.body, head: { ...MOLLYMAWK.body.head, eye: { center: "146,-76", radius: 27 } } },
  girthScale: 0.95,
  wing: { spanScale: 0.98, chordScale: 0.88, secondaryCount: 29 },
  tail: { length: 122, width: 78, graduation: 16, colors: ["#74757c", "#303036"] },
  bill: { ...BLACK_BROWED.bill, lengthScale: 0.89, depthScale: 0.96, color: "#f3ac48" },
  irisColor: "#f7cf68",
  headMarks: [
    { outline: "30,-60 100,-124 186,-122 270,-82 186,-62 110,-44", fill: "#50525c", opacity: 0.6, blur: 11 },
    {
      outline: "52,-60! 104,-110 160,-118 210,-102 256,-76! 190,-70 150,-58 110,-52",
      fill: "#17171b",
      blur: 3.5,
    },
  ],
};

const CAMPBELL_UNDERWING: WingPattern = {
  ...DARK_EDGED_UNDERWING,
  patches: [
    { polygon: "2,0 3,95 16,95 27,60 38,30", color: "#77777e", softness: 10, scatter: 14 },
    { polygon: "0,-20 2,6 10,42 21,53 32,42 48,37 60,43 72,48 90,62 90,-20", color: "#2c2b30", scatter: 4 },
  ],
};

export const blackBrowedAlbatrosses = [
  createFlightIllustration(
    BLACK_BROWED,
    BANKING_FROM_BELOW,
    BLACK_BROWED_UNDERWING,
    createPortraitView(BLACK_BROWED),
  ),
  addPortraitInset(createFlightIllustration(CAMPBELL, FLEXED_FROM_BELOW, CAMPBELL_UNDERWING), CAMPBELL),
];
