import { buildHeadcountEntry, TEST_RUN_ID as runId } from "../../../tests/helpers/checklistFactories";
import { TEST_INSTANT } from "../../../tests/helpers/factories";
import { fillDisk, restartDevice, startDeviceWithVoyage } from "../../../tests/helpers/testDevice";
import { BUNDLED_SITES } from "../../content/bundledSites";
import { CHECKLIST_TEMPLATES } from "../../content/checklistTemplates";
import {
  changeRunTemplate,
  completeChecklistRun,
  deleteChecklistRun,
  readRunStatus,
  reopenChecklistRun,
  startChecklistRun,
  startUnplannedLanding,
} from "./checklistActions";
import { clearChecklistItem, skipChecklistItem, tickChecklistItem } from "./checklistItemActions";
import { deleteHeadcountEntry, saveHeadcountEntry } from "./headcountActions";

const [ANTARCTIC_TEMPLATE, SOUTH_GEORGIA_TEMPLATE] = CHECKLIST_TEMPLATES;
const SOUTH_GEORGIA_SITE = BUNDLED_SITES.find(({ region }) => region === "South Georgia");
const ITEM_KEY = { runId, itemId: "boots" };
const BOAT_OUT = buildHeadcountEntry({ passengerCount: 10 });

let device;

beforeEach(async () => {
  device = await startDeviceWithVoyage();
  await startChecklistRun(device.stores, { id: runId });
});

function getItemStatus(context = device) {
  return readRunStatus(context, runId).items.find(({ id }) => id === ITEM_KEY.itemId);
}

async function tickItemsAndCompleteRun() {
  await Promise.all(
    ANTARCTIC_TEMPLATE.items.map(({ id }) => tickChecklistItem(device, { runId, itemId: id })),
  );
  await completeChecklistRun(device, runId);
}

describe("starting a run", () => {
  it("copies the items of the Antarctic template by default", () => {
    expect(readRunStatus(device, runId).run.items).toEqual(ANTARCTIC_TEMPLATE.items);
  });

  it("leaves the landing's existing run unchanged", async () => {
    const expectedRuns = device.records.checklistRuns.getState().records;

    await startChecklistRun(device.stores, { id: runId, landingSiteId: SOUTH_GEORGIA_SITE.id });

    expect(device.records.checklistRuns.getState().records).toEqual(expectedRuns);
  });

  it("uses the South Georgia template at a South Georgia site", async () => {
    const id = await startUnplannedLanding(device, SOUTH_GEORGIA_SITE);

    expect(readRunStatus(device, id).run.templateId).toBe(SOUTH_GEORGIA_TEMPLATE.id);
  });

  it("adds an unplanned landing to the schedule at the current ship time", async () => {
    const id = await startUnplannedLanding(device, SOUTH_GEORGIA_SITE);

    expect(device.records.schedule.getRecord(id)).toMatchObject({
      type: "landing",
      date: "2027-01-09",
      time: "12:00",
      landingSiteId: SOUTH_GEORGIA_SITE.id,
    });
  });
});

describe("an open run", () => {
  it("persists a tick with its time and the guide's name", async () => {
    await device.stores.settings.updateSettings({ guideName: "Naturalist" });

    await tickChecklistItem(device, ITEM_KEY);

    expect(getItemStatus(await restartDevice(device))).toMatchObject({
      checkedAt: TEST_INSTANT,
      guideName: "Naturalist",
    });
  });

  it("shows no tick whose write failed", async () => {
    fillDisk(device);

    await expect(tickChecklistItem(device, ITEM_KEY)).rejects.toThrow();

    expect(getItemStatus().state).toBe("open");
  });

  it("rejects a skip reason of spaces", async () => {
    await expect(skipChecklistItem(device, ITEM_KEY, "   ")).rejects.toThrow("Give a reason");
  });

  it("rejects completion with an open required item", async () => {
    await expect(completeChecklistRun(device, runId)).rejects.toThrow("openRequiredCount");
  });

  it("changes its template before the first tick", async () => {
    await changeRunTemplate(device, runId, SOUTH_GEORGIA_TEMPLATE);

    expect(readRunStatus(device, runId).run.items).toEqual(SOUTH_GEORGIA_TEMPLATE.items);
  });

  it("rejects a template change after the first tick", async () => {
    await tickChecklistItem(device, ITEM_KEY);

    await expect(changeRunTemplate(device, runId, SOUTH_GEORGIA_TEMPLATE)).rejects.toThrow("has ticked");
  });

  it("replaces a corrected headcount entry", async () => {
    await saveHeadcountEntry(device, BOAT_OUT);

    await saveHeadcountEntry(device, { ...BOAT_OUT, passengerCount: 12 });

    expect(readRunStatus(device, runId).headcount.landed.passengerCount).toBe(12);
  });

  it("starts empty again after its deletion", async () => {
    await tickChecklistItem(device, ITEM_KEY);
    await saveHeadcountEntry(device, BOAT_OUT);

    await deleteChecklistRun(device, runId);
    await startChecklistRun(device.stores, { id: runId });

    expect(readRunStatus(device, runId)).toMatchObject({ tickedCount: 0, headcount: { entries: [] } });
  });
});

describe("a completed run", () => {
  beforeEach(tickItemsAndCompleteRun);

  it("has the time of its completion", () => {
    expect(readRunStatus(device, runId).run.completedAt).toBe(TEST_INSTANT);
  });

  it.each([
    ["a tick", () => tickChecklistItem(device, ITEM_KEY)],
    ["a skip", () => skipChecklistItem(device, ITEM_KEY, "Forgotten")],
    ["the removal of a tick", () => clearChecklistItem(device, ITEM_KEY)],
    ["a headcount entry", () => saveHeadcountEntry(device, BOAT_OUT)],
    ["the deletion of a headcount entry", () => deleteHeadcountEntry(device, BOAT_OUT)],
    ["its deletion", () => deleteChecklistRun(device, runId)],
  ])("rejects %s", async (_description, runAction) => {
    await expect(runAction()).rejects.toThrow("read-only");
  });

  it("accepts an edit after it is reopened", async () => {
    await reopenChecklistRun(device, runId);

    await clearChecklistItem(device, ITEM_KEY);

    expect(getItemStatus().state).toBe("open");
  });

  it("needs a new completion after a merged headcount entry is balanced", async () => {
    await device.records.headcounts.putEntries(() => [BOAT_OUT]);

    await saveHeadcountEntry(device, buildHeadcountEntry({ direction: "back", passengerCount: 10 }));

    expect(readRunStatus(device, runId)).toMatchObject({ canComplete: true, isCompleted: false });
  });
});
