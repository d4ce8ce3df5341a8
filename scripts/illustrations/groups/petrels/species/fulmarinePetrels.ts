import { createIllustration } from "../template/flight";
import { BANKING_FROM_ABOVE, GLIDING_FROM_ABOVE, TWISTING_FROM_ABOVE } from "../template/poses";
import { BODY_REGIONS, TAIL_REGIONS } from "../template/regions";
import { createRestingView, RESTING_REGIONS } from "../template/resting";
import type { Anatomy, Patch, ViewPlumage } from "../template/types";

const WHITE = "#fdfdfb";
const FULMAR_COLORS = { back: "#b1bac6", tail: "#d0d6de", flightFeathers: "#3b3f49" };
const FULMAR_REGIONS = {
  back: "-96,-90! 240,-90! 240,30! 120,62 -70,74! -98,0",
  darkHand: "190,-130! 236,-84 282,-56 276,-16 256,26 150,40 60,58 -40,96! -40,130! 640,130! 620,0!",
  primaryFlash: "268,4 320,-12 380,-24 428,0 440,30 390,48 320,48 276,42",
};
const FULMAR_ANATOMY: Anatomy = {
  headScale: 1.08,
  girthScale: 1.1,
  neckExtension: 0,
  eyeRadius: 6.4,
  bill: {
    length: 58,
    depth: 23,
    tubeRatio: 0.46,
    color: "#e9b4b6",
    nailColor: "#d9a0a0",
    tubeColor: "#8fa5cb",
    tipColor: "#2c2a30",
  },
  wing: { spanScale: 1.06, chordScale: 1, sweep: -16, tipScale: 1.1 },
  tail: { length: 124, halfWidth: 50, graduation: 20 },
};
const FULMAR_EYE_SPOT: Patch = { region: BODY_REGIONS.eyeSpot, color: "#5c616c", opacity: 0.6 };

export const southernFulmar = createIllustration(
  "southern-fulmar",
  {
    anatomy: FULMAR_ANATOMY,
    pose: GLIDING_FROM_ABOVE,
    body: {
      color: WHITE,
      patches: [{ region: FULMAR_REGIONS.back, color: FULMAR_COLORS.back, softness: 24 }, FULMAR_EYE_SPOT],
    },
    wing: {
      color: FULMAR_COLORS.back,
      patches: [
        { region: FULMAR_REGIONS.darkHand, color: FULMAR_COLORS.flightFeathers, softness: 12 },
        { region: FULMAR_REGIONS.primaryFlash, color: WHITE, softness: 8 },
      ],
    },
    tail: { color: FULMAR_COLORS.tail },
  },
  createRestingView({
    anatomy: FULMAR_ANATOMY,
    habitat: "water",
    body: {
      color: WHITE,
      patches: [{ region: RESTING_REGIONS.back, color: FULMAR_COLORS.back, softness: 18 }, FULMAR_EYE_SPOT],
    },
    wing: {
      color: FULMAR_COLORS.back,
      patches: [{ region: RESTING_REGIONS.primaries, color: FULMAR_COLORS.flightFeathers }],
    },
    tail: { color: FULMAR_COLORS.tail },
  }),
);

const SNOW_PETREL_ANATOMY: Anatomy = {
  headScale: 1.02,
  girthScale: 0.96,
  neckExtension: -16,
  eyeRadius: 8,
  bill: { length: 35, depth: 19, tubeRatio: 0.38, color: "#1d1e24" },
  wing: { spanScale: 1.02, chordScale: 1.04, sweep: 16, tipScale: 0.95 },
  tail: { length: 154, halfWidth: 52, graduation: 20 },
};
const SNOW_PETREL_PLUMAGE: ViewPlumage = {
  body: { color: "#ffffff", patches: [{ region: BODY_REGIONS.eyeSpot, color: "#30333b", opacity: 0.5 }] },
  wing: { color: "#ffffff" },
  tail: { color: "#ffffff" },
};

export const snowPetrel = createIllustration(
  "snow-petrel",
  { ...SNOW_PETREL_PLUMAGE, anatomy: SNOW_PETREL_ANATOMY, pose: TWISTING_FROM_ABOVE },
  createRestingView({ ...SNOW_PETREL_PLUMAGE, anatomy: SNOW_PETREL_ANATOMY, habitat: "ice" }),
);

const ANTARCTIC_PETREL_BROWN = "#4e4037";
const ANTARCTIC_PETREL_REGIONS = {
  breast: "-190,36! -150,30 -110,42 -60,60 120,60 240,30! 240,110! -190,110!",
  throat: "-226,8! -190,6 -150,14 -120,40 -160,60! -226,60!",
  tailCoverts: "140,-60! 260,-60! 260,60! 140,60! 172,2",
  wingBand: "-40,24! 62,10 142,-4 226,-20 262,4 320,-4 380,-8 430,24 440,54 380,64 320,70 280,120! -40,130!",
  wingTip: "400,-80! 640,20! 600,120! 440,110!",
};

export const antarcticPetrel = createIllustration("antarctic-petrel", {
  anatomy: {
    headScale: 1.02,
    girthScale: 1.04,
    neckExtension: -2,
    eyeRadius: 6.6,
    bill: {
      length: 52,
      depth: 22,
      tubeRatio: 0.4,
      color: "#4a4238",
      nailColor: "#292624",
      tubeColor: "#2f2b29",
    },
    wing: { spanScale: 1.08, chordScale: 0.98, sweep: 8, tipScale: 0.92 },
    tail: { length: 130, halfWidth: 46, graduation: 18 },
  },
  pose: BANKING_FROM_ABOVE,
  body: {
    color: ANTARCTIC_PETREL_BROWN,
    patches: [
      { region: ANTARCTIC_PETREL_REGIONS.throat, color: "#a3948a", softness: 14 },
      { region: ANTARCTIC_PETREL_REGIONS.breast, color: WHITE, softness: 8 },
      { region: ANTARCTIC_PETREL_REGIONS.tailCoverts, color: WHITE },
    ],
  },
  wing: {
    color: ANTARCTIC_PETREL_BROWN,
    patches: [
      { region: ANTARCTIC_PETREL_REGIONS.wingTip, color: "#382d28", softness: 40 },
      { region: ANTARCTIC_PETREL_REGIONS.wingBand, color: WHITE },
    ],
  },
  tail: { color: WHITE, patches: [{ region: TAIL_REGIONS.narrowTip, color: ANTARCTIC_PETREL_BROWN }] },
});
