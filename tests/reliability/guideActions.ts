import assert from "node:assert/strict";

import { BUNDLED_SITES } from "../../app/content/bundledSites";
import { CHECKLIST_TEMPLATES } from "../../app/content/checklistTemplates";
import {
  changeRunTemplate,
  completeChecklistRun,
  deleteChecklistRun,
  reopenChecklistRun,
  startChecklistRun,
  startUnplannedLanding,
} from "../../app/stores/checklistActions";
import {
  clearChecklistItem,
  skipChecklistItem,
  tickChecklistItem,
} from "../../app/stores/checklistItemActions";
import { createQuickLogStore } from "../../app/stores/createQuickLogStore";
import { deleteScheduleItem } from "../../app/stores/deleteScheduleItem";
import { markDuplicates, unmarkDuplicates } from "../../app/stores/duplicateActions";
import { deleteHeadcountEntry, saveHeadcountEntry } from "../../app/stores/headcountActions";
import {
  copyScheduleItems,
  moveScheduleItem,
  saveScheduleItem,
  setScheduleItemDone,
} from "../../app/stores/scheduleActions";
import { removeSiteEdit, saveSite } from "../../app/stores/siteActions";
import { OTHER_GUIDE_PIN, TEST_GUIDE_PIN } from "../../dev/fixtures/guidePin";
import { addWhaleEncounter, generateReport } from "../helpers/reportRecords";
import { addScheduleItem, getSightings } from "../helpers/syncRecords";

const [BUNDLED_SITE] = BUNDLED_SITES;
const DINNER_FIELDS = { date: "2027-01-09", time: "19:30", title: "Dinner", type: "meal", status: "planned" };

const getFirstRecord = (store) => store.getState().records[0];
const getLanding = ({ records }) => getFirstRecord(records.schedule);
const getRunId = (device) => getLanding(device).id;
const getItemKey = (device) => ({ runId: getRunId(device), itemId: "boots" });
const clearTick = (device) => clearChecklistItem(device, getItemKey(device));
const editSite = ({ stores }) =>
  saveSite(stores, BUNDLED_SITE.id, { ...BUNDLED_SITE, notes: "Icy", edited: true });

function recordReturningBoat(device) {
  const id = device.services.cryptoProvider.createUuid();
  return saveHeadcountEntry(device, { ...getFirstRecord(device.records.headcounts), id, direction: "back" });
}

export const GUIDE_ACTIONS = {
  "setting the PIN": {
    prepare: ({ stores }) => stores.guide.clearPin(),
    run: ({ stores }) => stores.guide.setPin(TEST_GUIDE_PIN),
  },
  "resetting a forgotten PIN": {
    prepare: ({ stores }) => stores.guide.changePin(TEST_GUIDE_PIN, OTHER_GUIDE_PIN),
    run: ({ stores }) => stores.guide.resetForgottenPin(),
  },
  "switching biometric unlock on": { run: ({ stores }) => stores.guide.setBiometricUnlock(true) },
  "a Quick Log tap": {
    async run(device) {
      const quickLog = createQuickLogStore(device);
      // The undo timeout would outlive the test.
      jest.useFakeTimers();
      await quickLog.logSighting("gentoo-penguin", 1).finally(jest.useRealTimers);
      assert.equal(quickLog.getState().unsavedSightings.length, 0);
    },
  },
  "undoing a Quick Log tap": {
    prepare: (device) => getSightings(device)[0],
    run(device, sighting) {
      const quickLog = createQuickLogStore(device);
      quickLog.setState({ undoableSightings: [sighting] });
      return quickLog.undoLatestSighting();
    },
  },
  "adding a schedule item": {
    run: ({ records, services }) =>
      saveScheduleItem(records, services.cryptoProvider.createUuid(), DINNER_FIELDS),
  },
  "editing a schedule item": {
    prepare: getLanding,
    run: ({ records }, landing) => saveScheduleItem(records, landing.id, { ...landing, time: "16:00" }),
  },
  "moving a schedule item": {
    prepare: (device) => addScheduleItem(device, { ...DINNER_FIELDS, sortOrder: 1 }),
    run: ({ records }, dinner) => moveScheduleItem(records, dinner.id, 0),
  },
  "marking a schedule item done": {
    prepare: getLanding,
    run: ({ records }, { id }) => setScheduleItemDone(records, id, true),
  },
  "copying a day": {
    prepare: getLanding,
    run: ({ records, services }, landing) =>
      copyScheduleItems(records, [landing], "2027-01-10", services.cryptoProvider.createUuid),
  },
  "deleting a landing with its checklist": { prepare: getRunId, run: deleteScheduleItem },
  "saving a site": { run: editSite },
  "restoring a site": { prepare: editSite, run: ({ stores }) => removeSiteEdit(stores, BUNDLED_SITE.id) },
  "starting a checklist": {
    prepare: addScheduleItem,
    run: ({ stores }, landing) => startChecklistRun(stores, landing),
  },
  "starting an unplanned landing": { run: (device) => startUnplannedLanding(device, BUNDLED_SITE) },
  "changing a checklist's template": {
    prepare: clearTick,
    run: (device) => changeRunTemplate(device, getRunId(device), CHECKLIST_TEMPLATES[1]),
  },
  "ticking a check": { prepare: clearTick, run: (device) => tickChecklistItem(device, getItemKey(device)) },
  "skipping a check": {
    prepare: clearTick,
    run: (device) => skipChecklistItem(device, getItemKey(device), "No water"),
  },
  "removing a tick": { run: clearTick },
  "completing a checklist": {
    prepare: recordReturningBoat,
    run: (device) => completeChecklistRun(device, getRunId(device)),
  },
  "reopening a checklist": {
    async prepare(device) {
      await recordReturningBoat(device);
      await completeChecklistRun(device, getRunId(device));
    },
    run: (device) => reopenChecklistRun(device, getRunId(device)),
  },
  "deleting a checklist": { prepare: getRunId, run: deleteChecklistRun },
  "recording a boat": { run: recordReturningBoat },
  "deleting a boat": {
    prepare: ({ records }) => getFirstRecord(records.headcounts),
    run: deleteHeadcountEntry,
  },
  "marking duplicates": {
    prepare: (device) => addWhaleEncounter(device, [2, 3]),
    run: ({ records }, sightingIds) => markDuplicates(records, sightingIds),
  },
  "unmarking duplicates": {
    async prepare(device) {
      const sightingIds = await addWhaleEncounter(device, [2, 3]);
      await markDuplicates(device.records, sightingIds);
      return sightingIds;
    },
    run: ({ records }, sightingIds) => unmarkDuplicates(records, sightingIds),
  },
  "regenerating the report": { prepare: generateReport, run: generateReport },
};
