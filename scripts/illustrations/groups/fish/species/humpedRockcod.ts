import type { Fish } from "../template/types";

export const HUMPED_ROCKCOD: Fish = {
  back: "60,486 70,456 96,420 122,384 168,366 226,366 320,358 430,364 570,384 720,410 860,434 940,442 996,438",
  belly: "60,486 72,510 124,536 210,554 330,564 460,560 600,542 740,520 860,502 940,496 996,500",
  colors: ["#8c7a3a", "#b39d4a", "#cfb95e", "#e2d38c", "#f1ebcb"],
  gloss: 0.14,
  blotches: [
    {
      outlines: [
        "330,350 400,350 396,420 350,430",
        "480,360 548,370 560,480 516,492 506,420",
        "626,384 690,394 690,486 648,490",
        "764,410 818,420 816,488 776,484",
        "892,430 944,434 940,488 900,486",
      ],
      fill: "#453618",
      opacity: 0.72,
      roughness: 52,
    },
  ],
  mottling: [
    {
      region: "70,430 160,340 1020,420 1000,494 500,510 140,494",
      color: "#4a3a1a",
      frequency: ".065",
      coverage: 0.3,
      opacity: 0.75,
    },
  ],
  scales: { rowCount: 16, columnCount: 104, opacity: 0.22 },
  lateralLines: ["296,404 420,396 600,416 820,446", "690,470 860,470 996,469"],
  head: {
    eye: { center: "160,404", radius: 22, irisColor: "#c9a63e" },
    gape: "60,488 82,490 106,497 126,508",
    lips: { width: 14, color: "#c9b46c" },
    nostril: "110,434",
    preoperculum: "214,412 232,460 218,506 172,534",
    operculum: "248,392 286,412 304,444 288,494 252,534 200,553",
  },
  dorsalFins: [
    {
      span: [282, 378],
      angles: [-68, -10],
      lengths: [104, 122, 96, 44],
      rayCount: 7,
      color: "#bfab62",
      bands: { color: "#453618", positions: [0.3, 0.55, 0.8] },
    },
    {
      span: [410, 926],
      angles: [-60, -28],
      lengths: [86, 96, 84, 72, 60, 42],
      rayCount: 32,
      color: "#c9b872",
      bands: { color: "#453618", positions: [0.1, 0.43, 0.76], slope: 0.09 },
    },
  ],
  analFin: {
    span: [490, 920],
    angles: [50, 24],
    lengths: [46, 64, 60, 52, 38],
    rayCount: 31,
    color: "#e2d6a0",
  },
  caudalFin: {
    angles: [-21, 21],
    lengths: [134, 140, 138, 140, 134],
    rayCount: 14,
    color: "#c4b068",
    bands: { color: "#453618", positions: [0.38, 0.62, 0.86] },
  },
  pectoralFin: {
    base: "304,466 304,494 290,524",
    angles: [-20, 32],
    lengths: [150, 196, 184, 142, 86],
    rayCount: 20,
    color: "#d0bb68",
    bands: { color: "#5a4720", positions: [0.3, 0.57, 0.84] },
  },
  pelvicFin: {
    base: "248,544 224,549",
    angles: [22, 42],
    lengths: [108, 148, 104],
    rayCount: 6,
    color: "#dfd092",
  },
};
