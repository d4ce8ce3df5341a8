import { SHADOW_COLOR } from "./template/colors";
import type { BillShape, BodyShape, HeadShape } from "./template/types";

export const ALBATROSS_BILL: BillShape = {
  plates: {
    mandible: "48,-8! 32,20 16,52! -60,47 -160,39 -240,39 -284,46! -290,4! -120,2",
    mandibleTip: "-268,8! -266,28 -278,46! -310,46 -338,38! -336,10!",
    side: "8,-72! 22,-34 50,-6! 0,3 -80,11 -180,12 -260,9 -296,10! -274,-40! -200,-42 -100,-54",
    ridge: "-4,-95! 10,-82 13,-62! -50,-52 -120,-38 -200,-29 -266,-26! -262,-52! -205,-50 -125,-60 -55,-79",
    nail: "-250,-51! -292,-55 -331,-42 -356,-10 -361,26 -349,56! -340,30 -318,14 -284,10! -270,-20",
    tube: "-20,-64! -70,-62 -104,-57 -113,-44 -104,-32 -70,-37 -20,-50!",
  },
  base: "12,51! -2,-93!",
  cuttingEdge: "56,-7 0,3 -80,11 -180,12 -260,9 -314,13 -340,32",
  nostril: { center: "-105,-44", radiusX: 5, radiusY: 8 },
  hasRecessedTube: true,
};

export const ALBATROSS_HEAD: HeadShape = {
  crown: "42,-130 102,-168 180,-186 270,-180",
  throat: "170,114 70,80",
  eye: { center: "146,-80", radius: 19 },
  relief: [
    { path: "40,-6 100,-8 150,-2 196,14", fill: SHADOW_COLOR, width: 5, opacity: 0.35, blur: 1.5 },
    { path: "50,-50 140,-56 250,-50", fill: SHADOW_COLOR, width: 36, opacity: 0.07, blur: 12 },
    { path: "60,16 150,26 240,20", fill: "#ffffff", width: 36, opacity: 0.1, blur: 12 },
  ],
};

export const ALBATROSS_BODY: BodyShape = {
  head: ALBATROSS_HEAD,
  headPlacement: { origin: { x: -240, y: 2 }, scale: 0.34, angle: -11 },
  torso:
    "-118,-76 -50,-82 30,-83 120,-70 195,-51 244,-41 264,-31 261,-25! 277,-17 273,-11! 283,-4 274,3! 277,11 261,17! 260,25 210,42 135,68 40,86 -40,84 -112,56",
  mantle: "-74,-100! -84,-56 -70,-10 20,14 120,0 146,-34 140,-90!",
  tailBase: { x: 228, y: -5 },
  relief: [
    { path: "-128,-50 -116,-10 -128,36", fill: SHADOW_COLOR, width: 22, opacity: 0.06, blur: 9 },
    { path: "60,16 150,12 250,0", fill: SHADOW_COLOR, width: 20, opacity: 0.1, blur: 8 },
  ],
};

/** Covers the head and neck, both in flight and in the portrait. */
export const HOOD_OUTLINE = "-80,-200 200,-300 480,-220 530,20 420,220 180,280 -60,180";
