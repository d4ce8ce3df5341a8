import type { Fish } from "../template/types";

export const ANTARCTIC_TOOTHFISH: Fish = {
  back: "34,448 36,435 48,432 66,441! 70,428 88,417 138,398 212,372 320,346 440,338 580,352 720,382 850,414 936,426 990,422",
  belly: "34,448 52,478 120,522 216,556 340,578 470,580 600,562 730,530 850,500 936,488 990,492",
  colors: ["#5b574a", "#7b7665", "#9a9582", "#b8b4a3", "#d8d5c9"],
  gloss: 0.16,
  blotches: [
    {
      outlines: [
        "372,326 450,324 446,450 392,440",
        "540,334 616,344 620,500 566,516 560,420",
        "700,366 768,380 762,500 712,504",
        "846,404 906,412 900,486 852,488",
      ],
      fill: "#2b2923",
      opacity: 0.55,
      roughness: 56,
    },
  ],
  mottling: [
    {
      region: "70,420 400,310 1010,410 1000,490 500,540 150,500",
      color: "#302d26",
      frequency: ".055",
      coverage: 0.32,
      opacity: 0.5,
    },
  ],
  scales: { rowCount: 27, columnCount: 156, opacity: 0.18 },
  lateralLines: ["336,390 460,374 640,394 890,436", "730,458 860,458 990,457"],
  head: {
    eye: { center: "160,420", radius: 14, irisColor: "#b0a47a" },
    gape: "54,436 98,456 142,476 186,494",
    lips: { width: 16, color: "#918c7a" },
    teeth: { count: 14, length: 4.5 },
    nostril: "114,422",
    preoperculum: "240,394 266,448 254,504 204,540",
    operculum: "280,374 326,398 346,436 328,492 286,538 224,558",
  },
  dorsalFins: [
    {
      span: [342, 444],
      angles: [-54, -10],
      lengths: [62, 74, 58, 28],
      rayCount: 8,
      color: "#6b6757",
      bands: { color: "#211f1b", positions: [0.4, 0.75] },
    },
    {
      span: [474, 910],
      angles: [-54, -24],
      lengths: [70, 80, 72, 64, 54, 38],
      rayCount: 26,
      color: "#8b8672",
      bands: { color: "#211f1b", positions: [0.2, 0.3, 0.75], slope: 0.13 },
    },
  ],
  analFin: {
    span: [590, 904],
    angles: [48, 22],
    lengths: [54, 68, 62, 52, 36],
    rayCount: 25,
    color: "#8f8b7a",
  },
  caudalFin: {
    angles: [-25, 25],
    lengths: [148, 142, 136, 142, 148],
    rayCount: 17,
    color: "#6d6959",
    bands: { color: "#26241f", positions: [0.62, 0.72] },
  },
  pectoralFin: {
    base: "346,460 346,490 332,520",
    angles: [-18, 34],
    lengths: [156, 186, 168, 128, 80],
    rayCount: 26,
    color: "#6d6858",
  },
  pelvicFin: {
    base: "292,554 268,560",
    angles: [22, 40],
    lengths: [92, 126, 96],
    rayCount: 6,
    color: "#a19d8c",
  },
};
