import { parsePoint, type Point } from "../../drawing/geometry";
import { createRandomGenerator, type RandomGenerator } from "../../drawing/random";
import { drawEllipse } from "../../drawing/shapes";
import { repeatElement, transformGroup, type Drawing } from "../../drawing/svg";
import { drawSpots } from "../../drawing/textures";
import { drawLine, movePoint, pickColor, traceShoot } from "./growth";
import { drawRock, type Rock } from "./rock";

interface Rosette {
  center: string;
  radius: number;
}

const BOULDER: Rock = {
  outline:
    "54,600! 84,380 170,190! 360,96 600,58! 830,104 1030,210! 1116,400 1148,640! 1050,790! 760,842 420,846! 160,780!",
  color: "#84868a",
  litFaces: ["170,190! 600,58! 1030,210! 700,190! 300,250! 90,480!"],
  shadedFaces: ["1030,210! 1160,640! 1050,800! 420,860! 150,790! 480,770! 980,720! 1060,540!"],
};
const GREY_CRUSTS = { region: BOULDER.outline, count: 160, radius: 11, fill: "#c8ccbd", opacity: 0.5 };
const ROSETTES: Rosette[] = [
  { center: "880,330", radius: 128 },
  { center: "880,630", radius: 96 },
  { center: "180,630", radius: 56 },
  { center: "716,168", radius: 44 },
  { center: "490,460", radius: 280 },
];
const RING_SPACING = 34;
const LOBE = { length: 56, width: 12.5, spacing: 17, tipLength: 15 };
const MARGIN_COLORS = ["#f59a1e", "#f7a629", "#f08d18"];
const CENTER_COLORS = ["#e87a14", "#ee8619", "#df6d12"];
const APOTHECIUM_LAYERS = [
  { offset: 0.22, scale: 1.12, fill: "#5f2406", opacity: 0.6 },
  { offset: 0, scale: 1, fill: "#f8a637" },
  { offset: 0, scale: 0.74, fill: "#a93c0a" },
  { offset: 0.1, scale: 0.62, fill: "#d9560f" },
];

function drawLobe(
  base: Point,
  angle: number,
  length: number,
  color: string,
  getRandom: RandomGenerator,
): Drawing {
  const { path, tip } = traceShoot({
    base,
    angle: angle + getRandom(-9, 9),
    length,
    curl: getRandom(-26, 26),
  });
  const forks = [-1, 1].map((side) => [
    tip,
    movePoint(tip, angle + side * getRandom(16, 40), LOBE.tipLength * getRandom(0.5, 1.1)),
  ]);
  const drawLayer = (layerColor: string, width: number, opacity: number) =>
    [path, ...forks].map((branch) => drawLine(branch, layerColor, width, opacity));
  return [
    transformGroup("translate(1.2 1.8)", drawLayer("#5a2406", LOBE.width + 2, 0.42)),
    drawLayer(color, LOBE.width, 1),
    transformGroup("translate(-1.4 -1.8)", drawLayer("#ffd77e", LOBE.width * 0.35, 0.4)),
  ];
}

function drawApothecium(center: Point, radius: number): Drawing {
  return APOTHECIUM_LAYERS.map(({ offset, scale, ...paint }) =>
    drawEllipse({ ...paint, center: movePoint(center, 55, offset * radius), radiusX: radius * scale }),
  );
}

function drawRosette(rosette: Rosette): Drawing {
  const getRandom = createRandomGenerator(rosette);
  const center = parsePoint(rosette.center);
  const lobes = repeatElement(Math.floor(rosette.radius / RING_SPACING), (_, ringIndex) => {
    const ringRadius = rosette.radius - ringIndex * RING_SPACING;
    const length = Math.min(LOBE.length, ringRadius * 0.6);
    return repeatElement(Math.ceil((2 * Math.PI * ringRadius) / LOBE.spacing), (turn) => {
      const angle = turn * 360 + ringIndex * 47;
      const reach = ringRadius * (getRandom(0.96, 1.03) + 0.04 * Math.sin((angle * Math.PI) / 36));
      const color = pickColor(ringIndex < 2 ? MARGIN_COLORS : CENTER_COLORS, getRandom);
      return drawLobe(
        movePoint(center, angle, reach - length - LOBE.tipLength),
        angle,
        length,
        color,
        getRandom,
      );
    });
  });
  const apothecia = repeatElement(Math.round(rosette.radius ** 2 / 340), () =>
    drawApothecium(
      movePoint(center, getRandom(0, 360), rosette.radius * 0.58 * getRandom() ** 0.6),
      getRandom(5, 13),
    ),
  );
  return [drawEllipse({ center, radiusX: rosette.radius * 0.78, fill: "#8a3f0c" }), lobes, apothecia];
}

export function drawSunburstLichen(): Drawing {
  return drawRock(BOULDER, [drawSpots(GREY_CRUSTS), ROSETTES.map(drawRosette)]);
}
