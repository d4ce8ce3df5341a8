import { SHADOW_COLOR } from "../largeTubenoses/template/colors";
import type { BillShape, BodyShape, FlightPose } from "../largeTubenoses/template/types";

export const STORM_PETREL_BILL: BillShape = {
  plates: {
    mandible: "34,2! 8,30! -40,22 -90,20 -112,24! -112,2! -40,0",
    mandibleTip: "-98,4! -100,22! -120,24 -138,26! -132,6!",
    side: "6,-30! 16,-12 36,3! -20,6 -80,6 -116,8! -104,-18! -50,-22",
    ridge: "2,-36! 6,-22! -60,-14 -104,-12! -102,-23! -60,-24",
    nail: "-94,-22! -120,-23 -144,-6 -152,18 -148,40! -138,20 -122,10 -102,7!",
    tube: "2,-48! -34,-44 -68,-48! -77,-36 -70,-22! -30,-20 10,-22!",
  },
  base: "6,29! 0,-45!",
  cuttingEdge: "42,3 -20,6 -80,6 -122,10 -140,24",
  nostril: { center: "-71,-36", radiusX: 4, radiusY: 8 },
};

export const STORM_PETREL_BODY: BodyShape = {
  head: {
    crown: "16,-100 66,-158 150,-186 244,-174",
    throat: "116,134 44,70",
    eye: { center: "116,-62", radius: 23 },
    relief: [{ path: "60,20 160,30 260,-10", fill: "#ffffff", width: 50, opacity: 0.06, blur: 16 }],
  },
  headPlacement: { origin: { x: -224, y: -16 }, scale: 0.37, angle: -11 },
  torso:
    "-92,-80 -36,-80 40,-74 120,-57 190,-42 220,-34 218,-26! 234,-18 230,-11! 239,-3 231,4! 234,12 218,19! 217,28 170,42 104,68 20,88 -62,86 -124,62",
  mantle: "-110,-110! -110,-56 -80,-10 20,14 110,0 132,-34 126,-90!",
  tailBase: { x: 180, y: -4 },
  relief: [{ path: "-134,-60 -122,-14 -146,34", fill: SHADOW_COLOR, width: 22, opacity: 0.1, blur: 9 }],
};

export const GLIDING_FROM_ABOVE: FlightPose = {
  caption: "Adult from above",
  wingSurface: "upperwing",
  bankAngle: -5,
  nearWing: {
    leadingEdge: "-104,-44 -94,20 -88,84 -58,156 50,264 200,336 370,362",
    trailingEdge: "122,-46 128,4 142,54 164,106 228,184 306,268 370,362",
  },
  farWing: {
    leadingEdge: "-92,-54 -102,-104 -122,-152 -124,-204 -84,-292 -18,-360 66,-406",
    trailingEdge: "122,-46 106,-94 92,-138 82,-184 82,-258 82,-334 66,-406",
  },
  legsBehindBody: [
    { heel: { x: 210, y: 2 }, angle: -2, footAngle: 0, spread: 0.11 },
    { heel: { x: 206, y: 14 }, angle: 2, footAngle: 2, spread: 0.13 },
  ],
  legsOverBody: [],
};

const RIPPLE_COLOR = "#5f97b8";

/** The near wing shows its underside and the far wing its upper side. */
export const PATTERING: FlightPose = {
  caption: "Pattering on the water",
  wingSurface: "underwing",
  bankAngle: 0,
  nearWing: {
    leadingEdge: "-100,-30 -78,-98 -62,-166 -22,-238 100,-334 254,-392 426,-404",
    trailingEdge: "116,-28 130,-80 154,-128 186,-178 264,-246 352,-318 426,-404",
  },
  farWing: {
    leadingEdge: "-100,-54 -122,-112 -160,-168 -188,-230 -200,-324 -180,-402 -134,-466",
    trailingEdge: "100,-46 70,-104 40,-158 10,-212 -30,-296 -76,-384 -134,-466",
  },
  legsBehindBody: [
    { heel: { x: 50, y: 66 }, angle: 98, footAngle: 26, spread: 0.44 },
    { heel: { x: 88, y: 56 }, angle: 70, footAngle: 22, spread: 0.48 },
  ],
  legsOverBody: [],
  ripples: [
    { path: "-210,246 40,248 310,246", fill: RIPPLE_COLOR, width: 50, opacity: 0.22, blur: 10 },
    { path: "-24,232 -54,244 20,258 90,244 60,232", fill: RIPPLE_COLOR, width: 4, opacity: 0.7 },
    { path: "-80,226 -124,246 20,271 166,248 124,228", fill: "#ffffff", width: 5, opacity: 0.85 },
    { path: "-150,224 -194,248 20,284 246,252 206,226", fill: RIPPLE_COLOR, width: 3.5, opacity: 0.45 },
  ],
};
