import { mapLandmarks, parseLandmarks, parsePoint, type Point } from "../../../drawing/geometry";
import { drawPart } from "../../../drawing/part";
import { drawMarking, drawShape, type Marking } from "../../../drawing/shapes";
import { transformGroup, type Drawing, type Paint } from "../../../drawing/svg";
import { drawHatching, drawSpots, type Hatching, type Spots } from "../../../drawing/textures";
import type { IllustrationView } from "../../../types";
import { drawFlipper, type Flipper } from "./flippers";
import { drawMane, drawShortFur, type Mane } from "./fur";
import { drawGape } from "./gape";
import { drawGround, type Ground } from "./ground";
import { drawFaceProjections, drawFaceSurface, type SealHead } from "./head";
import { drawBlurredStrokes, drawRelief, type Relief, type StrokeStyle } from "./relief";

export interface Seal extends Relief {
  head: SealHead;
  /** A positive `angle` raises the nose. */
  headPose: { nose: string; angle: number; scale: number };
  /** Open path from the nape over the back and the belly to the throat. */
  trunk: string;
  /** Path from the nose to the tail that sets the direction of the fur. */
  spine: string;
  coat: Paint;
  gloss?: number;
  patches?: readonly Marking[];
  spots?: readonly Spots[];
  /** Scars or stripes that share one style. */
  streaks?: StrokeStyle & { paths: readonly string[] };
  scratches?: readonly Hatching[];
  manes?: readonly Mane[];
  /** Hair that projects beyond the outline. */
  fringes?: readonly Mane[];
  /** An erect tuft on the crown. */
  crest?: Mane;
  tail?: { outline: string; fill: string; fadeAxis: string };
  farFlippers?: readonly Flipper[];
  nearFlippers?: readonly Flipper[];
  ground?: Ground;
  /** Fades out the neck of a head close-up. */
  fadeAxis?: string;
}

const RELIEF_WIDTH = 44;
const CREST_DIRECTION = "0,0 8,-10";

function buildOutline({ head, headPose, trunk }: Seal): Point[] {
  const nose = parsePoint(headPose.nose);
  const cosine = Math.cos((headPose.angle * Math.PI) / 180) * headPose.scale;
  const sine = Math.sin((headPose.angle * Math.PI) / 180) * headPose.scale;
  const headContour = mapLandmarks(head.contour, ({ x, y }) => ({
    x: nose.x + x * cosine - y * sine,
    y: nose.y + x * sine + y * cosine,
  }));
  return [...headContour, ...parseLandmarks(trunk)];
}

function drawSeal(seal: Seal): Drawing {
  const { head, headPose, spine, streaks, patches = [], spots = [], scratches = [] } = seal;
  const { manes = [], fringes = [], farFlippers = [], nearFlippers = [] } = seal;
  const headTransform = `translate(${headPose.nose}) rotate(${headPose.angle}) scale(${headPose.scale})`;
  const outline = buildOutline(seal);
  return [
    seal.ground ? drawGround(seal.ground) : [],
    farFlippers.map(drawFlipper),
    head.gape ? transformGroup(headTransform, drawGape(head.gape)) : [],
    drawPart({
      outline,
      fill: seal.coat,
      fadeAxis: seal.fadeAxis,
      shade: 0.52,
      light: 0.09,
      gloss: seal.gloss,
      grain: 0.08,
      edgeOpacity: 0.22,
      markings: [
        patches.map((patch) => drawMarking({ roughness: 24, frequency: ".05", ...patch })),
        transformGroup(headTransform, head.patches.map(drawShape)),
        spots.map(drawSpots),
        scratches.map(drawHatching),
        streaks ? drawBlurredStrokes(streaks.paths, streaks) : [],
        manes.map((mane) => drawMane(mane, spine)),
      ],
      details: [
        drawShortFur(outline, spine),
        drawRelief(seal, RELIEF_WIDTH),
        transformGroup(headTransform, drawFaceSurface(head)),
      ],
    }),
    fringes.map((fringe) => drawMane(fringe, spine)),
    seal.crest ? drawMane(seal.crest, CREST_DIRECTION) : [],
    nearFlippers.map(drawFlipper),
    seal.tail ? drawPart(seal.tail) : [],
    transformGroup(headTransform, drawFaceProjections(head)),
  ];
}

/** Returns a view of `seals`, painted in order. */
export function createSealView(caption: string, ...seals: Seal[]): IllustrationView {
  return { caption, draw: () => seals.map(drawSeal) };
}
