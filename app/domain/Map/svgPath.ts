/** Path data is in whole fractions of a pixel, because integers convert to text much faster than decimals. */
export const PATH_UNITS_PER_PIXEL = 8;

/** Returns SVG path data for `points`, which are in pixels. */
export function formatPolyline(points: readonly [number, number][]): string {
  const values: number[] = [];
  for (const point of points) {
    values.push(Math.round(point[0] * PATH_UNITS_PER_PIXEL), Math.round(point[1] * PATH_UNITS_PER_PIXEL));
  }
  return `M${values.join(" ")}`;
}
