import type { Fish } from "../template/types";

export const SPINY_PLUNDERFISH: Fish = {
  back: "60,470 74,434 116,392 170,352 250,338 350,332 460,346 600,378 740,410 870,430 950,428",
  belly: "60,470 70,502 124,546 220,580 340,592 460,580 600,546 740,514 870,494 950,496",
  colors: ["#9b7a50", "#b8966a", "#cdb084", "#e0c898", "#efe0b8"],
  gloss: 0.22,
  blotches: [
    {
      outlines: [
        "366,316 486,330 476,440 392,450",
        "610,360 724,386 716,490 668,520 630,470",
        "860,414 936,410 940,504 868,504",
        "166,416 190,414 222,510 200,518",
      ],
      fill: "#472a1b",
      opacity: 0.74,
    },
    {
      outlines: ["220,330 330,320 320,390 240,396", "510,350 584,362 574,416 520,410"],
      fill: "#c4796a",
      opacity: 0.6,
    },
  ],
  mottling: [
    {
      region: "60,420 260,300 980,410 980,500 500,550 140,530",
      color: "#573722",
      frequency: ".055",
      coverage: 0.36,
      opacity: 0.65,
    },
  ],
  lateralLines: ["380,384 500,388 620,410 740,434"],
  head: {
    eye: { center: "170,392", radius: 27, irisColor: "#c28a42" },
    gape: "60,470 92,474 128,488 160,506",
    lips: { width: 17, color: "#c9ac80" },
    nostril: "110,422",
    preoperculum: "250,392 276,452 262,516 206,556",
    operculum: "300,368 346,396 366,440 350,502 304,556 236,582",
    spines: ["304,402! 352,380 404,346! 364,394 318,428!", "320,462! 370,452 424,436! 376,468 326,486!"],
  },
  dorsalFins: [
    { span: [388, 446], angles: [-56, -10], lengths: [72, 80, 44], rayCount: 4, color: "#6d4a30" },
    {
      span: [484, 870],
      angles: [-62, -28],
      lengths: [92, 116, 108, 92, 58],
      rayCount: 23,
      color: "#d0b686",
      bands: { color: "#573722", positions: [0.1, 0.43, 0.76], slope: 0.08 },
    },
  ],
  analFin: {
    span: [556, 864],
    angles: [54, 26],
    lengths: [58, 84, 78, 52],
    rayCount: 17,
    color: "#e0cb9c",
    bands: { color: "#6d4a30", positions: [0.2, 0.7], slope: 0.1 },
  },
  caudalFin: {
    angles: [-24, 24],
    lengths: [146, 176, 184, 176, 146],
    rayCount: 13,
    color: "#d6bd8e",
    bands: { color: "#573722", positions: [0.38, 0.62, 0.86] },
  },
  pectoralFin: {
    base: "362,484 358,518 336,552",
    angles: [-16, 42],
    lengths: [176, 226, 216, 170, 106],
    rayCount: 17,
    color: "#d3b57e",
    bands: { color: "#573722", positions: [0.32, 0.58, 0.84] },
  },
  pelvicFin: {
    base: "266,572 238,576",
    angles: [30, 52],
    lengths: [118, 156, 112],
    rayCount: 6,
    color: "#e2cc9a",
  },
};
