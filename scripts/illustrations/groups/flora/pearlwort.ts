import { parsePoint, type Point } from "../../drawing/geometry";
import { createRandomGenerator, type RandomGenerator } from "../../drawing/random";
import { drawEllipse, drawShape } from "../../drawing/shapes";
import { repeatElement, transformGroup, type Drawing } from "../../drawing/svg";
import { scatterElements } from "../../drawing/textures";
import { drawLine, drawStem, pickColor, placeDrawing } from "./growth";
import { drawInset } from "./inset";
import { drawGravel, drawRock, type Rock } from "./rock";

const GRAVEL = "66,730 240,640 600,610 960,640 1134,730 950,816 600,836 240,816";
const SHELTERING_ROCK: Rock = {
  outline: "130,716! 76,660! 110,470! 104,380! 170,230! 290,150! 400,200! 450,290! 540,420! 560,680!",
  color: "#8a8885",
  litFaces: ["92,470! 160,220! 290,150! 270,340! 150,520!"],
  shadedFaces: ["290,150! 420,190! 550,410! 560,680! 300,600!"],
};
const CUSHION = {
  outline: "170,670 226,510 370,390 560,350 750,392 890,510 950,670 800,752 560,776 320,752",
  fill: "#22381a",
};
const CUSHION_CENTER_X = 560;
const CUSHION_SHADOW = {
  outline: "190,690 480,700 740,610 830,500 910,660 800,740 560,776 320,752",
  fill: "#0f1f10",
  opacity: 0.4,
  blur: 18,
};
const ROSETTE_LAYERS = [
  { region: CUSHION.outline, count: 520, colors: ["#35561f", "#416628", "#7b7038"] },
  { region: CUSHION.outline, count: 380, colors: ["#55852f", "#639238", "#4b7a2d"] },
  {
    region: "230,600 300,450 540,364 760,420 800,560 540,660",
    count: 170,
    colors: ["#7cab42", "#8fb84e", "#6fa03c"],
  },
];
const LEAF_OUTLINE = "0,-3! 12,-4 28,0! 12,4 0,3!";
const LEAF_KEEL = "6,-1 22,-0.5";
const LEAVES_PER_ROSETTE = 7;

const FLOWERING_REGION = "230,620 290,480 420,400 560,376 720,410 850,520 880,640 560,720";
const FLOWER_COUNT = 38;
const FLOWER_STALK = "0,0 1,-14 0,-28";
const RECEPTACLE_PLACEMENT = "translate(0 -26)";
const SEPAL = {
  outline: "0,0! -7,-9 -6.5,-20 0,-32! 6.5,-20 7,-9",
  fill: { axis: "0,0 0,-32", colors: ["#86a63f", "#cfd57c", "#f0ecb2"] },
};
const REAR_SEPAL_ANGLES = [-10, 10];
const FRONT_SEPAL_TRANSFORMS = ["rotate(-25)", "rotate(25)", "scale(1 .74)"];
const ANTHERS = ["-8,-24", "-4,-27", "0,-25", "4,-28", "8,-24"];
const CLOSE_UP = { center: "985,212", flowerBase: "0,100", scale: 3.6, leafColor: "#6fa03c" };

function drawRosette(color: string, getRandom: RandomGenerator): string {
  const leaf = [
    drawLine(LEAF_OUTLINE, "#16280f", 1.4, 0.6),
    drawShape({ outline: LEAF_OUTLINE, fill: color }),
    drawLine(LEAF_KEEL, "#eef7b8", 1.3, 0.35),
  ];
  const phase = getRandom(0, 360);
  return repeatElement(LEAVES_PER_ROSETTE, (_, index) => {
    const angle = phase + (index * 360) / LEAVES_PER_ROSETTE + getRandom(-14, 14);
    return transformGroup(`scale(1 .8) rotate(${angle}) scale(${getRandom(0.7, 1.1)})`, leaf);
  });
}

/** The flower has five pale sepals and no petals. */
function drawFlower(): Drawing {
  const sepal = [drawShape(SEPAL), drawLine(SEPAL.outline, "#5d6e2a", 0.5, 0.8)];
  return [
    drawStem(FLOWER_STALK, "#8fae48", 3),
    transformGroup(RECEPTACLE_PLACEMENT, [
      REAR_SEPAL_ANGLES.map((angle) => transformGroup(`rotate(${angle})`, sepal)),
      ANTHERS.map((center) => [
        drawLine(`0,0 ${center}`, "#a5ad55", 0.8),
        drawEllipse({ center, radiusX: 1.9, fill: "#dfa91f" }),
      ]),
      FRONT_SEPAL_TRANSFORMS.map((transform) => transformGroup(transform, sepal)),
    ]),
  ];
}

function getSurfaceTilt(point: Point): number {
  return (point.x - CUSHION_CENTER_X) / 9;
}

export function drawPearlwort(): Drawing {
  const flower = drawFlower();
  const closeUp = [drawRosette(CLOSE_UP.leafColor, createRandomGenerator(CLOSE_UP)), flower];
  return [
    drawGravel(GRAVEL, 1000),
    drawRock(SHELTERING_ROCK),
    drawShape(CUSHION),
    ROSETTE_LAYERS.map(({ region, count, colors }) =>
      scatterElements(region, count, (point, getRandom) =>
        placeDrawing(
          point,
          getSurfaceTilt(point),
          getRandom(0.8, 1.2),
          drawRosette(pickColor(colors, getRandom), getRandom),
        ),
      ),
    ),
    drawShape(CUSHION_SHADOW),
    scatterElements(FLOWERING_REGION, FLOWER_COUNT, (point, getRandom) =>
      placeDrawing(point, getSurfaceTilt(point) + getRandom(-14, 14), getRandom(0.75, 1.05), flower),
    ),
    drawInset(CLOSE_UP.center, placeDrawing(parsePoint(CLOSE_UP.flowerBase), 0, CLOSE_UP.scale, closeUp)),
  ];
}
