import type { BodyPlumage, Head } from "../anatomy/body";
import { createFlightView, type FlyingShape } from "../anatomy/flyingBird";
import type { WingPlumage } from "../anatomy/foldedWing";
import type { Mark } from "../anatomy/marks";
import type { StandingBird } from "../anatomy/standingBird";
import { FLASHED_PRIMARIES, SKUA_EYE, SKUA_TAIL, SLENDER_BILL } from "./skuaAnatomy";

const HEAD: Head = {
  crown: "-58,2! -41,-15 -10,-32 30,-37 70,-23 97,12 112,62",
  throat: "-56,42! -36,58 -28,92",
  bill: SLENDER_BILL,
  eye: SKUA_EYE,
  marks: [
    { outline: "-60,0 -20,-26 26,-14 20,22 -50,36", fill: "#7d6b58", opacity: 0.55, blur: 10 },
    { outline: "66,-10 110,0 136,120 70,116 46,60", fill: "#e6d6b2", opacity: 0.9, blur: 13 },
    {
      pattern: "streaks",
      region: "66,0 100,10 120,110 56,116 36,70",
      fill: "#c8a560",
      size: 16,
      spacing: 10,
      opacity: 0.5,
    },
  ],
};

const BODY: BodyPlumage = {
  fill: "#b0a08c",
  texture: { colors: ["#ece0ca", "#6d5b49"], opacity: 0.24 },
  shade: 0.5,
};

const WING: WingPlumage = {
  base: { fill: "#3a322d", fringe: { color: "#574c43", width: 1.6 }, relief: 0.7 },
  frontBlur: 6,
  primaries: { fill: "#221e1b" },
  flashColor: "#f6f3ec",
};

const FLYING_SHAPE: FlyingShape = {
  bankAngle: 38,
  head: { origin: "-194,10", scale: 0.6, angle: -22 },
  back: "-80,-36 20,-44 130,-34 256,-20",
  belly: "-146,68 -80,88 20,94 140,68 256,46",
  tails: [{ bases: "170,-10 170,34", tips: "300,-34 316,-4 334,12 316,28 300,60", count: 9, width: 28 }],
  wing: {
    leadingEdge: "-74,-14! -82,60 -112,170 -138,270 -118,360 -78,440 -34,510!",
    covertEdge: "-70,410 -88,300 -66,180 -40,70 -34,-14!",
    primaries: {
      bases: "-96,286 -104,346 -86,408",
      tips: "78,360 96,450 106,550 106,640 92,716",
      count: 10,
      width: 41,
    },
    secondaries: {
      bases: "-62,-10 -76,110 -110,280",
      tips: "120,0 120,90 100,220 78,340",
      count: 18,
      width: 32,
    },
  },
};

const DARK_RUMP: Mark = { outline: "40,-70! 300,-70! 300,70! 40,60!", fill: "#40372f", blur: 10 };

export const southPolarSkua: StandingBird = {
  speciesId: "south-polar-skua",
  caption: "Pale adult",
  head: HEAD,
  shape: {
    head: { origin: "276,158", scale: 0.98, angle: 2 },
    back: "398,270 456,308 580,336 730,390 850,452 940,492",
    belly: "238,310 232,380 258,462 330,536 430,582 540,594 670,578 800,550 940,524",
    wing: {
      upperEdge: "412,284 480,308 590,328 730,374 830,424 896,462",
      lowerEdge: "345,436 408,494 520,526 660,530 790,510 890,486",
      primaryTips: "925,464 1005,474 1084,484",
    },
    tail: { bases: "840,478 840,524", tips: "1030,514 1006,540", count: 5, width: 28 },
    legs: {
      near: "536,570 554,640 544,752",
      far: "470,560 480,632 464,738",
      width: 19,
      foot: "webbed",
      footScale: 0.96,
    },
  },
  body: {
    ...BODY,
    marks: [
      { outline: "380,520 900,460 980,560 500,640", fill: "#86735f", opacity: 0.75, blur: 28 },
      {
        pattern: "crescents",
        region: "240,340 350,330 420,510 760,540 520,600 290,510",
        fill: "#d9c9ae",
        size: 22,
        spacing: 17,
        opacity: 0.25,
      },
    ],
  },
  wing: WING,
  tail: SKUA_TAIL,
  legColor: "#2a2a2e",
  secondView: createFlightView({
    head: HEAD,
    shape: FLYING_SHAPE,
    body: { ...BODY, marks: [DARK_RUMP] },
    wing: { ...WING, primaries: FLASHED_PRIMARIES },
    leadingEdgeColor: "#6c6054",
    tail: SKUA_TAIL,
  }),
};
