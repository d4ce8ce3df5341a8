import { HOUR_MS } from "../../app/constants/units";
import { startLockedDevice, startUnlockedDevice } from "../helpers/guideDevice";
import { addChecklistRun, addScheduleItem } from "../helpers/landingRecords";
import { startPopulatedDevice } from "../helpers/populatedDevice";
import { getSightings, logSighting, logSightingWithPhoto } from "../helpers/sightingRecords";
import { snapshotPhotos, snapshotRecords } from "../helpers/snapshots";
import { exportFile, importFile, previewFile, sendFile } from "../helpers/syncFiles";
import { startDeviceWithVoyage } from "../helpers/testDevice";

/** Two guides' devices that both hold one sighting of `author`. */
async function startSyncedPair() {
  const [author, colleague] = [await startUnlockedDevice(), await startUnlockedDevice()];
  const { id } = await logSightingWithPhoto(author, { loggedBy: "guide" });
  await sendFile(author, colleague, "team");
  return { author, colleague, id };
}

describe("edits", () => {
  it("keeps the edit with the newer updatedAt", async () => {
    const { author, colleague, id } = await startSyncedPair();
    await colleague.records.sightings.updateRecord(id, { count: 2 });
    author.services.clock.advanceTime(HOUR_MS);
    await author.records.sightings.updateRecord(id, { count: 3 });

    await sendFile(colleague, author, "team");

    expect(getSightings(author)).toMatchObject([{ count: 3 }]);
  });

  it("applies a later edit from a device with a slow clock", async () => {
    const { author, colleague, id } = await startSyncedPair();
    colleague.services.clock.advanceTime(-5 * HOUR_MS);
    await colleague.records.sightings.updateRecord(id, { count: 2 });

    await sendFile(colleague, author, "team");

    expect(getSightings(author)).toMatchObject([{ count: 2 }]);
  });

  it("keeps origin local when an edited own sighting is imported", async () => {
    const { author, colleague, id } = await startSyncedPair();
    await colleague.records.sightings.updateRecord(id, { count: 2 });

    await sendFile(colleague, author, "team");

    expect(getSightings(author)).toMatchObject([{ origin: "local" }]);
  });

  it("keeps a checklist that was started after a colleague deleted theirs", async () => {
    const { author, colleague } = await startSyncedPair();
    const { id: runId } = await addScheduleItem(author);
    await addChecklistRun(colleague, runId);
    await colleague.records.checklistRuns.deleteRecord(runId, { role: "guide" });
    author.services.clock.advanceTime(HOUR_MS);
    const run = await addChecklistRun(author, runId);

    await sendFile(colleague, author, "team");

    expect(author.records.checklistRuns.getState().records).toEqual([run]);
  });
});

describe("deletions", () => {
  it("does not restore a deleted sighting from a colleague's file (R12)", async () => {
    const { author, colleague, id } = await startSyncedPair();
    await author.records.sightings.deleteSighting(id, "guide");

    await sendFile(colleague, author, "team");

    expect(getSightings(author)).toEqual([]);
  });

  it.each(["traveller", "guide", "team"])("passes a deletion on in a %s file", async (kind) => {
    const { author, colleague, id } = await startSyncedPair();
    await author.records.sightings.deleteSighting(id, "guide");

    await sendFile(author, colleague, kind);

    expect(getSightings(colleague)).toEqual([]);
  });

  it("removes the photo file of a sighting that an import deletes", async () => {
    const { author, colleague, id } = await startSyncedPair();
    await author.records.sightings.deleteSighting(id, "guide");

    await sendFile(author, colleague, "team");

    expect([...colleague.services.disk.files.keys()].filter((path) => path.includes("/photos/"))).toEqual([]);
  });

  it("does not pass on a traveller's deletion of an imported sighting", async () => {
    const { author, colleague, id } = await startSyncedPair();
    await colleague.records.sightings.deleteSighting(id, "traveller");

    await sendFile(colleague, author, "team");

    expect(getSightings(author)).toHaveLength(1);
  });
});

describe("the preview", () => {
  it("shows nothing new for a file that was already imported (R13)", async () => {
    const bytes = await exportFile(await startPopulatedDevice(), "team");
    const receiver = await startUnlockedDevice();
    await importFile(receiver, bytes);

    expect((await previewFile(receiver, bytes)).hasChanges).toBe(false);
  });

  it("separates new, changed, deleted and unchanged records (R14)", async () => {
    const [sender, receiver] = [await startDeviceWithVoyage(), await startDeviceWithVoyage()];
    const [edited, deleted] = await Promise.all([1, 2, 3, 4, 5].map(() => logSighting(sender)));
    await sendFile(sender, receiver, "traveller");
    await sender.records.sightings.updateRecord(edited.id, { count: 2 });
    await sender.records.sightings.deleteSighting(deleted.id, "traveller");
    await Promise.all([logSighting(sender), logSighting(sender)]);

    const { rows } = await previewFile(receiver, await exportFile(sender, "traveller"));

    expect(rows).toEqual([
      { contentType: "sightings", added: 2, changed: 1, deleted: 1, unchanged: 3, withheld: 0 },
    ]);
  });
});

it("keeps equal sightings that have different ids (R13)", async () => {
  const [sender, receiver] = [await startDeviceWithVoyage(), await startDeviceWithVoyage()];
  await Promise.all([logSighting(sender), logSighting(receiver)]);

  await sendFile(sender, receiver, "traveller");

  expect(getSightings(receiver)).toHaveLength(2);
});

describe("optional photos", () => {
  async function sendFileWithoutPhotos() {
    const [sender, receiver] = [await startDeviceWithVoyage(), await startDeviceWithVoyage()];
    const { photos } = await logSightingWithPhoto(sender);
    await importFile(receiver, await exportFile(sender, "traveller", { includesPhotos: false }));
    return { sender, receiver, photoName: photos[0] };
  }

  it("keeps the name of a photo that was left out", async () => {
    const { receiver, photoName } = await sendFileWithoutPhotos();

    expect(snapshotPhotos(receiver)).toEqual({ [photoName]: null });
  });

  it("copies a missing photo although its sighting is unchanged", async () => {
    const { sender, receiver } = await sendFileWithoutPhotos();

    await sendFile(sender, receiver, "traveller");

    expect(snapshotPhotos(receiver)).toEqual(snapshotPhotos(sender));
  });

  it("exports a sighting whose photo is missing", async () => {
    const { receiver } = await sendFileWithoutPhotos();

    const { rows } = await previewFile(await startDeviceWithVoyage(), await exportFile(receiver, "team"));

    expect(rows).toMatchObject([{ contentType: "sightings", added: 1 }]);
  });
});

describe("while guide mode is locked", () => {
  it("imports travellers' sightings and no guide record", async () => {
    const receiver = await startLockedDevice();

    await sendFile(await startPopulatedDevice(), receiver, "team");

    expect(Object.values(snapshotRecords(receiver)).flat()).toMatchObject([{ loggedBy: "traveller" }]);
  });

  it("does not delete a guide's sighting", async () => {
    const { author, colleague, id } = await startSyncedPair();
    await author.records.sightings.deleteSighting(id, "guide");
    colleague.stores.guide.lockGuideMode();

    await sendFile(author, colleague, "team");

    expect(getSightings(colleague)).toHaveLength(1);
  });

  it("reports that a change of the voyage needs guide mode", async () => {
    const sender = await startUnlockedDevice();
    await sender.stores.voyages.updateVoyage(sender.voyage.id, { name: "Weddell Sea" });

    const preview = await previewFile(await startLockedDevice(), await exportFile(sender, "team"));

    expect(preview).toMatchObject({ needsGuideMode: true, voyageChanges: [] });
  });
});
