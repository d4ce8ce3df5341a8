import { addMilliseconds } from "../../app/domain/Time/instant";
import { buildSyncFields, TEST_INSTANT, TEST_VOYAGE_ID } from "./factories";

export const TEST_RUN_ID = "00000000-0000-4000-8000-0000000000c1";

export function buildChecklistRun(overrides = {}) {
  return {
    ...buildSyncFields({ id: TEST_RUN_ID }),
    voyageId: TEST_VOYAGE_ID,
    scheduleItemId: TEST_RUN_ID,
    templateId: "00000000-0000-4000-8000-0000000000c2",
    items: [{ id: "boots", text: "Boots disinfected", required: true }],
    state: "open",
    ...overrides,
  };
}

export function buildChecklistEntry(overrides = {}) {
  const entry = { runId: TEST_RUN_ID, itemId: "boots", checked: true, checkedAt: TEST_INSTANT, ...overrides };
  return { ...buildSyncFields({ id: `${entry.runId}:${entry.itemId}` }), ...entry };
}

export function buildHeadcountEntry(overrides = {}) {
  return {
    ...buildSyncFields(),
    runId: TEST_RUN_ID,
    direction: "out",
    passengerCount: 0,
    staffCount: 0,
    crewCount: 0,
    recordedAt: TEST_INSTANT,
    ...overrides,
  };
}

/** Builds one entry per `[direction, passengerCount, staffCount, crewCount]`, a minute apart. */
export function buildHeadcountEntries(...rows) {
  return rows.map(([direction, passengerCount, staffCount = 0, crewCount = 0], index) => {
    const recordedAt = addMilliseconds(TEST_INSTANT, index * 60_000);
    return buildHeadcountEntry({ direction, passengerCount, staffCount, crewCount, recordedAt });
  });
}
