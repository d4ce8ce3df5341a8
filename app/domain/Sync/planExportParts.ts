import { MAX_PART_BYTES } from "../../constants/syncLimits";
import type { Sighting } from "../../types/sighting";
import type { SyncPayload } from "../../types/sync";
import { sumValues } from "../../utils/collections";
import { isLiveRecord } from "../Records/syncFields";
import { combineRecords, getPhotoNames } from "./syncRecords";

/** One self-contained file of an export. */
export interface ExportPart {
  payload: SyncPayload;
  photoNames: string[];
  /** Starts at 1. */
  number: number;
  count: number;
  estimatedByteCount: number;
}

type PhotoSizes = ReadonlyMap<string, number>;

const ARCHIVE_OVERHEAD_BYTES = 1000;
/** A photo's zip headers and its line in the manifest. */
const PHOTO_OVERHEAD_BYTES = 300;
const COMPRESSED_POINT_BYTES = 75;
const JSON_COMPRESSION_RATIO = 0.15;
/** Records reserve this multiple of their estimate, which covers text that does not compress. */
const RECORD_RESERVE_FACTOR = 10;

function estimateJsonBytes(value: unknown): number {
  return JSON.stringify(value).length * JSON_COMPRESSION_RATIO;
}

function estimatePayloadBytes({ voyage, records: { track, ...otherRecords } }: SyncPayload): number {
  return (
    ARCHIVE_OVERHEAD_BYTES + track.length * COMPRESSED_POINT_BYTES + estimateJsonBytes([voyage, otherRecords])
  );
}

function sumPhotoBytes(photoNames: readonly string[], photoSizes: PhotoSizes): number {
  return sumValues(photoNames, (photoName) => (photoSizes.get(photoName) ?? 0) + PHOTO_OVERHEAD_BYTES);
}

function buildContinuationPayload(payload: SyncPayload, sightings: Sighting[]): SyncPayload {
  return { ...payload, records: combineRecords([{ sightings }]) };
}

/** Groups the sightings that have photos by part. The first group can be empty. */
function groupSightingsByPart(payload: SyncPayload, photoSizes: PhotoSizes): Sighting[][] {
  let group: Sighting[] = [];
  const groups = [group];
  let reservedBytes = RECORD_RESERVE_FACTOR * estimatePayloadBytes(payload);
  for (const sighting of payload.records.sightings.filter(isLiveRecord<Sighting>)) {
    if (!sighting.photos.some((photoName) => photoSizes.has(photoName))) continue;
    const byteCount =
      sumPhotoBytes(sighting.photos, photoSizes) + RECORD_RESERVE_FACTOR * estimateJsonBytes(sighting);
    if (reservedBytes + byteCount > MAX_PART_BYTES) {
      group = [];
      groups.push(group);
      reservedBytes = RECORD_RESERVE_FACTOR * estimatePayloadBytes(buildContinuationPayload(payload, []));
    }
    group.push(sighting);
    reservedBytes += byteCount;
  }
  return groups;
}

/**
 * Splits an export into files of at most MAX_PART_BYTES, with the photos that `photoSizes` lists.
 * The first holds every record; each later one repeats the voyage and the sightings of its own photos.
 */
export function planExportParts(payload: SyncPayload, photoSizes: PhotoSizes): ExportPart[] {
  return groupSightingsByPart(payload, photoSizes).map((sightings, index, groups) => {
    const partPayload = index === 0 ? payload : buildContinuationPayload(payload, sightings);
    const photoNames = getPhotoNames(sightings).filter((photoName) => photoSizes.has(photoName));
    return {
      payload: partPayload,
      photoNames,
      number: index + 1,
      count: groups.length,
      estimatedByteCount: estimatePayloadBytes(partPayload) + sumPhotoBytes(photoNames, photoSizes),
    };
  });
}
