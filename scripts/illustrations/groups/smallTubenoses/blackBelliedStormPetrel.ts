import type { SpeciesIllustration } from "../../types";
import { BANKING_FROM_ABOVE, BANKING_FROM_BELOW } from "../petrels/template/poses";
import { BODY_REGIONS, WING_REGIONS } from "../petrels/template/regions";
import type { Anatomy, Feet, Patch, Plumage } from "../petrels/template/types";
import { createAdultView } from "./adultView";

const COLORS = {
  white: "#fcfbf8",
  black: "#2a2728",
  back: "#3b3534",
  covertBar: "#6b615a",
  flightFeatherUnderside: "#5f5b5e",
};
const REGIONS = {
  belly: "-50,-90! -58,-20 -72,20 -56,90! 160,90! 150,30 166,0 196,-14 200,-60!",
  bellyStripe: "-90,-10! -44,14 20,18 90,11 170,-12! 170,34! 90,33 20,41 -44,46 -90,64!",
  rumpAndFlank: "136,-60! 146,-10 130,26 90,46 30,62! 30,90! 190,70! 196,24 206,0 194,-60!",
  underwingPanel: "-40,-26! 80,-34 160,-50 226,-58 290,-44 322,-20 270,8 160,30 70,46 -40,66!",
};
const ANATOMY: Anatomy = {
  headScale: 1.3,
  girthScale: 1.16,
  neckExtension: -40,
  eyeRadius: 8,
  bill: { length: 31, depth: 14, tubeRatio: 0.5, color: "#1f1e21" },
  wing: { spanScale: 0.84, chordScale: 1.22, sweep: 30, tipScale: 1.3 },
  tail: { length: 128, halfWidth: 50, graduation: 3 },
};
const TAIL: Plumage = { color: COLORS.black };
const FEET: Feet = { color: "#19181b", toeX: 318 };
const HOOD: Patch = { region: BODY_REGIONS.head, color: COLORS.black, softness: 30 };

export const blackBelliedStormPetrel: SpeciesIllustration = {
  speciesId: "black-bellied-storm-petrel",
  mainView: createAdultView({
    anatomy: ANATOMY,
    pose: BANKING_FROM_BELOW,
    body: {
      color: COLORS.back,
      patches: [
        HOOD,
        { region: REGIONS.belly, color: COLORS.white },
        { region: REGIONS.bellyStripe, color: COLORS.back },
      ],
    },
    wing: {
      color: COLORS.back,
      patches: [
        { region: WING_REGIONS.flightFeathers, color: COLORS.flightFeatherUnderside, softness: 10 },
        { region: WING_REGIONS.trailingEdge, color: COLORS.black, softness: 30 },
        { region: REGIONS.underwingPanel, color: COLORS.white, softness: 9 },
      ],
    },
    tail: TAIL,
    feet: FEET,
  }),
  secondView: createAdultView({
    anatomy: ANATOMY,
    pose: BANKING_FROM_ABOVE,
    body: { color: COLORS.back, patches: [HOOD, { region: REGIONS.rumpAndFlank, color: COLORS.white }] },
    wing: {
      color: COLORS.back,
      patches: [
        { region: WING_REGIONS.flightFeathers, color: COLORS.black, softness: 10 },
        { region: WING_REGIONS.greaterCoverts, color: COLORS.covertBar, softness: 16 },
      ],
    },
    tail: TAIL,
    feet: FEET,
  }),
};
