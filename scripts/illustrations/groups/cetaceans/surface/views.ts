import { drawMarking } from "../../../drawing/shapes";
import { transformGroup } from "../../../drawing/svg";
import type { IllustrationView } from "../../../types";
import { HUMPBACK_WHALE } from "../species/humpbackWhale";
import { KILLER_WHALE, TYPE_B_FEMALE, TYPE_B_MALE } from "../species/killerWhale";
import { FIN_WHALE, FIN_WHALE_RIGHT_SIDE } from "../species/largeRorquals";
import { ANTARCTIC_MINKE_WHALE } from "../species/minkeWhales";
import { drawRaisedFlukes } from "./raisedFlukes";
import { drawSeascape } from "./sea";
import { drawSurfacing, type Surfacing } from "./surfacing";

const BLOWING_HUMPBACK: Surfacing = {
  cetacean: HUMPBACK_WHALE,
  pose: { arch: 40, pitchDegrees: 1, verticalScale: 0.9 },
  waterLevel: 396,
  position: "440,440",
  scale: 0.66,
  blow: { shape: "bushy", width: 380, height: 370, opacity: 1 },
};

const RAISED_FLUKES_PLACEMENT = "translate(60 106) scale(.89)";

const MINKE_WHALES: Surfacing[] = [
  {
    cetacean: ANTARCTIC_MINKE_WHALE,
    pose: { arch: 190, pitchDegrees: -11 },
    waterLevel: 448,
    position: "730,450",
    scale: 0.9,
  },
  {
    cetacean: ANTARCTIC_MINKE_WHALE,
    pose: { arch: 0, pitchDegrees: 5 },
    waterLevel: 444,
    position: "615,690",
    scale: 1.12,
    blow: { shape: "bushy", width: 130, height: 190, opacity: 0.5 },
  },
];

const KILLER_WHALES: Surfacing[] = [
  {
    cetacean: TYPE_B_MALE,
    pose: { arch: 40, pitchDegrees: 4 },
    waterLevel: 474,
    position: "670,460",
    scale: 0.98,
    blow: { shape: "bushy", width: 150, height: 190, opacity: 0.7 },
  },
  {
    cetacean: TYPE_B_FEMALE,
    pose: { arch: 40, pitchDegrees: 9 },
    waterLevel: 490,
    position: "510,710",
    scale: 0.88,
  },
];

const FIN_WHALES: Surfacing[] = [
  {
    cetacean: FIN_WHALE_RIGHT_SIDE,
    isFacingRight: true,
    pose: { arch: 130, pitchDegrees: -10 },
    waterLevel: 432,
    position: "450,440",
    scale: 0.88,
  },
  {
    cetacean: FIN_WHALE_RIGHT_SIDE,
    isFacingRight: true,
    pose: { arch: 0, pitchDegrees: 8 },
    waterLevel: 420,
    position: "580,700",
    scale: 1.36,
    blow: { shape: "columnar", width: 140, height: 365, opacity: 1 },
  },
];

const DISTANT_ICE = {
  tabularFace: { outline: "250,256! 256,202! 360,196! 480,200! 488,258!", fill: "#f3f8fb" },
  tabularShadow: { outline: "480,200! 546,210! 552,254! 488,258!", fill: "#c4dcec" },
  crevasse: { outline: "350,197! 364,197! 358,230! 368,257! 346,257!", fill: "#d6e7f2" },
  bergyBit: { outline: "600,258! 620,240! 648,232! 666,244! 696,248! 704,259!", fill: "#eaf3f9" },
};

function drawDistantIce(): string[] {
  return Object.values(DISTANT_ICE).map((shape) => drawMarking({ ...shape, roughness: 5, frequency: ".05" }));
}

/** What an observer on deck sees, by species id. */
export const SURFACE_VIEWS: Record<string, IllustrationView> = {
  [HUMPBACK_WHALE.speciesId]: {
    caption: "Blow and fluke",
    draw: () =>
      drawSeascape([
        drawSurfacing(BLOWING_HUMPBACK),
        transformGroup(RAISED_FLUKES_PLACEMENT, drawRaisedFlukes()),
      ]),
  },
  [ANTARCTIC_MINKE_WHALE.speciesId]: {
    caption: "Surfacing and diving",
    draw: () => drawSeascape(MINKE_WHALES.map(drawSurfacing), drawDistantIce()),
  },
  [KILLER_WHALE.speciesId]: {
    caption: "Type B female and male",
    draw: () => drawSeascape(KILLER_WHALES.map(drawSurfacing)),
  },
  [FIN_WHALE.speciesId]: {
    caption: "Tall blow and white right jaw",
    draw: () => drawSeascape(FIN_WHALES.map(drawSurfacing)),
  },
};
