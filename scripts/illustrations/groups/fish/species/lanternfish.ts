import type { Fish } from "../template/types";

export const LANTERNFISH: Fish = {
  back: "60,446 68,406 106,362 180,330 290,314 420,314 550,334 680,370 800,404 890,416 944,414",
  belly: "60,446 70,482 120,530 200,566 310,586 430,586 560,566 690,528 800,500 890,490 944,492",
  colors: ["#1f2734", "#46566c", "#93a5b6", "#bdc8d0", "#7f8c9b"],
  gloss: 0.5,
  blotches: [
    { outlines: ["236,390 296,400 304,480 256,520"], fill: "#dfeef0", opacity: 0.6, blur: 10, roughness: 6 },
  ],
  mottling: [
    {
      region: "320,380 600,380 930,440 600,500 330,510",
      color: "#b79f72",
      frequency: ".02",
      coverage: 0.36,
      opacity: 0.25,
    },
  ],
  scales: { rowCount: 8, columnCount: 46, opacity: 0.36 },
  lateralLines: ["312,410 460,424 680,444 944,452"],
  photophores:
    "262,476 258,514 306,500 326,522 290,566 330,572 370,574 408,574 442,572 420,520 474,568 502,564 530,559 556,554 512,520 556,510 586,462 596,542 622,535 648,527 674,519 700,512 726,504 752,498 778,492 804,487 830,483 856,480 882,478 914,478 936,468",
  head: {
    eye: { center: "144,414", radius: 41, irisColor: "#c9d4da" },
    gape: "60,449 104,474 160,500 218,520",
    lips: { width: 15, color: "#8d9aa8" },
    nostril: "82,414",
    preoperculum: "214,372 232,430 240,496 224,548",
    operculum: "250,352 298,384 318,440 298,500 272,548 222,572",
  },
  dorsalFins: [
    {
      span: [432, 590],
      angles: [-56, -10],
      lengths: [150, 136, 92, 52],
      rayCount: 14,
      color: "#9aa7b5",
      opacity: 0.75,
    },
    {
      span: [760, 792],
      angles: [-42, -14],
      lengths: [40, 62, 58, 30],
      rayCount: 7,
      color: "#7b8898",
      opacity: 0.75,
    },
  ],
  analFin: {
    span: [570, 810],
    angles: [54, 22],
    lengths: [116, 90, 60, 46, 34],
    rayCount: 20,
    color: "#b0bbc6",
    opacity: 0.75,
  },
  caudalFin: {
    angles: [-30, 30],
    lengths: [216, 158, 88, 158, 216],
    rayCount: 21,
    color: "#8795a6",
    opacity: 0.88,
  },
  pectoralFin: {
    base: "322,468 322,480 318,492",
    angles: [-12, 18],
    lengths: [150, 140, 104, 66],
    rayCount: 12,
    color: "#cfd8df",
    opacity: 0.55,
  },
  pelvicFin: {
    base: "436,578 412,580",
    angles: [18, 36],
    lengths: [76, 104, 100],
    rayCount: 8,
    color: "#b0bbc6",
    opacity: 0.75,
  },
};
