import type { Fish } from "../template/types";

export const PATAGONIAN_TOOTHFISH: Fish = {
  back: "34,450 37,439 50,437 72,447! 77,435 96,426 144,410 220,386 320,366 440,360 580,370 720,394 850,422 940,434 996,430",
  belly: "34,450 54,474 126,506 220,530 340,546 470,548 600,536 730,514 850,492 940,482 996,486",
  colors: ["#33322f", "#4a4844", "#66635d", "#87847d", "#aeaba3"],
  gloss: 0.2,
  mottling: [
    {
      region: "200,380 500,340 1010,420 1000,480 500,500 220,470",
      color: "#24221f",
      frequency: ".018 .03",
      coverage: 0.4,
      opacity: 0.28,
    },
  ],
  scales: { rowCount: 22, columnCount: 150, opacity: 0.22 },
  lateralLines: ["334,404 460,392 640,406 900,442", "520,460 760,460 996,458"],
  head: {
    eye: { center: "168,428", radius: 15, irisColor: "#a59c78" },
    gape: "56,440 102,458 146,474 190,488",
    lips: { width: 13, color: "#85817a" },
    teeth: { count: 11, length: 10 },
    nostril: "124,432",
    preoperculum: "244,408 266,450 254,494 210,520",
    operculum: "280,392 322,410 342,440 324,484 284,518 230,532",
  },
  dorsalFins: [
    { span: [336, 448], angles: [-56, -10], lengths: [76, 90, 68, 30], rayCount: 9, color: "#33322f" },
    {
      span: [480, 916],
      angles: [-54, -24],
      lengths: [78, 78, 66, 58, 50, 36],
      rayCount: 29,
      color: "#484642",
    },
  ],
  analFin: {
    span: [570, 910],
    angles: [50, 22],
    lengths: [58, 68, 58, 50, 34],
    rayCount: 28,
    color: "#66635d",
  },
  caudalFin: { angles: [-28, 28], lengths: [160, 138, 120, 138, 160], rayCount: 17, color: "#403e3b" },
  pectoralFin: {
    base: "342,456 342,480 330,504",
    angles: [-14, 30],
    lengths: [186, 204, 168, 120, 72],
    rayCount: 23,
    color: "#45433f",
  },
  pelvicFin: {
    base: "298,528 276,532",
    angles: [20, 36],
    lengths: [92, 128, 100],
    rayCount: 6,
    color: "#6f6c66",
  },
};
