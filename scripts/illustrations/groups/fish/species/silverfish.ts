import type { Fish } from "../template/types";

export const SILVERFISH: Fish = {
  back: "58,436 80,424 136,400 210,378 320,364 440,362 580,374 720,398 850,424 930,432 980,430",
  belly: "58,436 66,460 116,500 200,530 320,546 450,548 590,534 720,510 850,486 930,478 980,480",
  colors: ["#485a72", "#aab0c6", "#ead6df", "#f5e0e5", "#e9edf1"],
  gloss: 0.55,
  blotches: [
    { outlines: ["220,446 500,436 940,452 500,466"], fill: "#fff", opacity: 0.8, blur: 6, roughness: 8 },
  ],
  spots: [
    {
      region: "90,424 320,364 600,376 970,432 600,416 300,408",
      count: 520,
      radius: 1.6,
      fill: "#273042",
      opacity: 0.6,
    },
  ],
  scales: { rowCount: 10, columnCount: 74, opacity: 0.18 },
  lateralLines: [],
  head: {
    eye: { center: "154,432", radius: 24, irisColor: "#e4e8ea" },
    gape: "62,432 88,448 118,470 150,488",
    lips: { width: 11, color: "#bfc5d0" },
    nostril: "108,424",
    preoperculum: "216,404 236,450 222,494 178,516",
    operculum: "252,390 290,412 304,448 288,492 252,522 206,531",
  },
  dorsalFins: [
    {
      span: [332, 410],
      angles: [-56, -10],
      lengths: [84, 90, 66, 28],
      rayCount: 7,
      color: "#c2c9d6",
      opacity: 0.72,
    },
    {
      span: [462, 900],
      angles: [-54, -22],
      lengths: [84, 78, 60, 50, 42, 30],
      rayCount: 36,
      color: "#c9cfdb",
      opacity: 0.72,
    },
  ],
  analFin: {
    span: [500, 900],
    angles: [50, 20],
    lengths: [64, 62, 50, 42, 28],
    rayCount: 36,
    color: "#e4e2e8",
    opacity: 0.72,
  },
  caudalFin: {
    angles: [-28, 28],
    lengths: [178, 140, 98, 140, 178],
    rayCount: 19,
    color: "#b2bbcb",
    opacity: 0.88,
  },
  pectoralFin: {
    base: "306,452 306,470 298,490",
    angles: [-10, 30],
    lengths: [166, 160, 126, 90, 56],
    rayCount: 18,
    color: "#e0dfe8",
    opacity: 0.62,
  },
  pelvicFin: {
    base: "290,532 270,534",
    angles: [18, 34],
    lengths: [80, 112, 92],
    rayCount: 6,
    color: "#e6e4ea",
    opacity: 0.8,
  },
};
