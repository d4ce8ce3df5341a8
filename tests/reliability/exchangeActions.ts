import { UNOBSERVED_TASK } from "../../app/services/Files/taskControl";
import { shareOpenExport } from "../../app/services/OpenData/shareOpenExport";
import { shareReportPdf, shareReportZip } from "../../app/services/Report/shareReport";
import { preparePlanImport } from "../../app/stores/preparePlanImport";
import { TEST_GUIDE_PIN } from "../../dev/fixtures/guidePin";
import { generateReport } from "../helpers/reportRecords";
import { issuePlan, startDeviceWithSchedule } from "../helpers/scheduleDevice";
import { exportFile, importFile, sendFile } from "../helpers/syncFiles";
import { getSightings, startPopulatedDevice } from "../helpers/syncRecords";

async function importAsGuide(device, bytes) {
  await device.stores.guide.unlockWithPin(TEST_GUIDE_PIN);
  await importFile(device, bytes);
}

async function importPlan({ services, stores }, plan) {
  await stores.guide.unlockWithPin(TEST_GUIDE_PIN);
  const { applyImport, defaultOptions } = await preparePlanImport(services.fileStorage, stores, plan);
  await applyImport(defaultOptions, UNOBSERVED_TASK);
}

export const EXCHANGE_ACTIONS = {
  "importing a team file": {
    prepare: async () => exportFile(await startPopulatedDevice(), "team"),
    run: importAsGuide,
  },
  "importing the deletion of a sighting with a photo": {
    async prepare(device) {
      const sender = await startPopulatedDevice();
      await device.stores.guide.unlockWithPin(TEST_GUIDE_PIN);
      await sendFile(sender, device, "team");
      await sender.records.sightings.deleteSighting(getSightings(sender)[0].id, "guide");
      return exportFile(sender, "team");
    },
    run: importAsGuide,
  },
  "restoring a journey on a traveller's new phone": {
    async prepare({ stores, voyage }) {
      await stores.guide.clearPin();
      await stores.voyages.deleteVoyage(voyage.id);
      return exportFile(await startPopulatedDevice(), "journey");
    },
    run: (device, bytes) => importFile(device, bytes, { isOwnJourney: true }),
  },
  "importing a scanned plan": {
    prepare: async () => issuePlan(await startDeviceWithSchedule()),
    run: importPlan,
  },
  "joining a voyage by a scanned plan": {
    async prepare({ stores, voyage }) {
      await stores.voyages.deleteVoyage(voyage.id);
      return issuePlan(await startDeviceWithSchedule());
    },
    run: importPlan,
  },
  "exporting a team file": { run: (device) => exportFile(device, "team") },
  "exporting the journey": { run: (device) => exportFile(device, "journey") },
  "exporting the track as GPX": {
    run({ services, voyage, records }) {
      const { points } = records.track.getState();
      return shareOpenExport(services, { format: "gpx", voyage, points, sightings: [] }, UNOBSERVED_TASK);
    },
  },
  "sharing the report as a zip": {
    prepare: generateReport,
    run: ({ services }, report) => shareReportZip(services, report, UNOBSERVED_TASK),
  },
  "sharing the report as a PDF": {
    prepare: generateReport,
    run: ({ services }, report) => shareReportPdf(services, report, "nautical", UNOBSERVED_TASK),
  },
};
