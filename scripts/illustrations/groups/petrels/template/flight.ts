import { mapLandmarks } from "../../../drawing/geometry";
import { drawMarking } from "../../../drawing/shapes";
import { transformGroup, type Drawing } from "../../../drawing/svg";
import type { IllustrationView, SpeciesIllustration } from "../../../types";
import { createBodyProjection, drawBody } from "./body";
import { applyMask, fadeDrawing, fitToViewBox, rotatePoint } from "./compositing";
import { FLIGHT_BODY_FORMS, SCAPULARS } from "./flightBody";
import type { FlightPose } from "./poses";
import { createTailProjection, drawFeet, drawTail, TAIL_EXTREMITIES } from "./tail";
import { drawShadedTracts } from "./tract";
import type { Anatomy, ViewPlumage } from "./types";
import { createWingProjection, drawWing, WING_EXTREMITIES } from "./wing";

export interface FlyingBird extends ViewPlumage {
  anatomy: Anatomy;
  pose: FlightPose;
}

const CAPTIONS = { dorsal: "From above", ventral: "From below" };
const HEAD_LEVELLING_RATIO = 0.75;
const BILL_TIP = "-296,10";
const NEAR_WING_MASKS = {
  dorsal: { outline: "-500,34! 400,34! 400,760! -500,760!", fill: "#fff", blur: 5, roughness: 0 },
  ventral: {
    outline: "-160,-60! -100,-56! -66,-33 -10,-18 50,-20 110,-40! 560,-60! 560,-720! -160,-720!",
    fill: "#fff",
    blur: 1.4,
    roughness: 16,
    frequency: ".05 .24",
  },
};
const TAIL_COVERT_FADE_AXIS = "232,0 210,0";
const SCAPULAR_FADE_AXIS = "-90,0 -20,0";
const THUMBNAIL = { center: { x: -82, y: -6 }, size: 480 };

function buildLayout({ anatomy, pose }: FlyingBird) {
  const projectBody = createBodyProjection(anatomy, pose.bankAngle * HEAD_LEVELLING_RATIO);
  const projectTail = createTailProjection(anatomy.tail, projectBody);
  const projectNearWing = createWingProjection(anatomy.wing, pose.nearWing);
  const projectFarWing = createWingProjection(anatomy.wing, pose.farWing);
  const extremities = [
    ...mapLandmarks(BILL_TIP, projectBody),
    ...mapLandmarks(TAIL_EXTREMITIES, projectTail),
    ...mapLandmarks(WING_EXTREMITIES, projectNearWing),
    ...mapLandmarks(WING_EXTREMITIES, projectFarWing),
  ];
  const fit = fitToViewBox(extremities.map((point) => rotatePoint(point, pose.bankAngle)));
  return { projectBody, projectTail, projectNearWing, projectFarWing, fit };
}

function drawFlyingBird(bird: FlyingBird): Drawing {
  const { projectBody, projectTail, projectNearWing, projectFarWing, fit } = buildLayout(bird);
  const { surface, bankAngle } = bird.pose;
  const bodyForm = FLIGHT_BODY_FORMS[surface];
  const feet = bird.feet ? drawFeet(bird.feet, projectBody) : [];
  return transformGroup(`${fit.transform} rotate(${bankAngle})`, [
    drawWing(surface, bird.wing, projectFarWing),
    surface === "dorsal" ? feet : [],
    drawTail(bird.tail, projectTail),
    fadeDrawing(TAIL_COVERT_FADE_AXIS, drawBody(bodyForm, bird.anatomy, bird.body, projectBody)),
    surface === "ventral" ? feet : [],
    applyMask(drawMarking(NEAR_WING_MASKS[surface]), drawWing(surface, bird.wing, projectNearWing)),
    surface === "dorsal"
      ? fadeDrawing(SCAPULAR_FADE_AXIS, drawShadedTracts(SCAPULARS, bird.body, projectBody, bodyForm.outline))
      : [],
  ]);
}

export function createFlightView(bird: FlyingBird): IllustrationView {
  return { caption: CAPTIONS[bird.pose.surface], draw: () => drawFlyingBird(bird) };
}

/** Returns an illustration whose main view is `bird` and whose thumbnail is its head, body and inner wings. */
export function createIllustration(
  speciesId: string,
  bird: FlyingBird,
  secondView?: IllustrationView,
): SpeciesIllustration {
  const { fit } = buildLayout(bird);
  const center = fit.transformPoint(rotatePoint(THUMBNAIL.center, bird.pose.bankAngle));
  const size = Math.round(THUMBNAIL.size * fit.scale);
  const thumbnailCrop = { left: Math.round(center.x - size / 2), top: Math.round(center.y - size / 2), size };
  return { speciesId, mainView: createFlightView(bird), secondView, thumbnailCrop };
}
