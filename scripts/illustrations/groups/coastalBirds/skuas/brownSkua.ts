import type { BodyPlumage, Head } from "../anatomy/body";
import { createFlightView, type FlyingShape } from "../anatomy/flyingBird";
import type { WingPlumage } from "../anatomy/foldedWing";
import { BROWN_TEXTURE } from "../anatomy/texture";
import type { StandingBird } from "../anatomy/standingBird";
import { FLASHED_PRIMARIES, SKUA_EYE, SKUA_TAIL } from "./skuaAnatomy";

const HEAD: Head = {
  crown: "-58,-2! -40,-19 -8,-35 34,-39 76,-24 104,12 122,58",
  throat: "-56,48! -38,64 -34,96",
  bill: {
    upperMandible:
      "-56,-4! -86,2 -110,4! -132,10 -145,27 -146,50! -134,38 -106,34 -60,31 -20,33! -50,22 -61,10",
    lowerMandible: "-20,33! -60,29 -106,32 -139,39! -131,48 -116,54! -96,48 -54,50! -52,39",
    nostril: "-97,22 -106,21 -117,23",
    fill: "#272628",
    marks: [{ outline: "-54,-6! -111,1! -105,17 -60,19!", fill: "#47464a", roughness: 0 }],
  },
  eye: SKUA_EYE,
  marks: [
    { outline: "-70,0 -20,-50 60,-44 56,6 10,34 -60,50", fill: "#33271f", opacity: 0.8, blur: 12 },
    {
      pattern: "streaks",
      region: "70,-10 104,10 140,110 60,130 20,90",
      fill: "#c2a26c",
      size: 16,
      spacing: 9,
      opacity: 0.6,
    },
  ],
};

const BODY: BodyPlumage = { fill: "#5c4838", texture: BROWN_TEXTURE, shade: 0.55 };

const WING: WingPlumage = {
  base: { fill: "#47372b", fringe: { color: "#63503e", width: 2 }, relief: 0.8 },
  scapulars: { streakColor: "#d2bd98" },
  primaries: { fill: "#28201a" },
  flashColor: "#f3efe6",
};

const FLYING_SHAPE: FlyingShape = {
  bankAngle: 28,
  head: { origin: "-206,10", scale: 0.66, angle: -16 },
  back: "-84,-38 20,-50 130,-42 266,-26",
  belly: "-160,74 -90,102 20,110 140,82 266,56",
  tails: [{ bases: "180,-14 180,42", tips: "306,-50 328,-8 338,14 328,36 306,80", count: 11, width: 30 }],
  wing: {
    leadingEdge: "-84,-14! -90,60 -114,170 -134,270 -118,360 -84,440 -48,510!",
    covertEdge: "-74,410 -84,300 -66,180 -44,70 -40,-14!",
    primaries: {
      bases: "-90,286 -102,350 -90,410",
      tips: "104,366 112,460 108,560 92,650 60,716",
      count: 10,
      width: 44,
    },
    secondaries: {
      bases: "-70,-10 -80,110 -106,280",
      tips: "138,0 140,90 124,220 104,344",
      count: 18,
      width: 34,
    },
  },
};

export const brownSkua: StandingBird = {
  speciesId: "brown-skua",
  caption: "Adult",
  head: HEAD,
  shape: {
    head: { origin: "270,160", scale: 1.06 },
    back: "424,268 480,296 590,322 740,384 860,460 950,506",
    belly: "222,316 218,390 248,478 326,562 430,614 550,628 680,606 810,570 950,540",
    wing: {
      upperEdge: "420,266 490,290 600,312 740,368 850,432 915,478",
      lowerEdge: "335,440 400,508 520,548 660,552 800,528 908,502",
      primaryTips: "940,480 1000,492 1056,504",
    },
    tail: { bases: "850,490 850,540", tips: "1040,530 1016,558", count: 5, width: 30 },
    legs: {
      near: "548,600 564,652 554,764",
      far: "466,590 472,642 448,750",
      width: 22,
      foot: "webbed",
      footScale: 1.05,
    },
  },
  body: {
    ...BODY,
    marks: [
      {
        region: "200,340 380,300 440,500 840,540 560,660 280,580",
        feather: { fill: "#5c4838", fringe: { color: "#66513f", width: 3 }, relief: 0.18 },
        lengthRange: [36, 74],
      },
      {
        pattern: "streaks",
        region: "270,290 420,250 400,400 300,440",
        fill: "#b89c72",
        size: 22,
        spacing: 19,
        opacity: 0.5,
      },
    ],
  },
  wing: WING,
  tail: SKUA_TAIL,
  legColor: "#2c2b2e",
  secondView: createFlightView({
    head: HEAD,
    shape: FLYING_SHAPE,
    body: BODY,
    wing: {
      base: { ...WING.base, streakColor: "#8c775a" },
      secondaries: { ...SKUA_TAIL, streakColor: undefined },
      primaries: FLASHED_PRIMARIES,
    },
    leadingEdgeColor: "#725c46",
    tail: SKUA_TAIL,
  }),
};
