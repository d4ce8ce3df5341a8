import type { ReportActivity, ReportWarning } from "../../types/reportModel";
import { groupByKey } from "../../utils/collections";
import { formatCount } from "../../utils/formatText";
import { getHeadcountWarnings } from "../Headcount/getHeadcountWarnings";
import { describeHeadcount } from "./describeReport";
import type { LocatedRun } from "./reportChecklists";

type Finding = Pick<ReportWarning, "kind" | "title" | "message">;

function toRunWarning({ date, name, run }: LocatedRun, finding: Finding): ReportWarning {
  return { ...finding, date, name, runId: run.id };
}

function checkHeadcountBalance(run: LocatedRun): ReportWarning[] {
  if (run.headcount.isBalanced) return [];
  const message = describeHeadcount(run.headcount);
  return [toRunWarning(run, { kind: "headcountMismatch", title: "Headcounts differ", message })];
}

function checkCompletion(run: LocatedRun): ReportWarning[] {
  if (run.isCompleted) return [];
  const progress = run.canComplete
    ? "Not marked complete."
    : `${formatCount(run.openRequiredCount, "required check")} left.`;
  const message = run.activity?.status === "cancelled" ? `${progress} The landing was cancelled.` : progress;
  return [toRunWarning(run, { kind: "openChecklist", title: "Checklist still open", message })];
}

function checkRepetition(runs: readonly LocatedRun[]): ReportWarning[] {
  const scheduledRuns = runs.filter(({ activity }) => activity);
  const runsByVisit = groupByKey(scheduledRuns, ({ date, name }) => `${date} ${name.toLowerCase()}`);
  return [...runsByVisit.values()].flatMap((visitRuns) => {
    const [firstRun, secondRun] = visitRuns;
    if (!firstRun || !secondRun) return [];
    return {
      kind: "repeatedChecklist",
      title: `${visitRuns.length} checklists for one site`,
      message: `Scheduled for ${visitRuns.map(({ time }) => time).join(" and ")}. One landing may have been entered twice.`,
      date: firstRun.date,
      name: firstRun.name,
    };
  });
}

/** A surplus is already reported as headcounts that differ. */
function checkLimits(run: LocatedRun): ReportWarning[] {
  return getHeadcountWarnings(run.headcount, run.activity?.site).flatMap(({ kind, title, message }) =>
    kind === "surplus" ? [] : toRunWarning(run, { kind, title, message }),
  );
}

const MISSING_CHECKLIST: Finding = {
  kind: "missingChecklist",
  title: "No checklist",
  message: "The landing is marked done without a checklist.",
};

const UNCONFIRMED_VISIT: Finding = {
  kind: "unconfirmedVisit",
  title: "Still marked as planned",
  message: "It is not counted until it is marked done.",
};

interface WarningSources {
  runs: readonly LocatedRun[];
  landings: readonly ReportActivity[];
  /** Landings and cruises that have started but are neither done nor cancelled. */
  unconfirmedVisits: readonly ReportActivity[];
}

/** Returns what needs attention, the most serious kind first. */
export function findReportWarnings({ runs, landings, unconfirmedVisits }: WarningSources): ReportWarning[] {
  const checkedIds = new Set(runs.map(({ run }) => run.scheduleItemId));
  const uncheckedLandings = landings.filter(({ id }) => !checkedIds.has(id));
  return [
    ...runs.flatMap(checkHeadcountBalance),
    ...runs.flatMap(checkCompletion),
    ...checkRepetition(runs),
    ...runs.flatMap(checkLimits),
    ...uncheckedLandings.map(({ date, name }) => ({ ...MISSING_CHECKLIST, date, name })),
    ...unconfirmedVisits.map(({ date, name }) => ({ ...UNCONFIRMED_VISIT, date, name })),
  ];
}
