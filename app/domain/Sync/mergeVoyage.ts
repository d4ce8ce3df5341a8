import type { SyncPayload } from "../../types/sync";
import type { Voyage, VoyageVersion } from "../../types/voyage";
import { getKnownIds, haveCloseStartDates } from "./matchVoyage";
import { isGuideModeLocked, isJourneyRestore, isSightingsOnly, type MergeContext } from "./mergeContext";
import { compareVersions } from "./mergeEntries";

/** The placeholder for an unreadable voyage file has the epoch as its `updatedAt`. */
function isRecovered({ updatedAt }: VoyageVersion): boolean {
  return Date.parse(updatedAt) === 0;
}

function isEdited({ createdAt, updatedAt }: VoyageVersion): boolean {
  return updatedAt !== createdAt;
}

/**
 * The latest edit wins; without any edit, the voyage that was created first. Creation is not an edit:
 * a guide who sets up a phone on day 3 must not replace the team's dates and ship time.
 */
function isPreferredVersion(candidate: VoyageVersion, current: VoyageVersion): boolean {
  if (isRecovered(candidate) !== isRecovered(current)) return isRecovered(current);
  if (isEdited(candidate) !== isEdited(current)) return isEdited(candidate);
  const order = compareVersions(candidate, current);
  return isEdited(candidate) ? order > 0 : order < 0;
}

function getVersion({ createdAt, updatedAt, updatedByDeviceId }: Voyage): VoyageVersion {
  return { createdAt, updatedAt, updatedByDeviceId };
}

/**
 * A traveller takes each new version of the guides' voyage, however recently they created or edited their own.
 * A voyage that they created keeps its name, and also its dates if it covers a different period.
 */
function adoptGuideVoyage(stored: Voyage, incoming: Voyage, deviceId: string): Voyage {
  if (isRecovered(incoming)) return stored;
  if (stored.adoptedVersion && !isPreferredVersion(incoming, stored.adoptedVersion)) return stored;
  const adoptedVersion = getVersion(incoming);
  if (stored.sourceDeviceId !== deviceId || isRecovered(stored)) return { ...incoming, adoptedVersion };

  const { utcOffsets, startDate, endDate = stored.endDate, shipName = stored.shipName } = incoming;
  const takesDates = haveCloseStartDates(stored, incoming) && (!endDate || endDate >= startDate);
  return { ...stored, ...(takesDates && { startDate, endDate }), shipName, utcOffsets, adoptedVersion };
}

function resolveVoyageConflict(stored: Voyage, payload: SyncPayload, context: MergeContext): Voyage {
  const incoming = payload.voyage;
  if (isGuideModeLocked(context) || isSightingsOnly(payload, context)) return stored;
  if (payload.kind === "guide" && !context.hasPin)
    return adoptGuideVoyage(stored, incoming, context.deviceId);
  return isPreferredVersion(incoming, stored) ? incoming : stored;
}

function buildNewVoyage(payload: SyncPayload, context: MergeContext): Voyage {
  const { kind, voyage } = payload;
  if (isJourneyRestore(payload, context)) return voyage;
  return { ...voyage, adoptedVersion: kind === "guide" ? getVersion(voyage) : undefined };
}

/** Returns the voyage record as it is after the import. */
export function mergeVoyage(payload: SyncPayload, context: MergeContext): Voyage {
  const stored = context.storedVoyage;
  if (!stored) return buildNewVoyage(payload, context);

  const incomingIds = isSightingsOnly(payload, context) ? [payload.voyage.id] : getKnownIds(payload.voyage);
  const linkedIds = new Set([...stored.linkedVoyageIds, ...incomingIds]);
  linkedIds.delete(stored.id);
  return {
    ...resolveVoyageConflict(stored, payload, context),
    id: stored.id,
    linkedVoyageIds: [...linkedIds].sort(),
  };
}
