import { randomUUID } from "node:crypto";
import {
  addItem,
  editItem,
  getDayItems,
  getDayTitles,
  getItem,
  startDeviceWithSchedule,
} from "../../../tests/helpers/scheduleDevice";
import { restartDevice } from "../../../tests/helpers/testDevice";
import { startChecklistRun } from "../Checklist/checklistActions";
import { deleteScheduleItem } from "./deleteScheduleItem";
import { copyScheduleItems, moveScheduleItem, setScheduleItemDone } from "./scheduleActions";

const NEXT_DATE = "2027-01-10";
let device;

beforeEach(async () => {
  device = await startDeviceWithSchedule();
});

describe("saveScheduleItem", () => {
  it("inserts a new item by its time", async () => {
    await addItem(device, { time: "12:30", title: "Lunch" });

    expect(getDayTitles(device)).toEqual(["Breakfast", "Lunch", "Landing", "Dinner"]);
  });

  it("moves an item whose time changes", async () => {
    await editItem(device, "Landing", { time: "05:30" });

    expect(getDayTitles(device)).toEqual(["Landing", "Breakfast", "Dinner"]);
  });

  it("keeps a manual order when the time is unchanged", async () => {
    await moveScheduleItem(device.records, getItem(device, "Dinner").id, 0);

    await editItem(device, "Dinner", { title: "Barbecue" });

    expect(getDayTitles(device)).toEqual(["Barbecue", "Breakfast", "Landing"]);
  });
});

it("keeps a moved item's index after a restart", async () => {
  await moveScheduleItem(device.records, getItem(device, "Breakfast").id, 1);

  expect(getDayTitles(await restartDevice(device))).toEqual(["Landing", "Breakfast", "Dinner"]);
});

it("marks an item done", async () => {
  await setScheduleItemDone(device.records, getItem(device, "Landing").id, true);

  expect(getDayItems(device).map(({ status }) => status)).toEqual(["planned", "done", "planned"]);
});

describe("copyScheduleItems", () => {
  const copyDay = () => copyScheduleItems(device.records, getDayItems(device), NEXT_DATE, randomUUID);

  it("inserts the copies among the day's items by time", async () => {
    await addItem(device, { date: NEXT_DATE, time: "10:00", title: "Lecture" });

    await copyDay();

    expect(getDayTitles(device, NEXT_DATE)).toEqual(["Breakfast", "Lecture", "Landing", "Dinner"]);
  });

  it("copies a cancelled item as planned", async () => {
    await editItem(device, "Landing", { status: "cancelled", cancellationReason: "Swell" });

    await copyDay();

    expect(getDayItems(device, NEXT_DATE)[1]).toMatchObject({
      status: "planned",
      cancellationReason: undefined,
    });
  });

  it("leaves the source day unchanged", async () => {
    const sourceItems = getDayItems(device);

    await copyDay();

    expect(getDayItems(device)).toEqual(sourceItems);
  });

  it("adds no duplicates when it runs twice", async () => {
    await Promise.all([copyDay(), copyDay()]);

    expect(getDayItems(device, NEXT_DATE)).toHaveLength(3);
  });
});

describe("deleteScheduleItem", () => {
  let landing;

  beforeEach(async () => {
    landing = getItem(device, "Landing");
    await startChecklistRun(device.stores, landing);
  });

  it("deletes the item with its checklist run", async () => {
    await deleteScheduleItem(device, landing.id);

    expect(getDayTitles(device)).toEqual(["Breakfast", "Dinner"]);
    expect(device.records.checklistRuns.getRecord(landing.id)).toBeUndefined();
  });

  it("keeps another item's run", async () => {
    await deleteScheduleItem(device, getItem(device, "Dinner").id);

    expect(device.records.checklistRuns.getRecord(landing.id)).toBeDefined();
  });

  it("keeps an item whose run is completed", async () => {
    await device.records.checklistRuns.updateRecord(landing.id, { items: [], state: "completed" });

    await expect(deleteScheduleItem(device, landing.id)).rejects.toThrow("read-only");

    expect(getItem(device, "Landing")).toEqual(landing);
  });
});
