import { fillDisk, restartDevice, startDeviceWithVoyage } from "../../../tests/helpers/testDevice";
import { AUTOSAVE_DELAY_MS, createDiaryDraftStore } from "./createDiaryDraftStore";

const DATE = "2027-01-09";
let device;
let drafts;

async function typeTextAndAutosave(text: string) {
  drafts.changeText(DATE, text);
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = await startDeviceWithVoyage();
  drafts = createDiaryDraftStore(device.records);
});

it("saves a note unchanged after a pause in typing (R2)", async () => {
  const text = '=1 🐧 "quoted"\n<b>';

  await typeTextAndAutosave(text);

  expect((await restartDevice(device)).records.diary.getRecord(DATE).text).toBe(text);
});

it("keeps the text of a failed save", async () => {
  fillDisk(device);

  await typeTextAndAutosave("Whales");

  expect(drafts.getState()[DATE]).toEqual({ text: "Whales", status: "failed" });
});

it("keeps text that is typed during a save", async () => {
  drafts.changeText(DATE, "Wha");
  const save = drafts.saveDrafts();
  drafts.changeText(DATE, "Whales");

  await save;

  expect(drafts.getState()[DATE]).toEqual({ text: "Whales", status: "pending" });
});

it("does not save more than 2,000 characters", async () => {
  await typeTextAndAutosave("x".repeat(2001));

  expect(drafts.getState()[DATE].status).toBe("tooLong");
  expect(device.records.diary.getRecord(DATE)).toBeUndefined();
});

it("saves a shortened note that was restored over the limit", async () => {
  await device.records.diary.addRecord(
    { voyageId: device.voyage.id, date: DATE, text: "x".repeat(3000) },
    DATE,
  );

  await typeTextAndAutosave("x".repeat(2999));

  expect(drafts.getState()[DATE].status).toBe("saved");
});
