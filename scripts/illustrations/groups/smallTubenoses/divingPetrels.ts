import type { SpeciesIllustration } from "../../types";
import { WHITE_PLUMAGE } from "../largeTubenoses/template/colors";
import { createFlightView } from "../largeTubenoses/template/flight";
import type { FlightPose, Mark, Tubenose, WingPattern } from "../largeTubenoses/template/types";
import { DIVING_PETREL_BILL, DIVING_PETREL_BODY, DOWNSTROKE, UPSTROKE } from "./divingPetrelAnatomy";
import { BODY_FEATHER_EDGE, HEAD_FEATHER_EDGE } from "./featherEdges";

const UPPERPART_COLOR = "#26282e";
const DARK_BACK: Mark = {
  ...BODY_FEATHER_EDGE,
  outline: "-160,-140! -150,-46 -100,-32 0,-50 110,-28 180,-6 260,4! 260,-120!",
  fill: UPPERPART_COLOR,
};
const NARROW_CAP: Mark = {
  ...HEAD_FEATHER_EDGE,
  outline: "-30,-10! 40,2 120,4 196,22 244,-16 330,-20 420,-60 380,-240 0,-220",
  fill: UPPERPART_COLOR,
};

const COMMON: Tubenose = {
  speciesId: "common-diving-petrel",
  body: DIVING_PETREL_BODY,
  girthScale: 1.03,
  wing: { spanScale: 1, chordScale: 1, secondaryCount: 11, covertScale: 0.82, tipWidth: 0.18 },
  tail: { length: 108, width: 60, graduation: 16, colors: ["#3b3d44", "#232429"] },
  legs: { tarsusLength: 42, toeLength: 60, color: "#7898c8", webColor: "#56627c" },
  bill: { shape: DIVING_PETREL_BILL, lengthScale: 0.9, depthScale: 0.92, color: "#242428" },
  bodyColor: WHITE_PLUMAGE,
  mantleColor: UPPERPART_COLOR,
  headMarks: [
    { outline: "20,0 300,-40 400,60 330,170 200,110 90,50", fill: "#83858c", opacity: 0.8, blur: 24 },
    {
      ...HEAD_FEATHER_EDGE,
      outline: "-30,0! 50,10 140,20 240,30 340,20 420,-60 380,-240 0,-220",
      fill: UPPERPART_COLOR,
      blur: 11,
    },
  ],
  bodyMarks: [
    { path: "-100,-20 20,-16 170,0", fill: "#8a8c93", width: 44, opacity: 0.5, blur: 9 },
    {
      region: "-170,-20 -90,-24 -96,30 -130,72 -180,40",
      spacing: 7,
      fill: "#6c6e76",
      opacity: 0.55,
      thickness: 0.6,
      blur: 0.8,
    },
    DARK_BACK,
  ],
};

const COMMON_UNDERWING: WingPattern = {
  covertColor: "#a9a8aa",
  primaryColors: ["#929194", "#636266", "#37363a"],
  secondaryColors: ["#9b9a9d", "#59585d"],
  patches: [{ polygon: "-9,-20 -9,9 54,10 80,24 80,-20", color: "#5b5a60", softness: 7, scatter: 3 }],
};

const SOUTH_GEORGIA: Tubenose = {
  ...COMMON,
  speciesId: "south-georgia-diving-petrel",
  body: { ...DIVING_PETREL_BODY, headPlacement: { origin: { x: -240, y: -22 }, scale: 0.4, angle: -7 } },
  girthScale: 0.98,
  wing: { spanScale: 0.93, chordScale: 0.97, secondaryCount: 10, covertScale: 0.84, tipWidth: 0.18 },
  tail: { ...COMMON.tail, length: 100, width: 66 },
  legs: { ...COMMON.legs, color: "#7aa5dc", webColor: "#2f333f" },
  bill: { ...COMMON.bill, lengthScale: 0.8, depthScale: 1.02 },
  headMarks: [
    { path: "90,14 200,36 270,-6", fill: "#9a9ca3", width: 50, opacity: 0.7, blur: 12 },
    NARROW_CAP,
    { path: "226,60 270,-10 262,-60 226,-88", fill: "#c4c6cb", width: 54, opacity: 0.75, blur: 14 },
  ],
  bodyMarks: [
    { path: "-116,-50 -108,-14 -118,24", fill: "#8a8c93", width: 40, opacity: 0.6, blur: 8 },
    DARK_BACK,
    { path: "70,-68 120,-54 166,-36", fill: "#d5d7db", width: 10, blur: 1.5 },
  ],
};

const SOUTH_GEORGIA_UNDERWING: WingPattern = {
  covertColor: WHITE_PLUMAGE,
  primaryColors: ["#e2e2e3", "#a3a3a7", "#46464b"],
  secondaryColors: ["#ededed", "#bcbcc0", "#68686e"],
  patches: [{ polygon: "-9,-20 -9,3 54,4 80,8 80,-20", color: "#55555b", softness: 2 }],
};

const SOUTH_GEORGIA_POSE: FlightPose = { ...UPSTROKE, bankAngle: -3 };

const MAGELLANIC: Tubenose = {
  ...COMMON,
  speciesId: "magellanic-diving-petrel",
  girthScale: 1,
  wing: { spanScale: 1.04, chordScale: 0.97, secondaryCount: 11, covertScale: 0.8, tipWidth: 0.18 },
  tail: { ...COMMON.tail, length: 112 },
  bill: { ...COMMON.bill, lengthScale: 0.96, depthScale: 0.9 },
  headMarks: [
    NARROW_CAP,
    {
      ...HEAD_FEATHER_EDGE,
      outline: "210,50! 246,-20 256,-76 240,-126! 300,-88 326,-20 320,60!",
      fill: WHITE_PLUMAGE,
    },
  ],
  bodyMarks: [
    { path: "-104,-50 -96,-10 -108,30", fill: "#5d5f67", width: 36, opacity: 0.8, blur: 5 },
    DARK_BACK,
    {
      region: "-70,-92 60,-88 190,-40 150,-24 -70,-50",
      spacing: 11,
      fill: "#e8e9ec",
      opacity: 0.55,
      thickness: 0.16,
    },
    { ...BODY_FEATHER_EDGE, outline: "-40,-58! 40,-66 130,-46! 40,-54", fill: "#eeeff1" },
  ],
};

const MAGELLANIC_UPPERWING: WingPattern = {
  covertColor: "#2e3036",
  primaryColors: ["#36363b", "#212125"],
  secondaryColors: [...Array<string>(12).fill("#313237"), "#e9eaec", WHITE_PLUMAGE],
};

export const divingPetrels: SpeciesIllustration[] = [
  { speciesId: COMMON.speciesId, mainView: createFlightView(COMMON, UPSTROKE, COMMON_UNDERWING) },
  {
    speciesId: SOUTH_GEORGIA.speciesId,
    mainView: createFlightView(SOUTH_GEORGIA, SOUTH_GEORGIA_POSE, SOUTH_GEORGIA_UNDERWING),
  },
  {
    speciesId: MAGELLANIC.speciesId,
    mainView: createFlightView(MAGELLANIC, DOWNSTROKE, MAGELLANIC_UPPERWING),
  },
];
