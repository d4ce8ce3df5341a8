import { createFlightView, createIllustration } from "../template/flight";
import { BANKING_FROM_ABOVE, BANKING_FROM_BELOW } from "../template/poses";
import { TAIL_REGIONS, WING_REGIONS } from "../template/regions";
import type { Anatomy, Plumage } from "../template/types";

const BLACK = "#292526";
const WHITE = "#fbfaf6";
const REGIONS = {
  hoodAndMantle: "-250,-90! -20,-90! -22,-40 2,-6 -20,26 -24,90! -250,60!",
  hood: "-250,-90! -60,-90! -76,-34 -116,-8 -150,14 -180,22 -196,50! -250,50!",
  chequeredBack: "-40,-80! 236,-50! 236,50! -40,70!",
  spottedVent: "196,-40! 236,-40! 236,40! 216,40!",
  primaryPatch: "250,-14 300,-34 356,-40 410,-14 440,20 400,44 330,46 268,40",
  secondaryPatch: "-40,-8! 40,-10 100,0 150,22 196,40 160,54 70,64 -40,82!",
  spottedCoverts: "-40,-20! 120,-20 230,-20 370,-44 366,-14 260,16 160,36 -40,66!",
};
const ANATOMY: Anatomy = {
  headScale: 1.08,
  girthScale: 1.06,
  neckExtension: -8,
  eyeRadius: 7,
  bill: { length: 47, depth: 23, tubeRatio: 0.42, color: "#222226" },
  wing: { spanScale: 0.98, chordScale: 1.02, sweep: 0, tipScale: 1.05 },
  tail: { length: 122, halfWidth: 50, graduation: 14 },
};
const TAIL: Plumage = { color: WHITE, patches: [{ region: TAIL_REGIONS.broadTip, color: BLACK }] };

export const capePetrel = createIllustration(
  "cape-petrel",
  {
    anatomy: ANATOMY,
    pose: BANKING_FROM_ABOVE,
    body: {
      color: WHITE,
      patches: [{ region: REGIONS.hoodAndMantle, color: BLACK }],
      spots: { region: REGIONS.chequeredBack, color: BLACK },
    },
    wing: {
      color: BLACK,
      patches: [
        { region: REGIONS.primaryPatch, color: WHITE },
        { region: REGIONS.secondaryPatch, color: WHITE },
      ],
      spots: { region: REGIONS.spottedCoverts, color: BLACK },
    },
    tail: TAIL,
  },
  createFlightView({
    anatomy: ANATOMY,
    pose: BANKING_FROM_BELOW,
    body: {
      color: WHITE,
      patches: [{ region: REGIONS.hood, color: BLACK }],
      spots: { region: REGIONS.spottedVent, color: BLACK },
    },
    wing: {
      color: WHITE,
      patches: [
        { region: WING_REGIONS.trailingEdge, color: "#3a3739", softness: 7 },
        { region: WING_REGIONS.leadingEdge, color: BLACK },
      ],
    },
    tail: TAIL,
    feet: { color: "#2f2d31", toeX: 222 },
  }),
);
