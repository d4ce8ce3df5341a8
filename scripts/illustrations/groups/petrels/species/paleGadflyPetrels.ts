import { createFlightView, createIllustration } from "../template/flight";
import { ARCING_FROM_BELOW, BANKING_FROM_BELOW, TWISTING_FROM_ABOVE } from "../template/poses";
import { BODY_REGIONS, WING_REGIONS } from "../template/regions";
import type { Anatomy, Patch } from "../template/types";

const WHITE = "#fcfbf8";
const BILL_COLOR = "#1e1e23";
const SOFT_PLUMAGED_GREY = "#7d838d";
const REGIONS = {
  breastBand: "-146,-20! -84,-24! -84,20 -92,90! -128,90! -130,26",
  eyebrow: "-216,-28 -200,-33 -180,-30! -198,-27",
  nape: "-190,-90! 130,-90! 120,-34! -40,-28 -84,6 -120,-18",
  bellyPatch: "-30,-14 40,-18 96,0 126,40 110,100! -70,110! -76,36",
  ulnarBar: "180,-120! 330,-120! 430,-50! 390,-36 310,-50 240,-40 170,-20 100,2 44,12! 104,-38 156,-70",
  narrowTrailingEdge:
    "-40,96! 70,74 160,62 260,55 380,64 470,58 500,30 440,-16 380,-48! 400,-100! 640,20! 600,130! -40,130!",
};
const EYE_MASK: Patch = { region: BODY_REGIONS.eyePatch, color: "#25272d", softness: 5 };
const WHITE_FOREHEAD: Patch = { region: BODY_REGIONS.forehead, color: WHITE, softness: 6 };

const SOFT_PLUMAGED_ANATOMY: Anatomy = {
  headScale: 1.08,
  girthScale: 1,
  neckExtension: -12,
  eyeRadius: 7,
  bill: { length: 43, depth: 24, tubeRatio: 0.3, color: BILL_COLOR },
  wing: { spanScale: 1.04, chordScale: 0.94, sweep: 26, tipScale: 0.9 },
  tail: { length: 146, halfWidth: 38, graduation: 32 },
};
const SOFT_PLUMAGED_HEAD: Patch[] = [
  { region: REGIONS.breastBand, color: SOFT_PLUMAGED_GREY, softness: 9 },
  WHITE_FOREHEAD,
  { region: REGIONS.eyebrow, color: WHITE, softness: 3 },
  EYE_MASK,
];

export const softPlumagedPetrel = createIllustration(
  "soft-plumaged-petrel",
  {
    anatomy: SOFT_PLUMAGED_ANATOMY,
    pose: ARCING_FROM_BELOW,
    body: {
      color: WHITE,
      patches: [
        { region: BODY_REGIONS.upperSide, color: SOFT_PLUMAGED_GREY, softness: 7 },
        ...SOFT_PLUMAGED_HEAD,
      ],
    },
    wing: {
      color: "#55575f",
      patches: [
        { region: WING_REGIONS.greaterCoverts, color: "#9a9da5", softness: 16 },
        { region: WING_REGIONS.primaryBases, color: "#9a9da5", softness: 24 },
        { region: WING_REGIONS.forewing, color: "#36373d", softness: 14 },
      ],
    },
    tail: { color: "#9a9fa8" },
  },
  createFlightView({
    anatomy: SOFT_PLUMAGED_ANATOMY,
    pose: TWISTING_FROM_ABOVE,
    body: {
      color: SOFT_PLUMAGED_GREY,
      patches: [
        { region: BODY_REGIONS.rumpBand, color: "#4a4b52", softness: 16 },
        { region: BODY_REGIONS.lowerSide, color: WHITE },
        ...SOFT_PLUMAGED_HEAD,
      ],
    },
    wing: {
      color: "#6b6e77",
      patches: [WING_REGIONS.carpalBar, WING_REGIONS.outerHand].map((region) => ({
        region,
        color: "#353439",
        softness: 18,
      })),
    },
    tail: { color: "#8b919b" },
  }),
);

export const whiteHeadedPetrel = createIllustration("white-headed-petrel", {
  anatomy: {
    headScale: 1.1,
    girthScale: 1.12,
    neckExtension: -6,
    eyeRadius: 6.4,
    bill: { length: 48, depth: 27, tubeRatio: 0.3, color: BILL_COLOR },
    wing: { spanScale: 1.1, chordScale: 0.95, sweep: 30, tipScale: 0.88 },
    tail: { length: 148, halfWidth: 40, graduation: 38 },
  },
  pose: BANKING_FROM_BELOW,
  body: { color: WHITE, patches: [{ region: REGIONS.nape, color: "#a6acb6", softness: 28 }, EYE_MASK] },
  wing: {
    color: "#4d4f57",
    patches: [
      { region: WING_REGIONS.primaryBases, color: "#92959d", softness: 26 },
      { region: WING_REGIONS.forewing, color: "#35363c", softness: 18 },
    ],
  },
  tail: { color: "#eef0f2" },
});

export const mottledPetrel = createIllustration("mottled-petrel", {
  anatomy: {
    headScale: 1.08,
    girthScale: 1.08,
    neckExtension: -18,
    eyeRadius: 7,
    bill: { length: 41, depth: 23, tubeRatio: 0.3, color: BILL_COLOR },
    wing: { spanScale: 1, chordScale: 0.96, sweep: 16, tipScale: 0.92 },
    tail: { length: 126, halfWidth: 40, graduation: 22 },
  },
  pose: ARCING_FROM_BELOW,
  body: {
    color: WHITE,
    fringe: { color: WHITE, opacity: 1 },
    patches: [
      { region: BODY_REGIONS.upperSide, color: "#7b8089", softness: 10 },
      { region: REGIONS.bellyPatch, color: "#64656c", softness: 26 },
      WHITE_FOREHEAD,
      EYE_MASK,
    ],
  },
  wing: {
    color: WHITE,
    patches: [
      { region: REGIONS.narrowTrailingEdge, color: "#585b64", softness: 9 },
      { region: REGIONS.ulnarBar, color: "#232329" },
    ],
  },
  tail: { color: "#b9bdc5" },
});
