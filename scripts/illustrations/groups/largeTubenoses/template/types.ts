import type { Eye } from "../../../drawing/eye";
import type { Point } from "../../../drawing/geometry";
import type { Ellipse, Marking, Stroke } from "../../../drawing/shapes";

/** The crescent-shaped tips of the contour feathers in `region`. */
export interface Scallops {
  region: string;
  spacing: number;
  fill: string;
  opacity: number;
  /** The coloured fraction of each feather, 0 to 1. */
  thickness?: number;
  /** Frays and blurs the crescents into mottling. */
  blur?: number;
  angle?: number;
}

export type Mark = Marking | Stroke | Scallops;

/** Scales, then rotates clockwise by `angle` degrees, then translates to `origin`. */
export interface Placement {
  origin: Point;
  scale: number;
  angle: number;
}

export type BillPlate = "mandible" | "mandibleTip" | "side" | "ridge" | "nail" | "tube";

/** In head coordinates, whose origin is the base of the cutting edge. */
export interface BillShape {
  plates: Record<BillPlate, string>;
  /** The two landmarks at which the chin and the forehead meet the bill. */
  base: string;
  cuttingEdge: string;
  nostril: Omit<Ellipse, "fill">;
  /** Whether the tube emerges from a groove in the side of the bill instead of lying on the ridge. */
  hasRecessedTube?: boolean;
}

export interface Bill {
  shape: BillShape;
  lengthScale: number;
  depthScale: number;
  color: string;
  /** Gradients, from base to tip, of the plates that differ from `color`. */
  plateColors?: Partial<Record<BillPlate, readonly string[]>>;
  marks?: readonly Mark[];
}

export interface HeadShape {
  /** From the forehead to the nape. */
  crown: string;
  /** From the throat to the chin. */
  throat: string;
  eye: Pick<Eye, "center" | "radius">;
  relief: readonly Mark[];
}

/** In body coordinates: the origin is the centre of the torso and the x axis points to the tail. */
export interface BodyShape {
  head: HeadShape;
  headPlacement: Placement;
  /** From the hindneck, around the tail coverts, to the breast. */
  torso: string;
  mantle: string;
  tailBase: Point;
  relief: readonly Mark[];
}

export interface Tail {
  length: number;
  width: number;
  /** How much shorter the outer feathers are than the central pair. */
  graduation: number;
  /** From base to tip. */
  colors: readonly string[];
}

export interface Legs {
  tarsusLength: number;
  toeLength: number;
  color: string;
  webColor?: string;
}

export interface LegPose {
  heel: Point;
  angle: number;
  footAngle: number;
  /** Half the width of the foot as a fraction of its length. */
  spread: number;
}

/** Edges with equally many landmarks from root to tip. The middle pair is at the wrist. */
export interface WingShape {
  leadingEdge: readonly Point[];
  trailingEdge: readonly Point[];
}

/** In wing coordinates: x is the percentage of the span (wrist at 50), y that of the chord. */
export interface WingPatch {
  polygon: string;
  color: string;
  /** Width of the blend at the boundary. */
  softness?: number;
  /** Random displacement per feather, which chequers the boundary. */
  scatter?: number;
}

export interface WingPattern {
  covertColor: string;
  /** Gradients from base to tip. */
  primaryColors: readonly string[];
  secondaryColors: readonly string[];
  /** Set where the shafts of the outer primaries contrast with the vanes. */
  shaftColor?: string;
  patches?: readonly WingPatch[];
}

export interface WingBuild {
  spanScale: number;
  chordScale: number;
  secondaryCount: number;
  /** Scales the area under the coverts, relative to that of an albatross. */
  covertScale?: number;
  /** The width of the wing tip as a fraction of the chord at the previous landmark. */
  tipWidth?: number;
}

export interface FlightPose {
  caption: string;
  wingSurface: "upperwing" | "underwing";
  bankAngle: number;
  nearWing: Record<keyof WingShape, string>;
  farWing: Record<keyof WingShape, string>;
  legsBehindBody: readonly LegPose[];
  legsOverBody: readonly LegPose[];
  ripples?: readonly Stroke[];
}

export interface Tubenose {
  speciesId: string;
  body: BodyShape;
  /** Scales the depth of the torso. */
  girthScale: number;
  bill: Bill;
  tail: Tail;
  legs: Legs;
  wing: WingBuild;
  bodyColor: string;
  mantleColor: string;
  irisColor?: string;
  headMarks: readonly Mark[];
  bodyMarks?: readonly Mark[];
}
