import type { BoundingBox, Point } from "lineclip";

/** A polygon outline of `[lon, lat]` vertices. */
export type Ring = Point[];

export function getRingBounds(ring: Ring): BoundingBox {
  return ring.reduce<BoundingBox>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

/** The shoelace area, in the square of the ring's own unit. */
export function calculateRingArea(ring: Ring): number {
  const doubledArea = ring.reduce((sum, [x, y], index) => {
    const [previousX, previousY] = ring.at(index - 1) ?? [x, y];
    return sum + previousX * y - x * previousY;
  }, 0);
  return Math.abs(doubledArea) / 2;
}
