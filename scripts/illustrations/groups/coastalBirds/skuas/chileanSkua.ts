import { BROWN_TEXTURE } from "../anatomy/texture";
import type { StandingBird } from "../anatomy/standingBird";
import { SKUA_EYE, SKUA_TAIL, SLENDER_BILL } from "./skuaAnatomy";

export const chileanSkua: StandingBird = {
  speciesId: "chilean-skua",
  caption: "Adult",
  head: {
    crown: "-58,2! -40,-18 -8,-35 32,-40 72,-26 97,10 108,62",
    throat: "-56,42! -32,58 -20,94",
    bill: { ...SLENDER_BILL, fill: { axis: "-92,20 -116,26", colors: ["#8894a2", "#26262a"] }, marks: [] },
    eye: SKUA_EYE,
    marks: [
      { outline: "-70,24! -60,-40 20,-60 96,-26 80,6 30,20 -20,26", fill: "#30241e", roughness: 10, blur: 3 },
      {
        pattern: "streaks",
        region: "70,16 104,16 130,130 70,130 44,70",
        fill: "#ead3a4",
        size: 17,
        spacing: 9,
        opacity: 0.7,
      },
    ],
  },
  shape: {
    head: { origin: "296,116", scale: 1.02, angle: -3 },
    back: "426,236 476,282 590,326 730,404 840,486 920,540",
    belly: "258,280 246,356 268,446 336,530 430,586 540,610 660,602 790,584 916,572",
    wing: {
      upperEdge: "434,250 500,286 600,320 730,388 826,456 884,506",
      lowerEdge: "352,406 406,478 516,528 650,548 780,542 874,528",
      primaryTips: "910,514 980,536 1050,556",
    },
    tail: { bases: "830,516 820,562", tips: "1006,580 978,600", count: 5, width: 28 },
    legs: {
      near: "540,580 564,652 566,772",
      far: "466,570 462,640 430,758",
      width: 20,
      foot: "webbed",
      footScale: 1,
    },
  },
  body: {
    fill: "#a06c48",
    texture: BROWN_TEXTURE,
    shade: 0.5,
    marks: [
      {
        outline: "400,170 520,280 400,400 230,350 250,300 350,280",
        fill: "#6a5240",
        opacity: 0.75,
        blur: 22,
      },
      {
        pattern: "spots",
        region: "330,430 500,520 860,540 840,584 480,570",
        fill: "#5c4332",
        size: 26,
        spacing: 22,
        opacity: 0.3,
      },
      {
        pattern: "crescents",
        region: "250,350 350,380 520,590 330,540",
        fill: "#d59a68",
        size: 20,
        spacing: 16,
        opacity: 0.3,
      },
    ],
  },
  wing: {
    base: { fill: "#43362d", fringe: { color: "#63493a", width: 2 }, relief: 0.8 },
    scapulars: { streakColor: "#cf9c6c" },
    primaries: { fill: "#251e1a" },
    flashColor: "#f3efe6",
  },
  tail: SKUA_TAIL,
  legColor: "#2d2c30",
};
