import { buildJourney } from "../../app/domain/Journey/buildJourney";
import { EMPTY_TRACK } from "../../app/domain/Track/buildTrack";
import { shareJourneyBook } from "../../app/services/Book/shareJourneyBook";
import { UNOBSERVED_TASK } from "../../app/services/Files/taskControl";
import { shareOpenExport } from "../../app/services/OpenData/shareOpenExport";
import { shareReportPdf, shareReportZip } from "../../app/services/Report/shareReport";
import { preparePlanImport } from "../../app/stores/Plan/preparePlanImport";
import { TEST_GUIDE_PIN } from "../../dev/fixtures/guidePin";
import { generateReport } from "../helpers/generateReport";
import { startPopulatedDevice } from "../helpers/populatedDevice";
import { issuePlan, startDeviceWithSchedule } from "../helpers/scheduleDevice";
import { getSightings } from "../helpers/sightingRecords";
import { exportFile, importFile, sendFile } from "../helpers/syncFiles";

async function importFileAsGuide(device, bytes) {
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
    prepareInput: async () => exportFile(await startPopulatedDevice(), "team"),
    runAction: importFileAsGuide,
  },
  "importing the deletion of a sighting with a photo": {
    async prepareInput(device) {
      const sender = await startPopulatedDevice();
      await device.stores.guide.unlockWithPin(TEST_GUIDE_PIN);
      await sendFile(sender, device, "team");
      await sender.records.sightings.deleteSighting(getSightings(sender)[0].id, "guide");
      return exportFile(sender, "team");
    },
    runAction: importFileAsGuide,
  },
  "restoring a journey on a traveller's new phone": {
    async prepareInput({ stores, voyage }) {
      await stores.guide.clearPin();
      await stores.voyages.deleteVoyage(voyage.id);
      return exportFile(await startPopulatedDevice(), "journey");
    },
    runAction: (device, bytes) => importFile(device, bytes, { isOwnJourney: true }),
  },
  "importing a scanned plan": {
    prepareInput: async () => issuePlan(await startDeviceWithSchedule()),
    runAction: importPlan,
  },
  "joining a voyage by a scanned plan": {
    async prepareInput({ stores, voyage }) {
      await stores.voyages.deleteVoyage(voyage.id);
      return issuePlan(await startDeviceWithSchedule());
    },
    runAction: importPlan,
  },
  "exporting a team file": { runAction: (device) => exportFile(device, "team") },
  "exporting the journey": { runAction: (device) => exportFile(device, "journey") },
  "exporting the track as GPX": {
    runAction({ services, voyage, records }) {
      const { points } = records.track.getState();
      return shareOpenExport(services, { format: "gpx", voyage, points, sightings: [] }, UNOBSERVED_TASK);
    },
  },
  "sharing the journey book": {
    runAction({ services, voyage, records }) {
      const sightings = records.sightings.getState().records;
      const journey = buildJourney(
        { voyage, sightings, diaryNotes: [], track: EMPTY_TRACK, landings: [] },
        voyage.endDate,
      );
      const book = { voyage, journey, sites: [], units: "nautical", coverAsset: 1, speciesImages: new Map() };
      return shareJourneyBook(services, book, UNOBSERVED_TASK);
    },
  },
  "sharing the report as a zip": {
    prepareInput: generateReport,
    runAction: ({ services }, report) => shareReportZip(services, report, UNOBSERVED_TASK),
  },
  "sharing the report as a PDF": {
    prepareInput: generateReport,
    runAction: ({ services }, report) => shareReportPdf(services, report, "nautical", UNOBSERVED_TASK),
  },
};
