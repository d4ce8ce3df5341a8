import { mapLandmarks } from "../../drawing/geometry";
import { drawPart } from "../../drawing/part";
import { createRandomGenerator } from "../../drawing/random";
import { drawShape, drawStroke } from "../../drawing/shapes";
import { repeatElement, transformGroup, type Drawing } from "../../drawing/svg";
import { drawSpots } from "../../drawing/textures";
import { buildRibbon, drawLine, drawStem, offsetPath } from "./growth";
import { drawInset } from "./inset";
import { drawRock, type Rock } from "./rock";

const SHORE_ROCK: Rock = {
  outline: "52,826! 70,736 130,684! 250,668 360,700! 440,770 470,836! 260,850",
  color: "#6f7378",
  litFaces: ["70,736! 130,684! 330,690! 260,760! 120,776!"],
  shadedFaces: ["360,700! 470,836! 290,856! 310,770!"],
};
const CORALLINE_CRUST = {
  region: "70,740 240,690 400,760 240,810",
  count: 80,
  radius: 15,
  fill: "#d1a3ad",
  opacity: 0.42,
};

const THALLUS_PAINT = {
  axis: "190,620 1000,300",
  colors: ["#b39543", "#8b7227", "#5c4f1d", "#4a3d19", "#54401a"],
};
const STIPE_AND_PALM =
  "132,716 160,690 192,664 200,600 222,520 262,440 296,360 356,290 456,226! 520,330! 520,500! " +
  "430,478 350,476 296,488 260,546 244,610 246,662 278,688 306,716 220,736";
const PALM_FADE_AXIS = "480,330 410,354";
const PALM_FOLDS = ["284,440 350,340 450,270", "300,450 380,390 480,350", "320,456 400,436 490,430"];
const FOLD_HIGHLIGHT = { fill: "#f4e7b0", width: 12, opacity: 0.22, blur: 4 };

/** Midlines of the straps into which the blade splits, from the farthest to the nearest. */
const STRAPS = [
  "340,400 480,372 640,420 780,540 920,600 1060,690 1110,790",
  "330,390 470,310 640,340 780,450 920,470 1040,500 1140,550",
  "330,430 470,440 600,540 650,680 690,770 730,836",
  "340,420 470,430 580,500 640,620 740,720 800,830",
  "330,380 450,290 600,270 740,370 880,440 1020,440 1146,490",
  "300,400 380,296 500,216 620,150 720,130 790,70",
  "326,390 430,296 550,238 670,250 780,360 900,410 1100,404",
  "336,400 460,334 590,322 720,400 830,500 980,530 1140,610",
  "340,410 480,380 600,400 700,500 800,640 930,700 1010,830",
  "330,424 460,418 590,462 720,560 860,580 1000,610 1146,720",
  "290,440 430,452 534,496 580,600 570,710 650,826",
  "340,420 480,420 590,490 670,640 790,730 920,800",
];
const STRAP_HALF_WIDTH = 33;

const SECTION = {
  center: "985,210",
  rotation: "rotate(-14)",
  columnCount: 13,
  rowCount: 3,
  cellWidth: 29,
  cellHeight: 40,
};
const SECTION_CORE = { outline: "-190,-66! 190,-66! 190,66! -190,66!", fill: "#e6d69c" };
const SECTION_RINDS = ["-190,-66 0,-66 190,-66", "-190,66 0,66 190,66"];
const AIR_CELL = {
  outline: "0,-24! 12,-13! 12,13! 0,24! -12,13! -12,-13!",
  axis: "-10,-16 12,20",
  colors: ["#4f4018", "#b69c50"],
};

function drawStrap(midline: string): Drawing {
  const phase = createRandomGenerator(midline)(0, Math.PI);
  const getHalfWidth = (fraction: number) => {
    const twist = 1 - Math.min(0.42, fraction) * Math.sin(fraction * 9 + phase) ** 2;
    return (
      STRAP_HALF_WIDTH *
      Math.min(1, fraction * 8) *
      (1 - fraction * 0.6) *
      Math.min(1, (1 - fraction) * 30) *
      twist
    );
  };
  const outline = buildRibbon(midline, getHalfWidth);
  const sheen = offsetPath(
    midline,
    (fraction) => getHalfWidth(fraction) * 0.6 * Math.cos(fraction * 9 + phase),
  );
  return [
    transformGroup("translate(-1 4)", drawShape({ outline, fill: "#28200c" })),
    drawShape({ outline, fill: THALLUS_PAINT }),
    drawStroke({ path: sheen, fill: "#d9c878", width: 13, opacity: 0.32, blur: 3.5 }),
    drawStroke({ path: sheen, fill: "#fffbe6", width: 2.4, opacity: 0.3, blur: 1 }),
    drawLine(outline, "#b39a4a", 1, 0.5),
  ];
}

/** Draws a cut through the blade, whose air-filled honeycomb keeps it afloat. */
function drawHoneycombSection(): string {
  const { columnCount, rowCount, cellWidth, cellHeight } = SECTION;
  const getRandom = createRandomGenerator(SECTION);
  const cells = repeatElement(rowCount, (_rowFraction, row) =>
    repeatElement(columnCount, (_columnFraction, column) => {
      const outline = mapLandmarks(AIR_CELL.outline, (point) => ({
        x: point.x + getRandom(-1.4, 1.4),
        y: point.y + getRandom(-2.5, 2.5),
      }));
      return transformGroup(
        `translate(${(column - columnCount / 2 + (row % 2) / 2) * cellWidth} ${(row - 1) * cellHeight})`,
        drawShape({ outline, fill: AIR_CELL }),
      );
    }),
  );
  return transformGroup(SECTION.rotation, [
    drawShape(SECTION_CORE),
    cells,
    SECTION_RINDS.map((rind) => drawStem(rind, "#54461b", 20)),
  ]);
}

export function drawBullKelp(): Drawing {
  return [
    drawRock(SHORE_ROCK, drawSpots(CORALLINE_CRUST)),
    STRAPS.map(drawStrap),
    drawPart({
      outline: STIPE_AND_PALM,
      fill: THALLUS_PAINT,
      fadeAxis: PALM_FADE_AXIS,
      gloss: 0.2,
      grain: 0.1,
      details: PALM_FOLDS.map((path) => drawStroke({ ...FOLD_HIGHLIGHT, path })),
    }),
    drawInset(SECTION.center, drawHoneycombSection()),
  ];
}
