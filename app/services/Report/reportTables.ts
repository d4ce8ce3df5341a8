import { SCHEDULE_STATUS_LABELS, SCHEDULE_TYPE_LABELS } from "../../constants/scheduleLabels";
import { SPECIES_GROUP_LABELS } from "../../constants/speciesLabels";
import { countPeople } from "../../domain/Headcount/personCounts";
import {
  describeChecks,
  describeDuplicates,
  formatActivityTimes,
  formatActivityTitle,
  formatVisitTimes,
} from "../../domain/Report/describeReport";
import { listCancellations, listSkippedChecks } from "../../domain/Report/listReportRows";
import { formatShortDate } from "../../domain/Time/formatTime";
import type { ReportModel, ReportVisit } from "../../types/reportModel";
import type { CalendarDate } from "../../types/time";
import { formatNumber } from "../../utils/formatText";
import type { Html } from "../../utils/html";
import type { TableColumn } from "../Pdf/renderTable";
import { renderTableSection } from "./renderReportSection";

const MISSING_VALUE = "–";

const DATE_COLUMN: TableColumn<{ date: CalendarDate }> = {
  heading: "Date",
  widthPercent: 12,
  getText: ({ date }) => formatShortDate(date),
};

function createNumberColumn<Row>(
  heading: string,
  widthPercent: number,
  getValue: (row: Row) => number | undefined,
): TableColumn<Row> {
  function getText(row: Row): string {
    const value = getValue(row);
    return value === undefined ? MISSING_VALUE : formatNumber(value);
  }
  return { heading, widthPercent, cellClass: "number", getText };
}

export function renderWarnings({ warnings }: ReportModel): Html {
  return renderTableSection({ title: "Needs attention" }, warnings, [
    { heading: "Finding", widthPercent: 23, getText: ({ title }) => title, isHighlighted: () => true },
    DATE_COLUMN,
    { heading: "Site", widthPercent: 22, cellClass: "strong", getText: ({ name }) => name },
    { heading: "Detail", widthPercent: 43, getText: ({ message }) => message },
  ]);
}

export function renderLandings(report: ReportModel): Html {
  const note = "Headcounts add up all rotations. The peak is the most passengers ashore at once.";
  return renderTableSection({ title: "Landings", note }, report.landings, [
    DATE_COLUMN,
    { heading: "Time", widthPercent: 13, getText: (landing) => formatVisitTimes(report, landing) },
    { heading: "Site", widthPercent: 28, cellClass: "strong", getText: ({ name }) => name },
    createNumberColumn("Passengers", 12, ({ headcount }) => headcount?.landed.passengerCount),
    createNumberColumn("Staff", 7, ({ headcount }) => headcount?.landed.staffCount),
    createNumberColumn("Crew", 7, ({ headcount }) => headcount?.landed.crewCount),
    createNumberColumn("Out", 7, ({ headcount }) => headcount && countPeople(headcount.landed)),
    {
      ...createNumberColumn<ReportVisit>(
        "Back",
        7,
        ({ headcount }) => headcount && countPeople(headcount.returned),
      ),
      isHighlighted: ({ headcount }) => headcount?.isBalanced === false,
    },
    createNumberColumn("Peak", 7, ({ headcount }) => headcount?.peakPassengerCount),
  ]);
}

export function renderCancellations(report: ReportModel): Html {
  return renderTableSection({ title: "Cancellations" }, listCancellations(report), [
    DATE_COLUMN,
    { heading: "Time", widthPercent: 13, getText: formatActivityTimes },
    { heading: "Activity", widthPercent: 32, cellClass: "strong", getText: formatActivityTitle },
    { heading: "Reason", widthPercent: 43, getText: ({ reason }) => reason },
  ]);
}

export function renderChecklists(report: ReportModel): Html {
  return renderTableSection({ title: "Checklists", note: describeChecks(report) }, report.checklists, [
    DATE_COLUMN,
    { heading: "Time", widthPercent: 13, getText: ({ time }) => time ?? MISSING_VALUE },
    { heading: "Site", widthPercent: 32, cellClass: "strong", getText: ({ name }) => name },
    {
      heading: "State",
      widthPercent: 13,
      getText: ({ isCompleted }) => (isCompleted ? "Completed" : "Open"),
      isHighlighted: ({ isCompleted }) => !isCompleted,
    },
    createNumberColumn("Ticked", 10, ({ tickedCount }) => tickedCount),
    createNumberColumn("Skipped", 10, ({ skippedCount }) => skippedCount),
    createNumberColumn("Left to do", 10, ({ openRequiredCount }) => openRequiredCount),
  ]);
}

export function renderSkippedChecks(report: ReportModel): Html {
  const checks = listSkippedChecks(report).map((check) => ({ ...check, date: check.checklist.date }));
  return renderTableSection({ title: "Skipped checks" }, checks, [
    DATE_COLUMN,
    { heading: "Site", widthPercent: 19, cellClass: "strong", getText: ({ checklist }) => checklist.name },
    { heading: "Check", widthPercent: 26, getText: ({ text }) => text },
    { heading: "Reason", widthPercent: 31, getText: ({ skipReason }) => skipReason ?? MISSING_VALUE },
    { heading: "Guide", widthPercent: 12, getText: ({ guideName }) => guideName ?? MISSING_VALUE },
  ]);
}

export function renderSpecies(report: ReportModel): Html {
  return renderTableSection({ title: "Species", note: describeDuplicates(report) }, report.species, [
    { heading: "Name", widthPercent: 33, cellClass: "strong", getText: ({ commonName }) => commonName },
    {
      heading: "Scientific name",
      widthPercent: 31,
      cellClass: "italic",
      getText: ({ scientificName }) => scientificName ?? MISSING_VALUE,
    },
    {
      heading: "Group",
      widthPercent: 14,
      getText: ({ group }) => (group ? SPECIES_GROUP_LABELS[group].singular : "Unidentified"),
    },
    createNumberColumn("Sightings", 10, ({ sightingCount }) => sightingCount),
    createNumberColumn("Total count", 12, ({ totalCount }) => totalCount),
  ]);
}

export function renderSchedule({ schedule }: ReportModel): Html {
  return renderTableSection({ title: "Schedule as run" }, schedule, [
    DATE_COLUMN,
    { heading: "Time", widthPercent: 13, getText: formatActivityTimes },
    {
      heading: "Activity",
      widthPercent: 50,
      getText: (activity) => `${formatActivityTitle(activity)}\n${activity.notes ?? ""}`.trim(),
    },
    { heading: "Type", widthPercent: 14, getText: ({ type }) => SCHEDULE_TYPE_LABELS[type] },
    {
      heading: "Status",
      widthPercent: 11,
      getText: ({ status }) => SCHEDULE_STATUS_LABELS[status],
      isHighlighted: ({ status }) => status === "cancelled",
    },
  ]);
}
