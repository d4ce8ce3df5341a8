import type { Fish } from "../template/types";

export const BLACK_ROCKCOD: Fish = {
  back: "60,462 76,430 130,390 200,358 300,334 420,328 560,344 720,378 860,410 940,420 990,416",
  belly: "60,462 68,492 120,534 210,568 330,588 460,586 600,560 740,528 860,502 940,494 990,498",
  colors: ["#2a2920", "#363324", "#4b4529", "#857330", "#d9bb4c"],
  gloss: 0.14,
  mottling: [
    {
      region: "60,400 400,300 1020,400 1020,490 500,530 140,510",
      color: "#15150f",
      frequency: ".022 .028",
      coverage: 0.5,
      opacity: 0.7,
    },
    {
      region: "110,470 330,420 980,450 700,530 200,560",
      color: "#cdbb6c",
      frequency: ".07",
      coverage: 0.2,
      opacity: 0.55,
    },
  ],
  scales: { rowCount: 19, columnCount: 104, opacity: 0.24 },
  lateralLines: ["330,388 440,372 600,388 820,424", "740,458 860,458 990,457"],
  head: {
    eye: { center: "164,408", radius: 18, irisColor: "#a07f38" },
    gape: "60,462 92,466 132,482 168,502",
    lips: { width: 17, color: "#5d5434" },
    nostril: "116,420",
    preoperculum: "232,394 258,450 244,508 190,546",
    operculum: "276,372 322,396 346,432 326,492 280,544 214,568",
  },
  dorsalFins: [
    { span: [318, 390], angles: [-60, -10], lengths: [66, 76, 64, 36], rayCount: 5, color: "#2d2b20" },
    {
      span: [420, 910],
      angles: [-58, -28],
      lengths: [72, 90, 86, 78, 68, 48],
      rayCount: 36,
      color: "#3e3a27",
      bands: { color: "#14130e", positions: [0.2, 0.7], slope: 0.12 },
    },
  ],
  analFin: {
    span: [550, 905],
    angles: [52, 26],
    lengths: [54, 76, 72, 64, 44],
    rayCount: 28,
    color: "#6f6431",
    bands: { color: "#1c1a12", positions: [0.2, 0.7], slope: 0.12 },
  },
  caudalFin: { angles: [-22, 22], lengths: [132, 146, 148, 146, 132], rayCount: 15, color: "#353223" },
  pectoralFin: {
    base: "344,460 344,494 326,530",
    angles: [-24, 38],
    lengths: [150, 192, 186, 150, 92],
    rayCount: 18,
    color: "#574e2b",
  },
  pelvicFin: {
    base: "268,556 244,564",
    angles: [24, 44],
    lengths: [112, 150, 104],
    rayCount: 6,
    color: "#85752f",
  },
};
