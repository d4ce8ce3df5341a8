import type { Fish } from "../template/types";

export const BLACKFIN_ICEFISH: Fish = {
  back: "56,474 68,456 130,440 196,412 246,384 320,372 410,370 520,384 660,408 800,434 920,450 1004,450",
  belly: "56,474 66,494 140,516 240,540 350,554 460,552 580,536 700,518 820,502 930,490 1004,492",
  colors: ["#8d918e", "#aeb2ae", "#cdd0cc", "#e5e6e2", "#f5f4f0"],
  gloss: 0.24,
  blotches: [
    {
      outlines: [
        "416,356 480,362 486,470 440,480",
        "566,376 628,388 640,500 594,508",
        "706,404 762,414 768,498 724,502",
        "840,430 888,436 890,492 850,494",
        "950,440 990,440 990,490 954,488",
      ],
      fill: "#3e4244",
      opacity: 0.58,
      blur: 4,
    },
    { outlines: ["256,440 280,436 326,500 300,508"], fill: "#3e4244", opacity: 0.35, blur: 5 },
  ],
  mottling: [
    {
      region: "60,450 300,350 1000,440 900,476 400,470 140,470",
      color: "#4a4d4c",
      frequency: ".08",
      coverage: 0.26,
      opacity: 0.45,
    },
  ],
  lateralLines: ["400,406 520,410 700,436 910,460", "860,474 930,472 1004,471"],
  head: {
    eye: { center: "258,416", radius: 21, irisColor: "#b9b9a4" },
    gape: "56,475 116,478 190,488 258,504",
    lips: { width: 14, color: "#c6c7c1" },
    teeth: { count: 20, length: 5 },
    nostril: "190,432",
    preoperculum: "316,408 340,456 328,506 276,534",
    operculum: "350,392 392,410 410,444 394,496 354,534 296,548",
    spines: ["380,418! 404,408 428,396! 410,418 386,430!", "386,430! 410,428 434,426! 412,438 388,442!"],
  },
  dorsalFins: [
    { span: [388, 468], angles: [-70, -10], lengths: [150, 172, 128, 56], rayCount: 8, color: "#1e2024" },
    {
      span: [520, 950],
      angles: [-56, -26],
      lengths: [64, 78, 72, 64, 54, 38],
      rayCount: 38,
      color: "#c3c7c6",
      opacity: 0.85,
    },
  ],
  analFin: {
    span: [556, 946],
    angles: [50, 24],
    lengths: [48, 62, 58, 50, 34],
    rayCount: 36,
    color: "#e2e3df",
    opacity: 0.85,
  },
  caudalFin: { angles: [-23, 23], lengths: [116, 124, 124, 124, 116], rayCount: 13, color: "#9da2a2" },
  pectoralFin: {
    base: "412,456 412,484 400,512",
    angles: [-18, 30],
    lengths: [136, 168, 160, 128, 84],
    rayCount: 22,
    color: "#ced1cd",
    opacity: 0.78,
  },
  pelvicFin: {
    base: "346,540 320,544",
    angles: [24, 38],
    lengths: [130, 196, 184],
    rayCount: 6,
    color: "#8e9291",
  },
};
