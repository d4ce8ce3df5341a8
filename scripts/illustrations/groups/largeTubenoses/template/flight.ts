import { parseLandmarks, type Point } from "../../../drawing/geometry";
import { transformGroup, type Drawing } from "../../../drawing/svg";
import type { IllustrationView, SpeciesIllustration } from "../../../types";
import { scaleByLightness, SHADOW_COLOR } from "./colors";
import { buildBillTipOutline, buildHeadOutline, drawEyeAndBill, drawHeadPlumage } from "./head";
import { drawLeg } from "./leg";
import { drawMarks } from "./marks";
import {
  fitToFrame,
  scaleLandmarks,
  transformDrawing,
  transformLandmarks,
  transformPoint,
} from "./placement";
import { drawFeatheredPart } from "./plumage";
import { drawTail } from "./tail";
import type { FlightPose, Mark, Placement, Tubenose, WingPattern } from "./types";
import { drawWing } from "./wing";
import { buildWingShape } from "./wingSurface";

const BODY_BARBS = { count: 2200, angle: 2, length: 11 };
// In body coordinates.
const THUMBNAIL = { size: 400, billMargin: 22, centerY: -16 };

function listMantleMarks({ body, mantleColor }: Tubenose): Mark[] {
  const scapulars = { region: body.mantle, spacing: 13, blur: 0.6 };
  return [
    { outline: body.mantle, fill: mantleColor, roughness: 12, frequency: ".05 .25", blur: 2.5 },
    { ...scapulars, fill: SHADOW_COLOR, opacity: scaleByLightness(mantleColor, 0.4, 0.07), thickness: 0.45 },
    { ...scapulars, fill: "#fff6ea", opacity: 0.2, thickness: 0.14 },
  ];
}

function drawBody(bird: Tubenose, pose: FlightPose): string {
  const { body, bodyColor, bodyMarks = [], girthScale } = bird;
  const mantleMarks = pose.wingSurface === "upperwing" ? listMantleMarks(bird) : [];
  const contourFeathers = {
    region: body.torso,
    spacing: 11,
    fill: SHADOW_COLOR,
    opacity: scaleByLightness(bodyColor, 0.26, 0.045),
  };
  return drawFeatheredPart(
    {
      outline: [
        ...transformLandmarks(buildHeadOutline(bird), body.headPlacement),
        ...scaleLandmarks(body.torso, 1, girthScale),
      ],
      fill: bodyColor,
      markings: [
        transformGroup(
          `scale(1 ${girthScale})`,
          drawMarks([contourFeathers, ...mantleMarks, ...bodyMarks, ...body.relief]),
        ),
        transformDrawing(body.headPlacement, drawHeadPlumage(bird)),
      ],
    },
    BODY_BARBS,
  );
}

function drawFlyingBird(
  bird: Tubenose,
  pose: FlightPose,
  pattern: WingPattern,
  farWingPattern: WingPattern,
): Drawing {
  const { body, legs, tail, wing } = bird;
  return [
    drawMarks(pose.ripples),
    drawWing({
      pattern: farWingPattern,
      build: wing,
      shape: buildWingShape(pose.farWing, wing),
      isNear: false,
    }),
    pose.legsBehindBody.map((legPose) => drawLeg(legs, legPose)),
    drawTail(tail, body.tailBase),
    drawBody(bird, pose),
    pose.legsOverBody.map((legPose) => drawLeg(legs, legPose)),
    drawWing({ pattern, build: wing, shape: buildWingShape(pose.nearWing, wing), isNear: true }),
    transformDrawing(body.headPlacement, drawEyeAndBill(bird)),
  ];
}

function locateBillTip({ bill, body }: Tubenose): Point[] {
  return transformLandmarks(buildBillTipOutline(bill), body.headPlacement);
}

function fitFlyingBird(bird: Tubenose, pose: FlightPose): Placement {
  const { body, legs, tail, wing } = bird;
  const wingEdges = [pose.nearWing, pose.farWing].flatMap((edges) =>
    Object.values(buildWingShape(edges, wing)).flat(),
  );
  const toeTips = [...pose.legsBehindBody, ...pose.legsOverBody].map(({ heel, angle }) =>
    transformPoint({ x: legs.tarsusLength + legs.toeLength, y: 0 }, { origin: heel, scale: 1, angle }),
  );
  const tailTip = { x: body.tailBase.x + tail.length, y: body.tailBase.y };
  const ripples = (pose.ripples ?? []).flatMap(({ path }) => parseLandmarks(path));
  return fitToFrame([...wingEdges, ...ripples, ...toeTips, tailTip, ...locateBillTip(bird)], pose.bankAngle);
}

function getThumbnailCrop(bird: Tubenose, pose: FlightPose): SpeciesIllustration["thumbnailCrop"] {
  const frame = fitFlyingBird(bird, pose);
  const billTipX = Math.min(...locateBillTip(bird).map((point) => point.x));
  const center = transformPoint(
    { x: billTipX - THUMBNAIL.billMargin + THUMBNAIL.size / 2, y: THUMBNAIL.centerY },
    frame,
  );
  const size = Math.round(THUMBNAIL.size * frame.scale);
  return { left: Math.round(center.x - size / 2), top: Math.round(center.y - size / 2), size };
}

/** `pattern` is that of the wing surface which `pose` shows. */
export function createFlightView(
  bird: Tubenose,
  pose: FlightPose,
  pattern: WingPattern,
  farWingPattern = pattern,
): IllustrationView {
  return {
    caption: pose.caption,
    draw: () =>
      transformDrawing(fitFlyingBird(bird, pose), drawFlyingBird(bird, pose, pattern, farWingPattern)),
  };
}

export function createFlightIllustration(
  bird: Tubenose,
  pose: FlightPose,
  pattern: WingPattern,
  secondView?: IllustrationView,
): SpeciesIllustration {
  return {
    speciesId: bird.speciesId,
    mainView: createFlightView(bird, pose, pattern),
    secondView,
    thumbnailCrop: getThumbnailCrop(bird, pose),
  };
}
