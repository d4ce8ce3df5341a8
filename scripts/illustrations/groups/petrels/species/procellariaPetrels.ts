import { createIllustration } from "../template/flight";
import { BANKING_FROM_BELOW, GLIDING_FROM_ABOVE } from "../template/poses";
import { BODY_REGIONS, WING_REGIONS } from "../template/regions";
import { createRestingView, RESTING_REGIONS } from "../template/resting";
import type { Anatomy, Plumage } from "../template/types";

const WHITE = "#fbfaf7";
const WHITE_CHINNED_COLORS = { body: "#302927", coverts: "#382f2b", flightFeathers: "#221e1f" };
const REGIONS = {
  chin: "-236,4! -212,3 -200,11 -194,34! -236,30!",
  greyCap: "-240,4! -204,6 -170,14 -130,10 -90,-6 -70,-80! -240,-80!",
  undertail: "150,-60! 260,-60! 260,60! 164,60!",
};
const WHITE_CHINNED_ANATOMY: Anatomy = {
  headScale: 1.06,
  girthScale: 1.12,
  neckExtension: 8,
  eyeRadius: 6,
  bill: {
    length: 60,
    depth: 28,
    tubeRatio: 0.33,
    color: "#e6e0b8",
    nailColor: "#efe9c8",
    culmenColor: "#3a3733",
  },
  wing: { spanScale: 1.14, chordScale: 1.02, sweep: 6, tipScale: 1 },
  tail: { length: 132, halfWidth: 44, graduation: 32 },
};
const WHITE_CHINNED_BODY: Plumage = {
  color: WHITE_CHINNED_COLORS.body,
  patches: [{ region: REGIONS.chin, color: WHITE, softness: 2 }],
};

function buildWhiteChinnedWing(flightFeatherRegion: string): Plumage {
  return {
    color: WHITE_CHINNED_COLORS.coverts,
    patches: [{ region: flightFeatherRegion, color: WHITE_CHINNED_COLORS.flightFeathers, softness: 12 }],
    fringe: { color: "#8a7869", opacity: 0.6 },
  };
}

export const whiteChinnedPetrel = createIllustration(
  "white-chinned-petrel",
  {
    anatomy: WHITE_CHINNED_ANATOMY,
    pose: GLIDING_FROM_ABOVE,
    body: WHITE_CHINNED_BODY,
    wing: buildWhiteChinnedWing(WING_REGIONS.flightFeathers),
    tail: { color: WHITE_CHINNED_COLORS.flightFeathers },
  },
  createRestingView({
    anatomy: WHITE_CHINNED_ANATOMY,
    habitat: "water",
    body: WHITE_CHINNED_BODY,
    wing: buildWhiteChinnedWing(RESTING_REGIONS.primaries),
    tail: { color: WHITE_CHINNED_COLORS.flightFeathers },
  }),
);

export const greyPetrel = createIllustration("grey-petrel", {
  anatomy: {
    headScale: 1.02,
    girthScale: 1.14,
    neckExtension: 8,
    eyeRadius: 6.2,
    bill: {
      length: 62,
      depth: 25,
      tubeRatio: 0.31,
      color: "#c9c795",
      nailColor: "#dcd7a6",
      culmenColor: "#33343a",
      tubeColor: "#4a4b4c",
    },
    wing: { spanScale: 1.1, chordScale: 0.96, sweep: -6, tipScale: 0.96 },
    tail: { length: 126, halfWidth: 40, graduation: 34 },
  },
  pose: BANKING_FROM_BELOW,
  body: {
    color: WHITE,
    patches: [
      { region: BODY_REGIONS.upperSide, color: "#85868a", softness: 10 },
      { region: REGIONS.greyCap, color: "#77787d", softness: 14 },
      { region: BODY_REGIONS.eyePatch, color: "#505157", softness: 12 },
      { region: REGIONS.undertail, color: "#77777b", softness: 16 },
    ],
  },
  wing: {
    color: "#626267",
    patches: [
      { region: WING_REGIONS.flightFeathers, color: "#808187", softness: 10 },
      { region: WING_REGIONS.trailingEdge, color: "#55555b", softness: 24 },
    ],
  },
  tail: { color: "#58585d" },
  feet: { color: "#b9a5a3", toeX: 240 },
});
