import { BUNDLED_SITES } from "../../app/content/bundledSites";
import { buildChecklistRun } from "./checklistFactories";
import { buildScheduleItem, TEST_INSTANT } from "./factories";

const CHECKLIST_ITEMS = [
  { id: "boots", text: "Boots disinfected", required: true },
  { id: "briefing", text: "Passengers briefed", required: true },
];

export function getBundledSite(siteName) {
  return BUNDLED_SITES.find(({ name }) => name === siteName);
}

export function addSite({ stores }) {
  return stores.siteEdits.addRecord({
    name: "Hidden Cove",
    alternateNames: [],
    region: "Antarctic Peninsula",
    lat: -64.9,
    lon: -62.9,
    notes: "",
    breedingSpeciesIds: [],
    hasSiteGuideline: false,
    bundled: false,
    edited: false,
  });
}

export function addScheduleItem({ records, voyage }, overrides = {}) {
  return records.schedule.addRecord(buildScheduleItem({ voyageId: voyage.id, ...overrides }));
}

export function addLanding(device, { siteName = "Neko Harbour", ...overrides } = {}) {
  return addScheduleItem(device, {
    landingSiteId: getBundledSite(siteName).id,
    status: "done",
    ...overrides,
  });
}

export function addChecklistRun({ records }, scheduleItemId, overrides = {}) {
  const run = buildChecklistRun({ voyageId: records.voyageId, scheduleItemId, ...overrides });
  return records.checklistRuns.addRecord(run, scheduleItemId);
}

export function addChecklistEntry({ records }, runId, { itemId = "boots", ...fields }) {
  return records.checklistEntries.addRecord(
    { runId, itemId, checked: false, ...fields },
    `${runId}:${itemId}`,
  );
}

/** `entries` maps an item id to the fields of its entry. By default the run is completed with every item ticked. */
export async function addChecklist(
  device,
  landing,
  { state = "completed", entries = { boots: { checked: true }, briefing: { checked: true } } } = {},
) {
  await addChecklistRun(device, landing.id, { items: CHECKLIST_ITEMS, state });
  for (const [itemId, fields] of Object.entries(entries)) {
    await addChecklistEntry(device, landing.id, { itemId, ...fields });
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
