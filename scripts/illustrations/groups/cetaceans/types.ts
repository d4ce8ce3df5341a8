import type { Marking, Stroke } from "../../drawing/shapes";
import type { Spots } from "../../drawing/textures";

/** Parallel scratches left by the teeth of other whales. */
export interface Scars {
  region: string;
  count: number;
  length: number;
  opacity: number;
}

/** Throat grooves, interpolated between two curves. */
export interface Pleats {
  upperCurve: string;
  lowerCurve: string;
  count: number;
}

export interface Tubercles {
  row: string;
  count: number;
  size: number;
}

export interface Wrinkles {
  region: string;
  count: number;
  wavelength: number;
}

export interface Teeth {
  gumLine: string;
  count: number;
  height: number;
}

/** The outline of a raised patch of rough skin, covered in whale lice. */
export interface Callosity {
  callosity: string;
}

export type SkinLayer = Callosity | Marking | Stroke | Spots | Scars | Pleats | Tubercles | Wrinkles | Teeth;

/** Layers by anatomical name, in painting order. */
export type Skin = Record<string, SkinLayer>;

export interface Pose {
  /** Distance by which the snout and the tail drop below the middle of the body. */
  arch: number;
  /** Positive values raise the head. */
  pitchDegrees: number;
  verticalScale?: number;
  /** Coefficient of the quartic term that levels the flukes at the end of the arch. */
  tailRecurve?: number;
}

export interface Flukes {
  shape: "slender" | "curved" | "triangular" | "unnotched" | "serrated";
  /** The middle of the trailing edge, where the body outline ends. */
  notch: string;
  halfSpan: number;
  color?: string;
  tipColor?: string;
}

/** A left side view with a straight spine, from the snout near 50,450 to the notch near 1100,450. */
export interface Cetacean {
  speciesId: string;
  caption: string;
  color: string;
  pose: Pose;
  /** Consecutive sections of the body outline, clockwise from the snout. */
  profile: { forebody: string; dorsalFin?: string; tailStock: string; underside: string };
  /** The first and last landmarks of `outline` are the front and the rear of the root. */
  flipper: { outline: string; color?: string; markings?: Skin };
  flukes: Flukes;
  face: { mouth: string; eye: string; eyeRadius: number; blowhole: string };
  /** Pigmentation, drawn under the shading. */
  markings: Skin;
  /** Folds and ridges, drawn over the shading. */
  relief?: Skin;
  /** Teeth, tubercles and callosities, which may cross the outline. */
  outgrowths?: Skin;
}
