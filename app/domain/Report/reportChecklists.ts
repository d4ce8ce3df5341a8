import type { ReportActivity, ReportChecklist } from "../../types/reportModel";
import { compareStrings, indexById } from "../../utils/collections";
import { getRunStatuses, type ChecklistRunStatus } from "../Checklist/getRunStatus";
import { toShipDate } from "../Time/shipTime";
import type { ReportRecords } from "./reportRecords";

/** A checklist run with the site and time of its schedule item. */
export interface LocatedRun extends ChecklistRunStatus, Pick<ReportChecklist, "date" | "time" | "name"> {
  /** Absent if the schedule item was deleted. */
  activity?: ReportActivity;
}

/** Earliest first. */
export function locateRuns(records: ReportRecords, activities: readonly ReportActivity[]): LocatedRun[] {
  const activitiesById = indexById(activities);
  const getSortKey = ({ date, time = "", run }: LocatedRun) => `${date} ${time} ${run.id}`;

  return getRunStatuses(records.checklistRuns, records.checklistEntries, records.headcounts)
    .map((status): LocatedRun => {
      const { run } = status;
      const activity = activitiesById.get(run.scheduleItemId);
      return {
        ...status,
        activity,
        date: activity?.date ?? toShipDate(records.voyage.utcOffsets, run.createdAt),
        time: activity?.time,
        name: activity?.name ?? "Deleted landing",
      };
    })
    .sort((first, second) => compareStrings(getSortKey(first), getSortKey(second)));
}

export function toReportChecklist(locatedRun: LocatedRun): ReportChecklist {
  const { run, date, time, name, isCompleted, tickedCount, skippedCount, openRequiredCount, items } =
    locatedRun;
  return {
    id: run.id,
    date,
    time,
    name,
    isCompleted,
    tickedCount,
    skippedCount,
    openRequiredCount,
    checks: items.map(({ id, text, required, state, checkedAt, skipReason, guideName }) => ({
      id,
      text,
      required,
      state,
      checkedAt,
      skipReason,
      guideName,
    })),
  };
}
