import type { TrackPoint } from "../../types/position";
import type { Instant } from "../../types/time";
import { parseStoredArray } from "./parseStoredArray";

type TrackRow = [
  id: string,
  sourceIndex: number,
  recordedAt: Instant,
  lat: number,
  lon: number,
  accuracyM: number,
  speedKn: number | null,
  heading: number | null,
];

/** The stored form of track points. Rows are half the size of objects, and the track dominates start-up time. */
interface TrackTable {
  sourceDeviceIds: string[];
  rows: TrackRow[];
}

export function toTrackTable(points: readonly TrackPoint[]): TrackTable {
  const sourceDeviceIds = [...new Set(points.map((point) => point.sourceDeviceId))];
  const rows = points.map((point): TrackRow => [
    point.id,
    sourceDeviceIds.indexOf(point.sourceDeviceId),
    point.recordedAt,
    point.lat,
    point.lon,
    point.accuracyM,
    point.speedKn ?? null,
    point.heading ?? null,
  ]);
  return { sourceDeviceIds, rows };
}

/** Throws if `data` is not a TrackTable. */
export function parseTrackTable(data: unknown, voyageId: string): TrackPoint[] {
  const { sourceDeviceIds, rows } = data as TrackTable;
  // Destructuring a row would create an iterator for each point.
  const points = rows.map((row) => ({
    id: row[0],
    voyageId,
    sourceDeviceId: sourceDeviceIds[row[1]],
    recordedAt: row[2],
    lat: row[3],
    lon: row[4],
    accuracyM: row[5],
    speedKn: row[6] ?? undefined,
    heading: row[7] ?? undefined,
  }));
  return parseStoredArray<TrackPoint>(points, {
    sourceDeviceId: "string",
    recordedAt: "string",
    lat: "number",
    lon: "number",
  });
}
