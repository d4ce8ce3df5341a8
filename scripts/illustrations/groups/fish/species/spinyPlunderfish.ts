import type { Fish } from "../template/types";

export const SPINY_PLUNDERFISH: Fish = {
  back: "40,508 52,488 104,464 172,440 254,424 350,404 460,392 600,400 740,420 870,436 950,434",
  belly: "40,508 54,530 118,548 220,558 340,564 460,562 600,540 740,514 870,496 950,498",
  colors: ["#9b7a50", "#b8966a", "#cdb084", "#e0c898", "#efe0b8"],
  gloss: 0.22,
  blotches: [
    {
      outlines: [
        "376,380 486,370 476,470 396,480",
        "610,360 724,386 716,490 668,520 630,470",
        "860,414 936,410 940,504 868,504",
        "160,470 182,468 212,530 192,536",
      ],
      fill: "#472a1b",
      opacity: 0.74,
    },
    {
      outlines: ["220,416 330,396 320,446 240,456", "510,380 584,388 574,440 520,434"],
      fill: "#c4796a",
      opacity: 0.6,
    },
  ],
  mottling: [
    {
      region: "40,480 300,380 980,410 980,500 500,550 140,540",
      color: "#573722",
      frequency: ".055",
      coverage: 0.36,
      opacity: 0.65,
    },
  ],
  lateralLines: ["380,432 500,422 620,430 740,444"],
  head: {
    eye: { center: "158,456", radius: 22, irisColor: "#c28a42" },
    gape: "40,508 76,508 114,515 148,526",
    lips: { width: 13, color: "#c9ac80" },
    nostril: "100,480",
    preoperculum: "240,452 264,488 254,524 208,546",
    operculum: "296,434 342,452 362,482 348,518 306,546 244,558",
    spines: ["300,452! 342,418 384,364! 358,430 318,474!", "322,484! 374,466 432,436! 382,482 330,506!"],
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
    base: "364,500 358,524 338,548",
    angles: [-10, 42],
    lengths: [160, 204, 196, 154, 98],
    rayCount: 17,
    color: "#d3b57e",
    bands: { color: "#573722", positions: [0.32, 0.58, 0.84] },
  },
  pelvicFin: {
    base: "266,548 238,550",
    angles: [26, 48],
    lengths: [118, 156, 112],
    rayCount: 6,
    color: "#e2cc9a",
  },
};
