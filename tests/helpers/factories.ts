import { randomUUID } from "node:crypto";
import { UNOBSERVED_TASK } from "../../app/services/Files/taskControl";

export const TEST_INSTANT = "2027-01-09T15:00:00.000Z";
export const TEST_VOYAGE_ID = "00000000-0000-4000-8000-000000000001";
const TEST_DEVICE_ID = "00000000-0000-4000-8000-00000000000a";

/** The note of regression case R2. */
export const MARKUP_NOTE = '=1+1 🐧 "close"\n<b>very</b>';

export const CANCELLED_TASK = { ...UNOBSERVED_TASK, isCancelled: () => true };

export function buildSyncFields(overrides = {}) {
  return {
    id: randomUUID(),
    createdAt: TEST_INSTANT,
    sourceDeviceId: TEST_DEVICE_ID,
    updatedAt: TEST_INSTANT,
    updatedByDeviceId: TEST_DEVICE_ID,
    ...overrides,
  };
}

export function buildVoyageContent(overrides = {}) {
  return {
    name: "Antarctic Peninsula",
    shipName: "MV Snow Petrel",
    startDate: "2027-01-05",
    endDate: "2027-01-15",
    utcOffsets: [{ effectiveAt: "2027-01-05T12:00:00.000Z", offsetMinutes: -180 }],
    linkedVoyageIds: [],
    ...overrides,
  };
}

export function buildVoyage(overrides = {}) {
  return { ...buildSyncFields({ id: TEST_VOYAGE_ID }), ...buildVoyageContent(overrides) };
}

export function buildPositionFix(overrides = {}) {
  return { lat: -64.78, lon: -63, accuracyM: 10, recordedAt: TEST_INSTANT, ...overrides };
}

export function buildTrackPoint(overrides = {}) {
  return {
    id: randomUUID(),
    voyageId: TEST_VOYAGE_ID,
    sourceDeviceId: TEST_DEVICE_ID,
    ...buildPositionFix(overrides),
  };
}

export function buildSightingContent(overrides = {}) {
  return {
    voyageId: TEST_VOYAGE_ID,
    speciesId: "gentoo-penguin",
    count: 1,
    observedAt: TEST_INSTANT,
    photos: [],
    loggedBy: "traveller",
    origin: "local",
    ...overrides,
  };
}

export function buildSighting(overrides = {}) {
  return { ...buildSyncFields(), ...buildSightingContent(overrides) };
}

export function buildSightingDraft(overrides = {}) {
  return {
    sightingId: randomUUID(),
    speciesId: "gentoo-penguin",
    isUnknown: false,
    unknownDescription: "",
    countText: "1",
    note: "",
    observedAt: TEST_INSTANT,
    position: null,
    photos: [],
    ...overrides,
  };
}

export function buildScheduleItem(overrides = {}) {
  return {
    ...buildSyncFields(),
    voyageId: TEST_VOYAGE_ID,
    date: "2027-01-09",
    time: "15:00",
    title: "Landing at Neko Harbour",
    type: "landing",
    status: "planned",
    sortOrder: 0,
    ...overrides,
  };
}
