import { selectChecklistTemplate } from "../../content/checklistTemplates";
import { getRunStatus, type ChecklistRunStatus } from "../../domain/Checklist/getRunStatus";
import { suggestItemTitle } from "../../domain/Schedule/scheduleText";
import { toShipDate, toShipTime } from "../../domain/Time/shipTime";
import type { ChecklistTemplate } from "../../types/checklist";
import type { LandingSite } from "../../types/landingSite";
import type { ScheduleItem } from "../../types/schedule";
import type { ActionContext } from "../actionContext";
import type { Stores } from "../createStores";
import { saveScheduleItem } from "../Schedule/scheduleActions";
import { getActiveRecords, getActiveVoyage, getLandingSites } from "../selectors";

const OPEN_RUN_FIELDS = { state: "open", completedAt: undefined } as const;

export function readRunStatus(context: ActionContext, runId: string): ChecklistRunStatus {
  const { checklistRuns, checklistEntries, headcounts } = getActiveRecords(context.stores);
  const run = checklistRuns.getRecord(runId);
  if (!run) throw new Error(`No checklist run has id ${runId}`);
  return getRunStatus(run, checklistEntries.getState().records, headcounts.getState().records);
}

/**
 * Precedes every edit of a run, and rejects if the run is completed. A run that a merge made incomplete is stored
 * as open, so that the edit cannot complete it implicitly.
 */
export function beginRunEdit(context: ActionContext, runId: string): Promise<void> {
  return getActiveRecords(context.stores).checklistRuns.saveRecords(() => {
    const { run, isCompleted } = readRunStatus(context, runId);
    if (isCompleted) throw new Error(`Checklist run ${runId} is completed and read-only`);
    return run.state === "completed" ? [{ ...run, ...OPEN_RUN_FIELDS }] : [];
  });
}

/** Creates the run of `landing` from its site's template, unless it exists. The run's id is `landing.id`. */
export function startChecklistRun(
  stores: Stores,
  landing: Pick<ScheduleItem, "id" | "landingSiteId">,
): Promise<void> {
  const { voyageId, checklistRuns } = getActiveRecords(stores);
  const sites = getLandingSites(stores);
  const { id: templateId, items } = selectChecklistTemplate(
    sites.find(({ id }) => id === landing.landingSiteId),
  );
  return checklistRuns.saveRecords(() => {
    if (checklistRuns.getRecord(landing.id)) return [];
    return [{ id: landing.id, voyageId, scheduleItemId: landing.id, templateId, items, state: "open" }];
  });
}

/** Adds a landing at `site` to the schedule at the current time, starts its run and returns the run's id. */
export async function startUnplannedLanding(
  { services, stores }: ActionContext,
  site: LandingSite,
): Promise<string> {
  const { utcOffsets } = getActiveVoyage(stores);
  const id = services.cryptoProvider.createUuid();
  const now = services.clock.getInstant();
  await saveScheduleItem(getActiveRecords(stores), id, {
    date: toShipDate(utcOffsets, now),
    time: toShipTime(utcOffsets, now),
    title: suggestItemTitle("landing", site.name),
    type: "landing",
    landingSiteId: site.id,
    status: "planned",
  });
  await startChecklistRun(stores, { id, landingSiteId: site.id });
  return id;
}

/** Replaces the run's items. Rejects once an item is ticked or skipped, because that item could be lost. */
export async function changeRunTemplate(
  context: ActionContext,
  runId: string,
  template: ChecklistTemplate,
): Promise<void> {
  await beginRunEdit(context, runId);
  await getActiveRecords(context.stores).checklistRuns.saveRecords(() => {
    const { run, tickedCount, skippedCount } = readRunStatus(context, runId);
    if (tickedCount + skippedCount > 0) throw new Error(`Checklist run ${runId} has ticked or skipped items`);
    return [{ ...run, templateId: template.id, items: template.items }];
  });
}

export function completeChecklistRun(context: ActionContext, runId: string): Promise<void> {
  return getActiveRecords(context.stores).checklistRuns.saveRecords(() => {
    const { run, canComplete, isCompleted, openRequiredCount } = readRunStatus(context, runId);
    if (!canComplete) throw new Error(`Checklist run ${runId} has openRequiredCount ${openRequiredCount}`);
    return isCompleted
      ? []
      : [{ ...run, state: "completed", completedAt: context.services.clock.getInstant() }];
  });
}

export function reopenChecklistRun(context: ActionContext, runId: string): Promise<void> {
  return getActiveRecords(context.stores).checklistRuns.updateRecord(runId, OPEN_RUN_FIELDS);
}

/** Clears the entries and headcounts first: a new run of the same landing has the same id and would inherit them. */
export async function deleteChecklistRun(context: ActionContext, runId: string): Promise<void> {
  const { checklistRuns, checklistEntries, headcounts } = getActiveRecords(context.stores);
  await beginRunEdit(context, runId);
  await checklistEntries.saveRecords((entries) =>
    entries
      .filter((entry) => entry.runId === runId)
      .map(({ id, itemId }) => ({ id, runId, itemId, checked: false })),
  );
  for (const { id } of readRunStatus(context, runId).headcount.entries)
    await headcounts.deleteRecord(id, { role: "guide" });
  await checklistRuns.deleteRecord(runId, { role: "guide" });
}
