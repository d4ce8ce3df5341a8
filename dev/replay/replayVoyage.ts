import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { DAY_MS, METERS_PER_NAUTICAL_MILE } from "../../app/constants/units";
import { buildJourney } from "../../app/domain/Journey/buildJourney";
import { getElapsedMs } from "../../app/domain/Time/instant";
import { toShipDate } from "../../app/domain/Time/shipTime";
import { getActiveRecords, getActiveVoyage } from "../../app/stores/selectors";
import type { PositionFix } from "../../app/types/position";
import type { Instant } from "../../app/types/time";
import { compareStrings } from "../../app/utils/collections";
import { readCsvRows } from "../../scripts/csv/readCsvRows";
import { importFile } from "./importFile";
import type { ReplayOptions } from "./parseReplayOptions";
import { startDevice, type ReplayDevice } from "./replayDevice";
import { sightingRowSchema, trackRowSchema, type SightingRow } from "./rowSchemas";
import { toSightingContent } from "./toSightingContent";
import { writeOutputFiles } from "./writeOutputFiles";

const MAX_MEDIAN_DIFFERENCE_MS = 10 * 365 * DAY_MS;

/** Sorts `instants` and omits those far from their median, so that one row dated 1970 does not extend the voyage. */
function selectVoyageInstants(instants: readonly Instant[]): Instant[] {
  const sortedInstants = [...instants].sort();
  const median = sortedInstants[Math.floor(sortedInstants.length / 2)];
  if (median === undefined) return [];
  return sortedInstants.filter(
    (instant) => Math.abs(getElapsedMs(median, instant)) <= MAX_MEDIAN_DIFFERENCE_MS,
  );
}

async function recordVoyage(
  directory: string,
  fixes: PositionFix[],
  sightingRows: SightingRow[],
  offsetMinutes: number,
) {
  const { services, stores } = await startDevice(directory);
  const { clock, positionSource, cryptoProvider } = services;
  const instants = selectVoyageInstants([
    ...fixes.map((fix) => fix.recordedAt),
    ...sightingRows.map((row) => row.observedAt),
  ]);
  const startedAt = instants[0] ?? clock.getInstant();
  const utcOffsets = [{ effectiveAt: startedAt, offsetMinutes }];
  const voyage = await stores.voyages.createVoyage({
    name: "Replay",
    startDate: toShipDate(utcOffsets, startedAt),
    endDate: toShipDate(utcOffsets, instants.at(-1) ?? startedAt),
    utcOffsets,
    linkedVoyageIds: [],
  });

  await stores.position.setTracking(true);
  for (const fix of [...fixes].sort((first, second) => compareStrings(first.recordedAt, second.recordedAt))) {
    clock.setInstant(fix.recordedAt);
    await positionSource.emitFix(fix);
    if (stores.position.getState().hasTrackSaveFailed)
      throw new Error(`Writing the track to ${directory} failed.`);
  }

  const { sightings } = getActiveRecords(stores);
  for (const row of sightingRows) {
    clock.setInstant(row.observedAt);
    await sightings.saveSighting(cryptoProvider.createUuid(), toSightingContent(row, voyage.id));
  }
}

function toNauticalMiles(distanceM: number): number {
  return Number((distanceM / METERS_PER_NAUTICAL_MILE).toFixed(1));
}

function readFigures({ stores }: ReplayDevice) {
  const voyage = getActiveVoyage(stores);
  const activeRecords = getActiveRecords(stores);
  const pointCount = activeRecords.track.getState().points.length;
  const sightings = activeRecords.sightings.getState().records;
  const track = activeRecords.track.getTrack(voyage.utcOffsets);
  const journey = buildJourney(
    { voyage, track, sightings, landings: [], diaryNotes: [] },
    voyage.endDate ?? voyage.startDate,
  );
  // Without a record, the voyage's dates are only the fake clock's.
  const days = pointCount + sightings.length > 0 ? journey.days : [];

  return {
    pointCount,
    distanceNm: toNauticalMiles(journey.distanceM),
    days: days.map(({ date, distanceM }) => ({ date, distanceNm: toNauticalMiles(distanceM) })),
    speciesTotals: Object.fromEntries(
      journey.tally.species.map(({ speciesId, count }) => [speciesId, count]),
    ),
    unknownAnimalCount: journey.tally.unknownAnimalCount,
  };
}

/** Records the CSV files and applies the imports, restarts on the same files, and returns the Journey's figures. */
export async function replayVoyage(
  { trackPath, sightingsPath, offsetMinutes, importPaths, outputDirectory }: ReplayOptions,
  reportRejection: (message: string) => void,
) {
  const skipRow = (rowLabel: string, reason: string) => reportRejection(`${rowLabel} skipped: ${reason}`);
  const fixes = trackPath === undefined ? [] : readCsvRows(trackPath, trackRowSchema, skipRow);
  const sightingRows =
    sightingsPath === undefined ? [] : readCsvRows(sightingsPath, sightingRowSchema, skipRow);
  if (sightingRows.length > 0 && !sightingRows.some((row) => row.scientificName ?? row.commonName)) {
    reportRejection(`${sightingsPath} has no scientificName or commonName: every animal is unknown.`);
  }
  const directory = mkdtempSync(path.join(tmpdir(), "iceblink-replay-"));
  try {
    const isImportOnly = importPaths.length > 0 && fixes.length + sightingRows.length === 0;
    if (!isImportOnly) await recordVoyage(directory, fixes, sightingRows, offsetMinutes);
    for (const importPath of importPaths) {
      const isInActiveVoyage = await importFile(await startDevice(directory), importPath);
      if (!isInActiveVoyage) reportRejection(`${importPath} is a separate voyage, so the output omits it.`);
    }
    const device = await startDevice(directory);
    if (outputDirectory !== undefined) await writeOutputFiles(device, outputDirectory);
    return readFigures(device);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
