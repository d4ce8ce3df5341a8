import { getChecklistEntryId, type ChecklistItemKey } from "../../domain/Checklist/getChecklistEntryId";
import { skipFormSchema } from "../../domain/Checklist/skipForm";
import type { ChecklistEntry } from "../../types/checklist";
import type { ActionContext } from "../actionContext";
import { getActiveRecords, getGuideName } from "../selectors";
import { beginRunEdit } from "./checklistActions";

async function saveEntry(
  context: ActionContext,
  itemKey: ChecklistItemKey,
  fields: Pick<ChecklistEntry, "checked" | "checkedAt" | "skipReason">,
): Promise<void> {
  await beginRunEdit(context, itemKey.runId);
  await getActiveRecords(context.stores).checklistEntries.saveRecords(() => [
    { id: getChecklistEntryId(itemKey), ...itemKey, guideName: getGuideName(context.stores), ...fields },
  ]);
}

export function tickChecklistItem(context: ActionContext, itemKey: ChecklistItemKey): Promise<void> {
  return saveEntry(context, itemKey, { checked: true, checkedAt: context.services.clock.getInstant() });
}

/** Rejects if `skipReason` is blank. */
export async function skipChecklistItem(
  context: ActionContext,
  itemKey: ChecklistItemKey,
  skipReason: string,
): Promise<void> {
  await saveEntry(context, itemKey, { checked: false, ...skipFormSchema.parse({ skipReason }) });
}

/** Removes the item's tick or skip reason. */
export function clearChecklistItem(context: ActionContext, itemKey: ChecklistItemKey): Promise<void> {
  return saveEntry(context, itemKey, { checked: false });
}
