import { SHADOW_COLOR } from "../largeTubenoses/template/colors";
import type { BillShape, BodyShape, FlightPose } from "../largeTubenoses/template/types";

/** Short and deep, with nostrils that open upwards. */
export const DIVING_PETREL_BILL: BillShape = {
  plates: {
    mandible: "40,4! 6,42! -44,32 -100,26! -102,2! -40,0",
    mandibleTip: "-86,4! -88,28! -110,25 -130,20! -126,4!",
    side: "6,-36! 18,-14 42,5! -20,6 -70,5 -104,7! -96,-22! -50,-28",
    ridge: "2,-44! 6,-28! -56,-20 -96,-16! -94,-29! -56,-34",
    nail: "-84,-30! -110,-26 -133,-8 -140,12 -137,30! -128,15 -112,8 -92,6!",
    tube: "2,-54! -28,-55 -54,-48 -64,-30! -30,-27 10,-30!",
  },
  base: "4,41! 0,-51!",
  cuttingEdge: "50,6 -20,6 -70,5 -112,8 -130,18",
  nostril: { center: "-32,-49", radiusX: 17, radiusY: 4, angle: -10 },
};

export const DIVING_PETREL_BODY: BodyShape = {
  head: {
    crown: "34,-104 96,-152 180,-174 270,-168",
    throat: "128,142 46,84",
    eye: { center: "122,-58", radius: 21 },
    relief: [{ path: "60,96 170,130 280,100", fill: SHADOW_COLOR, width: 40, opacity: 0.06, blur: 16 }],
  },
  headPlacement: { origin: { x: -250, y: -24 }, scale: 0.39, angle: -7 },
  torso:
    "-96,-94 -30,-98 50,-92 126,-70 186,-46 214,-34 212,-26! 226,-18 222,-11! 231,-3 223,4! 226,13 213,20! 210,32 172,62 106,96 20,112 -66,104 -138,70",
  mantle: "-110,-130! -110,-56 -80,-10 20,14 110,0 160,-34 170,-100!",
  tailBase: { x: 176, y: -6 },
  relief: [{ path: "40,40 120,34 200,8", fill: SHADOW_COLOR, width: 24, opacity: 0.1, blur: 10 }],
};

export const UPSTROKE: FlightPose = {
  caption: "Adult from below",
  wingSurface: "underwing",
  bankAngle: 6,
  nearWing: {
    leadingEdge: "-90,-34 -76,-94 -68,-152 -42,-214 40,-298 146,-358 268,-386",
    trailingEdge: "90,-32 96,-80 108,-128 126,-174 172,-238 228,-308 268,-386",
  },
  farWing: {
    leadingEdge: "-76,60 -88,94 -104,126 -112,158 -102,202 -76,240 -36,268",
    trailingEdge: "94,60 76,94 58,124 42,152 22,192 -2,232 -36,268",
  },
  legsBehindBody: [{ heel: { x: 160, y: 56 }, angle: 16, footAngle: -4, spread: 0.18 }],
  legsOverBody: [{ heel: { x: 166, y: 42 }, angle: 4, footAngle: -2, spread: 0.2 }],
};

export const DOWNSTROKE: FlightPose = {
  ...UPSTROKE,
  caption: "Adult from above",
  wingSurface: "upperwing",
  bankAngle: -2,
  nearWing: {
    leadingEdge: "-82,-48 -70,10 -62,68 -36,128 44,208 148,264 268,288",
    trailingEdge: "98,-50 102,-2 114,44 132,88 176,150 230,216 268,288",
  },
  farWing: {
    leadingEdge: "-70,-70 -76,-108 -88,-144 -86,-184 -54,-244 -6,-290 56,-320",
    trailingEdge: "100,-62 90,-100 80,-134 74,-168 72,-218 68,-272 56,-320",
  },
};
