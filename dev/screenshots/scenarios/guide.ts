import { MINUTE_MS } from "../../../app/constants/units";
import type { AppDriver } from "../../automation/appDriver";
import { OTHER_GUIDE_PIN, TEST_GUIDE_PIN } from "../../fixtures/guidePin";
import { buildGuideScenario } from "../buildGuideScenario";
import { buildLongText } from "../longText";
import type { Scenario } from "../scenario";

async function enterWrongPin(app: AppDriver, attemptCount: number): Promise<void> {
  await app.pressControls("Lock", "Guide");
  await app.page.evaluate(() => iceblink.stores.settings.updateSettings({ biometricEnabled: true }));
  for (let attempt = 0; attempt < attemptCount; attempt++)
    await app.pressControls(...OTHER_GUIDE_PIN, "Continue");
}

async function openCountSheet(app: AppDriver): Promise<void> {
  await app.pressControls("Quick Log");
  await app.findControl("Black-browed Albatross").click({ delay: 1200 });
}

export const scenarios: Scenario[] = [
  {
    name: "guide-pin-setup",
    initialData: "none",
    runSteps: (app) => app.pressControls("Guide", ...TEST_GUIDE_PIN),
  },
  {
    name: "guide-pin-unreadable",
    initialData: "none",
    async runSteps(app) {
      await app.page.evaluate(() => iceblink.stores.settings.updateSettings({ hasGuidePin: true }));
      await app.page.reload();
      await app.pressControls("Guide", ...TEST_GUIDE_PIN, "Continue");
    },
  },
  buildGuideScenario("guide-pin-wrong", "none", (app) => enterWrongPin(app, 1)),
  buildGuideScenario("guide-pin-lockout", "none", (app) => enterWrongPin(app, 5)),
  buildGuideScenario("guide-pin-forgot", "none", (app) => app.pressControls("Lock", "Guide", "Forgot PIN")),
  buildGuideScenario("guide-pin-change", "none", (app) =>
    app.pressControls("Change PIN", ...TEST_GUIDE_PIN, ...OTHER_GUIDE_PIN),
  ),
  buildGuideScenario("guide-dashboard-no-voyage", "none"),
  buildGuideScenario("guide-dashboard-empty", "emptyVoyage"),
  buildGuideScenario("guide-dashboard-filled", "sampleVoyage"),
  buildGuideScenario("guide-dashboard-ashore", "none", async (app) => {
    await app.advanceClock(200 * MINUTE_MS);
    await app.page.evaluate(() => iceblink.actions.loadSampleVoyage());
  }),
  buildGuideScenario("guide-dashboard-unsaved", "sampleVoyage", async (app) => {
    await app.fillDisk();
    await app.pressControls("Quick Log", "Humpback Whale");
    await app.page.evaluate(() => iceblink.stores.guide.lockGuideMode());
    await app.openGuideDashboard();
  }),
  buildGuideScenario("guide-dashboard-settings", "emptyVoyage", (app) => app.scrollToText("Lock")),
  buildGuideScenario("guide-dashboard-name", "emptyVoyage", async (app) => {
    await app.pressControls("Your name");
    await app.fillField("Name", buildLongText(81));
    await app.pressControls("Save");
  }),
  buildGuideScenario("quick-log-no-voyage", "none", (app) => app.pressControls("Quick Log")),
  buildGuideScenario("quick-log-denied", "emptyVoyage", async (app) => {
    await app.pressControls("Quick Log");
    await app.denyPermissions();
    await app.advanceClock(10 * MINUTE_MS);
    await app.findText("Location off").waitFor();
  }),
  buildGuideScenario("quick-log-undo", "sampleVoyage", (app) =>
    app.pressControls("Quick Log", "Black-browed Albatross"),
  ),
  buildGuideScenario("quick-log-failed", "sampleVoyage", async (app) => {
    await app.fillDisk();
    await app.pressControls("Quick Log", "Humpback Whale", "Humpback Whale");
  }),
  buildGuideScenario("quick-log-count", "sampleVoyage", async (app) => {
    await openCountSheet(app);
    await app.pressControls("+100", "+10", "+10");
  }),
  buildGuideScenario("quick-log-count-invalid", "emptyVoyage", async (app) => {
    await openCountSheet(app);
    await app.pressControls(..."12000");
  }),
];
