import { parseReportModel } from "../../app/stores/Report/reportActions";
import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { createMemoryFileStorage } from "../../dev/fakes/memoryFileStorage";
import { readFixtureDocuments, readFixtureFile } from "../helpers/fixtures";
import { snapshotPhotos, snapshotRecords } from "../helpers/snapshots";
import { importFile } from "../helpers/syncFiles";
import { startDevice } from "../helpers/testDevice";

const EXPECTED = JSON.parse(new TextDecoder().decode(readFixtureFile("expected.json")));

function openDataDirectory() {
  return startDevice(createFakeServices(createMemoryFileStorage(readFixtureDocuments())));
}

async function importFixture(fileName) {
  const device = await startDevice();
  await importFile(device, readFixtureFile(fileName));
  return device;
}

describe.each([
  ["data directory", openDataDirectory, {}],
  [
    "sync file",
    () => importFixture("sync.zip"),
    {
      diary: [],
      sightings: EXPECTED.records.sightings.map((sighting) => ({ ...sighting, origin: "imported" })),
    },
  ],
  [
    "journey file",
    () => importFixture("journey.zip"),
    { checklistRuns: [], checklistEntries: [], headcounts: [] },
  ],
])("the version 1 %s", (_, openFixture, recordOverrides) => {
  it("opens with its voyage", async () => {
    expect((await openFixture()).voyage).toMatchObject(EXPECTED.voyage);
  });

  it("opens with every field of every record", async () => {
    expect(snapshotRecords(await openFixture())).toMatchObject({ ...EXPECTED.records, ...recordOverrides });
  });

  it("opens with its tombstone", async () => {
    const { records } = await openFixture();

    expect(records.sightings.getEntries().filter(({ deleted }) => deleted)).toHaveLength(1);
  });

  it("opens with its photos", async () => {
    const expectedPhotos = EXPECTED.records.sightings
      .flatMap(({ photos }) => photos)
      .map((photoName) => [
        photoName,
        readFixtureFile(`documents/voyages/${EXPECTED.voyage.id}/${photoName}`),
      ]);

    expect(snapshotPhotos(await openFixture())).toEqual(Object.fromEntries(expectedPhotos));
  });
});

it("opens the unsynced files of the version 1 data directory", async () => {
  const { stores, records } = await openDataDirectory();

  await records.report.loadValue();

  expect(stores.settings.getState()).toMatchObject(EXPECTED.settings);
  expect(records.sightingDraft.getState().value).toMatchObject(EXPECTED.sightingDraft);
  expect(records.planIssueTimes.getState().value).toEqual({ "2027-01-09": "2027-01-09T15:00:00.000Z" });
  expect(parseReportModel(records.report.getState().value)).toMatchObject({
    generatedAt: "2027-01-09T15:10:00.000Z",
  });
});
