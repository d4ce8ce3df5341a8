import { parseLandmarks, type Point } from "../../drawing/geometry";
import type { IllustrationView, SpeciesIllustration } from "../../types";
import { scaleByLightness, SHADOW_COLOR } from "./template/colors";
import { buildBillTipOutline, buildHeadOutline, drawEyeAndBill, drawHeadPlumage } from "./template/head";
import { drawMarks } from "./template/marks";
import { fitToFrame, transformDrawing } from "./template/placement";
import { drawFeatheredPart } from "./template/plumage";
import type { Mark, Placement, Tubenose } from "./template/types";

const TILT_ANGLE = -7;
const INSET_PLACEMENT: Placement = { origin: { x: 670, y: 516 }, scale: 0.42, angle: 0 };
const NECK = "358,-148 418,-74 450,30 468,170 500,310 560,450! 70,390! 96,292 120,206 112,136";
// Continues below the fade so that the lower edge receives no shadow.
const NECK_VOLUME =
  "358,-148 418,-74 450,30 468,170 500,310 560,450 620,760! 20,760! 70,390 96,292 120,206 112,136";
const NECK_FADE_AXIS = "315,418 329,300";
const NECK_FEATHERS = {
  region: "260,-130 400,-70 540,440 90,400 170,150 280,50",
  spacing: 15,
  angle: 66,
  thickness: 0.3,
};
const JAW_SHADOW: Mark = {
  path: "70,84 190,122 300,90 360,0",
  fill: SHADOW_COLOR,
  width: 56,
  opacity: 0.1,
  blur: 22,
};

/** Feathers run backwards from the bill and turn down the neck. */
function getBarbAngle({ x, y }: Point): number {
  return Math.min(84, x * 0.17 + y * 0.26 + 4);
}

function drawPortrait(bird: Tubenose): string {
  // The first landmark belongs to the outstretched neck of a flying bird.
  const headOutline = buildHeadOutline(bird).slice(1);
  const outline = [...headOutline, ...parseLandmarks(NECK)];
  const neckFeathers = {
    ...NECK_FEATHERS,
    fill: SHADOW_COLOR,
    opacity: scaleByLightness(bird.bodyColor, 0.12, 0.03),
  };
  return transformDrawing(fitToFrame([...outline, ...buildBillTipOutline(bird.bill)], TILT_ANGLE), [
    drawFeatheredPart(
      {
        outline,
        volume: [...headOutline, ...parseLandmarks(NECK_VOLUME)],
        fill: bird.bodyColor,
        markings: [drawHeadPlumage(bird), drawMarks([neckFeathers, JAW_SHADOW])],
        fadeAxis: NECK_FADE_AXIS,
      },
      { count: 9000, angle: getBarbAngle, length: 15 },
    ),
    drawEyeAndBill(bird),
  ]);
}

export function createPortraitView(bird: Tubenose): IllustrationView {
  return { caption: "Head and bill", draw: () => drawPortrait(bird) };
}

/** Adds a portrait of `bird` to the lower right corner of the main view of `illustration`. */
export function addPortraitInset(illustration: SpeciesIllustration, bird: Tubenose): SpeciesIllustration {
  const { mainView } = illustration;
  const draw = () => [mainView.draw(), transformDrawing(INSET_PLACEMENT, drawPortrait(bird))];
  return { ...illustration, mainView: { ...mainView, draw } };
}
