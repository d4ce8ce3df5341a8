import { drawPart } from "../../../drawing/part";
import { drawShape, drawStroke } from "../../../drawing/shapes";
import { transformGroup, type Drawing } from "../../../drawing/svg";
import type { SpeciesIllustration } from "../../../types";
import { drawLine } from "../template/appendages";
import { buildLengthwiseLine, buildTubeOutline, createTubeSurface, type TubeSurface } from "../template/tube";

const BELL_TRANSFORM = "translate(222 246) rotate(-52)";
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
const ARM_RADII = [26, 50, 58, 56, 48, 36, 6];
const ARMS = [
  { axis: "260,230 420,220 590,170 770,210 940,190 1144,270", fill: "#57202a", twistCount: 3.2 },
  { axis: "226,300 290,460 400,590 540,720 720,770 900,844", fill: "#57202a", twistCount: 2.6 },
  { axis: "256,260 420,330 600,340 780,430 960,440 1146,540", fill: "#7a2d2e", twistCount: 2.3 },
  { axis: "240,280 380,410 540,490 700,600 900,630 1100,760", fill: "#86352f", twistCount: 3.4 },
];
const PLEAT_OFFSETS = [-0.55, 0.05, 0.6];

function drawArm({ axis, fill, twistCount }: (typeof ARMS)[number]): Drawing {
  const flatSurface = createTubeSurface({ axis, radii: ARM_RADII });
  const twistedSurface: TubeSurface = (along, across) => {
    const visibleWidth = 0.3 + 0.7 * Math.abs(Math.cos(along * twistCount * Math.PI));
    return flatSurface(along, across * visibleWidth + 0.12 * Math.sin(along * 46 + across * 2));
  };
  const pleats = PLEAT_OFFSETS.map((across) => [
    drawStroke({
      path: buildLengthwiseLine(twistedSurface, across),
      fill: "#2a0a10",
      width: 9,
      opacity: 0.5,
      blur: 3,
    }),
    drawLine(buildLengthwiseLine(twistedSurface, across - 0.3), {
      color: "#d08a72",
      width: 2.4,
      opacity: 0.26,
    }),
  ]);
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
