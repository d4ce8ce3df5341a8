import type { AppDriver } from "../../automation/appDriver";
import { buildGuideScenario } from "../buildGuideScenario";
import { buildLongText } from "../longText";
import type { Scenario } from "../scenario";

async function recordDifferingCounts(app: AppDriver): Promise<void> {
  await app.pressControls("Open checklist", "Boat out", ..."90", "Staff", "6", "Save");
  await app.pressControls("Boat back", ..."84", "Save");
}

export const scenarios: Scenario[] = [
  buildGuideScenario("checklists-no-voyage", "none", (app) => app.pressControls("Checklist")),
  buildGuideScenario("checklists-empty", "emptyVoyage", (app) => app.pressControls("Checklist")),
  buildGuideScenario("checklists-filled", "sampleVoyage", (app) => app.pressControls("Checklist")),
  buildGuideScenario("checklists-not-started", "sampleVoyage", async (app) => {
    await app.pressControls("Checklist", /^Neko Harbour/, "Delete checklist", "Delete");
    await app.findText("Not started").waitFor();
  }),
  buildGuideScenario("checklist-run-open", "sampleVoyage", recordDifferingCounts),
  buildGuideScenario("checklist-run-blocked", "sampleVoyage", async (app) => {
    await recordDifferingCounts(app);
    await app.scrollToText("96 out, 84 back");
  }),
  buildGuideScenario("checklist-run-warnings", "sampleVoyage", (app) =>
    app.pressControls("Open checklist", "Boat out", ..."104", "Staff", "4", "Save", "1 boat recorded"),
  ),
  buildGuideScenario("checklist-run-unplanned", "emptyVoyage", async (app) => {
    await app.pressControls("Checklist", "Unplanned landing");
    await app.fillField("Search sites", "Grytviken");
    await app.pressControls(/^Grytviken/);
    await app.scrollToText("Template");
  }),
  buildGuideScenario("checklist-run-completed", "sampleVoyage", (app) =>
    app.pressControls("Checklist", /^Whalers Bay/),
  ),
  buildGuideScenario("checklist-run-reopen", "sampleVoyage", (app) =>
    app.pressControls("Checklist", /^Whalers Bay/, "Reopen"),
  ),
  buildGuideScenario("checklist-untick-dialog", "sampleVoyage", (app) =>
    app.pressControls("Open checklist", /^Current site guideline/),
  ),
  buildGuideScenario("checklist-delete-dialog", "sampleVoyage", (app) =>
    app.pressControls("Open checklist", "Delete checklist"),
  ),
  buildGuideScenario("checklist-run-opened-by-sync", "sampleVoyage", async (app) => {
    await app.pressControls("Open checklist");
    await app.page.evaluate(async () => {
      const { checklistRuns, schedule } = iceblink.stores.voyages.getState().activeRecords;
      await checklistRuns.saveRecords((runs) => runs.map((run) => ({ ...run, state: "completed" })));
      await schedule.saveRecords((items) => items.map((item) => ({ ...item, status: "cancelled" })));
    });
  }),
  buildGuideScenario("checklist-skip-invalid", "sampleVoyage", (app) =>
    app.pressControls("Open checklist", "Skip: Headcount out and in", "Save reason"),
  ),
  buildGuideScenario("checklist-skip-long", "sampleVoyage", async (app) => {
    await app.pressControls("Open checklist", /^Skip: Bird flu: site/);
    await app.fillField("Reason", buildLongText(500));
    await app.pressControls("Save reason");
    await app.scrollToText(/^Skipped/);
  }),
  buildGuideScenario("checklist-boat-failed", "sampleVoyage", async (app) => {
    await app.fillDisk();
    await app.pressControls("Open checklist", "Boat out", ..."12", "Staff", "1", "Save");
  }),
  buildGuideScenario("checklist-boat-invalid", "sampleVoyage", (app) =>
    app.pressControls("Open checklist", "Boat back", "Save"),
  ),
  buildGuideScenario("checklist-boat-correction", "sampleVoyage", async (app) => {
    await recordDifferingCounts(app);
    await app.pressControls("2 boats recorded", /^Boat back at/);
  }),
];
