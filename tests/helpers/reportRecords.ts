import { randomUUID } from "node:crypto";

import { BUNDLED_SITES } from "../../app/content/bundledSites";
import { generateTripReport } from "../../app/stores/reportActions";
import { buildScheduleItem, buildSighting, TEST_INSTANT } from "./factories";

/** The note of regression case R2. */
export const MARKUP_NOTE = '=1+1 🐧 "close"\n<b>very</b>';

const CHECKLIST_ITEMS = [
  { id: "boots", text: "Boots disinfected", required: true },
  { id: "briefing", text: "Passengers briefed", required: true },
];

/** Stores one sighting per element of `overrides`, with its sync fields unchanged, and returns the ids. */
export async function addSightings({ records }, ...overrides) {
  const sightings = overrides.map((fields) => buildSighting({ voyageId: records.voyageId, ...fields }));
  await records.sightings.putEntries(() => sightings);
  return sightings.map(({ id }) => id);
}

/** Stores one encounter with whales as logged on one phone per element of `counts`. */
export function addWhaleEncounter(device, counts) {
  const encounter = { speciesId: "humpback-whale", lat: -64.8, lon: -63, loggedBy: "guide" };
  return addSightings(
    device,
    ...counts.map((count) => ({ ...encounter, count, sourceDeviceId: randomUUID() })),
  );
}

export function addLanding({ records }, { siteName = "Neko Harbour", ...overrides } = {}) {
  const landingSiteId = BUNDLED_SITES.find(({ name }) => name === siteName).id;
  return records.schedule.addRecord(buildScheduleItem({ landingSiteId, status: "done", ...overrides }));
}

/** `entries` maps an item id to the fields of its entry. By default the run is completed with every item ticked. */
export async function addChecklist(
  { records },
  landing,
  { state = "completed", entries = { boots: { checked: true }, briefing: { checked: true } } } = {},
) {
  const runId = landing.id;
  const run = { voyageId: records.voyageId, scheduleItemId: runId, templateId: randomUUID() };
  await records.checklistRuns.addRecord({ ...run, items: CHECKLIST_ITEMS, state }, runId);
  for (const [itemId, fields] of Object.entries(entries)) {
    await records.checklistEntries.addRecord(
      { runId, itemId, checked: false, ...fields },
      `${runId}:${itemId}`,
    );
  }
}

export function addBoat({ records }, landing, direction, overrides = {}) {
  const counts = { passengerCount: 20, staffCount: 1, crewCount: 0 };
  return records.headcounts.addRecord({
    runId: landing.id,
    direction,
    recordedAt: TEST_INSTANT,
    ...counts,
    ...overrides,
  });
}

export async function addCheckedLanding(device, overrides = {}) {
  const landing = await addLanding(device, overrides);
  await addChecklist(device, landing);
  return landing;
}

export function generateReport({ services, stores }) {
  return generateTripReport(services, stores);
}
