import type { DayPlan } from "../../domain/Plan/planFrames";
import { compareVersions, NO_CHANGES } from "../../domain/Sync/mergeEntries";
import type { FileStorage } from "../../types/deviceServices";
import type { ChangeCounts, ImportOptions } from "../../types/sync";
import { indexById } from "../../utils/collections";
import type { Stores } from "../createStores";
import { prepareImport, type PendingImport } from "../Sync/prepareImport";
import type { VoyageRecords } from "../Voyage/createVoyageRecords";

export interface PendingPlanImport extends PendingImport {
  /** This device has a later version of the day, and the plan adds nothing to it. */
  isOutdated: boolean;
}

function countScheduleChanges({ previewImport }: PendingImport, options: ImportOptions): ChangeCounts {
  return previewImport(options).rows.find(({ contentType }) => contentType === "schedule") ?? NO_CHANGES;
}

function hasLaterVersion({ schedule, planIssueTimes }: VoyageRecords, { date, payload }: DayPlan): boolean {
  const storedEntries = indexById(schedule.getEntries());
  const hasLaterEntry = payload.records.schedule.some(
    (entry) => compareVersions(storedEntries.get(entry.id) ?? entry, entry) > 0,
  );
  return hasLaterEntry || (planIssueTimes.getState().value?.[date] ?? "") > payload.exportedAt;
}

async function recordIssueTime({ planIssueTimes }: VoyageRecords, { date, payload }: DayPlan): Promise<void> {
  const issueTimes = planIssueTimes.getState().value;
  if (payload.exportedAt > (issueTimes?.[date] ?? ""))
    await planIssueTimes.saveValue({ ...issueTimes, [date]: payload.exportedAt });
}

/** `prepareImport` for a scanned plan. Applying it also records when the plan was issued. */
export async function preparePlanImport(
  fileStorage: FileStorage,
  stores: Stores,
  plan: DayPlan,
): Promise<PendingPlanImport> {
  const { openRecords } = stores.voyages;
  const pendingImport = await prepareImport(fileStorage, stores, { payload: plan.payload });
  const { defaultOptions } = pendingImport;
  const { added, changed, deleted, withheld } = countScheduleChanges(pendingImport, defaultOptions);
  const hasChanges = added + changed + deleted + withheld > 0;

  return {
    ...pendingImport,
    isOutdated: !hasChanges && hasLaterVersion(await openRecords(defaultOptions.voyageId), plan),

    async applyImport(options, task) {
      const isWithheld = countScheduleChanges(pendingImport, options).withheld > 0;
      await pendingImport.applyImport(options, task);
      if (!isWithheld) await recordIssueTime(await openRecords(options.voyageId), plan);
    },
  };
}
