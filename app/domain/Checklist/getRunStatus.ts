import {
  HEADCOUNT_ITEM_ID,
  type ChecklistEntry,
  type ChecklistItem,
  type ChecklistRun,
  type HeadcountEntry,
} from "../../types/checklist";
import type { Instant } from "../../types/time";
import { groupByKey } from "../../utils/collections";
import { summarizeHeadcount, type HeadcountSummary } from "../Headcount/summarizeHeadcount";

export interface ChecklistItemStatus extends ChecklistItem {
  state: "ticked" | "skipped" | "open";
  /** True for the headcount item while the counts differ. A tick then does not count. */
  isBlocked: boolean;
  /** Set only if `state` is "ticked". */
  checkedAt?: Instant;
  /** Set only if `state` is "skipped". */
  skipReason?: string;
  guideName?: string;
}

export interface ChecklistRunStatus {
  run: ChecklistRun;
  items: readonly ChecklistItemStatus[];
  headcount: HeadcountSummary;
  tickedCount: number;
  skippedCount: number;
  requiredCount: number;
  openRequiredCount: number;
  canComplete: boolean;
  /** False for a completed run that a merged entry or headcount has made incomplete again. */
  isCompleted: boolean;
}

function getItemStatus(
  item: ChecklistItem,
  entry: ChecklistEntry | undefined,
  headcount: HeadcountSummary,
): ChecklistItemStatus {
  const isBlocked = item.id === HEADCOUNT_ITEM_ID && !headcount.isBalanced;
  if (entry?.checked && !isBlocked)
    return { ...item, isBlocked, state: "ticked", checkedAt: entry.checkedAt, guideName: entry.guideName };
  const skipReason = entry?.skipReason?.trim();
  if (skipReason) return { ...item, isBlocked, state: "skipped", skipReason, guideName: entry?.guideName };
  return { ...item, isBlocked, state: "open" };
}

/** Derives the state of `run`. `entries` and `headcounts` can include those of other runs. */
export function getRunStatus(
  run: ChecklistRun,
  entries: readonly ChecklistEntry[],
  headcounts: readonly HeadcountEntry[],
): ChecklistRunStatus {
  const headcount = summarizeHeadcount(headcounts.filter(({ runId }) => runId === run.id));
  const runEntries = entries.filter(({ runId }) => runId === run.id);
  const entriesByItemId = new Map(runEntries.map((entry) => [entry.itemId, entry]));
  const items = run.items.map((item) => getItemStatus(item, entriesByItemId.get(item.id), headcount));
  const openRequiredCount = items.filter(({ state, required }) => state === "open" && required).length;
  const canComplete = openRequiredCount === 0;

  return {
    run,
    items,
    headcount,
    tickedCount: items.filter(({ state }) => state === "ticked").length,
    skippedCount: items.filter(({ state }) => state === "skipped").length,
    requiredCount: items.filter(({ required }) => required).length,
    openRequiredCount,
    canComplete,
    isCompleted: run.state === "completed" && canComplete,
  };
}

/** `getRunStatus` for each of `runs`, in linear time. */
export function getRunStatuses(
  runs: readonly ChecklistRun[],
  entries: readonly ChecklistEntry[],
  headcounts: readonly HeadcountEntry[],
): ChecklistRunStatus[] {
  const entriesByRunId = groupByKey(entries, ({ runId }) => runId);
  const headcountsByRunId = groupByKey(headcounts, ({ runId }) => runId);
  return runs.map((run) =>
    getRunStatus(run, entriesByRunId.get(run.id) ?? [], headcountsByRunId.get(run.id) ?? []),
  );
}
