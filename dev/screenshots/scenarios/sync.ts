import type { AppDriver } from "../../automation/appDriver";
import { buildLongText } from "../longText";
import type { Scenario } from "../scenario";

const TEAM_FILE_PATH = "tests/fixtures/version1/sync.zip";
const JOURNEY_FILE_PATH = "tests/fixtures/version1/journey.zip";

async function openPreview(app: AppDriver, filePath: string): Promise<void> {
  await app.pressControls("Sync");
  await app.chooseFiles("Import a file", [filePath]);
  await app.findControl(/^(Import|Done)$/).waitFor();
}

async function openGuideSync(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => iceblink.actions.unlockGuideMode());
  await app.pressControls("Sync");
}

/** Gives every sighting a photo that measures `byteCount`. Reading one never finishes. */
function simulatePhotos(app: AppDriver, byteCount: number): Promise<void> {
  return app.page.evaluate(async (photoByteCount) => {
    const { fileStorage } = iceblink.services;
    const { getSize } = fileStorage;
    const { sightings } = iceblink.stores.voyages.getState().activeRecords;
    await sightings.saveRecords((records) =>
      records.map((record) => ({ ...record, photos: [`photos/${record.id}.jpg`] })),
    );
    fileStorage.getSize = async (path) => (path.endsWith(".jpg") ? photoByteCount : getSize(path));
    fileStorage.readBytes = () => new Promise(() => undefined);
  }, byteCount);
}

/** Previews this phone's own team file after rolling some of its records back, so that every count appears. */
async function previewMixedChanges(app: AppDriver): Promise<void> {
  const originalSightings = await app.page.evaluate(async (name) => {
    const { voyages } = iceblink.stores;
    const { voyageId, sightings } = voyages.getState().activeRecords;
    const { records } = sightings.getState();
    await voyages.updateVoyage(voyageId, { name });
    for (const { id } of records.slice(0, 3)) await sightings.updateRecord(id, { count: 9 });
    for (const { id } of records.slice(3, 5)) await sightings.deleteSighting(id, "guide");
    return records;
  }, buildLongText(80));
  await openGuideSync(app);
  const download = app.page.waitForEvent("download");
  await app.pressControls("Export for the team", "Share file");
  const filePath = await (await download).path();
  await app.page.evaluate(
    (records) => iceblink.stores.voyages.getState().activeRecords.sightings.putEntries(() => [...records]),
    originalSightings,
  );
  await app.pressControls("Close", "Back");
  await openPreview(app, filePath);
}

export const scenarios: Scenario[] = [
  { name: "sync-no-voyage", initialData: "none", runSteps: (app) => app.pressControls("Sync") },
  { name: "sync-guide", initialData: "emptyVoyage", runSteps: openGuideSync },
  {
    name: "sync-refused",
    initialData: "emptyVoyage",
    async runSteps(app) {
      await app.pressControls("Sync");
      await app.chooseFiles("Import a file", ["package.json"]);
      await app.findText("This file can't be read").waitFor();
    },
  },
  {
    name: "sync-export-empty",
    initialData: "emptyVoyage",
    runSteps: (app) => app.pressControls("Sync", "Export my sightings"),
  },
  {
    name: "sync-export-team",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await simulatePhotos(app, 400_000);
      await openGuideSync(app);
      await app.pressControls("Export for the team", "Include photos");
    },
  },
  {
    name: "sync-export-failed",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.fillDisk();
      await app.pressControls("Sync", "Export my sightings", "Share file");
      await app.findText("Couldn't share the file").waitFor();
    },
  },
  {
    name: "sync-preview-team",
    initialData: "emptyVoyage",
    runSteps: (app) => openPreview(app, TEAM_FILE_PATH),
  },
  {
    name: "sync-preview-journey",
    initialData: "none",
    runSteps: (app) => openPreview(app, JOURNEY_FILE_PATH),
  },
  { name: "sync-preview-longest-text", initialData: "sampleVoyage", runSteps: previewMixedChanges },
  {
    name: "sync-preview-locked-and-failed",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.page.evaluate(() => iceblink.actions.unlockGuideMode());
      await app.page.evaluate(() => iceblink.stores.guide.lockGuideMode());
      await openPreview(app, TEAM_FILE_PATH);
      await app.fillDisk();
      await app.pressControls("Import");
      await app.findText("The import didn't finish").waitFor();
    },
  },
  {
    name: "journey-export",
    initialData: "sampleVoyage",
    runSteps: (app) => app.pressControls("Journey", "Export journey"),
  },
  {
    name: "journey-export-locked",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.openGuideDashboard();
      await app.pressControls("Lock", "Journey", "Export journey");
      await app.scrollToText("Journey file");
    },
  },
  {
    name: "sync-export-outside-dates",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.pressControls("Settings", "Edit this voyage");
      await app.pickDateTime("Start date", "2027-01-06");
      await app.pressControls("Save voyage");
      await app.findText("Units").waitFor();
      await app.pressControls("Back", "Sync", "Export my sightings");
    },
  },
  {
    name: "journey-export-parts",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await simulatePhotos(app, 8_000_000);
      await app.pressControls("Journey", "Export journey");
      await app.scrollToText(/^Share part 1/);
    },
  },
  {
    name: "journey-export-progress",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await simulatePhotos(app, 400_000);
      await app.pressControls("Journey", "Export journey", "Share journey file");
    },
  },
];
