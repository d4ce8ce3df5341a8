import { MAX_SCHEDULE_NOTES_LENGTH, MAX_TITLE_LENGTH } from "../../../app/types/schedule";
import { MAX_NOTE_LENGTH, MAX_SIGHTING_COUNT } from "../../../app/types/sighting";
import { MAX_NAME_LENGTH } from "../../../app/types/voyage";
import type { AppDriver } from "../../automation/appDriver";
import { buildLongText } from "../longText";
import type { Scenario } from "../scenario";

const LONGEST_FIELDS = {
  voyage: { name: buildLongText(MAX_NAME_LENGTH), shipName: buildLongText(MAX_NAME_LENGTH) },
  item: {
    title: buildLongText(MAX_TITLE_LENGTH),
    cancellationReason: buildLongText(MAX_SCHEDULE_NOTES_LENGTH),
  },
  sighting: {
    count: MAX_SIGHTING_COUNT,
    guideName: buildLongText(MAX_NAME_LENGTH),
    note: buildLongText(MAX_NOTE_LENGTH),
  },
};

function applyLongestText(app: AppDriver): Promise<void> {
  return app.page.evaluate(async (fields) => {
    const { voyageId, schedule, sightings } = iceblink.stores.voyages.getState().activeRecords;
    await iceblink.stores.voyages.updateVoyage(voyageId, fields.voyage);
    await schedule.saveRecords((items) => items.map((item) => ({ ...item, ...fields.item })));
    await sightings.saveRecords((records) => records.map((record) => ({ ...record, ...fields.sighting })));
  }, LONGEST_FIELDS);
}

/** Opens Trip Report and presses the controls with `controlNames`. */
async function openReport(app: AppDriver, ...controlNames: string[]): Promise<void> {
  await app.page.evaluate(() => iceblink.actions.addDuplicateSightings());
  await app.openGuideDashboard();
  await app.pressControls("Trip Report", ...controlNames);
}

function buildSectionScenario(name: string, initialData: Scenario["initialData"], text: string): Scenario {
  return {
    name,
    initialData,
    async runSteps(app) {
      await openReport(app, "Generate report");
      await app.scrollToText(text);
    },
  };
}

export const scenarios: Scenario[] = [
  { name: "report-no-voyage", initialData: "none", runSteps: openReport },
  { name: "report-not-generated", initialData: "sampleVoyage", runSteps: openReport },
  {
    name: "report-generated",
    initialData: "sampleVoyage",
    runSteps: (app) => openReport(app, "Generate report"),
  },
  buildSectionScenario("report-route", "sampleVoyage", "Landings"),
  buildSectionScenario("report-checklists", "sampleVoyage", "Skipped checks"),
  buildSectionScenario("report-species", "sampleVoyage", "Schedule as run"),
  buildSectionScenario("report-empty", "emptyVoyage", "Route"),
  {
    name: "report-out-of-date",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await openReport(app, "Generate report", "Review duplicates", "Mark as one encounter", "Back");
      await app.scrollToText("Generate again");
    },
  },
  {
    name: "report-share-out-of-date",
    initialData: "sampleVoyage",
    runSteps: (app) =>
      openReport(app, "Generate report", "Review duplicates", "Mark as one encounter", "Back", "Share PDF"),
  },
  {
    name: "report-failed",
    initialData: "emptyVoyage",
    async runSteps(app) {
      await openReport(app);
      await app.fillDisk();
      await app.pressControls("Generate report");
    },
  },
  {
    name: "report-load-failed",
    initialData: "emptyVoyage",
    async runSteps(app) {
      await app.openGuideDashboard();
      await app.page.evaluate(() => {
        iceblink.services.fileStorage.getSize = () => Promise.reject(new Error("Read failed"));
      });
      await app.pressControls("Trip Report");
    },
  },
  {
    name: "report-longest-text",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await applyLongestText(app);
      await openReport(app, "Generate report");
    },
  },
  {
    name: "duplicates-none",
    initialData: "emptyVoyage",
    runSteps: (app) => openReport(app, "Review duplicates"),
  },
  {
    name: "duplicates-marked",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await openReport(app, "Review duplicates");
      await app.page.getByRole("button", { name: "Mark as one encounter" }).first().click();
    },
  },
  {
    name: "duplicates-longest-text",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await applyLongestText(app);
      await openReport(app, "Review duplicates");
    },
  },
  { name: "open-data-gpx", initialData: "sampleVoyage", runSteps: (app) => openReport(app, "GPX") },
  { name: "open-data-ebird", initialData: "sampleVoyage", runSteps: (app) => openReport(app, "eBird") },
  { name: "open-data-empty", initialData: "emptyVoyage", runSteps: (app) => openReport(app, "Darwin Core") },
  {
    name: "book-ready",
    initialData: "sampleVoyage",
    runSteps: (app) => app.pressControls("Journey", "Export journey"),
  },
  {
    name: "book-empty",
    initialData: "emptyVoyage",
    runSteps: (app) => app.pressControls("Journey", "Export journey"),
  },
  {
    name: "book-failed",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.page.evaluate(() => {
        iceblink.services.pdfRenderer.renderPdf = () => Promise.reject(new Error("Rendering failed"));
      });
      await app.pressControls("Journey", "Export journey", "Share journey book");
      await app.findText("Couldn't make the book").waitFor();
    },
  },
];
