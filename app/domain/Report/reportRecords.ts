import type { ChecklistEntry, ChecklistRun, HeadcountEntry } from "../../types/checklist";
import type { LandingSite } from "../../types/landingSite";
import type { ScheduleItem } from "../../types/schedule";
import type { Sighting } from "../../types/sighting";
import type { Voyage } from "../../types/voyage";

/** The editable records that a report is built from. */
export interface ReportRecords {
  voyage: Voyage;
  sightings: readonly Sighting[];
  schedule: readonly ScheduleItem[];
  sites: readonly LandingSite[];
  checklistRuns: readonly ChecklistRun[];
  checklistEntries: readonly ChecklistEntry[];
  headcounts: readonly HeadcountEntry[];
}

/**
 * Returns text that changes with any addition, edit or deletion. The latest `updatedAt` would not do,
 * because an import can add records that are older than the report.
 */
export function serializeRecordVersions({ voyage, sites, ...recordLists }: ReportRecords): string {
  const recordVersions = [voyage, ...Object.values(recordLists).flat()].map(
    ({ id, updatedAt, updatedByDeviceId }) => `${id} ${updatedAt} ${updatedByDeviceId}`,
  );
  const scheduledSiteIds = new Set(recordLists.schedule.map(({ landingSiteId }) => landingSiteId));
  const siteVersions = sites.filter(({ id }) => scheduledSiteIds.has(id)).map((site) => JSON.stringify(site));
  return [...recordVersions, ...siteVersions].sort().join("\n");
}
