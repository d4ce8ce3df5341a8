import { drawPart } from "../../../drawing/part";
import { createRandomGenerator } from "../../../drawing/random";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import { repeatElement, transformGroup, type Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { buildTubeOutline, createTubeSurface, listFractions, type TubeSurface } from "../template/tube";

const BELL_TRANSFORM = "translate(176 196) rotate(-52) scale(.84 .74)";
const BELL =
  "-214,40 -180,6 -136,-30 -104,-92 -40,-126 40,-126 104,-92 136,-30 180,6 214,40 180,52 130,44 70,58 0,48 -70,58 -130,44 -180,54";
const BELL_FILL = { axis: "0,-126 0,60", colors: ["#7b2c2c", "#54191f", "#8d3a30"] };
const BELL_CAVITY = "-208,42 0,10 208,42 130,86 0,100 -130,86";
const BRIM_FOLD = {
  path: "-150,-14 -70,4 0,8 70,4 150,-14",
  fill: "#22080d",
  width: 16,
  opacity: 0.5,
  blur: 6,
};
const ARM_RADII = [22, 50, 58, 58, 52, 42, 3];
const ARMS = [
  { axis: "200,190 390,190 580,130 770,190 950,170 1136,250", fill: "#57202a", twistCount: 2.1 },
  { axis: "180,236 240,420 360,570 500,720 700,760 920,826", fill: "#57202a", twistCount: 1.2 },
  { axis: "200,210 400,310 600,340 780,430 960,440 1130,530", fill: "#7a2d2e", twistCount: 0.9 },
  { axis: "190,226 350,390 540,490 700,600 900,630 1100,760", fill: "#86352f", twistCount: 2.25 },
];
const PLEAT_COUNT = 7;

function drawArm({ axis, fill, twistCount }: (typeof ARMS)[number]): Drawing {
  const flatSurface = createTubeSurface({ axis, radii: ARM_RADII });
  const twistedSurface: TubeSurface = (along, across) => {
    const visibleWidth = 0.78 + 0.22 * Math.cos(along * twistCount * 2 * Math.PI);
    return flatSurface(along, across * visibleWidth + 0.1 * Math.sin(along * 58 + across * 2));
  };
  const getRandom = createRandomGenerator(axis);
  const pleats = repeatElement(PLEAT_COUNT, (position) => {
    const start = position * 0.8 + getRandom(0, 0.04);
    const length = getRandom(0.16, 0.3);
    const buildPleat = (offset: number) =>
      listFractions(10).map((fraction) =>
        twistedSurface(start + offset + length * fraction, 1.1 - 2.2 * fraction),
      );
    return [
      drawStroke({ path: buildPleat(0), fill: "#2a0a10", width: 13, opacity: 0.55, blur: 3 }),
      drawStroke({ path: buildPleat(-0.025), fill: "#d08a72", width: 9, opacity: 0.3, blur: 2 }),
    ];
  });
  return drawPart({
    outline: buildTubeOutline(twistedSurface),
    fill,
    markings: pleats,
    shade: 0.3,
    light: 0.06,
    grain: 0.05,
  });
}

function drawPhantomJelly(): Drawing {
  return [
    transformGroup(BELL_TRANSFORM, drawShape({ outline: BELL_CAVITY, fill: "#321016" })),
    ARMS.map(drawArm),
    transformGroup(
      BELL_TRANSFORM,
      drawPart({ outline: BELL, fill: BELL_FILL, markings: drawStroke(BRIM_FOLD), gloss: 0.3, grain: 0.05 }),
    ),
  ];
}

export const giantPhantomJelly: SpeciesIllustration = {
  speciesId: "giant-phantom-jelly",
  mainView: { caption: "Adult, swimming", draw: drawPhantomJelly },
};
