import { createFlightView, createIllustration } from "../template/flight";
import {
  BANKING_FROM_ABOVE,
  BANKING_FROM_BELOW,
  GLIDING_FROM_ABOVE,
  SHEARING_FROM_BELOW,
} from "../template/poses";
import { BODY_REGIONS, WING_REGIONS } from "../template/regions";
import type { Anatomy, Plumage } from "../template/types";

const WHITE = "#fcfbf8";
const REGIONS = {
  primaryCovertFlash: "200,-56 290,-66 384,-42 346,-12 260,8 196,4",
  narrowLeadingEdge: "-40,-110! 240,-140! 430,-70! 400,-42! 300,-78 222,-92 160,-84 100,-70 -40,-70!",
  streakedCoverts: "20,-10! 210,-60! 226,-18! 20,20!",
  narrowCovertPanel: "50,4 130,-20 215,-40 310,-42 340,-22 260,4 150,20 70,28",
  cap: "-240,-4! -206,-4 -180,-3 -154,-12 -136,-34 -134,-70! -240,-70!",
  whiteNeck: "-250,-80! -122,-80! -120,-30 -108,14 -84,50 -40,100! -250,100!",
  horseshoe: "150,-50! 250,-50! 250,54! 150,54! 192,2",
  upperSide:
    "-240,-6! -206,-7 -186,-6 -156,-8 -126,-4 -98,6 -70,-20 0,-40 100,-28 170,-18 240,-16! 240,-100! -240,-100!",
};

const SOOTY_ANATOMY: Anatomy = {
  headScale: 0.94,
  girthScale: 0.96,
  neckExtension: 14,
  eyeRadius: 5.8,
  bill: { length: 72, depth: 21, tubeRatio: 0.26, color: "#3c3b40", nailColor: "#2a292d" },
  wing: { spanScale: 1.06, chordScale: 0.88, sweep: 14, tipScale: 0.86 },
  tail: { length: 112, halfWidth: 36, graduation: 22 },
};
const SOOTY_BODY: Plumage = {
  color: "#544a44",
  patches: [{ region: BODY_REGIONS.upperSide, color: "#3b332f", softness: 20 }],
};

export const sootyShearwater = createIllustration(
  "sooty-shearwater",
  {
    anatomy: SOOTY_ANATOMY,
    pose: SHEARING_FROM_BELOW,
    body: SOOTY_BODY,
    wing: {
      color: "#403935",
      spots: { region: REGIONS.streakedCoverts, color: "#8d8783" },
      patches: [
        { region: WING_REGIONS.covertPanel, color: "#bdbbba", softness: 14 },
        { region: REGIONS.primaryCovertFlash, color: "#f1f1f1", softness: 10 },
      ],
    },
    tail: { color: "#38312e" },
    feet: { color: "#6b5f66", toeX: 270 },
  },
  createFlightView({
    anatomy: SOOTY_ANATOMY,
    pose: BANKING_FROM_ABOVE,
    body: { color: "#433932", patches: [{ region: BODY_REGIONS.lowerSide, color: "#5f554d", softness: 16 }] },
    wing: {
      color: "#483d35",
      fringe: { color: "#93826f", opacity: 0.55 },
      patches: [{ region: WING_REGIONS.flightFeathers, color: "#2c2725", softness: 12 }],
    },
    tail: { color: "#2f2927" },
  }),
);

const GREAT_SHEARWATER_SCALING = { color: "#d9cdbb", opacity: 1 };

export const greatShearwater = createIllustration("great-shearwater", {
  anatomy: {
    headScale: 0.96,
    girthScale: 1.02,
    neckExtension: 14,
    eyeRadius: 5.8,
    bill: { length: 72, depth: 21, tubeRatio: 0.25, color: "#2c2c31" },
    wing: { spanScale: 1.08, chordScale: 0.94, sweep: -8, tipScale: 0.92 },
    tail: { length: 136, halfWidth: 42, graduation: 24 },
  },
  pose: GLIDING_FROM_ABOVE,
  body: {
    color: "#5e5146",
    fringe: GREAT_SHEARWATER_SCALING,
    patches: [
      { region: REGIONS.whiteNeck, color: WHITE, softness: 9 },
      { region: REGIONS.cap, color: "#2f2825", softness: 2 },
      { region: REGIONS.horseshoe, color: WHITE },
    ],
  },
  wing: {
    color: "#5b4e44",
    fringe: { ...GREAT_SHEARWATER_SCALING, opacity: 0.6 },
    patches: [
      { region: WING_REGIONS.forewing, color: "#4a3f37", softness: 16 },
      { region: WING_REGIONS.outerHand, color: "#2f2927", softness: 20 },
      { region: WING_REGIONS.flightFeathers, color: "#2b2625" },
    ],
  },
  tail: { color: "#2b2625" },
});

export const subantarcticShearwater = createIllustration("subantarctic-shearwater", {
  anatomy: {
    headScale: 1.04,
    girthScale: 1.04,
    neckExtension: -6,
    eyeRadius: 6.8,
    bill: {
      length: 49,
      depth: 16,
      tubeRatio: 0.26,
      color: "#7c8ca6",
      nailColor: "#2b2e36",
      culmenColor: "#2b2e36",
      tubeColor: "#2b2e36",
    },
    wing: { spanScale: 0.88, chordScale: 0.98, sweep: -24, tipScale: 1.2 },
    tail: { length: 110, halfWidth: 38, graduation: 16 },
  },
  pose: SHEARING_FROM_BELOW,
  body: { color: WHITE, patches: [{ region: REGIONS.upperSide, color: "#3b414c", softness: 5 }] },
  wing: {
    color: WHITE,
    patches: [
      { region: WING_REGIONS.trailingEdge, color: "#565d6a", softness: 12 },
      { region: REGIONS.narrowLeadingEdge, color: "#3a404c" },
    ],
  },
  tail: { color: "#4b525f" },
  feet: { color: "#8b9fc2", toeX: 228 },
});

export const shortTailedShearwater = createIllustration("short-tailed-shearwater", {
  anatomy: {
    headScale: 0.98,
    girthScale: 0.95,
    neckExtension: -8,
    eyeRadius: 6.2,
    bill: { length: 51, depth: 17, tubeRatio: 0.27, color: "#403f44", nailColor: "#2a292d" },
    wing: { spanScale: 1.02, chordScale: 0.86, sweep: 0, tipScale: 0.9 },
    tail: { length: 98, halfWidth: 38, graduation: 14 },
  },
  pose: BANKING_FROM_BELOW,
  body: {
    color: "#594e46",
    patches: [
      { region: BODY_REGIONS.upperSide, color: "#352f2d", softness: 12 },
      { region: BODY_REGIONS.throat, color: "#948d87", softness: 14 },
    ],
  },
  wing: {
    color: "#463e39",
    patches: [{ region: REGIONS.narrowCovertPanel, color: "#8f8a87", softness: 20 }],
  },
  tail: { color: "#393331" },
  feet: { color: "#62575f", toeX: 284 },
});
