import type { MapSite } from "../../types/map";
import type { ReportActivity, ReportModel } from "../../types/reportModel";
import { indexById } from "../../utils/collections";

export function listCancellations({ schedule }: ReportModel) {
  return schedule
    .filter(({ status }) => status === "cancelled")
    .map((activity) => ({ ...activity, reason: activity.cancellationReason || "No reason given" }));
}

export function listChecks({ checklists }: ReportModel) {
  return checklists.flatMap((checklist) => checklist.checks.map((check) => ({ ...check, checklist })));
}

export function listSkippedChecks(report: ReportModel) {
  return listChecks(report).filter(({ state }) => state === "skipped");
}

export function listVisitedSites(landings: readonly Pick<ReportActivity, "site">[]): MapSite[] {
  const sites = landings.flatMap(({ site }) => (site ? { ...site, isVisited: true } : []));
  return [...indexById(sites).values()];
}
