import type { PersonCounts } from "../../types/checklist";
import type { ReportActivity, ReportHeadcount, ReportModel, ReportVisit } from "../../types/reportModel";
import type { Units } from "../../types/settings";
import type { Statistic } from "../../types/statistic";
import { sumValues } from "../../utils/collections";
import { buildCountStatistic, formatCount, formatNumber, joinParts } from "../../utils/formatText";
import { buildDistanceStatistic, formatDistance } from "../Geo/formatGeo";
import { formatShipDate } from "../Time/formatTime";
import { toShipTime } from "../Time/shipTime";

// The wording that the report's screen and its PDF share.

export const EMPTY_SECTION_TEXT = "None recorded";

export function formatGenerationTime({ voyage: { utcOffsets }, generatedAt }: ReportModel): string {
  const date = formatShipDate(utcOffsets, generatedAt, "d MMM yyyy");
  return `Generated ${date}, ${toShipTime(utcOffsets, generatedAt)}`;
}

export function formatActivityTimes({ time, endTime }: Pick<ReportActivity, "time" | "endTime">): string {
  return endTime ? `${time}–${endTime}` : time;
}

export function formatVisitTimes({ voyage }: ReportModel, { arrivedAt, departedAt }: ReportVisit): string {
  return formatActivityTimes({
    time: toShipTime(voyage.utcOffsets, arrivedAt),
    endTime: departedAt && toShipTime(voyage.utcOffsets, departedAt),
  });
}

/** The title, followed by the site unless the title already names it. */
export function formatActivityTitle({ title, name }: ReportActivity): string {
  return title.includes(name) ? title : joinParts(title, name);
}

/** "96 passengers, 6 staff and 2 crew". */
function describePersonCounts({ passengerCount, staffCount, crewCount }: PersonCounts): string {
  const passengers = formatCount(passengerCount, "passenger");
  return crewCount > 0
    ? `${passengers}, ${staffCount} staff and ${crewCount} crew`
    : `${passengers} and ${staffCount} staff`;
}

export function describeHeadcount({ landed, returned, isBalanced }: ReportHeadcount): string {
  if (isBalanced) return `${describePersonCounts(landed)}, all\u00a0back`;
  return `Out: ${describePersonCounts(landed)}\nBack: ${describePersonCounts(returned)}`;
}

export function listKeyFigures(report: ReportModel, units: Units): Statistic[] {
  const { totals, landings, checklists } = report;
  const completedCount = checklists.filter(({ isCompleted }) => isCompleted).length;
  return [
    buildDistanceStatistic(totals.distanceM, units),
    buildCountStatistic(landings.length, "Landing"),
    {
      value: checklists.length > 0 ? `${completedCount} of ${checklists.length}` : "0",
      label: "Checklists done",
    },
    { value: formatNumber(totals.speciesCount), label: "Species" },
    buildCountStatistic(totals.sightingCount, "Sighting"),
    buildCountStatistic(totals.animalCount, "Animal"),
  ];
}

export function describeRoute({ route, totals }: ReportModel, units: Units): string {
  const estimatedDayCount = route.filter(({ isPartlyEstimated }) => isPartlyEstimated).length;
  const sentences = [
    estimatedDayCount > 0 &&
      `Dashed lines cross gaps in the recording, so the distance is partly estimated on ${formatCount(estimatedDayCount, "day")}.`,
    totals.excludedDistanceM > 0 &&
      `${formatDistance(totals.excludedDistanceM, units)} recorded outside the voyage is not included.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

export function describeChecks({ checklists }: ReportModel): string {
  if (checklists.length === 0) return "";
  const tickedCount = sumValues(checklists, (checklist) => checklist.tickedCount);
  const skippedCount = sumValues(checklists, (checklist) => checklist.skippedCount);
  return `${formatCount(tickedCount, "check")} ticked and ${formatNumber(skippedCount)} skipped.`;
}

export function describeDuplicates({ totals: { excludedDuplicateCount } }: ReportModel): string {
  if (excludedDuplicateCount === 0) return "";
  return `The totals exclude ${formatCount(excludedDuplicateCount, "duplicate sighting")}.`;
}
