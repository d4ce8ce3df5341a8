import { getDistance, parsePoint } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { createRandomGenerator } from "../../../drawing/random";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import { samplePath } from "../../../drawing/spline";
import { repeatElement, type Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { drawLine, getPolarPoint } from "../template/appendages";
import { buildEllipse, drawGranule, drawGranules } from "../template/surfaces";
import { buildRing, buildTubeOutline, createTubeSurface } from "../template/tube";

const RED_STAR = {
  center: "600,478",
  outline:
    "586,58 616,72 652,190 716,322 850,346 990,336 1018,358 996,386 884,456 782,540 802,670 856,806 846,838 812,830 706,742 600,674 490,730 372,824 338,826 334,792 392,660 420,536 318,458 202,398 184,370 212,352 350,346 486,326 534,196 562,78",
  armAxes: [
    "600,478 596,260 588,62",
    "600,478 810,414 1014,358",
    "600,478 728,656 842,834",
    "600,478 474,648 340,822",
    "600,478 390,418 188,372",
  ],
  armRadii: [8, 86, 122, 70, 44, 18],
  madreporite: "654,420",
};
const PAXILLA_ROW_COUNT = 36;

function drawPaxillae(axis: string): Drawing {
  const surface = createTubeSurface({ axis, radii: RED_STAR.armRadii });
  const getRandom = createRandomGenerator(axis);
  return repeatElement(PAXILLA_ROW_COUNT, (along) => {
    const columnCount = Math.ceil(getDistance(surface(along, -1), surface(along, 1)) / 12);
    return repeatElement(columnCount, (column) =>
      drawGranule(
        getPolarPoint(surface(along, column * 2 - 1), getRandom(0, 360), 2),
        getRandom(2.6, 4.2),
        "#dc5558",
        "#5f0d1c",
      ),
    );
  });
}

function drawRedSeaStar(): Drawing {
  const { outline, armAxes, center, madreporite } = RED_STAR;
  return drawPart({
    outline,
    fill: "#b72436",
    shade: 0.5,
    grain: 0.06,
    markings: [
      drawLine(samplePath(outline), { color: "#e7826f", width: 22, opacity: 0.6 }),
      armAxes.map(drawPaxillae),
      armAxes.map((path) => drawStroke({ path, fill: "#7d1233", width: 60, opacity: 0.36, blur: 16 })),
      drawShape({ outline: buildEllipse(center, 40), fill: "#6a0f28", opacity: 0.25, blur: 14 }),
      drawGranule(parsePoint(madreporite), 9, "#e2766e", "#5f0d1c"),
    ],
  });
}

const SUN_STAR = {
  center: { x: 600, y: 450 },
  discRadius: 112,
  armCount: 44,
  ringCount: 30,
  armRadii: [8, 12, 11, 8, 5, 1],
};
const ARM_OVERLAP = 14;
const DISC_FILL = { axis: "540,350 660,560", colors: ["#e68a62", "#d05f42", "#a8412e"] };

function drawSunStarArm(index: number): Drawing {
  const { center, discRadius, armCount, ringCount, armRadii } = SUN_STAR;
  const getRandom = createRandomGenerator(index);
  const degrees = (index * 360) / armCount;
  const reach = getRandom(360, 404) + 110 * Math.cos((degrees * Math.PI) / 180) ** 2;
  const sweep = 6 * Math.sin(index * 0.6) + getRandom(-3, 3);
  const turns = [0, sweep * 0.2, sweep, sweep * 0.9, sweep + getRandom(-9, 9)];
  const axis = turns.map((turn, step) =>
    getPolarPoint(
      center,
      degrees + turn,
      discRadius - ARM_OVERLAP + ((reach - discRadius + ARM_OVERLAP) * step) / (turns.length - 1),
    ),
  );
  const surface = createTubeSurface({ axis, radii: armRadii });
  const outline = buildTubeOutline(surface);
  return [
    drawShape({
      outline,
      fill: { axis: [surface(0, 0), surface(1, 0)], colors: ["#c9553c", "#e07a48", "#e58c72"] },
    }),
    drawLine(outline, { color: "#8a3220", width: 2.4, opacity: 0.6 }),
    drawStroke({ path: axis, fill: "#ffd2a8", width: 7, opacity: 0.35 }),
    repeatElement(ringCount, (along) => [
      drawLine(buildRing(surface, along + 0.008, 0.006), { color: "#8a3220", width: 2, opacity: 0.45 }),
      drawLine(buildRing(surface, along, 0.006), { color: "#fbd9b6", width: 2.8, opacity: 0.8 }),
    ]),
  ];
}

function drawSunStar(): Drawing {
  const disc = buildEllipse(SUN_STAR.center, SUN_STAR.discRadius + ARM_OVERLAP);
  return [
    repeatElement(SUN_STAR.armCount, (_, index) => drawSunStarArm(index)),
    drawShape({ outline: disc, fill: DISC_FILL, blur: 7 }),
    drawGranules({ region: disc, count: 620, radius: 2, color: "#f6c39c", shadowColor: "#7a2718" }),
  ];
}

export const antarcticRedSeaStar: SpeciesIllustration = {
  speciesId: "antarctic-red-sea-star",
  mainView: { caption: "Adult, from above", draw: drawRedSeaStar },
};

export const antarcticSunStar: SpeciesIllustration = {
  speciesId: "antarctic-sun-star",
  mainView: { caption: "Adult, from above", draw: drawSunStar },
};
