import type { Point } from "../../../drawing/geometry";

/** Maps the coordinates of a part (body, wing or tail) to the coordinates of the posed bird. */
export type Projection = (point: Point) => Point;

export type Surface = "dorsal" | "ventral";

export interface Patch {
  region: string;
  color: string;
  /** Half the width of the transition at the boundary of `region`. */
  softness?: number;
  opacity?: number;
}

/** The colours of one part, in the coordinates of that part. Later `patches` cover earlier ones. */
export interface Plumage {
  color: string;
  patches?: readonly Patch[];
  /** The pale edge of the coverts and body feathers. */
  fringe?: { color: string; opacity: number };
  /** Feathers that end inside `region` get a terminal spot. */
  spots?: { region: string; color: string };
}

export interface Bill {
  length: number;
  depth: number;
  /** Length of the nasal tube as a fraction of `length`. */
  tubeRatio: number;
  color: string;
  nailColor?: string;
  tubeColor?: string;
  tipColor?: string;
  /** Colour of the ridge between the nasal tube and the nail. */
  culmenColor?: string;
}

export interface WingShape {
  spanScale: number;
  chordScale: number;
  /** Rearward displacement of the wing tip. */
  sweep: number;
  /** Additional chord scale at the wing tip: below 1 is pointed, above 1 is rounded. */
  tipScale: number;
}

export interface TailShape {
  length: number;
  halfWidth: number;
  /** Difference in length between the central and the outer feathers. */
  graduation: number;
}

export interface Anatomy {
  headScale: number;
  girthScale: number;
  /** Forward displacement of the head. */
  neckExtension: number;
  eyeRadius: number;
  bill: Bill;
  wing: WingShape;
  tail: TailShape;
}

export interface Feet {
  color: string;
  /** The x body coordinate of the toe tips. */
  toeX: number;
}

/** The plumage that one view shows. */
export interface ViewPlumage {
  body: Plumage;
  wing: Plumage;
  tail: Plumage;
  feet?: Feet;
}
