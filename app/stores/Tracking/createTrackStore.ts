import { createStore } from "zustand/vanilla";
import { createTrackBuilder } from "../../domain/Track/createTrackBuilder";
import { shouldStoreFix } from "../../domain/Track/shouldStoreFix";
import { getVoyagePath } from "../../services/Storage/storagePaths";
import { parseTrackTable, toTrackTable } from "../../services/Storage/trackTable";
import type { PositionFix, TrackPoint } from "../../types/position";
import type { UtcOffset } from "../../types/time";
import { compareStrings, groupByKey, indexById } from "../../utils/collections";
import type { StoreContext } from "../storeContext";

/** Each new point rewrites its file, and each file adds to start-up time. */
const HOURS_PER_FILE = 8;

function comparePoints(first: TrackPoint, second: TrackPoint): number {
  return compareStrings(first.recordedAt, second.recordedAt) || compareStrings(first.id, second.id);
}

function insertPoint(sortedPoints: readonly TrackPoint[], point: TrackPoint): TrackPoint[] {
  const lastPoint = sortedPoints.at(-1);
  const points = sortedPoints.concat([point]);
  return lastPoint && comparePoints(lastPoint, point) > 0 ? points.sort(comparePoints) : points;
}

/** The track of one voyage. `points` is sorted by `recordedAt`; a point is immutable and keeps its identity. */
export function createTrackStore(context: StoreContext, voyageId: string) {
  const { services, jsonStorage, writeQueue, getEditContext } = context;
  const directory = getVoyagePath(voyageId, "track");
  const store = createStore<{ points: readonly TrackPoint[] }>(() => ({ points: [] }));
  const pointsByPath = new Map<string, TrackPoint[]>();
  const buildTrack = createTrackBuilder();
  let lastCapturedPoint: TrackPoint | null = null;

  function getFilePath({ recordedAt }: PositionFix): string {
    const periodIndex = Math.floor(Number(recordedAt.slice(11, 13)) / HOURS_PER_FILE);
    return `${directory}/${recordedAt.slice(0, 10)}-${periodIndex}.json`;
  }

  function publishPoints(): void {
    const paths = [...pointsByPath.keys()].sort();
    store.setState({ points: paths.flatMap((path) => pointsByPath.get(path) ?? []) });
  }

  async function writePoints(path: string, points: TrackPoint[]): Promise<void> {
    await jsonStorage.writeFile(path, toTrackTable(points));
    pointsByPath.set(path, points);
  }

  return {
    ...store,

    /** Segments and distances by day. The result keeps its identity until `points` or `utcOffsets` changes. */
    getTrack: (utcOffsets: readonly UtcOffset[]) => buildTrack(store.getState().points, utcOffsets),

    async loadPoints(): Promise<void> {
      const parsePoints = (data: unknown) => parseTrackTable(data, voyageId);
      for (const path of await jsonStorage.listFiles(directory)) {
        pointsByPath.set(path, (await jsonStorage.readFile(path, parsePoints)) ?? []);
      }
      publishPoints();
      const { deviceId } = getEditContext();
      lastCapturedPoint =
        store.getState().points.findLast((point) => point.sourceDeviceId === deviceId) ?? null;
    },

    /** Stores `fix` if it passes the capture rule, and returns whether it did. */
    captureFix(fix: PositionFix): Promise<boolean> {
      return writeQueue.enqueue(async () => {
        if (!shouldStoreFix(fix, lastCapturedPoint)) return false;
        const { deviceId } = getEditContext();
        const path = getFilePath(fix);
        const filePoints = pointsByPath.get(path) ?? [];
        const isRepeat = filePoints.some(
          (point) => point.recordedAt === fix.recordedAt && point.lat === fix.lat && point.lon === fix.lon,
        );
        if (isRepeat) return false;

        const point = {
          id: services.cryptoProvider.createUuid(),
          voyageId,
          sourceDeviceId: deviceId,
          ...fix,
        };
        await writePoints(path, insertPoint(filePoints, point));
        lastCapturedPoint = point;
        store.setState(({ points }) => ({ points: insertPoint(points, point) }));
        return true;
      });
    },

    /** Adds the validated `points` whose ids are not stored yet. */
    mergePoints(points: readonly TrackPoint[]): Promise<void> {
      return writeQueue.enqueue(async () => {
        try {
          for (const [path, incomingPoints] of groupByKey(points, getFilePath)) {
            const filePoints = pointsByPath.get(path) ?? [];
            const mergedPoints = [...indexById([...incomingPoints, ...filePoints]).values()];
            if (mergedPoints.length > filePoints.length)
              await writePoints(path, mergedPoints.sort(comparePoints));
          }
        } finally {
          publishPoints();
        }
      });
    },
  };
}
