import type { LandingSite } from "../../types/landingSite";
import type { ReportActivity, ReportHeadcount, ReportVisit } from "../../types/reportModel";
import type { ScheduleItem } from "../../types/schedule";
import type { UtcOffset } from "../../types/time";
import type { HeadcountSummary } from "../Headcount/summarizeHeadcount";
import { getEndInstant, getStartInstant } from "../Schedule/scheduleTiming";

type SitesById = ReadonlyMap<string | undefined, LandingSite>;

function toReportSite({ id, name, lat, lon, maxVisitorsAshore }: LandingSite): ReportActivity["site"] {
  return { id, name, lat, lon, maxVisitorsAshore };
}

export function toReportActivity(item: ScheduleItem, sitesById: SitesById): ReportActivity {
  const { id, date, time, endTime, title, type, status, notes } = item;
  const site = sitesById.get(item.landingSiteId);
  return {
    id,
    date,
    time,
    endTime,
    title,
    type,
    status,
    notes,
    cancellationReason: status === "cancelled" ? item.cancellationReason : undefined,
    name: site?.name ?? title,
    site: site && toReportSite(site),
  };
}

function toReportHeadcount(summary: HeadcountSummary): ReportHeadcount | undefined {
  const { entries, landed, returned, peakPassengerCount, isBalanced } = summary;
  return entries.length > 0 ? { landed, returned, peakPassengerCount, isBalanced } : undefined;
}

export function toReportVisit(
  item: ScheduleItem,
  headcount: HeadcountSummary | undefined,
  sitesById: SitesById,
  utcOffsets: readonly UtcOffset[],
): ReportVisit {
  const scheduledEnd = item.endTime && getEndInstant(item, utcOffsets);
  return {
    ...toReportActivity(item, sitesById),
    arrivedAt: headcount?.firstPassengerOutAt ?? getStartInstant(item, utcOffsets),
    departedAt: headcount?.lastPassengerBackAt ?? scheduledEnd,
    headcount: headcount && toReportHeadcount(headcount),
  };
}
