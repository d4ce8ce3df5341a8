import type { ActionContext } from "../actionContext";
import { deleteChecklistRun } from "../Checklist/checklistActions";
import { getActiveRecords } from "../selectors";

/** Deletes the item's checklist run first, so that an interruption cannot orphan it. Rejects if the run is completed. */
export async function deleteScheduleItem(context: ActionContext, itemId: string): Promise<void> {
  const { schedule, checklistRuns } = getActiveRecords(context.stores);
  if (checklistRuns.getRecord(itemId)) await deleteChecklistRun(context, itemId);
  await schedule.deleteRecord(itemId, { role: "guide" });
}
