import type { ChecklistEntry } from "../../types/checklist";

export type ChecklistItemKey = Pick<ChecklistEntry, "runId" | "itemId">;

/** Every device derives the same id for a check, so that two guides' entries for it merge. */
export function getChecklistEntryId({ runId, itemId }: ChecklistItemKey): string {
  return `${runId}:${itemId}`;
}
