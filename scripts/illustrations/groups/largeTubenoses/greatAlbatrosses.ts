import { ALBATROSS_BILL, ALBATROSS_BODY, ALBATROSS_HEAD } from "./albatrossAnatomy";
import { createPortraitView } from "./portrait";
import { BANKING_FROM_ABOVE, FLEXED_FROM_ABOVE, SOARING_FROM_ABOVE } from "./poses";
import { WHITE_PLUMAGE } from "./template/colors";
import { createFlightIllustration } from "./template/flight";
import type { BodyShape, Mark, Tubenose, WingPattern } from "./template/types";

const GREAT_ALBATROSS_BODY: BodyShape = {
  ...ALBATROSS_BODY,
  head: {
    ...ALBATROSS_HEAD,
    crown: "40,-138 98,-182 178,-200 275,-192",
    eye: { center: "150,-82", radius: 16 },
  },
  headPlacement: { origin: { x: -266, y: -10 }, scale: 0.33, angle: -10 },
};

/** The head stays level in a steep bank. */
const WANDERING_BODY: BodyShape = {
  ...GREAT_ALBATROSS_BODY,
  headPlacement: { origin: { x: -260, y: 26 }, scale: 0.33, angle: -26 },
};

const ROYAL_BODY: BodyShape = {
  ...GREAT_ALBATROSS_BODY,
  head: { ...GREAT_ALBATROSS_BODY.head, crown: "46,-132 110,-168 190,-186 272,-180" },
};

const EYELID_OUTLINE = "124,-80 136,-100 162,-101 176,-82 162,-63 138,-63";
const EYE_SOCKET: Mark = {
  path: "96,-78 150,-88 216,-76",
  fill: "#8a8f9c",
  width: 44,
  opacity: 0.2,
  blur: 10,
};

const BLACK_UPPERWING: WingPattern = {
  covertColor: "#383436",
  primaryColors: ["#3b3839", "#232124"],
  secondaryColors: ["#3b3839", "#262427"],
};

const WANDERING: Tubenose = {
  speciesId: "wandering-albatross",
  body: WANDERING_BODY,
  girthScale: 1.04,
  wing: { spanScale: 1.02, chordScale: 0.94, secondaryCount: 40 },
  tail: {
    length: 120,
    width: 72,
    graduation: 22,
    colors: [...Array<string>(7).fill(WHITE_PLUMAGE), "#3a3638", "#2a2729"],
  },
  legs: { tarsusLength: 68, toeLength: 78, color: "#e3c4c2" },
  bill: {
    shape: ALBATROSS_BILL,
    lengthScale: 1.1,
    depthScale: 1.06,
    color: "#f4b9b4",
    plateColors: { nail: ["#f3c3b4", "#f1dcb8"], mandibleTip: ["#f3c3b4", "#f1dcb8"] },
  },
  bodyColor: WHITE_PLUMAGE,
  mantleColor: WHITE_PLUMAGE,
  headMarks: [
    EYE_SOCKET,
    { outline: EYELID_OUTLINE, fill: "#b7c6dc", blur: 1 },
    { outline: "320,-90 372,-70 392,20 356,90 322,20", fill: "#f2a777", opacity: 0.4, blur: 26 },
  ],
  bodyMarks: [
    {
      region: "-120,-60 0,-72 130,-56 100,-20 -70,0 -70,50 -120,30",
      spacing: 5,
      fill: "#5c5854",
      opacity: 0.3,
    },
  ],
};

const WANDERING_UPPERWING: WingPattern = {
  ...BLACK_UPPERWING,
  patches: [
    {
      polygon: "-20,-30 6,-30 9,10 16,17 32,19 43,25 49,42 45,66 36,84 16,96 -20,110",
      color: WHITE_PLUMAGE,
      softness: 8,
      scatter: 3,
    },
  ],
};

// The default crop clips the bill at the bankAngle of SOARING_FROM_ABOVE.
const WANDERING_THUMBNAIL_CROP = { left: 172, top: 176, size: 330 };

const ANTIPODEAN: Tubenose = {
  ...WANDERING,
  speciesId: "antipodean-albatross",
  body: GREAT_ALBATROSS_BODY,
  girthScale: 0.97,
  wing: { spanScale: 1.02, chordScale: 0.85, secondaryCount: 32 },
  tail: { length: 118, width: 64, graduation: 20, colors: [WHITE_PLUMAGE, "#b9b0a6", "#3d342f", "#2e2826"] },
  bill: { ...WANDERING.bill, lengthScale: 1, depthScale: 1 },
  mantleColor: "#d9d0c5",
  headMarks: [
    EYE_SOCKET,
    {
      outline: "84,-190 130,-136 230,-122 330,-104 380,-160 240,-240",
      fill: "#54402f",
      roughness: 30,
      frequency: ".02 .09",
      blur: 6,
    },
  ],
  bodyMarks: [
    { path: "-110,-60 -100,0 -104,70", fill: "#9b8672", width: 54, opacity: 0.4, blur: 12 },
    {
      region: "-140,-64 0,-76 230,-36 200,20 0,40 -70,64 -136,36",
      spacing: 5.5,
      fill: "#5e4a39",
      opacity: 0.55,
      thickness: 0.28,
    },
    {
      region: "-84,-70 20,-76 140,-58 130,-20 -70,-14",
      spacing: 9,
      fill: "#4f3e31",
      opacity: 0.9,
      thickness: 0.6,
      blur: 0.5,
    },
  ],
};

const ANTIPODEAN_UPPERWING: WingPattern = {
  covertColor: "#42362f",
  primaryColors: ["#40362f", "#272220"],
  secondaryColors: ["#40362f", "#2b2523"],
  patches: [{ polygon: "-20,-10 4,10 13,40 4,70 -20,80", color: "#d9d0c5", softness: 9, scatter: 6 }],
};

const SOUTHERN_ROYAL: Tubenose = {
  ...WANDERING,
  speciesId: "southern-royal-albatross",
  body: ROYAL_BODY,
  girthScale: 1.1,
  wing: { spanScale: 1.05, chordScale: 0.91, secondaryCount: 34 },
  tail: { length: 126, width: 68, graduation: 28, colors: ["#c9ccd2", "#f4f4f2"] },
  bill: {
    shape: ALBATROSS_BILL,
    lengthScale: 1.14,
    depthScale: 1.12,
    color: "#f3cdc2",
    plateColors: { nail: ["#f1d5c0", "#efe3c2"], mandibleTip: ["#f1d5c0", "#efe3c2"] },
    marks: [{ path: ALBATROSS_BILL.cuttingEdge, fill: "#141214", width: 9 }],
  },
  headMarks: [EYE_SOCKET, { outline: EYELID_OUTLINE, fill: "#3a383d", opacity: 0.3, blur: 1 }],
  bodyMarks: [],
};

const SOUTHERN_ROYAL_UPPERWING: WingPattern = {
  ...BLACK_UPPERWING,
  patches: [
    {
      polygon: "-20,-40 -20,110 6,90 16,54 32,36 50,18 58,-40",
      color: WHITE_PLUMAGE,
      softness: 11,
      scatter: 4,
    },
    { polygon: "-20,-40 -20,16 48,14 62,6 62,-40", color: WHITE_PLUMAGE },
  ],
};

const NORTHERN_ROYAL: Tubenose = {
  ...SOUTHERN_ROYAL,
  speciesId: "northern-royal-albatross",
  girthScale: 1.03,
  wing: { spanScale: 1, chordScale: 0.84, secondaryCount: 32 },
  tail: { ...SOUTHERN_ROYAL.tail, length: 120, width: 62 },
  bill: { ...SOUTHERN_ROYAL.bill, lengthScale: 1.06, depthScale: 1.06 },
};

const NORTHERN_ROYAL_UPPERWING: WingPattern = {
  ...BLACK_UPPERWING,
  patches: [{ polygon: "-20,-40 -20,130 5,130 5,-40", color: WHITE_PLUMAGE, softness: 1, scatter: 5 }],
};

export const greatAlbatrosses = [
  {
    ...createFlightIllustration(
      WANDERING,
      SOARING_FROM_ABOVE,
      WANDERING_UPPERWING,
      createPortraitView(WANDERING),
    ),
    thumbnailCrop: WANDERING_THUMBNAIL_CROP,
  },
  createFlightIllustration(
    SOUTHERN_ROYAL,
    FLEXED_FROM_ABOVE,
    SOUTHERN_ROYAL_UPPERWING,
    createPortraitView(SOUTHERN_ROYAL),
  ),
  createFlightIllustration(NORTHERN_ROYAL, BANKING_FROM_ABOVE, NORTHERN_ROYAL_UPPERWING),
  createFlightIllustration(ANTIPODEAN, FLEXED_FROM_ABOVE, ANTIPODEAN_UPPERWING),
];
