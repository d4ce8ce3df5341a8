import { screen } from "@testing-library/react-native";
import { readRunStatus } from "../../app/stores/Checklist/checklistActions";
import { tickChecklistItem } from "../../app/stores/Checklist/checklistItemActions";
import { buildHeadcountEntries, TEST_RUN_ID as runId } from "../helpers/checklistFactories";
import { buildScheduleItem, TEST_INSTANT } from "../helpers/factories";
import { startUnlockedDevice } from "../helpers/guideDevice";
import {
  fillField,
  getControl,
  pickDateTime,
  pressControls,
  renderApp,
  runActionAndFlush,
} from "../helpers/renderApp";

const HEADCOUNT_TEXT = "Headcount out and in";

let device;

beforeEach(async () => {
  device = await startUnlockedDevice();
  await device.records.schedule.putEntries(() => [buildScheduleItem({ id: runId })]);
  await renderApp(device);
  await pressControls("Guide", "Start checklist");
});

function getStatus() {
  return readRunStatus(device, runId);
}

function tickItemsExceptHeadcount() {
  const items = getStatus().items.filter(({ text }) => text !== HEADCOUNT_TEXT);
  return runActionAndFlush(() =>
    Promise.all(items.map(({ id }) => tickChecklistItem(device, { runId, itemId: id }))),
  );
}

async function skipHeadcount(reason) {
  await pressControls(`Skip: ${HEADCOUNT_TEXT}`);
  await fillField("Reason", reason);
  await pressControls("Save reason");
}

function addHeadcountEntries(...rows) {
  return runActionAndFlush(() => device.records.headcounts.putEntries(() => buildHeadcountEntries(...rows)));
}

describe("acceptance check 8: an unticked required item blocks Complete", () => {
  beforeEach(tickItemsExceptHeadcount);

  it("does not complete the run", async () => {
    await pressControls("Complete · 1 check left");

    expect(getStatus().run.state).toBe("open");
  });

  it("completes the run once the item is ticked", async () => {
    await pressControls(HEADCOUNT_TEXT, "Complete");

    expect(screen.getByText("Completed at 12:00")).toBeOnTheScreen();
  });

  it("completes the run once the item has a skip reason", async () => {
    await skipHeadcount("Counted at the gangway");

    await pressControls("Complete");

    expect(getStatus().isCompleted).toBe(true);
  });

  it("rejects a skip reason of spaces", async () => {
    await skipHeadcount("   ");

    expect(screen.getByText("Give a reason for skipping this check")).toBeOnTheScreen();
  });
});

describe("a checklist run", () => {
  async function completeRun() {
    await tickItemsExceptHeadcount();
    await pressControls(HEADCOUNT_TEXT, "Complete");
  }

  it("keeps a tick after a second tap that is not confirmed", async () => {
    await pressControls(HEADCOUNT_TEXT, HEADCOUNT_TEXT, "Keep tick");

    expect(getControl(HEADCOUNT_TEXT)).toBeChecked();
  });

  it("is read-only once completed", async () => {
    await completeRun();

    expect(getControl(HEADCOUNT_TEXT)).toBeDisabled();
  });

  it("is editable after it is reopened", async () => {
    await completeRun();

    await pressControls("Reopen", "Reopen checklist", HEADCOUNT_TEXT, "Remove tick");

    expect(getControl(HEADCOUNT_TEXT)).not.toBeChecked();
  });

  it("offers to mark its landing as done once completed", async () => {
    await completeRun();

    await pressControls("Mark landing as done");

    expect(device.records.schedule.getRecord(runId).status).toBe("done");
  });

  it("opens for an unplanned landing at a chosen site", async () => {
    await pressControls("Back", "Checklist", "Unplanned landing");
    await fillField("Search sites", "Whalers Bay");

    await pressControls(/^Whalers Bay/);

    expect(screen.getByText("Whalers Bay · Today 12:00")).toBeOnTheScreen();
  });
});

describe("the headcount", () => {
  it("records a boat with its passengers, staff, crew and time", async () => {
    await pressControls("Boat out", "1", "2", "Staff", "3", "Crew", "4", "Save");

    expect(getStatus().headcount.entries).toMatchObject([
      { direction: "out", passengerCount: 12, staffCount: 3, crewCount: 4, recordedAt: TEST_INSTANT },
    ]);
  });

  it("warns about a saved number above the limit", async () => {
    await pressControls("Boat out", ..."123", "Save");

    expect(screen.getByText("123 passengers ashore at once. The limit is 100.")).toBeOnTheScreen();
  });

  it("suspends its tick while 90 are out and 89 are back", async () => {
    await pressControls(HEADCOUNT_TEXT);

    await addHeadcountEntries(["out", 90], ["back", 89]);

    expect(getControl(HEADCOUNT_TEXT)).not.toBeChecked();
  });

  it("corrects a boat's direction, time and count", async () => {
    await addHeadcountEntries(["back", 10]);
    await pressControls("1 boat recorded", /^Boat back at 12:00/, "Boat out", "9");
    await pickDateTime("Time", "11:45");

    await pressControls("Save");

    expect(getStatus().headcount.entries).toMatchObject([
      { direction: "out", passengerCount: 9, recordedAt: "2027-01-09T14:45:00.000Z" },
    ]);
  });

  it("deletes a boat", async () => {
    await addHeadcountEntries(["out", 10]);

    await pressControls("1 boat recorded", /^Boat out at 12:00/, "Delete boat", "Delete");

    expect(getStatus().headcount.entries).toEqual([]);
  });

  it("shows the people still ashore on the dashboard", async () => {
    await addHeadcountEntries(["out", 90, 5], ["back", 78, 5]);

    await pressControls("Back");

    expect(screen.getByText("12 still ashore · Landing at Neko Harbour")).toBeOnTheScreen();
  });
});
