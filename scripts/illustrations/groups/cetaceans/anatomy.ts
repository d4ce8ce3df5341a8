import { drawEye } from "../../drawing/eye";
import {
  formatPoint,
  getBounds,
  getElement,
  getUnitVector,
  interpolatePoint,
  mapLandmarks,
  parsePoint,
  type Point,
} from "../../drawing/geometry";
import { drawPart } from "../../drawing/part";
import { drawEllipse, drawStroke } from "../../drawing/shapes";
import { transformGroup, VIEW_BOX, type Drawing } from "../../drawing/svg";
import { buildLobeOutline, createTailTransform, drawFlukeLobe } from "./flukes";
import { createPoseTransform, type PointTransform } from "./pose";
import { drawSkin } from "./skin";
import type { Cetacean, Skin } from "./types";

const PLATE_MARGIN = 50;
const BODY_SURFACE = { shade: 0.37, light: 0.11, gloss: 0.22, grain: 0.03 };
const FLIPPER_SURFACE = { shade: 0.36, light: 0.13, gloss: 0.08, grain: 0.03, edgeOpacity: 0.45 };
const FLIPPER_FADE_LENGTH = 22;
const FAR_FLIPPER = { transform: "translate(-30 2) rotate(24) scale(.66)", shade: 0.75 };
const FIN_HIGHLIGHT = { fill: "#c5d3e3", opacity: 0.22 };
const FIN_SHADOW = { fill: "#0e1424", opacity: 0.16 };
const REFLECTED_LIGHT = { fill: "#dcecf8", width: 22, opacity: 0.16, blur: 6 };
const MOUTH_LINE = { fill: "#07090d", width: 2.5, opacity: 0.75 };
const LIP_HIGHLIGHT = { fill: "#d3dce5", width: 2.6, opacity: 0.35, blur: 0.8 };
const BLOWHOLE = { radiusX: 10, radiusY: 1.4, fill: "#07090d", opacity: 0.4, angle: -10 };

// Relative to the fluke notch.
const TAIL_TIP = "-76,-11 -34,-6.5 0,0! -34,7 -76,11";
const TAIL_MUSCLE = { path: "-400,-14 -220,-8 -40,-2", fill: "#aebdce", width: 16, opacity: 0.14, blur: 7 };

// Relative to the centre of an eye with radius 5.
const EYE_FOLDS: Skin = {
  brow: { path: "-15,-4 -1,-11 16,-5", fill: "#c4d0dc", width: 4.5, opacity: 0.2, blur: 1.8 },
  lowerFold: { path: "-13,5 1,10 15,4", fill: "#07090d", width: 2, opacity: 0.3, blur: 0.7 },
};

export function buildBodyOutline({ profile, flukes }: Cetacean, applyPose: PointTransform): Point[] {
  const { forebody, dorsalFin = "", tailStock, underside } = profile;
  const applyTailPose = createTailTransform(flukes, applyPose);
  return [
    ...mapLandmarks(`${forebody} ${dorsalFin} ${tailStock}`, applyPose),
    ...mapLandmarks(TAIL_TIP, (point) => applyTailPose({ x: point.x, y: (point.y * flukes.halfSpan) / 100 })),
    ...mapLandmarks(underside, applyPose),
  ];
}

/** Lights the dorsal fin as a thin blade: only its edges catch light and shadow. */
function drawDorsalFinEdges({ profile }: Cetacean, applyPose: PointTransform): Drawing {
  if (!profile.dorsalFin) return [];
  const edge = mapLandmarks(profile.dorsalFin, applyPose);
  const { top, bottom } = getBounds(edge);
  const size = { width: (bottom - top) * 0.26, blur: (bottom - top) * 0.05 };
  const tipIndex = Math.floor(edge.length / 2);
  return [
    drawStroke({ ...FIN_HIGHLIGHT, ...size, path: edge.slice(0, tipIndex + 1) }),
    drawStroke({ ...FIN_SHADOW, ...size, path: edge.slice(tipIndex) }),
  ];
}

function drawFace({ face, color }: Cetacean, applyPose: PointTransform): Drawing {
  const mouth = mapLandmarks(face.mouth, applyPose);
  const eye = applyPose(parsePoint(face.eye));
  return [
    transformGroup("translate(0 3)", drawStroke({ ...LIP_HIGHLIGHT, path: mouth })),
    drawStroke({ ...MOUTH_LINE, path: mouth }),
    drawEllipse({ ...BLOWHOLE, center: applyPose(parsePoint(face.blowhole)) }),
    transformGroup(`translate(${formatPoint(eye)}) scale(${face.eyeRadius / 5})`, drawSkin(EYE_FOLDS)),
    drawEye({ center: eye, radius: face.eyeRadius, irisColor: "#33261f", ringColor: color }),
  ];
}

function drawBody(cetacean: Cetacean, applyPose: PointTransform): string {
  const applyTailPose = createTailTransform(cetacean.flukes, applyPose);
  const finlessProfile = { ...cetacean.profile, dorsalFin: undefined };
  return drawPart({
    ...BODY_SURFACE,
    outline: buildBodyOutline(cetacean, applyPose),
    fill: cetacean.color,
    volume: buildBodyOutline({ ...cetacean, profile: finlessProfile }, applyPose),
    markings: drawSkin(cetacean.markings, applyPose),
    details: [
      drawStroke({ ...TAIL_MUSCLE, path: mapLandmarks(TAIL_MUSCLE.path, applyTailPose) }),
      drawStroke({ ...REFLECTED_LIGHT, path: mapLandmarks(cetacean.profile.underside, applyPose) }),
      drawDorsalFinEdges(cetacean, applyPose),
      drawSkin(cetacean.relief, applyPose),
      drawFace(cetacean, applyPose),
    ],
  });
}

function drawFlippers({ flipper, color }: Cetacean, applyPose: PointTransform) {
  const outline = mapLandmarks(flipper.outline, applyPose);
  const rootFront = getElement(outline, 0);
  const rootRear = getElement(outline, outline.length - 1);
  const root = interpolatePoint(rootFront, rootRear, 0.5);
  const rootDirection = getUnitVector(rootFront, rootRear);
  const fadeEnd = {
    x: root.x - rootDirection.y * FLIPPER_FADE_LENGTH,
    y: root.y + rootDirection.x * FLIPPER_FADE_LENGTH,
  };
  const markings = drawSkin(flipper.markings, applyPose);
  const part = { ...FLIPPER_SURFACE, outline, fill: flipper.color ?? color, markings };
  return {
    near: drawPart({ ...part, fadeAxis: [root, fadeEnd] }),
    far: transformGroup(
      `translate(${formatPoint(root)}) ${FAR_FLIPPER.transform} translate(${-root.x} ${-root.y})`,
      drawPart({ ...part, shade: FAR_FLIPPER.shade }),
    ),
  };
}

export function drawCetacean(cetacean: Cetacean): Drawing {
  const applyPose = createPoseTransform(cetacean.pose);
  const flippers = drawFlippers(cetacean, applyPose);
  return [
    flippers.far,
    drawFlukeLobe(cetacean, "far", applyPose),
    drawBody(cetacean, applyPose),
    drawFlukeLobe(cetacean, "near", applyPose),
    drawSkin(cetacean.outgrowths, applyPose),
    flippers.near,
  ];
}

/** Draws the whole animal, centred and scaled to the width of the view box. */
export function drawPlate(cetacean: Cetacean): string {
  const applyPose = createPoseTransform(cetacean.pose);
  const { left, top, right, bottom } = getBounds([
    ...buildBodyOutline(cetacean, applyPose),
    ...buildLobeOutline(cetacean.flukes, "near", applyPose),
    ...mapLandmarks(cetacean.flipper.outline, applyPose),
  ]);
  const scale = (VIEW_BOX.width - 2 * PLATE_MARGIN) / (right - left);
  return transformGroup(
    `translate(${VIEW_BOX.width / 2} ${VIEW_BOX.height / 2}) scale(${scale}) ` +
      `translate(${-(left + right) / 2} ${-(top + bottom) / 2})`,
    drawCetacean(cetacean),
  );
}
