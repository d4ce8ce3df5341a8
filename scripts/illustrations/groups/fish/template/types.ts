import type { Landmarks } from "../../../drawing/geometry";
import type { Ellipse, Marking } from "../../../drawing/shapes";
import type { Spots } from "../../../drawing/textures";

export interface Fin {
  base: Landmarks;
  /** The directions of the first and the last ray, in degrees clockwise from the x axis. */
  angles: readonly [number, number];
  /** Ray lengths at even intervals along the base. */
  lengths: readonly number[];
  rayCount: number;
  color: string;
  opacity?: number;
  /** Dark marks on each ray, at `positions` from 0 (base) to 1 (tip). */
  bands?: { color: string; positions: readonly number[]; slope?: number };
}

/** A fin whose base is the body contour between two x coordinates. */
export interface MedianFin extends Omit<Fin, "base"> {
  span: readonly [number, number];
}

export interface Head {
  eye: { center: string; radius: number; irisColor: string };
  /** From the front of the jaws to the corner of the mouth. */
  gape: string;
  lips: { width: number; color: string };
  teeth?: { count: number; length: number };
  nostril: string;
  /** The rear edges of the cheek and of the gill cover, from top to bottom. */
  preoperculum: string;
  operculum: string;
  spines?: readonly string[];
}

interface Blotches extends Omit<Marking, "outline"> {
  outlines: readonly string[];
}

/** Noise that covers about `coverage` (0 to 1) of `region`. */
export interface Mottling {
  region: string;
  color: string;
  frequency: string;
  coverage: number;
  opacity: number;
}

export interface Fish {
  /** The dorsal and ventral contours, each from the snout to the base of the tail. */
  back: string;
  belly: string;
  /** Evenly spaced from the back to the belly. */
  colors: readonly string[];
  gloss: number;
  blotches?: readonly Blotches[];
  mottling?: readonly Mottling[];
  spots?: readonly Spots[];
  /** Absent in scaleless species. */
  scales?: { rowCount: number; columnCount: number; opacity: number };
  lateralLines: readonly string[];
  photophores?: string;
  head: Head;
  dorsalFins: readonly MedianFin[];
  analFin: MedianFin;
  caudalFin: Omit<Fin, "base">;
  pectoralFin: Fin;
  pectoralSpots?: readonly Ellipse[];
  pelvicFin: Fin;
}
