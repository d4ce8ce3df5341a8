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
} from "../../app/stores/Checklist/checklistActions";
import {
  clearChecklistItem,
  skipChecklistItem,
  tickChecklistItem,
} from "../../app/stores/Checklist/checklistItemActions";
import { deleteHeadcountEntry, saveHeadcountEntry } from "../../app/stores/Checklist/headcountActions";
import { markDuplicates, unmarkDuplicates } from "../../app/stores/Report/duplicateActions";
import { deleteScheduleItem } from "../../app/stores/Schedule/deleteScheduleItem";
import {
  copyScheduleItems,
  moveScheduleItem,
  saveScheduleItem,
  setScheduleItemDone,
} from "../../app/stores/Schedule/scheduleActions";
import { createQuickLogStore } from "../../app/stores/Sightings/createQuickLogStore";
import { removeSiteEdit, saveSite } from "../../app/stores/Sites/siteActions";
import { OTHER_GUIDE_PIN, TEST_GUIDE_PIN } from "../../dev/fixtures/guidePin";
import { generateReport } from "../helpers/generateReport";
import { addScheduleItem } from "../helpers/landingRecords";
import { addWhaleEncounter, getSightings } from "../helpers/sightingRecords";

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
    prepareInput: ({ stores }) => stores.guide.clearPin(),
    runAction: ({ stores }) => stores.guide.setPin(TEST_GUIDE_PIN),
  },
  "resetting a forgotten PIN": {
    prepareInput: ({ stores }) => stores.guide.changePin(TEST_GUIDE_PIN, OTHER_GUIDE_PIN),
    runAction: ({ stores }) => stores.guide.resetForgottenPin(),
  },
  "switching biometric unlock on": { runAction: ({ stores }) => stores.guide.setBiometricUnlock(true) },
  "a Quick Log tap": {
    async runAction(device) {
      const quickLog = createQuickLogStore(device);
      // The undo timeout would outlive the test.
      jest.useFakeTimers();
      await quickLog.logSighting("gentoo-penguin", 1).finally(jest.useRealTimers);
      assert.equal(quickLog.getState().unsavedSightings.length, 0);
    },
  },
  "undoing a Quick Log tap": {
    prepareInput: (device) => getSightings(device)[0],
    runAction(device, sighting) {
      const quickLog = createQuickLogStore(device);
      quickLog.setState({ undoableSightings: [sighting] });
      return quickLog.undoLatestSighting();
    },
  },
  "adding a schedule item": {
    runAction: ({ records, services }) =>
      saveScheduleItem(records, services.cryptoProvider.createUuid(), DINNER_FIELDS),
  },
  "editing a schedule item": {
    prepareInput: getLanding,
    runAction: ({ records }, landing) => saveScheduleItem(records, landing.id, { ...landing, time: "16:00" }),
  },
  "moving a schedule item": {
    prepareInput: (device) => addScheduleItem(device, { ...DINNER_FIELDS, sortOrder: 1 }),
    runAction: ({ records }, dinner) => moveScheduleItem(records, dinner.id, 0),
  },
  "marking a schedule item done": {
    prepareInput: getLanding,
    runAction: ({ records }, { id }) => setScheduleItemDone(records, id, true),
  },
  "copying a day": {
    prepareInput: getLanding,
    runAction: ({ records, services }, landing) =>
      copyScheduleItems(records, [landing], "2027-01-10", services.cryptoProvider.createUuid),
  },
  "deleting a landing with its checklist": { prepareInput: getRunId, runAction: deleteScheduleItem },
  "saving a site": { runAction: editSite },
  "restoring a site": {
    prepareInput: editSite,
    runAction: ({ stores }) => removeSiteEdit(stores, BUNDLED_SITE.id),
  },
  "starting a checklist": {
    prepareInput: addScheduleItem,
    runAction: ({ stores }, landing) => startChecklistRun(stores, landing),
  },
  "starting an unplanned landing": { runAction: (device) => startUnplannedLanding(device, BUNDLED_SITE) },
  "changing a checklist's template": {
    prepareInput: clearTick,
    runAction: (device) => changeRunTemplate(device, getRunId(device), CHECKLIST_TEMPLATES[1]),
  },
  "ticking a check": {
    prepareInput: clearTick,
    runAction: (device) => tickChecklistItem(device, getItemKey(device)),
  },
  "skipping a check": {
    prepareInput: clearTick,
    runAction: (device) => skipChecklistItem(device, getItemKey(device), "No water"),
  },
  "removing a tick": { runAction: clearTick },
  "completing a checklist": {
    prepareInput: recordReturningBoat,
    runAction: (device) => completeChecklistRun(device, getRunId(device)),
  },
  "reopening a checklist": {
    async prepareInput(device) {
      await recordReturningBoat(device);
      await completeChecklistRun(device, getRunId(device));
    },
    runAction: (device) => reopenChecklistRun(device, getRunId(device)),
  },
  "deleting a checklist": { prepareInput: getRunId, runAction: deleteChecklistRun },
  "recording a boat": { runAction: recordReturningBoat },
  "deleting a boat": {
    prepareInput: ({ records }) => getFirstRecord(records.headcounts),
    runAction: deleteHeadcountEntry,
  },
  "marking duplicates": {
    prepareInput: (device) => addWhaleEncounter(device, [2, 3]),
    runAction: ({ records }, sightingIds) => markDuplicates(records, sightingIds),
  },
  "unmarking duplicates": {
    async prepareInput(device) {
      const sightingIds = await addWhaleEncounter(device, [2, 3]);
      await markDuplicates(device.records, sightingIds);
      return sightingIds;
    },
    runAction: ({ records }, sightingIds) => unmarkDuplicates(records, sightingIds),
  },
  "regenerating the report": { prepareInput: generateReport, runAction: generateReport },
};
