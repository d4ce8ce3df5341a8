import type { FlightPose } from "./template/types";

export const BANKING_FROM_BELOW: FlightPose = {
  caption: "Adult from below",
  wingSurface: "underwing",
  bankAngle: 9,
  nearWing: {
    leadingEdge: "-88,-16 -18,-146 38,-276 114,-392 256,-468 396,-514 540,-528",
    trailingEdge: "146,-14 136,-108 180,-212 238,-308 340,-388 452,-460 540,-528",
  },
  farWing: {
    leadingEdge: "-76,34 -126,108 -198,168 -266,226 -308,290 -332,346 -338,400",
    trailingEdge: "140,40 42,120 -44,186 -122,244 -200,306 -276,362 -338,400",
  },
  legsBehindBody: [],
  legsOverBody: [
    { heel: { x: 200, y: 18 }, angle: -7, footAngle: 0, spread: 0.1 },
    { heel: { x: 194, y: 36 }, angle: -14, footAngle: 2, spread: 0.11 },
  ],
};

export const BANKING_FROM_ABOVE: FlightPose = {
  caption: "Adult from above",
  wingSurface: "upperwing",
  bankAngle: -3,
  nearWing: {
    leadingEdge: "-90,-46 -22,72 38,186 118,286 268,352 420,390 580,396",
    trailingEdge: "152,-50 146,34 190,120 248,200 360,268 484,332 580,396",
  },
  farWing: {
    leadingEdge: "-66,-54 -104,-128 -166,-192 -226,-250 -262,-308 -282,-358 -284,-406",
    trailingEdge: "150,-44 62,-126 -14,-194 -84,-252 -158,-312 -226,-364 -284,-406",
  },
  legsBehindBody: [{ heel: { x: 222, y: 12 }, angle: -2, footAngle: 0, spread: 0.12 }],
  legsOverBody: [],
};

/** A steep bank that shows the full span of both wings. */
export const SOARING_FROM_ABOVE: FlightPose = {
  ...BANKING_FROM_ABOVE,
  bankAngle: 20,
  nearWing: {
    leadingEdge: "-80,4 -128,116 -208,232 -282,346 -316,476 -316,590 -288,700",
    trailingEdge: "146,4 42,142 -54,270 -138,388 -200,498 -252,602 -288,700",
  },
  farWing: {
    leadingEdge: "-76,-54 -12,-188 50,-326 126,-458 276,-556 428,-618 590,-646",
    trailingEdge: "146,-40 152,-156 194,-272 252,-382 362,-478 480,-568 590,-646",
  },
};

/** The wrists are pushed forward and the hands swept back, as in a strong wind. */
export const FLEXED_FROM_BELOW: FlightPose = {
  ...BANKING_FROM_BELOW,
  bankAngle: 7,
  nearWing: {
    leadingEdge: "-88,-16 -24,-142 14,-272 86,-384 240,-440 392,-464 546,-456",
    trailingEdge: "146,-14 132,-104 162,-202 212,-286 324,-348 446,-404 546,-456",
  },
  farWing: {
    leadingEdge: "-76,34 -120,108 -188,170 -246,230 -266,298 -264,360 -244,420",
    trailingEdge: "140,40 46,116 -32,176 -102,230 -158,294 -206,360 -244,420",
  },
};

export const FLEXED_FROM_ABOVE: FlightPose = {
  ...BANKING_FROM_ABOVE,
  bankAngle: -6,
  nearWing: {
    leadingEdge: "-90,-46 -30,68 8,180 82,276 236,326 392,344 554,332",
    trailingEdge: "152,-50 136,32 164,112 212,182 322,236 450,286 554,332",
  },
  farWing: {
    leadingEdge: "-66,-54 -94,-128 -146,-194 -190,-256 -198,-316 -184,-366 -154,-412",
    trailingEdge: "150,-44 72,-122 4,-186 -54,-244 -96,-304 -130,-360 -154,-412",
  },
};
