import type { Head } from "../anatomy/body";
import { createPortraitView, type PortraitNeck } from "../anatomy/portrait";
import type { StandingBird } from "../anatomy/standingBird";
import { WHITE_BODY, WHITE_FEATHER } from "../anatomy/whitePlumage";

const HEAD: Head = {
  crown: "-46,-8! -32,-27 -4,-41 32,-43 68,-27 94,8 110,56",
  throat: "-44,42! -32,60 -32,90",
  bill: {
    upperMandible: "-42,-8! -68,0 -90,13 -105,34! -80,29 -50,27 -26,28!",
    lowerMandible: "-26,27! -50,25 -80,26 -104,33! -80,42 -42,45!",
    nostril: "-75,5 -73,11 -72,17",
    sheath: { outline: "-40,-12! -60,-7 -76,2! -71,9 -68,18 -40,23!", fill: "#c9cb90" },
    fill: { axis: "-44,16 -104,32", colors: ["#c4c080", "#d6bd68", "#b08c4c", "#2e2824", "#221f1e"] },
  },
  eye: { radius: 8.5, irisColor: "#33201a", ringColor: "#dba0a0" },
  marks: [{ outline: "-16,-4 0,-11 13,-4 14,12 2,24 -24,20", fill: "#e6b6b2", roughness: 4, blur: 1 }],
  ornaments: [
    {
      region: "-46,-10 -36,-14 -26,-2 -14,11 4,14 -2,25 -24,31 -40,40 -41,14",
      wartCount: 210,
      radius: 2.8,
      fill: "#ebc6bd",
      shadowColor: "#b0736e",
    },
  ],
};

const PORTRAIT_NECK: PortraitNeck = {
  back: "128,104 156,150!",
  belly: "-40,120 -48,150!",
  fadeAxis: "0,90 0,140",
};

export const snowySheathbill: StandingBird = {
  speciesId: "snowy-sheathbill",
  caption: "Adult",
  head: HEAD,
  shape: {
    head: { origin: "300,150", scale: 1.08, angle: -3 },
    back: "452,258 510,286 610,312 730,376 830,456 920,512",
    belly: "246,316 238,400 268,500 346,590 450,644 560,656 680,630 800,586 910,560",
    wing: {
      upperEdge: "450,262 520,282 616,304 730,364 820,436 872,492",
      lowerEdge: "356,440 410,516 520,566 650,572 780,548 864,518",
      primaryTips: "890,500 936,514 980,528",
    },
    tail: { bases: "820,490 810,556", tips: "1030,546 1030,572 1012,596", count: 5, width: 34 },
    legs: {
      near: "556,630 572,682 560,782",
      far: "470,620 468,672 436,766",
      width: 27,
      foot: "wading",
      footScale: 1.1,
    },
  },
  body: WHITE_BODY,
  wing: {
    base: { ...WHITE_FEATHER, relief: 0.2 },
    tertials: { relief: 0.45 },
    greaterCoverts: { relief: 0.36 },
    primaries: { relief: 0.55 },
    frontBlur: 18,
  },
  tail: WHITE_FEATHER,
  legColor: "#858992",
  secondView: createPortraitView(HEAD, PORTRAIT_NECK, WHITE_BODY),
};
