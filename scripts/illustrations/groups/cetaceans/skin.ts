import { getBounds, interpolatePoint, mapLandmarks, type Point } from "../../drawing/geometry";
import { createRandomGenerator } from "../../drawing/random";
import { drawEllipse, drawMarking, drawShape, drawStroke, type Marking } from "../../drawing/shapes";
import { createCurve, samplePath } from "../../drawing/spline";
import { repeatElement, transformGroup, type Drawing } from "../../drawing/svg";
import { drawSpots, scatterElements } from "../../drawing/textures";
import { IVORY } from "./colors";
import type { PointTransform } from "./pose";
import type { Callosity, Pleats, Scars, Skin, SkinLayer, Teeth, Tubercles, Wrinkles } from "./types";

const PATCH_FREQUENCY = ".03 .06";
const SCAR_COLOR = "#ece9e0";
const PLEAT_FRACTIONS = [0, 0.12, 0.25, 0.4, 0.55, 0.7, 0.85, 1];
const GROOVE_SHADOW = { fill: "#141b25", width: 2 };
const GROOVE_HIGHLIGHT = { fill: "#dfe6ec", width: 1.4 };
const CALLOSITY_EDGE = { roughness: 10, frequency: ".16" };
const CALLOSITY_COLORS = ["#ebe6d8", "#a59d8a"];
const WHALE_LICE = { radius: 2, fill: "#6b5c45", opacity: 0.7 };
const TUBERCLE_LAYERS = [
  { offsetY: 0.35, scaleX: 1.5, scaleY: 0.85, fill: "#0b0e13", opacity: 0.45 },
  { offsetY: 0, scaleX: 1.4, scaleY: 0.8, fill: "#3b434d", opacity: 1 },
  { offsetY: -0.3, scaleX: 0.8, scaleY: 0.3, fill: "#a9b5c1", opacity: 0.4 },
];

function drawPatch(patch: Marking, applyPose: PointTransform): string {
  // Sampling lets long straight edges follow the arch of the body.
  const outline = mapLandmarks(samplePath(patch.outline), applyPose);
  return patch.roughness
    ? drawMarking({ frequency: PATCH_FREQUENCY, ...patch, outline })
    : drawShape({ blur: 0.7, ...patch, outline });
}

function drawCallosity({ callosity }: Callosity, applyPose: PointTransform): Drawing {
  const outline = mapLandmarks(callosity, applyPose);
  const { left, top, right, bottom } = getBounds(outline);
  const axis = [
    { x: left, y: top },
    { x: left, y: bottom },
  ];
  return [
    transformGroup("translate(1.5 3)", drawMarking({ ...CALLOSITY_EDGE, outline, fill: "#08090c" })),
    drawMarking({ ...CALLOSITY_EDGE, outline, fill: { axis, colors: CALLOSITY_COLORS } }),
    drawSpots({ ...WHALE_LICE, region: outline, count: Math.round(right - left) }),
  ];
}

function drawScars({ region, count, length, opacity }: Scars, applyPose: PointTransform): string {
  return scatterElements(region, count, (center, getRandom) => {
    const reach = { x: length * getRandom(0.15, 0.6), y: length * getRandom(-0.25, 0.25) };
    const path = [
      { x: center.x - reach.x, y: center.y - reach.y },
      { x: center.x, y: center.y + length * getRandom(-0.07, 0.07) },
      { x: center.x + reach.x, y: center.y + reach.y },
    ].map(applyPose);
    const width = getRandom(0.9, 2);
    const scar = drawStroke({ path, fill: SCAR_COLOR, width, opacity: opacity * getRandom(0.35, 1) });
    return getRandom() < 0.5 ? scar : [scar, transformGroup("translate(1 4.5)", scar)];
  });
}

function drawGroove(path: Point[], opacity: number): Drawing {
  return [
    drawStroke({ ...GROOVE_SHADOW, path, opacity }),
    transformGroup("translate(0 2)", drawStroke({ ...GROOVE_HIGHLIGHT, path, opacity: opacity / 2 })),
  ];
}

function drawWrinkles({ region, count, wavelength }: Wrinkles, applyPose: PointTransform): string {
  return scatterElements(region, count, (center, getRandom) => {
    const path = [-1, -0.5, 0, 0.5, 1].map((phase) =>
      applyPose({ x: center.x + phase * wavelength, y: center.y + getRandom(-2.5, 2.5) }),
    );
    return drawGroove(path, getRandom(0.15, 0.4));
  });
}

function drawTeeth({ gumLine, count, height }: Teeth, applyPose: PointTransform): string {
  const getGumPoint = createCurve(mapLandmarks(gumLine, applyPose));
  return repeatElement(count, (fraction) => {
    const base = getGumPoint(fraction);
    const path = [
      { x: base.x, y: base.y + 2 },
      { x: base.x + 1, y: base.y - height },
    ];
    return [
      drawStroke({ ...GROOVE_SHADOW, path, width: 5, opacity: 0.5 }),
      drawStroke({ path, fill: IVORY, width: 3.6 }),
    ];
  });
}

function drawPleats({ upperCurve, lowerCurve, count }: Pleats, applyPose: PointTransform): string {
  const getUpperPoint = createCurve(upperCurve);
  const getLowerPoint = createCurve(lowerCurve);
  return repeatElement(count, (depthFraction) => {
    const path = PLEAT_FRACTIONS.map((fraction) =>
      applyPose(interpolatePoint(getUpperPoint(fraction), getLowerPoint(fraction), depthFraction ** 0.85)),
    );
    return drawGroove(path, 0.5);
  });
}

function drawTubercles({ row, count, size }: Tubercles, applyPose: PointTransform): string {
  const getRandom = createRandomGenerator(row);
  const getRowPoint = createCurve(mapLandmarks(row, applyPose));
  return repeatElement(count, (fraction) => {
    const center = getRowPoint(fraction + getRandom(-0.04, 0.04));
    const radius = size * getRandom(0.75, 1.2);
    return TUBERCLE_LAYERS.map(({ offsetY, scaleX, scaleY, ...paint }) =>
      drawEllipse({
        ...paint,
        center: { x: center.x, y: center.y + offsetY * radius },
        radiusX: radius * scaleX,
        radiusY: radius * scaleY,
        angle: -10,
      }),
    );
  });
}

function drawSkinLayer(layer: SkinLayer, applyPose: PointTransform): Drawing {
  if ("callosity" in layer) return drawCallosity(layer, applyPose);
  if ("outline" in layer) return drawPatch(layer, applyPose);
  if ("path" in layer) return drawStroke({ ...layer, path: mapLandmarks(layer.path, applyPose) });
  if ("radius" in layer) return drawSpots({ ...layer, region: mapLandmarks(layer.region, applyPose) });
  if ("upperCurve" in layer) return drawPleats(layer, applyPose);
  if ("row" in layer) return drawTubercles(layer, applyPose);
  if ("wavelength" in layer) return drawWrinkles(layer, applyPose);
  if ("gumLine" in layer) return drawTeeth(layer, applyPose);
  return drawScars(layer, applyPose);
}

export function drawSkin(skin: Skin = {}, applyPose: PointTransform = (point) => point): Drawing {
  return Object.values(skin).map((layer) => drawSkinLayer(layer, applyPose));
}
