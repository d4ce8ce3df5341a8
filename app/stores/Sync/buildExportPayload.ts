import { isGuideModeLocked } from "../../domain/Sync/mergeContext";
import { isTeamOnlySighting, selectExportRecords } from "../../domain/Sync/selectExportRecords";
import { SYNC_FORMAT_VERSION, type SyncKind, type SyncPayload } from "../../types/sync";
import type { Instant } from "../../types/time";
import type { Stores } from "../createStores";
import { getActiveRecords, getActiveVoyage } from "../selectors";

/** Returns what a file of `kind` holds of the active voyage. */
export function buildExportPayload(stores: Stores, kind: SyncKind, exportedAt: Instant): SyncPayload {
  const voyage = getActiveVoyage(stores);
  const activeRecords = getActiveRecords(stores);
  const isLocked = isGuideModeLocked(stores.guide.getState());
  const sightings = activeRecords.sightings.getEntries();
  const storedRecords = {
    sightings: isLocked ? sightings.filter((entry) => !isTeamOnlySighting(entry)) : sightings,
    track: [...activeRecords.track.getState().points],
    schedule: activeRecords.schedule.getEntries(),
    siteEdits: stores.siteEdits.getEntries(),
    checklistRuns: activeRecords.checklistRuns.getEntries(),
    checklistEntries: activeRecords.checklistEntries.getEntries(),
    headcounts: activeRecords.headcounts.getEntries(),
    diary: [...activeRecords.diary.getState().records],
  };
  const records = selectExportRecords(kind, storedRecords, voyage, stores.settings.getState().deviceId);
  return { formatVersion: SYNC_FORMAT_VERSION, kind, exportedAt, voyage, records };
}
