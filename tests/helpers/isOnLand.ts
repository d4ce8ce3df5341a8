import { COASTLINE_LEVELS } from "../../app/content/coastline";
import { selectLandRings } from "../../app/domain/Map/coastlineTiles";

/** Tests a position against the finest bundled coastline by counting the edges that lie east of it. */
export function isOnLand({ lat, lon }: { lat: number; lon: number }): boolean {
  const rings = selectLandRings(COASTLINE_LEVELS, { lat, lon, zoom: 20, width: 1, height: 1 }, Infinity);
  return rings.some(({ ring }) => {
    const vertices = ring.coasts.flat();
    const crossedEdges = vertices.slice(1).filter((end, index) => {
      const start = vertices[index];
      if (start.lat > lat === end.lat > lat) return false;
      return lon < start.lon + ((lat - start.lat) / (end.lat - start.lat)) * (end.lon - start.lon);
    });
    return crossedEdges.length % 2 === 1;
  });
}
