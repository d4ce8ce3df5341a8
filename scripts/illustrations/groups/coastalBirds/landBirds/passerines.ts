import type { Head } from "../anatomy/body";
import { BROWN_TEXTURE } from "../anatomy/texture";
import type { StandingBird } from "../anatomy/standingBird";
import { PASSERINE_ROWS } from "../anatomy/wingRows";

const EYE: Head["eye"] = { radius: 10, irisColor: "#1e120c", ringColor: "#d9c8a0" };

export const southGeorgiaPipit: StandingBird = {
  speciesId: "south-georgia-pipit",
  caption: "Adult",
  head: {
    crown: "-48,0! -30,-20 2,-38 42,-39 80,-20 106,12 128,46",
    throat: "-46,22! -30,48 -20,82",
    bill: {
      upperMandible: "-46,-1! -74,5 -102,15! -74,13 -48,13 -28,17! -44,7",
      lowerMandible: "-28,17! -48,11 -74,11 -100,15! -72,20 -44,23!",
      nostril: "-52,4 -57,4 -63,6",
      fill: { axis: "-70,8 -68,22", colors: ["#352a22", "#94765c"] },
    },
    eye: EYE,
    marks: [
      { outline: "-50,-6 0,-50 90,-34 140,50 90,60 56,-4 0,-18", fill: "#9c7642", blur: 5 },
      { outline: "-10,12 30,2 66,16 54,46 10,42", fill: "#96744a", opacity: 0.8, blur: 5 },
      {
        pattern: "streaks",
        region: "-40,-12 0,-42 84,-24 130,50 90,56 60,-10 0,-22",
        fill: "#261a10",
        size: 20,
        spacing: 7.5,
      },
      {
        pattern: "streaks",
        region: "-6,14 30,6 64,18 52,44 10,40",
        fill: "#3c2a18",
        size: 12,
        spacing: 6,
        opacity: 0.6,
      },
      { path: "-36,-5 0,-16 52,-6", fill: "#e6d4a8", width: 7, opacity: 0.8, blur: 1.5 },
      { path: "-32,28 -12,52 4,84", fill: "#33241a", width: 6, opacity: 0.8, blur: 1 },
    ],
  },
  shape: {
    head: { origin: "270,176", scale: 1.36, angle: 5 },
    back: "500,290 610,340 720,424 810,500 880,544",
    belly: "230,356 262,452 340,542 450,598 570,614 690,596 790,580 868,584",
    wing: {
      upperEdge: "440,330 530,340 630,374 720,432 800,500",
      lowerEdge: "396,410 450,472 546,514 670,532 790,526",
      rows: PASSERINE_ROWS,
      primaryTips: "800,518 822,528 846,540",
    },
    tail: { bases: "800,514 790,556", tips: "1086,622 1076,650", count: 4, width: 30 },
    legs: {
      near: "560,580 598,644 532,776",
      far: "490,570 508,630 432,758",
      width: 13,
      foot: "perching",
      footScale: 0.9,
    },
  },
  body: {
    fill: { axis: "300,300 460,620", colors: ["#dcc596", "#d5b77e", "#e4d3a6"] },
    texture: { colors: ["#f3e6c4", "#7c6038"], opacity: 0.26 },
    marks: [
      { outline: "400,230 520,250 900,520 880,556 600,440 410,370", fill: "#9c7642", blur: 12 },
      {
        pattern: "streaks",
        region: "420,250 500,280 720,410 870,540 780,520 560,380 420,350",
        fill: "#261a10",
        size: 56,
        spacing: 16,
      },
      {
        pattern: "streaks",
        region: "236,300 400,260 400,420 340,490 250,430",
        fill: "#33241a",
        size: 36,
        spacing: 19,
      },
      {
        pattern: "streaks",
        region: "300,470 400,450 560,530 850,540 800,576 540,596 400,560",
        fill: "#3c2b1c",
        size: 50,
        spacing: 23,
        opacity: 0.9,
      },
    ],
  },
  wing: {
    base: { fill: "#35271a", fringe: { color: "#bb975c", width: 3.4 } },
    scapulars: { fill: "#5c4326", fringe: { color: "#9c7642", width: 5 }, relief: 0.2 },
    secondaries: { fringe: { color: "#a88a58", width: 2 } },
    primaries: { fringe: { color: "#a88a58", width: 1.5 } },
  },
  tail: { fill: "#3a2c1e", fringe: { color: "#c8b48c", width: 2 } },
  legColor: "#a87e62",
  ground: "grass",
};

export const blackishCinclodes: StandingBird = {
  speciesId: "blackish-cinclodes",
  caption: "Adult",
  head: {
    crown: "-48,-2! -28,-21 4,-35 44,-36 82,-18 108,14 126,54",
    throat: "-46,26! -28,50 -20,84",
    bill: {
      upperMandible: "-46,-4! -78,1 -106,11 -128,27! -102,19 -74,14 -48,13 -26,17! -44,7",
      lowerMandible: "-26,17! -48,11 -76,12 -102,17 -125,27! -98,25 -72,25 -44,28!",
      nostril: "-53,4 -59,4 -66,6",
      fill: "#272322",
      marks: [
        { outline: "-30,17 -62,18 -60,28 -40,30", fill: "#b09a5c", opacity: 0.6, roughness: 0, blur: 2 },
      ],
    },
    eye: { ...EYE, ringColor: "#85725c" },
    marks: [
      { path: "-20,-12 16,-15 70,2", fill: "#8c7860", width: 8, opacity: 0.55, blur: 2.5 },
      {
        pattern: "streaks",
        region: "-40,30 10,30 40,64 -16,90",
        fill: "#b09a7a",
        size: 10,
        spacing: 7,
        opacity: 0.6,
      },
    ],
  },
  shape: {
    head: { origin: "290,160", scale: 1.3, angle: 8 },
    back: "500,296 610,346 720,410 810,452 890,466",
    belly: "244,346 270,446 344,536 450,590 570,600 690,574 800,534 894,508",
    wing: {
      upperEdge: "450,332 536,342 630,372 720,418 796,474",
      lowerEdge: "408,410 460,468 554,504 670,514 786,502",
      rows: PASSERINE_ROWS,
      primaryTips: "796,494 822,504 850,514",
    },
    tail: { bases: "810,460 816,504", tips: "1092,444 1102,470 1090,496", count: 5, width: 34 },
    legs: {
      near: "570,570 608,632 556,752",
      far: "496,566 516,622 452,738",
      width: 16,
      foot: "perching",
      footScale: 0.92,
    },
  },
  body: { fill: "#4b3d32", texture: { ...BROWN_TEXTURE, colors: ["#8a7660", "#1d140e"] }, shade: 0.5 },
  wing: {
    base: { fill: "#3f332a", fringe: { color: "#57463a", width: 2 } },
    scapulars: { fill: "#45382e", fringe: undefined, relief: 0.2 },
    secondaries: { fill: ["#664c36", "#5a432f", "#2e251f"] },
    primaries: { fill: "#2a221d" },
  },
  tail: { fill: "#2f2722", fringe: { color: "#483b31", width: 1.5 } },
  legColor: "#302b2a",
  ground: "rock",
};

export const cobbsWren: StandingBird = {
  speciesId: "cobbs-wren",
  caption: "Adult",
  head: {
    crown: "-48,0! -30,-20 2,-36 42,-39 82,-24 112,4 138,30",
    throat: "-46,23! -30,48 -22,82",
    bill: {
      upperMandible: "-46,0! -74,5 -98,11 -117,21! -98,16 -72,13 -48,12 -26,16! -44,7",
      lowerMandible: "-26,16! -48,10 -74,11 -98,14 -115,21! -94,19 -70,19 -44,23!",
      nostril: "-52,5 -58,5 -64,6",
      fill: "#302925",
    },
    eye: { ...EYE, ringColor: "#b3a087" },
    marks: [{ outline: "-56,4 -10,-56 110,-40 160,50 90,66 30,30 -14,14", fill: "#6f5d4c", blur: 10 }],
  },
  shape: {
    head: { origin: "330,230", scale: 1.5, angle: 9 },
    back: "600,342 690,378 770,392 830,370 872,334",
    belly: "280,420 318,510 396,586 500,626 610,622 720,574 820,484 912,372",
    wing: {
      upperEdge: "510,376 590,374 676,392 744,422 796,462",
      lowerEdge: "476,452 524,500 604,522 700,516 788,490",
      rows: PASSERINE_ROWS,
      primaryTips: "790,484 812,492 836,500",
    },
    tail: { bases: "818,412 848,428", tips: "950,204 978,212 996,238", count: 4, width: 40 },
    legs: {
      near: "590,596 626,654 572,764",
      far: "516,596 532,646 470,750",
      width: 14,
      foot: "perching",
      footScale: 0.92,
    },
  },
  body: {
    fill: { axis: "320,440 820,480", colors: ["#bba98e", "#a58a68", "#8a6646", "#7e5636"] },
    texture: { colors: ["#d2bf9f", "#47321f"], opacity: 0.2 },
    marks: [{ outline: "490,270 700,320 880,300 820,440 620,450 480,400", fill: "#72553c", blur: 20 }],
  },
  wing: {
    base: { fill: "#74543a", relief: 0.4 },
    frontBlur: 18,
    scapulars: { relief: 0.14 },
    greaterCoverts: { fill: "#805836", barColor: "#4c3420" },
    tertials: { fill: "#8a5e38", barColor: "#33231a", relief: 0.8 },
    secondaries: { fill: "#8f643c", barColor: "#33231a", relief: 0.8 },
    primaries: { fill: "#8f6c48", barColor: "#33231a", relief: 0.8 },
  },
  tail: { fill: "#835836", barColor: "#38251a" },
  legColor: "#6e5646",
  ground: "rock",
};
