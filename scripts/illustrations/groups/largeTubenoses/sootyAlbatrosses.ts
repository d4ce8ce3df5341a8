import { ALBATROSS_BILL, ALBATROSS_BODY, ALBATROSS_HEAD, HOOD_OUTLINE } from "./albatrossAnatomy";
import { createPortraitView } from "./portrait";
import { BANKING_FROM_ABOVE, FLEXED_FROM_ABOVE } from "./poses";
import { createFlightIllustration } from "./template/flight";
import type { BodyShape, Mark, Tubenose, WingPattern } from "./template/types";

const SULCUS_PATH = "30,12 -70,25 -170,24 -262,21";
const DARK_FACE: Mark = {
  outline: "-40,-130 130,-170 230,-90 200,40 40,110 -40,60",
  fill: "#1f1c1e",
  opacity: 0.75,
  blur: 36,
};

const LIGHT_MANTLED_BODY: BodyShape = {
  ...ALBATROSS_BODY,
  head: { ...ALBATROSS_HEAD, crown: "36,-132 96,-178 178,-198 272,-186" },
  headPlacement: { origin: { x: -240, y: -2 }, scale: 0.32, angle: -9 },
};

const LIGHT_MANTLED: Tubenose = {
  speciesId: "light-mantled-albatross",
  body: LIGHT_MANTLED_BODY,
  girthScale: 0.92,
  wing: { spanScale: 1.04, chordScale: 0.82, secondaryCount: 28 },
  tail: { length: 232, width: 62, graduation: 122, colors: ["#645e5d", "#3b3738", "#2b282a"] },
  legs: { tarsusLength: 30, toeLength: 50, color: "#cdbfc2" },
  bill: {
    shape: ALBATROSS_BILL,
    lengthScale: 0.84,
    depthScale: 0.9,
    color: "#2a2a2f",
    marks: [{ path: SULCUS_PATH, fill: "#8fabda", width: 7 }],
  },
  bodyColor: "#aaa5a1",
  mantleColor: "#c0bcb7",
  headMarks: [
    { outline: HOOD_OUTLINE, fill: "#484140", blur: 42 },
    DARK_FACE,
    { path: "130,-100 154,-105 174,-90 172,-64", fill: "#ffffff", width: 11, blur: 0.8 },
  ],
};

const LIGHT_MANTLED_UPPERWING: WingPattern = {
  covertColor: "#575151",
  primaryColors: ["#454041", "#282527"],
  shaftColor: "#e9e4d8",
  secondaryColors: ["#4d4848", "#332f31"],
  patches: [{ polygon: "-20,-40 -20,140 7,140 7,-40", color: "#aaa5a1", softness: 16 }],
};

const SOOTY: Tubenose = {
  ...LIGHT_MANTLED,
  speciesId: "sooty-albatross",
  body: { ...LIGHT_MANTLED_BODY, head: { ...ALBATROSS_HEAD, crown: "46,-122 108,-160 186,-178 272,-174" } },
  girthScale: 0.88,
  wing: { spanScale: 1.02, chordScale: 0.78, secondaryCount: 28 },
  tail: { length: 218, width: 58, graduation: 112, colors: ["#4c413b", "#2b2523"] },
  bill: {
    ...LIGHT_MANTLED.bill,
    lengthScale: 0.93,
    depthScale: 0.88,
    marks: [{ path: SULCUS_PATH, fill: "#f2cd5c", width: 13 }],
  },
  bodyColor: "#5b4f48",
  mantleColor: "#5f534b",
  headMarks: [
    DARK_FACE,
    { path: "128,-100 156,-105 175,-82 162,-58 138,-57", fill: "#ffffff", width: 11, blur: 0.8 },
  ],
};

const SOOTY_UPPERWING: WingPattern = {
  covertColor: "#544942",
  primaryColors: ["#423935", "#272220"],
  shaftColor: "#e4d9bd",
  secondaryColors: ["#483e39", "#312a27"],
};

export const sootyAlbatrosses = [
  createFlightIllustration(
    LIGHT_MANTLED,
    FLEXED_FROM_ABOVE,
    LIGHT_MANTLED_UPPERWING,
    createPortraitView(LIGHT_MANTLED),
  ),
  createFlightIllustration(SOOTY, BANKING_FROM_ABOVE, SOOTY_UPPERWING),
];
