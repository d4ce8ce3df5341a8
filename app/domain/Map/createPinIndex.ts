import Supercluster from "supercluster";
import type { Camera, Size, Viewport } from "../../types/map";
import type { Coordinates } from "../../types/position";
import type { Sighting } from "../../types/sighting";
import { hasCoordinates } from "../Geo/distance";
import { compareLatestFirst } from "../Sightings/selectSightings";
import { getZoomRange } from "./camera";
import { getPixelsPerDegree, getViewportBounds } from "./projection";

const CLUSTER_RADIUS = 52;
const MERCATOR_TILE_SIZE = 512;
/** About the zoom of the narrowest viewport. Each further level makes the index slower to build. */
const MAX_CLUSTER_ZOOM = 11;
/** Keeps a cluster apart when centring it changes the standard parallel. */
const EXPANSION_ZOOM_MARGIN = 0.4;

export interface SightingPin extends Coordinates {
  /** The sighting that gives the pin its picture: one with a photo if there is any, then the newest. */
  coverSighting: Sighting;
  sightingCount: number;
  clusterId?: number;
}

/** Converts to supercluster's scale, at which the world is `512 * 2 ** zoom` pixels wide. */
function toMercatorZoom(camera: Omit<Camera, "lon">): number {
  return Math.log2((360 * getPixelsPerDegree(camera).x) / MERCATOR_TILE_SIZE);
}

function selectCover(first: Sighting, second: Sighting): Sighting {
  const order =
    Math.sign(second.photos.length) - Math.sign(first.photos.length) || compareLatestFirst(first, second);
  return order <= 0 ? first : second;
}

/** Clusters the sightings that have a position. */
export function createPinIndex(sightings: readonly Sighting[]) {
  const index = new Supercluster<{ sighting: Sighting }, { sighting: Sighting }>({
    radius: CLUSTER_RADIUS,
    extent: MERCATOR_TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
    reduce(cluster, { sighting }) {
      cluster.sighting = selectCover(cluster.sighting, sighting);
    },
  }).load(
    sightings.filter(hasCoordinates).map((sighting) => ({
      type: "Feature",
      properties: { sighting },
      geometry: { type: "Point", coordinates: [sighting.lon, sighting.lat] },
    })),
  );

  return {
    getPins(viewport: Viewport): SightingPin[] {
      const { west, south, east, north } = getViewportBounds(viewport);
      const clusterZoom = Math.min(toMercatorZoom(viewport), MAX_CLUSTER_ZOOM);
      return index.getClusters([west, south, east, north], clusterZoom).map(({ geometry, properties }) => {
        const [lon = 0, lat = 0] = geometry.coordinates;
        const pin = { lat, lon, coverSighting: properties.sighting, sightingCount: 1 };
        return "cluster" in properties
          ? { ...pin, sightingCount: properties.point_count, clusterId: properties.cluster_id }
          : pin;
      });
    },

    /** Returns the sightings of `pin`, newest first. */
    getSightings({ clusterId, coverSighting }: SightingPin): Sighting[] {
      if (clusterId === undefined) return [coverSighting];
      return index
        .getLeaves(clusterId, Infinity)
        .map(({ properties }) => properties.sighting)
        .sort(compareLatestFirst);
    },

    /** Returns a zoom at which `pin` divides, or null if its sightings are at one position at the closest zoom. */
    getExpansionZoom({ clusterId, lat }: SightingPin, size: Size): number | null {
      if (clusterId === undefined) return null;
      const clusterZoom = index.getClusterExpansionZoom(clusterId);
      const zoom = clusterZoom - toMercatorZoom({ lat, zoom: 0 }) + EXPANSION_ZOOM_MARGIN;
      return clusterZoom <= MAX_CLUSTER_ZOOM && zoom <= getZoomRange(size).maxZoom ? zoom : null;
    },
  };
}

export type PinIndex = ReturnType<typeof createPinIndex>;
