import { drawShape, drawStroke } from "../../../drawing/shapes";
import { repeatElement, transformGroup, type Drawing } from "../../../drawing/svg";
import { scatterElements } from "../../../drawing/textures";
import type { SpeciesIllustration } from "../../../types";
import {
  drawLimb,
  drawLimbSet,
  drawLine,
  drawSetae,
  getPolarPoint,
  translateDrawing,
  type LimbStyle,
} from "../template/appendages";
import { buildEllipse, drawCompoundEye, drawGlassPart, drawGranule } from "../template/surfaces";
import {
  buildLengthwiseLine,
  createTubeSurface,
  drawSegments,
  type Tube,
  type TubeSurface,
} from "../template/tube";

interface Krill {
  body: Tube;
  /** Highlight, base and shadow colours of the cuticle. */
  colors: LimbStyle["colors"];
  pigmentCount: number;
  pigmentOpacity: number;
  gutColor: string;
  eyeRadius: number;
  /** Relative to the front of the body. */
  rostrum: string;
  tailAngle: number;
  limbScale: number;
}

const SEGMENT_BOUNDARIES = [0, 0.39, 0.485, 0.58, 0.675, 0.765, 0.85, 1];
const PIGMENT_COLOR = "#d23f22";
const PHOTOPHORE_POSITIONS = [0.14, 0.35, 0.44, 0.535, 0.63, 0.72];
const THORACIC_LEG_COUNT = 6;
const SWIMMERET_COUNT = 5;

// Appendage coordinates are relative to the point of attachment.
const THORACIC_LEG = "0,-10 6,44 -22,112 -74,150 -120,156";
const SWIMMERET = "0,-14 -4,48 28,116";
const GILL = "0,-4 12,16 10,42";
const ANTENNA_STALKS = ["20,-6 -50,-14 -88,-20 -116,-28", "20,28 -44,46 -100,52"];
const FLAGELLA = [
  "-112,-27 -170,-64 -224,-136",
  "-112,-27 -176,-38 -236,-64",
  "-96,52 -160,70 -210,124 -232,210",
  "-96,52 -170,52 -238,78",
];
const EYE_CENTER = "-6,10";
const TAIL_BLADES = [
  "-14,-8! 50,-30 140,-36! 60,-4",
  "-14,6! 60,10 142,40! 50,36",
  "-14,-14! 50,-12 162,0! 50,12 -14,14!",
];

function drawLimbs(surface: TubeSurface, { colors, limbScale }: Krill): Drawing {
  const bristle = { color: colors[2], width: 0.9, opacity: 0.6 };
  const attach = (along: number, angle: number, drawing: Drawing) =>
    translateDrawing(surface(along, 0.9), transformGroup(`rotate(${angle}) scale(${limbScale})`, drawing));
  const leg = drawLimb(THORACIC_LEG, {
    rootWidth: 14,
    tipWidth: 4,
    colors,
    setae: { ...bristle, count: 32, length: 40, angles: [62] },
  });
  const swimmeret = drawLimb(SWIMMERET, {
    rootWidth: 24,
    tipWidth: 5,
    colors,
    setae: { ...bristle, count: 22, length: 28, angles: [-36, 36] },
  });
  const gill = drawSetae(GILL, {
    color: colors[2],
    width: 2.4,
    opacity: 0.7,
    count: 8,
    length: 17,
    angles: [-60, 60],
  });
  return [
    repeatElement(THORACIC_LEG_COUNT, (fraction) => attach(0.08 + fraction * 0.2, 16 - fraction * 26, leg)),
    repeatElement(SWIMMERET_COUNT, (fraction) =>
      attach(0.445 + fraction * 0.37, 14 - fraction * 26, swimmeret),
    ),
    repeatElement(4, (fraction) => attach(0.28 + fraction * 0.1, 0, gill)),
  ];
}

function drawOrgans(surface: TubeSurface, krill: Krill): Drawing {
  const dorsalRegion = [...buildLengthwiseLine(surface, -1), ...buildLengthwiseLine(surface, 0.5, 1, 0)];
  return [
    drawStroke({
      path: buildLengthwiseLine(surface, -0.85),
      fill: PIGMENT_COLOR,
      width: 44,
      opacity: krill.pigmentOpacity,
      blur: 11,
    }),
    drawShape({
      outline: buildEllipse(surface(0.17, 0), 66 * krill.limbScale, 30 * krill.limbScale),
      fill: krill.gutColor,
      opacity: 0.9,
      blur: 7,
    }),
    drawLine(buildLengthwiseLine(surface, -0.25, 0.2), { color: krill.gutColor, width: 5, opacity: 0.45 }),
    scatterElements(dorsalRegion, krill.pigmentCount, (center, getRandom) =>
      repeatElement(6, () =>
        drawLine([center, getPolarPoint(center, getRandom(0, 360), getRandom(2, 6))], {
          color: PIGMENT_COLOR,
          width: 1.6,
          opacity: 0.7,
        }),
      ),
    ),
    PHOTOPHORE_POSITIONS.map((along) => drawGranule(surface(along, 0.78), 6, "#e8562a", "#7d1c10")),
  ];
}

function drawKrill(krill: Krill): Drawing {
  const { colors } = krill;
  const [, baseColor, shadowColor] = colors;
  const surface = createTubeSurface(krill.body);
  const drawBlade = (outline: string) =>
    drawGlassPart({ outline, tint: baseColor, rimColor: shadowColor, rimWidth: 8 });
  return [
    drawLimbs(surface, krill),
    translateDrawing(surface(1, 0), transformGroup(`rotate(${krill.tailAngle})`, TAIL_BLADES.map(drawBlade))),
    translateDrawing(surface(0, 0), [
      FLAGELLA.map((path) => drawLine(path, { color: shadowColor, width: 2.8 })),
      drawLimbSet({ limbs: ANTENNA_STALKS, rootWidth: 24 * krill.limbScale, tipWidth: 9, colors }),
      drawBlade(krill.rostrum),
    ]),
    drawSegments(surface, SEGMENT_BOUNDARIES, {
      fill: baseColor,
      markings: drawOrgans(surface, krill),
      shade: 0.24,
      gloss: 0.45,
      edgeOpacity: 0.4,
    }),
    translateDrawing(surface(0, 0), drawCompoundEye(buildEllipse(EYE_CENTER, krill.eyeRadius), "#120d0e")),
  ];
}

const ANTARCTIC_KRILL: Krill = {
  body: { axis: "290,404 420,380 570,366 720,378 860,432 1020,548", radii: [50, 62, 66, 66, 60, 48, 34, 20] },
  colors: ["#fdeadb", "#f3c3a4", "#c2593a"],
  pigmentCount: 330,
  pigmentOpacity: 0.62,
  gutColor: "#66742f",
  eyeRadius: 27,
  rostrum: "40,-56! -6,-44 -50,-28! 30,-10!",
  tailAngle: 40,
  limbScale: 1.08,
};

const CRYSTAL_KRILL: Krill = {
  body: { axis: "290,386 420,396 570,418 720,456 860,496 986,512", radii: [42, 49, 52, 50, 44, 35, 25, 15] },
  colors: ["#ffffff", "#efe2da", "#96625a"],
  pigmentCount: 56,
  pigmentOpacity: 0.14,
  gutColor: "#a08c3a",
  eyeRadius: 33,
  rostrum: "50,-34! -10,-40 -112,-66! -30,-24 30,-4!",
  tailAngle: 4,
  limbScale: 0.88,
};

export const antarcticKrill: SpeciesIllustration = {
  speciesId: "antarctic-krill",
  mainView: { caption: "Adult", draw: () => drawKrill(ANTARCTIC_KRILL) },
  thumbnailCrop: { left: 130, top: 130, size: 600 },
};

export const crystalKrill: SpeciesIllustration = {
  speciesId: "crystal-krill",
  mainView: { caption: "Adult", draw: () => drawKrill(CRYSTAL_KRILL) },
  thumbnailCrop: { left: 140, top: 140, size: 520 },
};
