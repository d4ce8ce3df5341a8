// The wings and tail come from the petrel template, which projects each wing separately.
import { mapLandmarks } from "../../../drawing/geometry";
import type { Drawing } from "../../../drawing/svg";
import { fadeDrawing } from "../../petrels/template/compositing";
import { createTailProjection, drawTail } from "../../petrels/template/tail";
import { drawShadedTracts, interpolateTracts } from "../../petrels/template/tract";
import type { Plumage, Projection, TailShape, WingShape } from "../../petrels/template/types";
import { createWingProjection, drawWing, WING_EXTREMITIES, type WingPose } from "../../petrels/template/wing";
import { buildBodyGeometry, drawBody, drawFace, type BodyShape, type Head } from "../anatomy/body";
import { extendNeck } from "../anatomy/flyingBird";
import type { Mark } from "../anatomy/marks";
import { fitToViewBox, placeDrawing, placeLandmarks, type Placement } from "../anatomy/placement";
import { WHITE_BODY } from "../anatomy/whitePlumage";

const COLORS = { white: "#fdfcf9", mantle: "#31343c", wingTip: "#17181c" };
const REGIONS = {
  wingTip: "370,-80! 640,20! 600,130! 400,130! 390,30",
  trailingEdge: "-40,80! 72,58 162,47 254,43 330,52 400,68 410,130! -40,130!",
  leadingEdge: "-40,-110! 240,-140! 270,-96! 220,-96 170,-86 100,-66 30,-59 -40,-70!",
  mirror: "520,14 544,26 554,44 536,42 518,30",
};
const BANK: Placement = { origin: "0,0", scale: 1, angle: 18 };
const BODY: BodyShape = {
  head: { origin: "-208,0", scale: 0.66, angle: -16 },
  back: "-140,-42 -80,-54 10,-62 120,-44 236,-25",
  belly: "-164,62 -96,80 0,84 120,60 236,29",
};
const WING_SHAPE: WingShape = { spanScale: 1.12, chordScale: 1.06, sweep: 24, tipScale: 1 };
const NEAR_WING: WingPose = { root: "0,34", spanAxis: "-.34,.76", bow: "130,-10", twist: 0.7 };
const FAR_WING: WingPose = { root: "4,-46", spanAxis: ".1,-.92", bow: "190,150", twist: 1 };
const WING_PLUMAGE: Plumage = {
  color: COLORS.mantle,
  patches: [
    { region: REGIONS.wingTip, color: COLORS.wingTip, softness: 40 },
    { region: REGIONS.trailingEdge, color: COLORS.white, softness: 2 },
    { region: REGIONS.leadingEdge, color: COLORS.white, softness: 2 },
    { region: REGIONS.mirror, color: COLORS.white, softness: 2 },
  ],
};
const TAIL_SHAPE: TailShape = { length: 140, halfWidth: 62, graduation: 10 };
const MANTLE: Mark = {
  outline: "-62,-80! -80,-36 -92,4 -78,44! 98,44! 84,0 102,-70!",
  fill: COLORS.mantle,
  blur: 1.5,
};
const MANTLE_FADE_AXIS = "-84,0 -60,0";
const MANTLE_TRACTS = interpolateTracts(
  { kind: "covert", bases: "50,-44 46,0 46,42", tips: "98,-40 88,0 96,42", count: 7, width: 19, relief: 0.7 },
  {
    kind: "covert",
    bases: "-74,-50 -70,-4 -84,38",
    tips: "-52,-52 -48,-4 -60,42",
    count: 11,
    width: 15,
    relief: 0.2,
  },
  11,
);

export function drawFlyingKelpGull(standingHead: Head): Drawing {
  const head = extendNeck(standingHead);
  const { outline, headExtent } = buildBodyGeometry(head, BODY);
  const projectBody: Projection = (point) => point;
  const projectNearWing = createWingProjection(WING_SHAPE, NEAR_WING);
  const projectFarWing = createWingProjection(WING_SHAPE, FAR_WING);
  const extent = [
    ...headExtent,
    ...mapLandmarks(WING_EXTREMITIES, projectNearWing),
    ...mapLandmarks(WING_EXTREMITIES, projectFarWing),
  ];
  const drawing = [
    drawWing("dorsal", WING_PLUMAGE, projectFarWing),
    drawTail({ color: COLORS.white }, createTailProjection(TAIL_SHAPE, projectBody)),
    drawBody(head, BODY, { ...WHITE_BODY, marks: [MANTLE] }),
    drawWing("dorsal", WING_PLUMAGE, projectNearWing),
    fadeDrawing(
      MANTLE_FADE_AXIS,
      drawShadedTracts(MANTLE_TRACTS, { color: COLORS.mantle }, projectBody, outline),
    ),
    drawFace(head, BODY.head),
  ];
  return placeDrawing(placeDrawing(drawing, BANK), fitToViewBox(placeLandmarks(extent, BANK)));
}
