import { PIED_TEXTURE } from "../anatomy/texture";
import type { StandingBird } from "../anatomy/standingBird";

export const magellanicOystercatcher: StandingBird = {
  speciesId: "magellanic-oystercatcher",
  caption: "Adult",
  head: {
    crown: "-46,4! -36,-20 -10,-39 26,-43 60,-28 84,8 98,58",
    throat: "-44,36! -24,54 -16,88",
    bill: {
      upperMandible: "-44,3! -90,12 -160,22 -226,34 -230,39! -160,33 -90,26 -26,24! -42,16",
      lowerMandible: "-26,24! -90,24 -160,31 -229,38! -222,42 -156,43 -96,38 -42,38!",
      nostril: "-60,15 -74,16 -92,19",
      fill: { axis: "-40,20 -230,40", colors: ["#dc2c1c", "#e8441c", "#ee7a34"] },
    },
    eye: { radius: 10, irisColor: "#f6c828", ringColor: "#f4c42c" },
  },
  shape: {
    head: { origin: "350,170", scale: 0.98, angle: -12 },
    back: "486,262 540,290 640,314 760,370 870,440 950,478",
    belly: "334,320 332,394 362,476 432,548 530,590 630,596 740,572 850,536 946,516",
    wing: {
      upperEdge: "490,268 550,286 644,306 760,358 850,414 908,456",
      lowerEdge: "430,410 480,474 580,514 700,520 820,502 902,480",
      primaryTips: "930,460 1000,476 1066,490",
    },
    tail: { bases: "850,466 850,512", tips: "1056,502 1044,530", count: 4, width: 28 },
    legs: {
      near: "610,570 630,650 618,776",
      far: "546,560 544,642 508,762",
      width: 20,
      foot: "wading",
      footScale: 0.92,
    },
  },
  body: {
    fill: "#fcfbf7",
    texture: PIED_TEXTURE,
    marks: [
      { outline: "250,80! 560,80! 880,430! 640,460! 470,440 420,470 350,492! 250,480!", fill: "#18191e" },
    ],
  },
  wing: {
    base: { fill: "#1d1d23", fringe: { color: "#2b2b32", width: 1.5 } },
    frontBlur: 4,
    flashColor: "#fcfbf7",
    primaries: { fill: "#141418" },
  },
  tail: { fill: "#fcfbf7", tip: { color: "#18191e", length: 84 } },
  legColor: "#e6c2b8",
};
