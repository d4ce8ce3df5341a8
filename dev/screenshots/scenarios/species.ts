import type { AppDriver } from "../../automation/appDriver";
import type { Scenario } from "../scenario";

async function searchSpecies(app: AppDriver, query: string): Promise<void> {
  await app.pressControls("Species");
  await app.fillField("Search species", query);
}

export const scenarios: Scenario[] = [
  { name: "species-list", initialData: "sampleVoyage", runSteps: (app) => app.pressControls("Species") },
  { name: "species-list-no-match", initialData: "none", runSteps: (app) => searchSpecies(app, "polar bear") },
  {
    name: "species-detail",
    initialData: "sampleVoyage",
    runSteps: (app) => app.pressControls("Species", /^Gentoo Penguin/),
  },
  {
    name: "species-detail-similar",
    initialData: "none",
    async runSteps(app) {
      await app.pressControls("Species", "Gentoo Penguin");
      await app.scrollToText(/^Gentoo has an orange-red bill/);
    },
  },
  {
    name: "species-detail-longest-text",
    initialData: "none",
    async runSteps(app) {
      await searchSpecies(app, "right whale dolphin");
      await app.pressControls("Southern Right Whale Dolphin");
    },
  },
  {
    name: "species-gallery",
    initialData: "none",
    runSteps: (app) => app.pressControls("Species", "Humpback Whale", /Open full screen/),
  },
];
