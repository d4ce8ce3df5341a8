import { readPinRecord } from "../../app/services/Guide/pinStorage";
import { buildTrackPoint } from "../helpers/factories";
import { startUnlockedDevice } from "../helpers/guideDevice";
import { DIARY_TEXT, startPopulatedDevice } from "../helpers/populatedDevice";
import { getSightings, logSighting } from "../helpers/sightingRecords";
import { snapshotPhotos } from "../helpers/snapshots";
import { exportFile, importFile, openFile, readArchiveText, sendFile } from "../helpers/syncFiles";
import { restartDevice, startDevice, startDeviceWithVoyage } from "../helpers/testDevice";

const SYNC_KINDS = ["traveller", "guide", "team"];

async function exportRecords(device, kind) {
  return (await openFile(await startDevice(), await exportFile(device, kind))).source.payload.records;
}

it.each([
  ["traveller", ["sightings"]],
  ["guide", ["sightings", "track", "schedule", "siteEdits"]],
  [
    "team",
    ["sightings", "track", "schedule", "siteEdits", "checklistRuns", "checklistEntries", "headcounts"],
  ],
  ["journey", ["sightings", "track", "schedule", "siteEdits", "diary"]],
])("limits a %s file to its record types", async (kind, expectedTypes) => {
  const records = await exportRecords(await startPopulatedDevice(), kind);

  expect(Object.keys(records).filter((recordType) => records[recordType].length > 0)).toEqual(expectedTypes);
});

it.each(SYNC_KINDS)("writes no diary text to a %s file", async (kind) => {
  const text = await readArchiveText(await exportFile(await startPopulatedDevice(), kind));

  expect(text).toContain("humpback-whale");
  expect(text).not.toContain(DIARY_TEXT);
});

it.each([...SYNC_KINDS, "journey"])("writes no PIN data or settings to a %s file", async (kind) => {
  const device = await startPopulatedDevice();
  const pinRecord = await readPinRecord(device.services.secureStorage);
  const secrets = [
    pinRecord.guidePinHash,
    pinRecord.pinSalt,
    ...Object.keys(pinRecord),
    "hasGuidePin",
    "outdoorMode",
  ];

  const text = await readArchiveText(await exportFile(device, kind));

  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});

it("leaves travellers' sightings and their photos out of a file for travellers", async () => {
  const device = await startPopulatedDevice();
  const { id, photos } = getSightings(device).find(({ loggedBy }) => loggedBy === "traveller");

  const text = await readArchiveText(await exportFile(device, "guide"));

  expect(text).not.toContain(id);
  expect(text).not.toContain(photos[0]);
});

it("leaves imported sightings out of a traveller's file", async () => {
  const device = await startDeviceWithVoyage();
  const ownSighting = await logSighting(device);
  await sendFile(await startPopulatedDevice(), device, "guide");

  expect((await exportRecords(device, "traveller")).sightings).toEqual([ownSighting]);
});

it.each(["guide", "team"])(
  "limits the track of a %s file to the voyage's dates in ship time",
  async (kind) => {
    const device = await startDeviceWithVoyage({ startDate: "2027-01-05", endDate: "2027-01-15" });
    const insideInstants = ["2027-01-05T03:00:00.000Z", "2027-01-16T02:59:59.999Z"];
    const outsideInstants = ["2027-01-05T02:59:59.999Z", "2027-01-16T03:00:00.000Z"];
    await device.records.track.mergePoints(
      [...insideInstants, ...outsideInstants].map((recordedAt) => buildTrackPoint({ recordedAt })),
    );

    const { track } = await exportRecords(device, kind);

    expect(track.map(({ recordedAt }) => recordedAt)).toEqual(insideInstants);
  },
);

it("leaves other travellers' sightings out of a journey file while guide mode is locked", async () => {
  const [traveller, guide] = [await startDeviceWithVoyage(), await startUnlockedDevice()];
  const ownSighting = await logSighting(guide);
  await logSighting(traveller);
  await sendFile(traveller, guide, "traveller");

  guide.stores.guide.lockGuideMode();

  expect((await exportRecords(guide, "journey")).sightings).toEqual([ownSighting]);
});

it.each([
  [[-64.8, 51.5], [-64.8]],
  [
    [51.4, 51.5],
    [51.4, 51.5],
  ],
])("of a track at the latitudes %j, shares %j if the voyage has no end date", async (latitudes, expected) => {
  const device = await startDeviceWithVoyage({ endDate: undefined });
  await device.records.track.mergePoints(latitudes.map((lat) => buildTrackPoint({ lat })));

  const { track } = await exportRecords(device, "guide");

  expect(track.map(({ lat }) => lat).sort()).toEqual(expected);
});

it("exports a deleted sighting without its content", async () => {
  const device = await startDeviceWithVoyage();
  const { id } = await logSighting(device, { note: "Withdrawn note" });
  await device.records.sightings.deleteSighting(id, "traveller");

  const text = await readArchiveText(await exportFile(device, "traveller"));

  expect(text).toContain(id);
  expect(text).not.toContain("Withdrawn note");
});

it("exports photos after the document directory is relocated (R1)", async () => {
  const device = await startPopulatedDevice();
  device.services.disk.rootUri = "memory://relocated/";
  const receiver = await startDevice();

  await importFile(receiver, await exportFile(await restartDevice(device), "journey"));

  expect(snapshotPhotos(receiver)).toEqual(snapshotPhotos(device));
});

it("keeps a note with an emoji, quotes, a newline, markup and a leading = unchanged (R2)", async () => {
  const note = '=1+1 🐧 "Adélie’s"\n<b>chick</b>';
  const [sender, receiver] = [await startDeviceWithVoyage(), await startDevice()];
  await logSighting(sender, { note });

  await sendFile(sender, receiver, "traveller");

  expect(getSightings(await restartDevice(receiver))).toMatchObject([{ note }]);
});

it.each([
  ["traveller", 0],
  ["guide", 0],
  ["team", 0],
  ["journey", 1],
])(
  "gives a %s file %d of the sightings with a position outside the voyage's dates",
  async (kind, expectedCount) => {
    const device = await startDeviceWithVoyage({ startDate: "2027-01-05" });
    const homeFields = { observedAt: "2026-12-20T12:00:00.000Z", lat: 51.5, lon: -0.1, loggedBy: "guide" };
    await logSighting(device, homeFields);

    expect((await exportRecords(device, kind)).sightings).toHaveLength(expectedCount);
  },
);
