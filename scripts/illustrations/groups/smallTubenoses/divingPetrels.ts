import type { SpeciesIllustration } from "../../types";
import type { FlyingBird } from "../petrels/template/flight";
import type { FlightPose } from "../petrels/template/poses";
import { WING_REGIONS } from "../petrels/template/regions";
import type { Anatomy, Patch } from "../petrels/template/types";
import { createAdultView } from "./adultView";

const COLORS = { white: "#fcfbf8", black: "#26282e", smudge: "#7d7f87", crescent: "#d3d5d9" };
const REGIONS = {
  upperparts:
    "-240,2! -204,-2 -176,0 -146,-6 -104,-12 -60,-18 10,-18 100,-6 170,0 240,2! 240,-100! -240,-100!",
  throatSide: "-214,-6! -190,12 -150,26 -116,44 -92,24 -84,-20!",
  breastSide: "-128,-20! -120,8 -104,22 -90,4 -84,-20!",
  earCoverts: "-200,-6! -180,8 -156,6 -146,-10!",
  earCrescent: "-166,6! -158,-12 -166,-30! -150,-24 -142,-10 -142,6!",
  sideStripe: "50,-44! 110,-36 168,-19! 108,-21 50,-28!",
  underparts: "-240,2! -204,-2 -174,2 -140,10 -112,22 -70,40 40,52 120,34 180,20 240,20! 240,110! -240,110!",
  halfCollar: "-166,14! -153,-10 -156,-36! -138,-22 -129,-2 -128,20!",
  nearScapularStripe: "-50,20! 20,14 112,18! 30,27",
  farScapularStripe: "-40,-40! 30,-43 106,-29! 30,-34",
  secondaryTips: "-40,92! 72,72 162,61 256,56! 256,120! -40,130!",
  wingTip: "430,-70! 640,20! 600,120! 420,110!",
};
const ANATOMY: Anatomy = {
  headScale: 1.52,
  girthScale: 1.56,
  neckExtension: -44,
  eyeRadius: 9,
  bill: { length: 27, depth: 17, tubeRatio: 0.4, color: "#242428" },
  wing: { spanScale: 0.62, chordScale: 0.96, sweep: 0, tipScale: 1.3 },
  tail: { length: 104, halfWidth: 22, graduation: 18 },
};
const UPSTROKE: FlightPose = {
  surface: "ventral",
  bankAngle: 8,
  nearWing: { root: "-12,-30", spanAxis: ".12,-1.04", bow: "70,24", twist: 1 },
  farWing: { root: "0,70", spanAxis: "-.18,.68", bow: "40,0", twist: 0.7 },
};
const DOWNSTROKE: FlightPose = {
  surface: "dorsal",
  bankAngle: 14,
  nearWing: { root: "0,40", spanAxis: "-.24,.92", bow: "44,10", twist: 0.8 },
  farWing: { root: "4,-74", spanAxis: ".14,-.86", bow: "70,40", twist: 1 },
};
const UPPERPARTS: Patch = { region: REGIONS.upperparts, color: COLORS.black, softness: 5 };
const BREAST_SIDE: Patch = { region: REGIONS.breastSide, color: COLORS.smudge, softness: 12 };

const COMMON: FlyingBird = {
  anatomy: ANATOMY,
  pose: UPSTROKE,
  body: {
    color: COLORS.white,
    patches: [
      { region: REGIONS.throatSide, color: COLORS.smudge, softness: 18, opacity: 0.85 },
      { ...UPPERPARTS, softness: 9 },
    ],
  },
  wing: {
    color: "#a3a2a5",
    patches: [
      { region: WING_REGIONS.flightFeathers, color: "#77767b", softness: 14 },
      { region: WING_REGIONS.leadingEdge, color: "#55545a", softness: 12 },
      { region: REGIONS.wingTip, color: "#3d3c41", softness: 70 },
    ],
  },
  tail: { color: COLORS.black },
  feet: { color: "#7b93b8", toeX: 236 },
};

const SOUTH_GEORGIA: FlyingBird = {
  ...COMMON,
  anatomy: { ...ANATOMY, girthScale: 1.5, bill: { ...ANATOMY.bill, length: 24, depth: 18 } },
  pose: { ...UPSTROKE, bankAngle: 2 },
  body: {
    color: COLORS.white,
    patches: [
      BREAST_SIDE,
      { region: REGIONS.earCoverts, color: COLORS.smudge, softness: 8 },
      UPPERPARTS,
      { region: REGIONS.earCrescent, color: COLORS.crescent, softness: 6 },
      { region: REGIONS.sideStripe, color: COLORS.crescent, softness: 3 },
    ],
  },
  wing: {
    color: COLORS.white,
    patches: [
      { region: WING_REGIONS.trailingEdge, color: "#b2b2b7", softness: 22 },
      { region: REGIONS.wingTip, color: "#55555b", softness: 70 },
    ],
  },
};

const MAGELLANIC: FlyingBird = {
  anatomy: { ...ANATOMY, girthScale: 1.5, bill: { ...ANATOMY.bill, length: 29, depth: 16 } },
  pose: DOWNSTROKE,
  body: {
    color: COLORS.black,
    fringe: { color: COLORS.crescent, opacity: 0.5 },
    patches: [
      { region: REGIONS.underparts, color: COLORS.white },
      { region: REGIONS.halfCollar, color: COLORS.white },
      { region: REGIONS.nearScapularStripe, color: COLORS.white },
      { region: REGIONS.farScapularStripe, color: COLORS.white },
    ],
  },
  wing: { color: "#2e3036", patches: [{ region: REGIONS.secondaryTips, color: COLORS.white }] },
  tail: COMMON.tail,
};

export const divingPetrels: SpeciesIllustration[] = [
  { speciesId: "common-diving-petrel", mainView: createAdultView(COMMON) },
  { speciesId: "south-georgia-diving-petrel", mainView: createAdultView(SOUTH_GEORGIA) },
  { speciesId: "magellanic-diving-petrel", mainView: createAdultView(MAGELLANIC) },
];
