import { createIllustration } from "../template/flight";
import { BANKING_FROM_ABOVE, GLIDING_FROM_ABOVE, TWISTING_FROM_ABOVE } from "../template/poses";
import { BODY_REGIONS, WING_REGIONS } from "../template/regions";
import { createRestingView, RESTING_REGIONS } from "../template/resting";
import type { Anatomy, Patch, ViewPlumage } from "../template/types";

interface PrionPattern {
  backColor: string;
  /** Colour of the M across the wings and rump. */
  bandColor: string;
  /** Opacity of the M on the inner wing. */
  bandOpacity: number;
  headPatches: readonly Patch[];
  tailTip: string;
}

const WHITE = "#fcfcfb";
const TAIL_TIP_COLOR = "#23262e";
const REGIONS = {
  crown: "-240,-70! -130,-70! -124,-30 -150,-10 -240,-10!",
  shortEyebrow: "-214,-23 -198,-32 -176,-32 -154,-22! -178,-25 -196,-25",
  eyebrow: "-230,-14 -214,-27 -196,-34 -172,-33 -146,-20! -176,-23 -196,-24 -208,-12 -214,2 -230,2",
  broadEyebrow: "-234,-18 -216,-31 -196,-38 -168,-37 -138,-20! -174,-21 -196,-22 -202,-10 -204,4 -234,4",
  eyeStripe: "-207,-17 -194,-24 -172,-22 -138,-12! -156,-3 -176,-4 -196,-9",
  narrowEyeStripe: "-200,-18 -190,-22 -172,-19 -150,-11 -154,-4 -176,-7 -194,-11",
  collar: "-140,-20 -96,-20 -78,30 -96,58 -124,44 -138,16",
  tailTip: "80,-26! 120,-44! 120,44! 80,26!",
  centralTailTip: "87,-19! 120,-30! 120,30! 87,19!",
  broadTailTip: "62,-60! 120,-60! 120,60! 62,60!",
};

function buildPlumage({
  backColor,
  bandColor,
  bandOpacity,
  headPatches,
  tailTip,
}: PrionPattern): ViewPlumage {
  const band = { color: bandColor, opacity: bandOpacity, softness: 11 };
  return {
    body: {
      color: backColor,
      patches: [
        { ...band, region: BODY_REGIONS.rumpBand },
        { region: BODY_REGIONS.lowerSide, color: WHITE, softness: 6 },
        ...headPatches,
      ],
    },
    wing: {
      color: backColor,
      patches: [
        { region: WING_REGIONS.trailingEdge, color: WHITE, opacity: 0.35, softness: 14 },
        { ...band, region: WING_REGIONS.carpalBar },
        { region: WING_REGIONS.outerHand, color: bandColor, softness: 20 },
      ],
    },
    tail: { color: backColor, patches: [{ region: tailTip, color: TAIL_TIP_COLOR }] },
  };
}

const ANTARCTIC_ANATOMY: Anatomy = {
  headScale: 1.08,
  girthScale: 0.94,
  neckExtension: -12,
  eyeRadius: 7,
  bill: {
    length: 49,
    depth: 23,
    tubeRatio: 0.27,
    color: "#8ea6c6",
    culmenColor: "#3d4658",
    tubeColor: "#505c73",
  },
  wing: { spanScale: 1, chordScale: 0.98, sweep: 10, tipScale: 1 },
  tail: { length: 156, halfWidth: 48, graduation: 32 },
};
const ANTARCTIC_PATTERN: PrionPattern = {
  backColor: "#8d9cb2",
  bandColor: "#343944",
  bandOpacity: 0.95,
  tailTip: REGIONS.tailTip,
  headPatches: [
    { region: REGIONS.crown, color: "#717f96", softness: 14 },
    { region: REGIONS.collar, color: "#77859c", softness: 10 },
    { region: REGIONS.eyebrow, color: WHITE, softness: 3 },
    { region: REGIONS.eyeStripe, color: "#414958" },
  ],
};

export const antarcticPrion = createIllustration(
  "antarctic-prion",
  {
    ...buildPlumage(ANTARCTIC_PATTERN),
    anatomy: ANTARCTIC_ANATOMY,
    pose: BANKING_FROM_ABOVE,
  },
  createRestingView({
    anatomy: ANTARCTIC_ANATOMY,
    habitat: "water",
    body: {
      color: ANTARCTIC_PATTERN.backColor,
      patches: [
        { region: RESTING_REGIONS.underparts, color: WHITE, softness: 8 },
        ...ANTARCTIC_PATTERN.headPatches,
      ],
    },
    wing: {
      color: ANTARCTIC_PATTERN.backColor,
      patches: [RESTING_REGIONS.primaries, RESTING_REGIONS.carpalBar].map((region) => ({
        region,
        color: ANTARCTIC_PATTERN.bandColor,
        softness: 10,
      })),
    },
    tail: buildPlumage(ANTARCTIC_PATTERN).tail,
  }),
);

export const slenderBilledPrion = createIllustration("slender-billed-prion", {
  ...buildPlumage({
    backColor: "#a7b4c7",
    bandColor: "#566071",
    bandOpacity: 0.6,
    tailTip: REGIONS.centralTailTip,
    headPatches: [
      { region: REGIONS.broadEyebrow, color: WHITE, softness: 3 },
      { region: REGIONS.narrowEyeStripe, color: "#505a6b", softness: 3 },
    ],
  }),
  anatomy: {
    headScale: 1.02,
    girthScale: 0.86,
    neckExtension: -8,
    eyeRadius: 7,
    bill: {
      length: 52,
      depth: 16,
      tubeRatio: 0.26,
      color: "#98b0d0",
      culmenColor: "#5b6880",
      tubeColor: "#66748d",
    },
    wing: { spanScale: 1, chordScale: 0.92, sweep: 14, tipScale: 0.94 },
    tail: { length: 158, halfWidth: 46, graduation: 42 },
  },
  pose: TWISTING_FROM_ABOVE,
});

export const fairyPrion = createIllustration("fairy-prion", {
  ...buildPlumage({
    backColor: "#9fb2cd",
    bandColor: "#353b49",
    bandOpacity: 1,
    tailTip: REGIONS.broadTailTip,
    headPatches: [
      { region: REGIONS.eyebrow, color: WHITE, opacity: 0.5, softness: 6 },
      { region: REGIONS.narrowEyeStripe, color: "#7b8ba5", softness: 6 },
    ],
  }),
  anatomy: {
    headScale: 1.12,
    girthScale: 0.98,
    neckExtension: -22,
    eyeRadius: 7.4,
    bill: {
      length: 40,
      depth: 21,
      tubeRatio: 0.33,
      color: "#93add2",
      nailColor: "#b4c5dc",
      tubeColor: "#62718c",
    },
    wing: { spanScale: 0.96, chordScale: 1, sweep: -14, tipScale: 1.08 },
    tail: { length: 144, halfWidth: 52, graduation: 24 },
  },
  pose: TWISTING_FROM_ABOVE,
});

export const broadBilledPrion = createIllustration("broad-billed-prion", {
  ...buildPlumage({
    backColor: "#8391a7",
    bandColor: "#2c303a",
    bandOpacity: 1,
    tailTip: REGIONS.tailTip,
    headPatches: [
      { region: REGIONS.crown, color: "#535e72", softness: 14 },
      { region: REGIONS.collar, color: "#667389", softness: 8 },
      { region: REGIONS.shortEyebrow, color: WHITE, softness: 2 },
      { region: REGIONS.eyeStripe, color: "#2b303b" },
    ],
  }),
  anatomy: {
    headScale: 1.2,
    girthScale: 1,
    neckExtension: -12,
    eyeRadius: 7,
    bill: {
      length: 54,
      depth: 29,
      tubeRatio: 0.24,
      color: "#3f4654",
      culmenColor: "#23262e",
      tubeColor: "#2b2f38",
    },
    wing: { spanScale: 1.04, chordScale: 1, sweep: 18, tipScale: 1 },
    tail: { length: 152, halfWidth: 46, graduation: 30 },
  },
  pose: GLIDING_FROM_ABOVE,
});
