import { getBounds, parseLandmarks, type Point } from "../../drawing/geometry";
import type { RandomGenerator } from "../../drawing/random";
import { drawEllipse, drawMarking, drawStroke } from "../../drawing/shapes";
import { repeatElement, transformGroup, type Drawing } from "../../drawing/svg";
import { drawHatching, scatterElements } from "../../drawing/textures";
import { createAxis, drawLine, movePoint, pickColor, traceShoot, UPWARD_ANGLE } from "./growth";
import { drawGravel } from "./rock";

/** Shoots that fan out of `crown`. `spread` and `droop` are the degrees reached by the outermost ones. */
interface Tuft {
  crown: string;
  count: number;
  /** Negative for leaves that hang down. */
  length: number;
  width: number;
  spread: number;
  droop: number;
  colors: readonly string[];
  drawFlowerHead?: (culm: Point[], getRandom: RandomGenerator) => Drawing;
}

const STRAW = ["#c9b27a", "#a88f58", "#dcc995", "#85703f"];
const SHADED_GREEN = ["#2c4022", "#3a522b", "#4a6234"];
const MID_GREEN = ["#55753a", "#668545", "#476436", "#7b914b"];
const SUNLIT_GREEN = ["#809d50", "#99ad62", "#658846", "#b7b970"];
const SPIKE_COLORS = ["#c9bd72", "#a39a50", "#e0d596", "#857a3e"];
const SPIKELET_COLORS = ["#8d6b78", "#b39a8c", "#c9b98e", "#75586a"];

function drawDenseSpike(culm: Point[], getRandom: RandomGenerator): string {
  const getFrame = createAxis(culm);
  return repeatElement(64, (progress) => {
    const { point, angle } = getFrame(1 - progress * 0.15);
    const side = getRandom(-1, 1);
    return drawEllipse({
      center: movePoint(point, angle + 90, side * 6 * Math.sin(0.3 + progress * 2.5)),
      radiusX: 6,
      radiusY: 2,
      angle: angle + side * 26,
      fill: pickColor(SPIKE_COLORS, getRandom),
    });
  });
}

function drawOpenPanicle(culm: Point[], getRandom: RandomGenerator): string {
  const getFrame = createAxis(culm);
  return repeatElement(11, (progress, index) => {
    const { point, angle } = getFrame(1 - progress * 0.3);
    const divergence = (index % 2 === 0 ? 1 : -1) * getRandom(12, 32);
    const { path } = traceShoot({
      base: point,
      angle: angle + divergence,
      length: 18 + progress * 62,
      curl: divergence / 2,
    });
    const spikelets = path.slice(3).map((base) =>
      drawStroke({
        path: [base, movePoint(base, angle + divergence + getRandom(-28, 28), 19)],
        fill: pickColor(SPIKELET_COLORS, getRandom),
        width: 4,
      }),
    );
    return [drawLine(path, "#857a58", 1), spikelets];
  });
}

function drawTuft({ crown, count, length, width, spread, droop, colors, drawFlowerHead }: Tuft): string {
  const { left, right } = getBounds(parseLandmarks(crown));
  return scatterElements(crown, count, (base, getRandom) => {
    const lean = ((base.x - left) / (right - left) - 0.5) * 1.4 + getRandom(-0.4, 0.4);
    const { path } = traceShoot({
      base,
      angle: UPWARD_ANGLE + lean * spread,
      length: length * getRandom(0.68, 1),
      curl: droop * (lean + Math.sign(lean) * getRandom(-0.1, 0.5)),
    });
    const fill = pickColor(colors, getRandom);
    if (drawFlowerHead) return [drawLine(path, fill, width), drawFlowerHead(path, getRandom)];
    return [
      drawStroke({ path, fill: "#1c2810", width: width + 1.4, opacity: 0.35 }),
      drawStroke({ path, fill, width }),
    ];
  });
}

const TUSSAC_CROWN = "480,540 600,500 720,540 600,570";
const TUSSAC_GROUND = {
  outline: "70,800 300,750 900,750 1130,800 900,838 300,838",
  fill: "#6d7042",
  roughness: 30,
  frequency: ".02 .1",
  blur: 2,
};
const TUSSAC_TURF = {
  region: TUSSAC_GROUND.outline,
  count: 2600,
  angle: UPWARD_ANGLE,
  length: 14,
  colors: [...MID_GREEN, ...STRAW],
  opacity: 1,
  width: 1.6,
};
const PEDESTAL = {
  outline: "470,530 730,530 750,660 738,750 770,806 600,824 430,806 462,750 450,660",
  fill: "#3b2d1c",
  roughness: 16,
};
const PEDESTAL_FIBRES = {
  region: PEDESTAL.outline,
  count: 1500,
  angle: 90,
  length: 22,
  colors: ["#1d150c", "#6b5433", "#8a7044"],
  opacity: 0.8,
  width: 1.8,
};
const TUSSAC_TUFTS: Tuft[] = [
  { crown: TUSSAC_CROWN, count: 300, length: 480, width: 8, spread: 62, droop: 84, colors: SHADED_GREEN },
  {
    crown: "450,570 600,520 750,570 600,600",
    count: 520,
    length: -250,
    width: 5,
    spread: -66,
    droop: 46,
    colors: STRAW,
  },
  {
    crown: TUSSAC_CROWN,
    count: 22,
    length: 490,
    width: 2.6,
    spread: 44,
    droop: 16,
    colors: SPIKE_COLORS,
    drawFlowerHead: drawDenseSpike,
  },
  { crown: TUSSAC_CROWN, count: 260, length: 430, width: 7.5, spread: 66, droop: 110, colors: MID_GREEN },
  {
    crown: "490,560 600,530 710,560 600,586",
    count: 170,
    length: 330,
    width: 7,
    spread: 64,
    droop: 125,
    colors: SUNLIT_GREEN,
  },
  {
    crown: "470,540 600,500 730,540 600,560",
    count: 130,
    length: -150,
    width: 6.5,
    spread: -96,
    droop: 56,
    colors: [...MID_GREEN, ...SUNLIT_GREEN],
  },
  {
    crown: "470,540 600,510 730,540 600,566",
    count: 90,
    length: 230,
    width: 6.5,
    spread: 70,
    droop: 150,
    colors: SUNLIT_GREEN,
  },
];
const DISTANT_TUSSAC_PLACEMENTS = ["translate(20 496) scale(.36)", "translate(1166 528) scale(-.32 .32)"];

const HAIR_GRASS_GRAVEL = "70,760 260,690 600,670 940,690 1130,760 930,822 600,836 260,822";
const HAIR_GRASS_CROWN = "340,730 600,690 860,730 600,764";
const HAIR_GRASS_TUFTS: Tuft[] = [
  { crown: HAIR_GRASS_CROWN, count: 260, length: 250, width: 4, spread: 92, droop: 26, colors: STRAW },
  {
    crown: HAIR_GRASS_CROWN,
    count: 480,
    length: 350,
    width: 4.6,
    spread: 62,
    droop: 20,
    colors: SHADED_GREEN,
  },
  {
    crown: HAIR_GRASS_CROWN,
    count: 22,
    length: 610,
    width: 2.4,
    spread: 30,
    droop: 12,
    colors: SPIKE_COLORS,
    drawFlowerHead: drawOpenPanicle,
  },
  { crown: HAIR_GRASS_CROWN, count: 420, length: 310, width: 4.4, spread: 68, droop: 26, colors: MID_GREEN },
  {
    crown: "340,750 600,726 860,750 600,780",
    count: 380,
    length: 230,
    width: 4.2,
    spread: 78,
    droop: 30,
    colors: SUNLIT_GREEN,
  },
  {
    crown: "330,764 600,756 870,764 600,792",
    count: 240,
    length: 96,
    width: 3.4,
    spread: 110,
    droop: 60,
    colors: [...STRAW, ...SUNLIT_GREEN],
  },
];

export function drawTussacGrass(): Drawing {
  const plant = [drawMarking(PEDESTAL), drawHatching(PEDESTAL_FIBRES), TUSSAC_TUFTS.map(drawTuft)];
  return [
    drawMarking(TUSSAC_GROUND),
    DISTANT_TUSSAC_PLACEMENTS.map((placement) => transformGroup(placement, plant)),
    drawHatching(TUSSAC_TURF),
    plant,
  ];
}

export function drawHairGrass(): Drawing {
  return [drawGravel(HAIR_GRASS_GRAVEL, 800), HAIR_GRASS_TUFTS.map(drawTuft)];
}
