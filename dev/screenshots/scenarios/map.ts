import { HOUR_MS } from "../../../app/constants/units";
import type { AppDriver } from "../../automation/appDriver";
import type { Scenario } from "../scenario";

function buildMapScenario(name: string, ...controlNames: string[]): Scenario {
  return { name, initialData: "sampleVoyage", runSteps: (app) => app.pressControls("Map", ...controlNames) };
}

/** Moves `sightingCount` sightings to the ship and the others out of view, then opens the pin. */
async function openPinList(app: AppDriver, sightingCount: number): Promise<void> {
  await app.page.evaluate((count) => {
    const { sightings, track } = iceblink.stores.voyages.getState().activeRecords;
    const { lat, lon } = track.getState().points.at(-1) ?? {};
    return sightings.saveRecords((records) =>
      records.map((sighting, index) => ({
        ...sighting,
        ...(index < count ? { lat, lon } : { lat: -55, lon: -66 }),
      })),
    );
  }, sightingCount);
  await app.pressControls("Map", `${sightingCount} sightings`);
}

export const scenarios: Scenario[] = [
  { ...buildMapScenario("map-no-voyage"), initialData: "none" },
  buildMapScenario("map-tracking-options", "Show tracking options"),
  { ...buildMapScenario("map-new-voyage"), initialData: "emptyVoyage" },
  buildMapScenario("map-following"),
  buildMapScenario("map-whole-voyage", "Show the whole voyage"),
  {
    name: "map-selected-sighting",
    initialData: "sampleVoyage",
    runSteps: (app) => app.pressControls("My Sightings", /^Leopard Seal ·/, /^\d+°/),
  },
  buildMapScenario("map-selected-site", "Neko Harbour, landing site"),
  buildMapScenario("map-layers", "Map layers and key"),
  { name: "map-pin-list", initialData: "sampleVoyage", runSteps: (app) => openPinList(app, 3) },
  { name: "map-pin-list-long", initialData: "sampleVoyage", runSteps: (app) => openPinList(app, 15) },
  {
    name: "map-location-denied",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.denyPermissions();
      await app.advanceClock(HOUR_MS);
      await app.pressControls("Map");
    },
  },
  {
    name: "map-location-approximate",
    initialData: "emptyVoyage",
    async runSteps(app) {
      await app.page.evaluate(() => iceblink.actions.setLocationStatus("approximate"));
      await app.pressControls("Map");
    },
  },
  {
    name: "map-stale-fix",
    initialData: "sampleVoyage",
    async runSteps(app) {
      await app.page.evaluate((durationMs) => {
        iceblink.actions.setGpsLost(true);
        iceblink.actions.advanceClock(durationMs);
      }, HOUR_MS);
      await app.pressControls("Map");
    },
  },
];
