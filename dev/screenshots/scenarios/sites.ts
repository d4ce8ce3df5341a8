import { MAX_SITE_NAME_LENGTH } from "../../../app/types/landingSite";
import type { AppDriver } from "../../automation/appDriver";
import { buildGuideScenario } from "../buildGuideScenario";
import { buildLongText } from "../longText";
import type { Scenario } from "../scenario";

function buildSitesScenario(name: string, runSteps?: (app: AppDriver) => Promise<unknown>): Scenario {
  return buildGuideScenario(`sites-${name}`, "sampleVoyage", async (app) => {
    await app.pressControls("Landing Sites");
    await runSteps?.(app);
  });
}

async function openSite(app: AppDriver, siteName: string): Promise<void> {
  await app.fillField("Search sites", siteName);
  await app.pressControls(new RegExp(siteName));
}

export const scenarios: Scenario[] = [
  buildSitesScenario("list"),
  buildSitesScenario("no-match", (app) => app.fillField("Search sites", "Svalbard")),
  {
    name: "sites-detail-traveller",
    initialData: "sampleVoyage",
    runSteps: (app) => app.pressControls("Full day", "About Cuverville Island"),
  },
  buildSitesScenario("detail-wildlife", async (app) => {
    await openSite(app, "Petermann Island");
    await app.scrollToText("Hazards");
  }),
  buildSitesScenario("detail-limits", async (app) => {
    await openSite(app, "Port Lockroy");
    await app.pressControls("Rules for the region");
    await app.scrollToText("Ships per day");
  }),
  buildSitesScenario("detail-longest-text", async (app) => {
    await openSite(app, "Neko Harbour");
    await app.pressControls("Edit site");
    await app.fillField("Site name", buildLongText(MAX_SITE_NAME_LENGTH));
    await app.pressControls("Save site");
  }),
  buildSitesScenario("restore", async (app) => {
    await openSite(app, "Neko Harbour");
    await app.pressControls("Edit site", "Weddell Sea", "Save site", "Restore");
  }),
  buildSitesScenario("form-invalid", async (app) => {
    await app.pressControls("Add site");
    await app.fillField("Latitude", "64.8383");
    await app.pressControls("Save site");
  }),
  buildSitesScenario("form-position", async (app) => {
    await app.pressControls("Add site", "Use my position");
    await app.page.getByLabel("Map of this position").waitFor();
  }),
  buildSitesScenario("form-waiting", async (app) => {
    await app.page.evaluate(() => iceblink.actions.setGpsLost(true));
    await app.pressControls("Add site", "Use my position");
  }),
  buildSitesScenario("form-timeout", async (app) => {
    await app.page.evaluate(() => iceblink.actions.setGpsLost(true));
    await app.pressControls("Add site", "Use my position");
    await app.findText("No position yet").waitFor({ timeout: 60_000 });
  }),
  buildSitesScenario("form-denied", async (app) => {
    await app.denyPermissions();
    await app.pressControls("Add site", "Use my position");
    await app.scrollToText("Region");
  }),
  {
    name: "wildlife-code-distances",
    initialData: "none",
    runSteps: (app) => app.pressControls("Wildlife code"),
  },
  {
    name: "wildlife-code-advice",
    initialData: "none",
    async runSteps(app) {
      await app.pressControls("Wildlife code");
      await app.scrollToText("Give animals room");
    },
  },
];
