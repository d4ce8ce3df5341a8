import type { Coordinates } from "./position";

export interface Size {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export type Rectangle = ScreenPoint & Size;

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Longitudes are unwrapped: `west <= east`, and either can lie beyond ±180. */
export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The centre of the map and its scale. One degree of latitude is `2 ** zoom` pixels. */
export type Camera = { lat: number; lon: number; zoom: number };

export type Viewport = Camera & Size;

export interface MapSite extends Coordinates {
  id: string;
  name: string;
  isVisited: boolean;
}

export type MapColors = Record<
  | "sea"
  | "coastalHalo"
  | "land"
  | "coastline"
  | "graticule"
  | "track"
  | "trackCasing"
  | "shipHalo"
  | "site"
  | "label"
  | "minorLabel"
  | "labelOutline",
  string
>;

export interface MapSelection {
  sightingId?: string;
  siteId?: string;
}

export type MapLayerVisibility = Record<"sightings" | "sites", boolean>;
