import { writeFileSync } from "node:fs";
import path from "node:path";
import { nameSighting } from "../../app/content/nameSighting";
import { UNOBSERVED_TASK } from "../../app/services/Files/taskControl";
import { OPEN_FORMATS, shareOpenExport, type OpenFormat } from "../../app/services/OpenData/shareOpenExport";
import { renderReportHtml } from "../../app/services/Report/renderReportHtml";
import { shareReportZip } from "../../app/services/Report/shareReport";
import { generateTripReport } from "../../app/stores/Report/reportActions";
import { getActiveRecords, getActiveVoyage } from "../../app/stores/selectors";
import type { ReplayDevice } from "./replayDevice";

const OPEN_FORMAT_NAMES: Record<OpenFormat, string> = {
  gpx: "track",
  ebird: "ebird",
  darwinCore: "darwin-core",
};

/** Writes the trip report and the open exports of the active voyage. */
export async function writeReportFiles({ services, stores }: ReplayDevice, outputDirectory: string) {
  const voyage = getActiveVoyage(stores);
  const activeRecords = getActiveRecords(stores);

  function saveSharedFile(baseName: string): void {
    for (const { name, bytes } of services.fileSharer.sharedFiles.splice(0)) {
      writeFileSync(path.join(outputDirectory, baseName + path.extname(name)), bytes);
    }
  }

  const report = await generateTripReport(services, stores);
  const reportHtml = renderReportHtml(report, stores.settings.getState().units);
  writeFileSync(path.join(outputDirectory, "report.html"), reportHtml);
  await shareReportZip(services, report, UNOBSERVED_TASK);
  saveSharedFile("report");

  const { points } = activeRecords.track.getState();
  const sightings = activeRecords.sightings.getState().records.map(nameSighting);
  for (const format of OPEN_FORMATS) {
    await shareOpenExport(services, { format, voyage, points, sightings }, UNOBSERVED_TASK);
    saveSharedFile(OPEN_FORMAT_NAMES[format]);
  }
}
