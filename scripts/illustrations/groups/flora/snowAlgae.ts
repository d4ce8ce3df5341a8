import { parsePoint } from "../../drawing/geometry";
import { drawPart } from "../../drawing/part";
import { drawEllipse, drawMarking, drawShape, drawStroke } from "../../drawing/shapes";
import type { Drawing } from "../../drawing/svg";
import { drawSpots, scatterElements } from "../../drawing/textures";
import { pickColor, placeDrawing } from "./growth";
import { drawInset } from "./inset";
import { drawGravel, drawRock, roughenEdge, type Rock } from "./rock";

const HEADLAND: Rock = {
  outline:
    "60,750! 90,560! 150,420! 170,290! 230,220! 262,130! 330,84! 390,164! 450,156! 540,260! 630,306! 700,400! 860,476! 960,560! 1060,610! 1136,760! 600,790",
  color: "#6c6a6c",
  litFaces: ["160,290! 262,130! 330,84! 300,240! 210,380!", "450,156! 460,300! 390,330! 400,200!"],
  shadedFaces: ["330,84! 390,164! 380,360! 304,250!", "450,156! 640,306! 660,420! 466,320!"],
};
const OUTCROPS: Rock[] = [
  {
    outline: "250,730! 280,668! 340,640! 400,684! 440,760! 340,776",
    color: "#77736f",
    litFaces: ["280,668! 340,640! 320,730!"],
    shadedFaces: ["340,640! 450,760! 350,780!"],
  },
  {
    outline: "690,500! 716,466! 756,470! 800,528! 740,520",
    color: "#77736f",
    litFaces: [],
    shadedFaces: ["750,466! 806,530! 744,524!"],
  },
];
const SHORE = "66,760 200,700 600,690 1000,710 1134,776 960,826 600,838 220,820";
const SNOWBANK =
  "84,700 116,590 170,520 186,420 226,350 270,366 318,262! 346,340 400,330 430,260! 470,330 540,322 620,356 " +
  "700,392 860,466 960,556 1040,630 1100,730 1020,752 940,744 860,776 760,764 660,790 540,768 400,756 240,742 130,744";
const SNOW_PAINT = { axis: "500,300 600,800", colors: ["#ffffff", "#fafcfe", "#e6f0f8"] };
const STAIN_EDGE = { frequency: ".012 .04", roughness: 90 };
const STAINS = [
  {
    outline: "150,470 320,390 560,420 800,530 1020,670 820,730 480,720 220,640",
    fill: "#f0a0ac",
    opacity: 0.6,
    blur: 14,
  },
  {
    outline: "230,450 380,440 600,510 800,620 900,700 700,670 480,570",
    fill: "#e2586f",
    opacity: 0.48,
    blur: 5,
  },
  { outline: "180,560 320,570 500,650 600,730 420,710 260,650", fill: "#e2586f", opacity: 0.42, blur: 5 },
  { outline: "360,480 520,520 720,630 640,630 480,560", fill: "#bf2444", opacity: 0.36, blur: 2.5 },
  { outline: "280,610 400,636 500,700 400,680", fill: "#bf2444", opacity: 0.3, blur: 2.5 },
  { outline: "900,690 1020,670 1090,730 960,750", fill: "#8db56a", opacity: 0.45, blur: 8 },
];
const BLOOM_SPECKS = {
  region: "200,470 420,430 900,680 520,730 230,630",
  count: 1800,
  radius: 2,
  fill: "#b81f40",
  opacity: 0.32,
  angle: 20,
};
const ICE_GRAINS = { region: SNOWBANK, count: 2200, radius: 2.4, fill: "#fff", opacity: 0.75 };
const SUN_CUP_COUNT = 190;
const SUN_CUP = [
  { path: "-30,2 -4,-6 30,2", fill: "#5d6f9a", width: 9, opacity: 0.13, blur: 2 },
  { path: "-32,-3 -4,-12 32,-3", fill: "#fff", width: 4, opacity: 0.45, blur: 1 },
];

const MICROSCOPE_CENTER = "975,222";
const CYSTS = [
  { center: "-34,-22", scale: 1.12 },
  { center: "66,-66", scale: 0.78 },
  { center: "62,44", scale: 0.94 },
  { center: "-40,88", scale: 0.74 },
  { center: "-124,30", scale: 0.6 },
  { center: "-24,-122", scale: 0.58 },
];
const CYST_WALLS = [
  { center: "0,0", radiusX: 50, fill: "#a9b4bb" },
  { center: "0,0", radiusX: 48.5, fill: "#f3e6e4" },
];
const CYST_BODY = {
  outline: "-43,0 -30,-30 0,-43 30,-30 43,0 30,30 0,43 -30,30",
  fill: { axis: "-26,-34 26,38", colors: ["#ea5a45", "#c4222e", "#7f1124"] },
};
const CYST_HIGHLIGHT = { path: "-32,-12 -23,-26 -8,-33", fill: "#fff", width: 7, opacity: 0.55, blur: 2 };
const LIPID_COLORS = ["#f58a55", "#8c1224"];

function drawSunCups(): string {
  const sunCup = SUN_CUP.map(drawStroke);
  return scatterElements(SNOWBANK, SUN_CUP_COUNT, (point, getRandom) =>
    placeDrawing(point, getRandom(2, 22), (point.y / 650) * getRandom(0.6, 1.3), sunCup),
  );
}

/** Draws the resting cells, whose red pigment colours the snow. */
function drawCysts(): Drawing {
  return CYSTS.map(({ center, scale }) => {
    const lipidDroplets = scatterElements(CYST_BODY.outline, Math.round(90 * scale), (point, getRandom) =>
      drawEllipse({
        center: point,
        radiusX: getRandom(1, 3.6),
        fill: pickColor(LIPID_COLORS, getRandom),
        opacity: 0.4,
      }),
    );
    return placeDrawing(parsePoint(center), 0, scale, [
      CYST_WALLS.map(drawEllipse),
      drawShape(CYST_BODY),
      lipidDroplets,
      drawStroke(CYST_HIGHLIGHT),
    ]);
  });
}

export function drawSnowAlgae(): Drawing {
  const snowbank = drawPart({
    outline: SNOWBANK,
    fill: SNOW_PAINT,
    shade: 0.06,
    light: 0.05,
    edgeOpacity: 0,
    markings: [
      STAINS.map((stain) => drawMarking({ ...STAIN_EDGE, ...stain })),
      drawSpots(BLOOM_SPECKS),
      drawSunCups(),
      drawSpots(ICE_GRAINS),
    ],
  });
  return [
    drawGravel(SHORE, 900),
    drawRock(HEADLAND),
    roughenEdge(snowbank, SNOWBANK, 34),
    OUTCROPS.map((outcrop) => drawRock(outcrop)),
    drawInset(MICROSCOPE_CENTER, drawCysts()),
  ];
}
