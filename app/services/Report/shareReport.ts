import { formatWorksheetCsv } from "../../domain/Report/formatWorksheetCsv";
import {
  formatChecklistsCsv,
  formatLandingsCsv,
  formatScheduleCsv,
  formatSightingsCsv,
  formatSpeciesCsv,
} from "../../domain/Report/reportCsv";
import type { DeviceServices } from "../../types/deviceServices";
import type { ReportModel } from "../../types/reportModel";
import type { Units } from "../../types/settings";
import { BYTE_ORDER_MARK } from "../../utils/formatCsv";
import { sharePdf, shareZip } from "../Files/shareExport";
import type { TaskControl } from "../Files/taskControl";
import { renderReportHtml } from "./renderReportHtml";

const CSV_FORMATTERS = {
  "species.csv": formatSpeciesCsv,
  "sightings.csv": formatSightingsCsv,
  "landings.csv": formatLandingsCsv,
  "schedule.csv": formatScheduleCsv,
  "checklists.csv": formatChecklistsCsv,
  "post-visit-worksheet.csv": formatWorksheetCsv,
};

function getNameParts({ voyage }: ReportModel): string[] {
  return [voyage.name, voyage.startDate, "trip report"];
}

export function shareReportZip(
  services: DeviceServices,
  report: ReportModel,
  task: TaskControl,
): Promise<void> {
  const entries = [
    { name: "report.json", readContent: () => JSON.stringify(report) },
    ...Object.entries(CSV_FORMATTERS).map(([name, formatFile]) => ({
      name,
      readContent: () => BYTE_ORDER_MARK + formatFile(report),
    })),
  ];
  return shareZip(services, getNameParts(report), entries, task);
}

export function shareReportPdf(
  services: DeviceServices,
  report: ReportModel,
  units: Units,
  task: TaskControl,
): Promise<void> {
  return sharePdf(services, getNameParts(report), renderReportHtml(report, units), task);
}
