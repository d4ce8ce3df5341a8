import type { HeadcountEntry, PersonCounts } from "../../types/checklist";
import type { ActionContext } from "../actionContext";
import { getActiveRecords, getGuideName } from "../selectors";
import { beginRunEdit } from "./checklistActions";

type HeadcountEntryFields = PersonCounts & Pick<HeadcountEntry, "id" | "runId" | "direction" | "recordedAt">;

/** Adds or corrects the entry `fields.id`. A number over a visit limit is accepted. */
export async function saveHeadcountEntry(
  context: ActionContext,
  fields: HeadcountEntryFields,
): Promise<void> {
  await beginRunEdit(context, fields.runId);
  await getActiveRecords(context.stores).headcounts.saveRecords(() => [
    { ...fields, guideName: getGuideName(context.stores) },
  ]);
}

export async function deleteHeadcountEntry(
  context: ActionContext,
  { id, runId }: Pick<HeadcountEntry, "id" | "runId">,
): Promise<void> {
  await beginRunEdit(context, runId);
  await getActiveRecords(context.stores).headcounts.deleteRecord(id, { role: "guide" });
}
