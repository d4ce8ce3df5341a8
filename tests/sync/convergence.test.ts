import fc from "fast-check";
import { HOUR_MS, MINUTE_MS } from "../../app/constants/units";
import { startUnlockedDevice } from "../helpers/guideDevice";
import { addChecklistEntry, addChecklistRun, addScheduleItem, addSite } from "../helpers/landingRecords";
import { logSighting } from "../helpers/sightingRecords";
import { snapshotRecords } from "../helpers/snapshots";
import { exportFile, importFile, sendFile } from "../helpers/syncFiles";

const SEED = 20270109;
const DEVICE_PAIRS = [
  [0, 1],
  [0, 2],
  [1, 0],
  [1, 2],
  [2, 0],
  [2, 1],
];

/** Applies `action` to the id of the record that `value` selects, unless `store` is empty. */
async function applyActionToRecord(store, value, action) {
  const { records } = store.getState();
  if (records.length > 0) await action(records[value % records.length].id);
}

const editRecord = (store, value, changes) =>
  applyActionToRecord(store, value, (id) => store.updateRecord(id, changes));
const deleteRecord = (store, value) =>
  applyActionToRecord(store, value, (id) => store.deleteRecord(id, { role: "guide" }));

const ACTIONS = {
  addSighting: (device, value) => logSighting(device, { loggedBy: "guide", count: value }),
  editSighting: ({ records }, value) => editRecord(records.sightings, value, { count: value }),
  deleteSighting: ({ records }, value) => deleteRecord(records.sightings, value),
  addScheduleItem: (device) => addScheduleItem(device),
  editScheduleItem: ({ records }, value) =>
    editRecord(records.schedule, value, { title: `Landing ${value}` }),
  deleteScheduleItem: ({ records }, value) => deleteRecord(records.schedule, value),
  editSite: ({ stores }, value) => editRecord(stores.siteEdits, value, { notes: `Note ${value}` }),
  deleteSite: ({ stores }, value) => deleteRecord(stores.siteEdits, value),
  startRun: (device, value) =>
    applyActionToRecord(device.records.schedule, value, (id) => addChecklistRun(device, id)),
  completeRun: ({ records }, value) => editRecord(records.checklistRuns, value, { state: "completed" }),
  setEntry: (device, value) =>
    applyActionToRecord(device.records.schedule, value, (id) =>
      addChecklistEntry(device, id, { checked: value > 50 }),
    ),
  renameVoyage: ({ stores, voyage }, value) =>
    stores.voyages.updateVoyage(voyage.id, { name: `Voyage ${value}` }),
};

const deviceIndexArbitrary = fc.nat(2);
const clockSkewsArbitrary = fc.array(fc.constantFrom(0, MINUTE_MS, -HOUR_MS, 30 * HOUR_MS), {
  minLength: 3,
  maxLength: 3,
});
const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: deviceIndexArbitrary,
    actionName: fc.constantFrom(...Object.keys(ACTIONS)),
    value: fc.integer({ min: 1, max: 99 }),
    elapsedMs: fc.constantFrom(0, 1, MINUTE_MS),
    receiverIndex: fc.oneof(fc.constant(null), fc.constant(null), deviceIndexArbitrary),
  }),
  { minLength: 10, maxLength: 30 },
);
const exchangeOrderArbitrary = fc.shuffledSubarray(DEVICE_PAIRS, { minLength: DEVICE_PAIRS.length });

/** Three devices with separately created voyages, which share one sighting, schedule item and site. */
async function startTeam(clockSkewsMs) {
  const devices = await Promise.all(
    clockSkewsMs.map((_, index) => startUnlockedDevice({ name: `Phone ${index}` })),
  );
  const [leader, ...colleagues] = devices;
  await Promise.all([logSighting(leader), addScheduleItem(leader), addSite(leader)]);
  for (const colleague of colleagues) await sendFile(leader, colleague, "team");
  devices.forEach(({ services }, index) => services.clock.advanceTime(clockSkewsMs[index]));
  return devices;
}

/** Omits what is specific to a device: voyage ids and the origin of sightings. */
function snapshotSharedState(device) {
  const records = snapshotRecords(device);
  return {
    ...records,
    sightings: records.sightings.map((sighting) => ({ ...sighting, origin: undefined })),
    voyage: { ...device.voyage, id: undefined, linkedVoyageIds: undefined },
  };
}

it("converges three guides' phones with skewed clocks, whatever the order of their team files", async () => {
  const property = fc.asyncProperty(
    clockSkewsArbitrary,
    stepsArbitrary,
    exchangeOrderArbitrary,
    async (clockSkewsMs, steps, exchangeOrder) => {
      const devices = await startTeam(clockSkewsMs);
      for (const { deviceIndex, actionName, value, elapsedMs, receiverIndex } of steps) {
        const device = devices[deviceIndex];
        device.services.clock.advanceTime(elapsedMs);
        await ACTIONS[actionName](device, value);
        if (receiverIndex !== null) await sendFile(device, devices[receiverIndex], "team");
      }

      const files = await Promise.all(devices.map((device) => exportFile(device, "team")));
      for (const [senderIndex, receiverIndex] of exchangeOrder)
        await importFile(devices[receiverIndex], files[senderIndex]);

      const [firstState, ...otherStates] = devices.map(snapshotSharedState);
      expect(otherStates).toEqual([firstState, firstState]);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 40 });
});
