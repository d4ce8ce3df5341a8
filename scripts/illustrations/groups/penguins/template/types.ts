import type { Marking, Shape, Stroke } from "../../../drawing/shapes";
import type { Paint } from "../../../drawing/svg";
import type { Hatching, Spots } from "../../../drawing/textures";
import type { Placement } from "./placement";

/** Plumage marks, painted in the order of these properties. */
export interface Pattern {
  washes?: readonly Shape[];
  patches?: readonly Marking[];
  lines?: readonly Stroke[];
  streaks?: readonly Hatching[];
  spots?: readonly Spots[];
}

export interface Mandible {
  outline: string;
  fill: Paint;
  plates?: readonly Shape[];
}

export interface Bill {
  upper: Mandible;
  lower: Mandible;
  gapeLine: string;
  grooves?: readonly string[];
  bareSkin?: Shape;
}

/** Plumes that lie between two guide curves, each of which runs from root to tip. */
export interface Tuft {
  guides: readonly [string, string];
  count: number;
  width: number;
  colors: readonly string[];
}

/** In head coordinates: the origin is the centre of the eye, and the skull is about 300 units long. */
export interface Face {
  bill: Bill;
  eye: { radius: number; irisColor: string; ringColor: string; ringWidth?: number };
  crest?: readonly Tuft[];
}

interface Head extends Face {
  /** From the throat over the crown to the nape. */
  profile: string;
  /** The lower boundary of the dark plumage, from in front of the face to the side of the neck. */
  hood: string;
  pattern?: Pattern;
}

export interface Flipper extends Placement {
  trailingEdgeWidth: number;
  leadingEdgeWidth?: number;
  /** The angle of the far flipper. Without it, the body hides that flipper. */
  farAngle?: number;
}

export interface Penguin {
  head: Head;
  headPlacement: Placement;
  /** From the hindneck to the rump. */
  back: string;
  /** From the lower belly to the foreneck. */
  front: string;
  /** The boundary of the dark plumage, from the side of the neck to the vent. */
  flank: string;
  breastWash?: Shape;
  pattern?: Pattern;
  flipper: Flipper;
  tail: { length: number; angle: number };
  colors: { hood: string; back: string; sheen: string; feet: string };
  footScale: number;
  isOnRock?: boolean;
}
