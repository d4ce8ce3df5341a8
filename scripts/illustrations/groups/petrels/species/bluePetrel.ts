import { createFlightView, createIllustration } from "../template/flight";
import { ARCING_FROM_BELOW, GLIDING_FROM_ABOVE } from "../template/poses";
import { BODY_REGIONS, WING_REGIONS } from "../template/regions";
import type { Anatomy, Patch } from "../template/types";

const COLORS = { white: "#fdfdfc", back: "#8f9fb7", band: "#414858", cap: "#262a34" };
const REGIONS = {
  cap: "-208,-60! -160,-70! -134,-32 -108,2 -96,32 -110,42 -134,16 -166,2 -196,-4 -205,-20",
  hindneck: "-160,-90! -96,-90! -84,-30 -84,10 -110,10 -160,-20!",
  tailBand: "62,-60! 120,-60! 120,60! 62,60!",
  tailTip: "81,-60! 120,-60! 120,60! 81,60!",
  wingTip: "470,-60! 640,20! 600,120! 480,110!",
};
const ANATOMY: Anatomy = {
  headScale: 1.08,
  girthScale: 0.95,
  neckExtension: -10,
  eyeRadius: 7,
  bill: { length: 45, depth: 18, tubeRatio: 0.3, color: "#2b303c", nailColor: "#1e2026" },
  wing: { spanScale: 1.03, chordScale: 0.95, sweep: 22, tipScale: 0.94 },
  tail: { length: 138, halfWidth: 48, graduation: 6 },
};
const HEAD_PATCHES: Patch[] = [
  { region: REGIONS.hindneck, color: COLORS.band, softness: 22 },
  { region: BODY_REGIONS.forehead, color: COLORS.white },
  { region: REGIONS.cap, color: COLORS.cap, softness: 7 },
];
const WHITE_TAIL_TIP: Patch = { region: REGIONS.tailTip, color: COLORS.white, softness: 2 };

export const bluePetrel = createIllustration(
  "blue-petrel",
  {
    anatomy: ANATOMY,
    pose: GLIDING_FROM_ABOVE,
    body: {
      color: COLORS.back,
      patches: [
        { region: BODY_REGIONS.rumpBand, color: COLORS.band, opacity: 0.6, softness: 14 },
        { region: BODY_REGIONS.lowerSide, color: COLORS.white },
        ...HEAD_PATCHES,
      ],
    },
    wing: {
      color: COLORS.back,
      patches: [
        { region: WING_REGIONS.carpalBar, color: COLORS.band, opacity: 0.8, softness: 14 },
        { region: WING_REGIONS.outerHand, color: COLORS.band, softness: 22 },
      ],
    },
    tail: {
      color: COLORS.back,
      patches: [{ region: REGIONS.tailBand, color: COLORS.band, softness: 10 }, WHITE_TAIL_TIP],
    },
  },
  createFlightView({
    anatomy: ANATOMY,
    pose: ARCING_FROM_BELOW,
    body: {
      color: COLORS.white,
      patches: [{ region: BODY_REGIONS.upperSide, color: COLORS.back }, ...HEAD_PATCHES],
    },
    wing: {
      color: COLORS.white,
      patches: [
        { region: WING_REGIONS.trailingEdge, color: "#c8cfda", softness: 18 },
        { region: REGIONS.wingTip, color: "#8993a4", softness: 50 },
      ],
    },
    tail: { color: "#b4bdcb", patches: [WHITE_TAIL_TIP] },
    feet: { color: "#a3b1cd", toeX: 214 },
  }),
);
