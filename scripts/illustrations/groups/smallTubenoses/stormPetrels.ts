import type { SpeciesIllustration } from "../../types";
import { WHITE_PLUMAGE } from "../largeTubenoses/template/colors";
import { createFlightView } from "../largeTubenoses/template/flight";
import type { Mark, Tubenose, WingPattern } from "../largeTubenoses/template/types";
import { BODY_FEATHER_EDGE, HEAD_FEATHER_EDGE } from "./featherEdges";
import { GLIDING_FROM_ABOVE, PATTERING, STORM_PETREL_BILL, STORM_PETREL_BODY } from "./stormPetrelAnatomy";

const BARE_PART_COLOR = "#252427";
const DARK_LORES: Mark = {
  path: "20,-40 90,-62 170,-62",
  fill: "#141214",
  width: 70,
  opacity: 0.5,
  blur: 14,
};

const WILSONS: Tubenose = {
  speciesId: "wilsons-storm-petrel",
  body: STORM_PETREL_BODY,
  girthScale: 0.96,
  wing: { spanScale: 1, chordScale: 1, secondaryCount: 11, covertScale: 0.76, tipWidth: 0.15 },
  tail: { length: 166, width: 104, graduation: 2, colors: ["#37312f", "#242122"] },
  legs: { tarsusLength: 124, toeLength: 66, color: BARE_PART_COLOR, webColor: "#dfba45" },
  bill: { shape: STORM_PETREL_BILL, lengthScale: 0.88, depthScale: 0.9, color: BARE_PART_COLOR },
  bodyColor: "#473e3a",
  mantleColor: "#403835",
  headMarks: [DARK_LORES],
  bodyMarks: [
    {
      ...BODY_FEATHER_EDGE,
      outline: "156,-80! 148,-30 154,14 140,44 190,30 270,22! 270,-70!",
      fill: WHITE_PLUMAGE,
    },
  ],
};

const WILSONS_UPPERWING: WingPattern = {
  covertColor: "#3f3734",
  primaryColors: ["#433b39", "#282425"],
  secondaryColors: ["#403937", "#2c2728"],
  patches: [{ polygon: "-4,44 -4,70 50,70 54,40 50,24 30,35", color: "#a79a8b", softness: 6 }],
};

const WILSONS_UNDERWING: WingPattern = {
  covertColor: "#403835",
  primaryColors: ["#625a56", "#2d2929"],
  secondaryColors: ["#625a56", "#383332"],
  patches: [{ polygon: "-4,42 -4,70 66,70 66,36", color: "#605650", softness: 8 }],
};

const GREY_BACKED: Tubenose = {
  speciesId: "grey-backed-storm-petrel",
  body: { ...STORM_PETREL_BODY, headPlacement: { origin: { x: -220, y: -14 }, scale: 0.38, angle: -12 } },
  girthScale: 1.02,
  wing: { spanScale: 0.92, chordScale: 0.9, secondaryCount: 10, covertScale: 0.78, tipWidth: 0.12 },
  tail: {
    length: 152,
    width: 96,
    graduation: 8,
    colors: [...Array<string>(6).fill("#a2a8b1"), "#2a2b30", "#222327"],
  },
  legs: { tarsusLength: 108, toeLength: 58, color: BARE_PART_COLOR },
  bill: { shape: STORM_PETREL_BILL, lengthScale: 0.88, depthScale: 0.8, color: BARE_PART_COLOR },
  bodyColor: "#3b3c43",
  mantleColor: "#44464e",
  headMarks: [DARK_LORES],
  bodyMarks: [
    {
      outline: "-70,-110! -70,0! 270,20! 270,-80!",
      fill: { axis: "-70,0 170,0", colors: ["#44464e", "#858b95", "#b2b8c0"] },
      opacity: 0.92,
      blur: 5,
    },
    { ...BODY_FEATHER_EDGE, outline: "-90,-6! -122,30 -126,110! 270,70! 270,8! 130,-8", fill: WHITE_PLUMAGE },
  ],
};

const GREY_BACKED_UPPERWING: WingPattern = {
  covertColor: "#35363c",
  primaryColors: ["#3b3c42", "#212226"],
  secondaryColors: ["#5b5e66", "#303137"],
  patches: [{ polygon: "-9,26 -9,76 50,76 52,38 30,30", color: "#969ca6", softness: 8 }],
};

const WHITE_FACED: Tubenose = {
  speciesId: "white-faced-storm-petrel",
  body: { ...STORM_PETREL_BODY, headPlacement: { origin: { x: -232, y: -20 }, scale: 0.36, angle: -14 } },
  girthScale: 0.98,
  wing: { spanScale: 0.96, chordScale: 1.08, secondaryCount: 12, covertScale: 0.8, tipWidth: 0.19 },
  tail: { length: 148, width: 84, graduation: -14, colors: ["#4a4645", "#262425"] },
  legs: { tarsusLength: 140, toeLength: 62, color: BARE_PART_COLOR, webColor: "#e8cf78" },
  bill: { shape: STORM_PETREL_BILL, lengthScale: 1.2, depthScale: 0.84, color: BARE_PART_COLOR },
  bodyColor: WHITE_PLUMAGE,
  mantleColor: "#837d79",
  headMarks: [
    {
      ...HEAD_FEATHER_EDGE,
      outline: "30,-150! 80,-126 170,-124 270,-90 360,-50 400,-160 200,-250",
      fill: "#5c5857",
    },
    { ...HEAD_FEATHER_EDGE, outline: "58,-56! 110,-90 180,-72 262,-24! 200,-4 116,-24", fill: "#434042" },
  ],
  bodyMarks: [
    { outline: "-150,-110! -136,-56 -128,-6 -104,14 -70,-24 130,-26! 130,-110!", fill: "#8b8683", blur: 5 },
    { ...BODY_FEATHER_EDGE, outline: "110,-90! 110,-26! 180,-14 270,-4! 270,-70!", fill: "#aeb1b7" },
  ],
};

const WHITE_FACED_UNDERWING: WingPattern = {
  covertColor: WHITE_PLUMAGE,
  primaryColors: ["#aaa7a6", "#6a6665", "#353233"],
  secondaryColors: ["#bcb9b8", "#858180", "#4c4848"],
  patches: [{ polygon: "30,-20 40,5 56,8 80,20 80,-20", color: "#77716d", scatter: 3 }],
};

const WHITE_FACED_UPPERWING: WingPattern = {
  ...WILSONS_UPPERWING,
  covertColor: "#746b64",
  patches: [
    { polygon: "-4,46 -4,70 52,70 52,38", color: "#b5ada4", softness: 6 },
    { polygon: "53,-20 53,90 90,90 90,-20", color: "#3c3634" },
  ],
};

export const stormPetrels: SpeciesIllustration[] = [
  {
    speciesId: WILSONS.speciesId,
    mainView: createFlightView(WILSONS, GLIDING_FROM_ABOVE, WILSONS_UPPERWING),
    secondView: createFlightView(WILSONS, PATTERING, WILSONS_UNDERWING, WILSONS_UPPERWING),
  },
  {
    speciesId: GREY_BACKED.speciesId,
    mainView: createFlightView(GREY_BACKED, GLIDING_FROM_ABOVE, GREY_BACKED_UPPERWING),
  },
  {
    speciesId: WHITE_FACED.speciesId,
    mainView: createFlightView(WHITE_FACED, PATTERING, WHITE_FACED_UNDERWING, WHITE_FACED_UPPERWING),
  },
];
