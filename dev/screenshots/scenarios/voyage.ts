import { DAY_MS } from "../../../app/constants/units";
import { buildLongText } from "../longText";
import type { Scenario } from "../scenario";

export const scenarios: Scenario[] = [
  { name: "home-no-voyage", initialData: "none" },
  { name: "home-new-voyage", initialData: "emptyVoyage" },
  { name: "home-filled", initialData: "sampleVoyage" },
  { name: "home-scrolled", initialData: "sampleVoyage", runSteps: (app) => app.scrollToText("On board") },
  { name: "home-location-denied", initialData: "sampleVoyage", runSteps: (app) => app.denyPermissions() },
  {
    name: "home-ship-time-prompt",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.page.evaluate(() => iceblink.services.clock.setUtcOffsetMinutes(-120));
      await app.scrollToText("What time is it on board?");
    },
  },
  {
    name: "home-voyage-not-started",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.advanceClock(-8 * DAY_MS);
      await app.findText("Your voyage hasn't started").waitFor();
    },
  },
  {
    name: "home-voyage-ended",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.advanceClock(8 * DAY_MS);
      await app.findText("Your voyage has ended").waitFor();
    },
  },
  {
    name: "home-background-unavailable",
    initialData: "sampleVoyage",
    runSteps: (app) =>
      app.page.evaluate(() => {
        iceblink.services.positionSource.isBackgroundAvailable = false;
        return iceblink.stores.position.setBackgroundTracking(true);
      }),
  },
  {
    name: "home-recovered",
    initialData: "emptyVoyage",
    runSteps: (app) => app.page.evaluate(() => iceblink.stores.recovery.setState({ hasCorruptFile: true })),
  },
  {
    name: "home-longest-text",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.pressControls("Settings", "Edit this voyage");
      await app.fillField("Voyage name", buildLongText(80));
      await app.fillField("Ship name", buildLongText(80));
      await app.pressControls("Save voyage");
      await app.findText("Units").waitFor();
      await app.pressControls("Back");
    },
  },
  {
    name: "launch-newer-format",
    initialData: "none",
    async runSteps(app) {
      await app.page.evaluate(() =>
        iceblink.services.fileStorage.writeText("documents/settings.json", '{"formatVersion":2}'),
      );
      await app.page.reload();
      await app.findText("Update Iceblink").waitFor();
    },
  },
  {
    name: "launch-error-boundary",
    initialData: "emptyVoyage",
    runSteps: (app) =>
      app.page.evaluate(() =>
        iceblink.stores.voyages.setState(({ activeVoyage }) => ({
          activeVoyage: activeVoyage && { ...activeVoyage, utcOffsets: [] },
        })),
      ),
  },
  { name: "voyage-setup-empty", initialData: "none", runSteps: (app) => app.pressControls("Start a voyage") },
  {
    name: "voyage-setup-invalid",
    initialData: "none",
    async runSteps(app) {
      await app.pressControls("Start a voyage");
      await app.pickDateTime("End date", "2027-01-01");
      await app.pressControls("Save voyage");
    },
  },
  {
    name: "voyage-setup-tracking-offer",
    initialData: "none",
    async runSteps(app) {
      await app.pressControls("Start a voyage");
      await app.fillField("Voyage name", "Weddell Sea");
      await app.pressControls("Save voyage");
    },
  },
  {
    name: "voyage-list",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.page.evaluate(() => iceblink.actions.loadSampleVoyage());
      await app.pressControls("Settings", "Voyages");
      await app.scrollToText("Delete");
    },
  },
  {
    name: "voyage-delete-dialog",
    initialData: "sampleVoyage",
    runSteps: (app) => app.pressControls("Settings", "Voyages", "Delete Antarctic Peninsula"),
  },
  { name: "settings", initialData: "sampleVoyage", runSteps: (app) => app.pressControls("Settings") },
  { name: "about", initialData: "none", runSteps: (app) => app.pressControls("Settings", "About") },
];
