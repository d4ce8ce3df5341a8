import { createIllustration } from "../template/flight";
import { ARCING_FROM_BELOW, BANKING_FROM_BELOW, TWISTING_FROM_ABOVE } from "../template/poses";
import { BODY_REGIONS, WING_REGIONS } from "../template/regions";

const BILL_COLOR = "#1c1c21";
const REGIONS = {
  whiteBelly: "-70,-10 -30,-26 60,-24 104,-10 138,22 156,80! -120,100! -102,30",
  innerLeadingEdge: "10,-110! 220,-140! 230,-96! 170,-80 100,-60 10,-52!",
  face: "-240,-34! -216,-30 -208,-8 -196,12 -196,40! -240,40!",
};

export const kerguelenPetrel = createIllustration("kerguelen-petrel", {
  anatomy: {
    headScale: 1.2,
    girthScale: 1,
    neckExtension: -16,
    eyeRadius: 8.6,
    bill: { length: 35, depth: 20, tubeRatio: 0.3, color: BILL_COLOR },
    wing: { spanScale: 1, chordScale: 0.88, sweep: 22, tipScale: 0.9 },
    tail: { length: 134, halfWidth: 36, graduation: 28 },
  },
  pose: ARCING_FROM_BELOW,
  body: {
    color: "#5b5d64",
    patches: [
      { region: BODY_REGIONS.head, color: "#44454c", softness: 30 },
      { region: BODY_REGIONS.eyePatch, color: "#2c2d33", softness: 9 },
    ],
  },
  wing: {
    color: "#4b4d55",
    patches: [
      { region: WING_REGIONS.flightFeathers, color: "#9ea3ad", softness: 14 },
      { region: WING_REGIONS.primaryBases, color: "#bfc4cc", softness: 20 },
      { region: WING_REGIONS.trailingEdge, color: "#53555d", softness: 26 },
      { region: REGIONS.innerLeadingEdge, color: "#d5d8de", softness: 7 },
    ],
  },
  tail: { color: "#585a62" },
});

export const atlanticPetrel = createIllustration("atlantic-petrel", {
  anatomy: {
    headScale: 1.06,
    girthScale: 1.1,
    neckExtension: -4,
    eyeRadius: 6.4,
    bill: { length: 49, depth: 27, tubeRatio: 0.3, color: BILL_COLOR },
    wing: { spanScale: 1.08, chordScale: 0.98, sweep: 24, tipScale: 0.9 },
    tail: { length: 158, halfWidth: 38, graduation: 40 },
  },
  pose: BANKING_FROM_BELOW,
  body: {
    color: "#483c35",
    patches: [
      { region: BODY_REGIONS.throat, color: "#74655b", softness: 16 },
      { region: BODY_REGIONS.eyePatch, color: "#2d2522", softness: 8 },
      { region: REGIONS.whiteBelly, color: "#fbfaf6", softness: 5 },
    ],
  },
  wing: {
    color: "#433731",
    patches: [
      { region: WING_REGIONS.flightFeathers, color: "#675e5a", softness: 12 },
      { region: WING_REGIONS.trailingEdge, color: "#403733", softness: 26 },
    ],
  },
  tail: { color: "#3d332f" },
});

export const greatWingedPetrel = createIllustration("great-winged-petrel", {
  anatomy: {
    headScale: 1.12,
    girthScale: 1.02,
    neckExtension: -10,
    eyeRadius: 6.8,
    bill: { length: 46, depth: 27, tubeRatio: 0.3, color: BILL_COLOR },
    wing: { spanScale: 1.16, chordScale: 0.92, sweep: 36, tipScale: 0.86 },
    tail: { length: 152, halfWidth: 38, graduation: 36 },
  },
  pose: TWISTING_FROM_ABOVE,
  body: {
    color: "#3a302a",
    patches: [
      { region: REGIONS.face, color: "#7d756f", softness: 12 },
      { region: BODY_REGIONS.eyePatch, color: "#272120", softness: 8 },
    ],
  },
  wing: {
    color: "#3e342e",
    fringe: { color: "#8c7a6a", opacity: 0.55 },
    patches: [{ region: WING_REGIONS.flightFeathers, color: "#2a2422", softness: 14 }],
  },
  tail: { color: "#2f2825" },
});
