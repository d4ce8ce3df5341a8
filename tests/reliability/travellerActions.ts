import assert from "node:assert/strict";
import { storePhoto } from "../../app/services/Photos/photoFiles";
import { createDiaryDraftStore } from "../../app/stores/Journey/createDiaryDraftStore";
import {
  commitSightingDraft,
  discardSightingDraft,
  removeDraftPhoto,
} from "../../app/stores/Sightings/sightingDraftActions";
import { buildPositionFix, buildSightingDraft, buildVoyageContent } from "../helpers/factories";
import { getSightings } from "../helpers/sightingRecords";

const NEXT_FIX = buildPositionFix({ lat: -64.9, recordedAt: "2027-01-09T15:30:00.000Z" });

async function storeDraft({ records }, overrides = {}) {
  const draft = buildSightingDraft(overrides);
  await records.sightingDraft.saveValue(draft);
  return draft;
}

async function storeDraftWithPhoto(device, overrides = {}) {
  const photoName = await storePhoto(device.services, device.voyage.id, "picker://photo.heic");
  return storeDraft(device, { ...overrides, photos: [photoName] });
}

/** Returns the id of the voyage that was active before. */
async function createNextVoyage({ stores, voyage }) {
  await stores.voyages.createVoyage(buildVoyageContent({ name: "South Georgia" }));
  return voyage.id;
}

export const TRAVELLER_ACTIONS = {
  "creating a voyage": { runAction: createNextVoyage },
  "editing a voyage": {
    runAction: ({ stores, voyage }) => stores.voyages.updateVoyage(voyage.id, { name: "Ross Sea" }),
  },
  "opening a past voyage": {
    prepareInput: createNextVoyage,
    runAction: ({ stores }, voyageId) => stores.voyages.activateVoyage(voyageId),
  },
  "deleting a past voyage": {
    prepareInput: createNextVoyage,
    runAction: ({ stores }, voyageId) => stores.voyages.deleteVoyage(voyageId),
  },
  "deleting the active voyage": { runAction: ({ stores, voyage }) => stores.voyages.deleteVoyage(voyage.id) },
  "changing the units": { runAction: ({ stores }) => stores.settings.updateSettings({ units: "metric" }) },
  "switching outdoor mode on": {
    runAction: ({ stores }) => stores.settings.applySettings({ outdoorMode: true }),
  },
  "switching Tracking on": { runAction: ({ stores }) => stores.position.setTracking(true) },
  "switching background tracking on": {
    runAction: ({ stores }) => stores.position.setBackgroundTracking(true),
  },
  "storing a fix": {
    prepareInput: ({ stores }) => stores.position.setTracking(true),
    async runAction({ stores }) {
      await stores.receiveBackgroundFixes([NEXT_FIX]);
      assert.equal(stores.position.getState().hasTrackSaveFailed, false);
    },
  },
  "typing in the Sighting Form": {
    prepareInput: storeDraftWithPhoto,
    runAction: (device, draft) => storeDraft(device, { ...draft, note: "Feeding" }),
  },
  "adding a photo to a draft": { prepareInput: storeDraft, runAction: storeDraftWithPhoto },
  "removing a photo from a draft": {
    prepareInput: storeDraftWithPhoto,
    runAction: ({ services, records }, draft) =>
      removeDraftPhoto(services.fileStorage, records, draft, draft.photos[0]),
  },
  "discarding a draft": {
    prepareInput: storeDraftWithPhoto,
    runAction: ({ services, records }, draft) => discardSightingDraft(services.fileStorage, records, draft),
  },
  "saving a sighting with a photo": {
    prepareInput: storeDraftWithPhoto,
    runAction: ({ stores }, draft) => commitSightingDraft(stores, draft),
  },
  "replacing a sighting's photo": {
    prepareInput: (device) => storeDraftWithPhoto(device, { sightingId: getSightings(device)[0].id }),
    runAction: ({ stores }, draft) => commitSightingDraft(stores, draft),
  },
  "deleting a sighting": {
    prepareInput: (device) => getSightings(device)[0].id,
    runAction: ({ records }, sightingId) => records.sightings.deleteSighting(sightingId, "guide"),
  },
  "writing a diary note": {
    async runAction({ records }) {
      const drafts = createDiaryDraftStore(records);
      drafts.changeText("2027-01-09", "Whales at breakfast");
      await drafts.saveDrafts();
      assert.equal(drafts.hasUnsavedText(), false);
    },
  },
};
