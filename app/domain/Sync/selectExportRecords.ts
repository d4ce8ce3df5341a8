import type { Entry, Role, SyncFields } from "../../types/record";
import type { Sighting } from "../../types/sighting";
import type { SyncKind, SyncRecords } from "../../types/sync";
import type { Voyage } from "../../types/voyage";
import { isTombstone } from "../Records/syncFields";
import { isOwnSighting } from "../Sightings/selectSightings";
import { createShareableSightingFilter, selectShareablePoints } from "../Voyage/voyageDates";
import { ALLOWED_RECORD_TYPES, pickRecords } from "./syncRecords";

export function getOwnerRole(entry: Entry<Sighting>): Role {
  return isTombstone(entry) ? entry.role : entry.loggedBy;
}

/** Another traveller's sighting, which a guide passes on only to the team. */
export function isTeamOnlySighting(entry: Entry<Sighting>): boolean {
  return !isTombstone(entry) && !isOwnSighting(entry) && entry.loggedBy === "traveller";
}

function omitLocalTombstones<SyncedRecord extends SyncFields>(entries: Entry<SyncedRecord>[]) {
  return entries.filter((entry) => !(isTombstone(entry) && entry.localOnly));
}

/** A restored sighting keeps the id of the user's previous device, so its tombstone is matched by its editor. */
function isOwnEntry(entry: Entry<Sighting>, deviceId: string): boolean {
  if (!isTombstone(entry)) return isOwnSighting(entry);
  return entry.sourceDeviceId === deviceId || entry.updatedByDeviceId === deviceId;
}

function selectSightings(kind: SyncKind, entries: Entry<Sighting>[], deviceId: string): Entry<Sighting>[] {
  if (kind === "traveller") return entries.filter((entry) => isOwnEntry(entry, deviceId));
  if (kind === "guide") return entries.filter((entry) => getOwnerRole(entry) === "guide");
  return entries;
}

function omitOffVoyageSightings(
  kind: SyncKind,
  entries: Entry<Sighting>[],
  voyage: Voyage,
): Entry<Sighting>[] {
  if (kind === "journey") return entries;
  const isShareable = createShareableSightingFilter(voyage);
  return entries.filter((entry) => isTombstone(entry) || isShareable(entry));
}

/** Counts the sightings that a file of `kind` leaves out because they lie outside the voyage's dates. */
export function countOffVoyageSightings(
  kind: SyncKind,
  storedEntries: Entry<Sighting>[],
  voyage: Voyage,
  deviceId: string,
): number {
  const entries = selectSightings(kind, storedEntries, deviceId);
  return entries.length - omitOffVoyageSightings(kind, entries, voyage).length;
}

/** Returns those of `storedRecords` that a file of `kind` holds. */
export function selectExportRecords(
  kind: SyncKind,
  storedRecords: SyncRecords,
  voyage: Voyage,
  deviceId: string,
): SyncRecords {
  const sightings = selectSightings(kind, omitLocalTombstones(storedRecords.sightings), deviceId);
  const sharedRecords = {
    sightings: omitOffVoyageSightings(kind, sightings, voyage),
    track: kind === "journey" ? storedRecords.track : selectShareablePoints(voyage, storedRecords.track),
    schedule: omitLocalTombstones(storedRecords.schedule),
    siteEdits: omitLocalTombstones(storedRecords.siteEdits),
    checklistRuns: omitLocalTombstones(storedRecords.checklistRuns),
    checklistEntries: omitLocalTombstones(storedRecords.checklistEntries),
    headcounts: omitLocalTombstones(storedRecords.headcounts),
    diary: storedRecords.diary,
  };
  return pickRecords(sharedRecords, ALLOWED_RECORD_TYPES[kind]);
}
