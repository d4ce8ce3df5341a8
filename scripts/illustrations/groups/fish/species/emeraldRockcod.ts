import type { Fish } from "../template/types";

export const EMERALD_ROCKCOD: Fish = {
  back: "60,462 72,430 112,388 180,348 280,320 400,312 540,328 700,368 840,408 920,420 976,416",
  belly: "60,462 70,492 120,534 210,572 330,596 460,598 600,570 730,532 840,504 920,494 976,498",
  colors: ["#80604a", "#a67e62", "#c29c80", "#d5b9a4", "#e3d8d0"],
  gloss: 0.16,
  blotches: [
    {
      outlines: [
        "370,300 456,304 450,400 392,410",
        "530,320 606,334 596,420 544,416",
        "680,356 750,376 736,440 686,436",
        "820,398 880,410 872,470 826,462",
        "590,456 664,452 660,516 600,524",
        "736,462 800,458 792,504 742,512",
      ],
      fill: "#40291f",
      opacity: 0.66,
      roughness: 60,
    },
    { outlines: ["226,326 280,312 300,366 262,382"], fill: "#f3ebe0", opacity: 0.55, roughness: 20 },
  ],
  mottling: [
    {
      region: "70,420 340,380 600,330 1000,410 1000,494 500,550 140,510",
      color: "#583a2b",
      frequency: ".05",
      coverage: 0.3,
      opacity: 0.5,
    },
  ],
  scales: { rowCount: 19, columnCount: 90, opacity: 0.26 },
  lateralLines: ["316,376 430,358 600,378 810,424", "740,458 860,458 976,457"],
  head: {
    eye: { center: "156,406", radius: 25, irisColor: "#b58a4c" },
    gape: "60,462 88,466 120,480 150,498",
    lips: { width: 16, color: "#bd9a80" },
    nostril: "102,422",
    preoperculum: "224,388 246,448 232,508 182,546",
    operculum: "262,364 308,390 330,428 312,492 270,546 208,571",
  },
  dorsalFins: [
    { span: [298, 372], angles: [-64, -10], lengths: [72, 84, 70, 38], rayCount: 5, color: "#87654e" },
    {
      span: [398, 900],
      angles: [-62, -26],
      lengths: [80, 98, 94, 84, 72, 48],
      rayCount: 37,
      color: "#ad8a6e",
      bands: { color: "#583a2b", positions: [0.2, 0.7], slope: 0.07 },
    },
  ],
  analFin: {
    span: [540, 892],
    angles: [52, 22],
    lengths: [52, 74, 72, 62, 42],
    rayCount: 32,
    color: "#cbb19c",
  },
  caudalFin: { angles: [-25, 25], lengths: [116, 146, 156, 146, 116], rayCount: 15, color: "#9f7a60" },
  pectoralFin: {
    base: "328,452 330,490 312,530",
    angles: [-24, 38],
    lengths: [160, 206, 198, 156, 96],
    rayCount: 24,
    color: "#97765a",
    bands: { color: "#dcc9ae", positions: [0.55, 0.8] },
  },
  pectoralSpots: [
    { center: "364,452", radiusX: 11, radiusY: 7, fill: "#3d9c7c", opacity: 0.75, angle: -20 },
    { center: "372,473", radiusX: 12, radiusY: 7.5, fill: "#3d9c7c", opacity: 0.75, angle: -8 },
    { center: "368,495", radiusX: 10, radiusY: 6.5, fill: "#3d9c7c", opacity: 0.7, angle: 8 },
  ],
  pelvicFin: {
    base: "262,566 238,572",
    angles: [24, 44],
    lengths: [116, 156, 110],
    rayCount: 6,
    color: "#cfb6a2",
  },
};
