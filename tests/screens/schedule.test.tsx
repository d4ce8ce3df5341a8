import { fireEvent, screen } from "@testing-library/react-native";
import { MINUTE_MS } from "../../app/constants/units";
import { BUNDLED_SITES } from "../../app/content/bundledSites";
import {
  advanceTime,
  emitFix,
  fillField,
  getControl,
  getField,
  openGuideDashboard,
  pressControls,
  renderApp,
  runActionAndFlush,
} from "../helpers/renderApp";
import { editItem, getDayTitles, getItem, startDeviceWithSchedule } from "../helpers/scheduleDevice";
import { fillDisk } from "../helpers/testDevice";

const LANDING_ROW = "Edit 15:00 Landing";

async function openGuideScreen(name) {
  const device = await renderApp(await startDeviceWithSchedule());
  await openGuideDashboard(device);
  await pressControls(name);
  return device;
}

async function chooseSite(name) {
  await fillField("Search sites", name);
  await pressControls(name);
}

describe("Schedule", () => {
  let device;

  beforeEach(async () => {
    device = await openGuideScreen("Schedule");
  });

  it("marks an item done with one tap", async () => {
    await pressControls("Done: Landing");

    expect(getItem(device, "Landing").status).toBe("done");
  });

  it("shows the reason for a cancellation", async () => {
    await pressControls(LANDING_ROW, "Cancelled");
    await fillField("Reason", "Swell");
    await pressControls("Save item");

    expect(screen.getByText("Cancelled: Swell")).toBeOnTheScreen();
  });

  it("moves an item with a screen reader's action", async () => {
    await runActionAndFlush(() =>
      fireEvent(getControl(LANDING_ROW), "accessibilityAction", { nativeEvent: { actionName: "up" } }),
    );

    expect(getDayTitles(device)).toEqual(["Landing", "Breakfast", "Dinner"]);
  });

  it("moves an item with a button", async () => {
    await pressControls("Reorder", "Move Landing down");

    expect(getDayTitles(device)).toEqual(["Breakfast", "Dinner", "Landing"]);
  });

  it("copies the chosen items of the previous day", async () => {
    await pressControls("Sunday 10 January", "Copy a day", "Landing", "Copy 2 items");

    expect(getDayTitles(device, "2027-01-10")).toEqual(["Breakfast", "Dinner"]);
  });

  it("keeps a typed title when a site is chosen", async () => {
    await pressControls("Add item");
    await fillField("Title", "Glacier walk");
    await pressControls("Landing site");
    await chooseSite("Neko Harbour");

    expect(getField("Title")).toHaveDisplayValue("Glacier walk");
  });

  it("keeps the editor's input when the disk is full", async () => {
    await pressControls("Add item");
    await fillField("Title", "Glacier walk");
    fillDisk(device);
    await pressControls("Save item");

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(getField("Title")).toHaveDisplayValue("Glacier walk");
  });

  it("names the checklist before it deletes a landing that has one", async () => {
    await pressControls("Start checklist", "Back", LANDING_ROW, "Delete item");

    expect(screen.getByText("Delete its checklist too?")).toBeOnTheScreen();
  });
});

describe("Landing Sites", () => {
  let device;

  beforeEach(async () => {
    device = await openGuideScreen("Landing Sites");
  });

  it("asks whether south was meant, and saves the answer (R21)", async () => {
    await pressControls("Add site");
    await fillField("Site name", "Hidden Cove");
    await fillField("Latitude", "64.8383");
    await fillField("Longitude", "62°30’W");
    await pressControls("Save site", "Yes, south", "Save site");

    expect(screen.getByText("64°50.3′S 62°30.0′W")).toBeOnTheScreen();
  });

  it("fills the coordinates from the next fix", async () => {
    await pressControls("Add site", "Use my position");
    await emitFix(device, { lat: -64.78 });

    expect(getField("Latitude")).toHaveDisplayValue("64.78 S");
  });

  it("reports a timeout when no fix arrives", async () => {
    await pressControls("Add site", "Use my position");
    await advanceTime(device, MINUTE_MS);

    expect(screen.getByText("No position yet")).toBeOnTheScreen();
  });

  it("filters by region", async () => {
    await fillField("Search sites", "Neko");
    await pressControls("South Georgia");

    expect(screen.getByText("No sites match")).toBeOnTheScreen();
  });

  it("restores an edited site", async () => {
    await chooseSite("Neko Harbour");
    await pressControls("Edit site");
    await fillField("Site name", "Neko");
    await pressControls("Save site", "Restore", "Restore original");

    expect(screen.getByRole("heading", { name: "Neko Harbour" })).toBeOnTheScreen();
  });

  it("shows South Georgia's rules, not the Treaty's, at Grytviken", async () => {
    await chooseSite("Grytviken");
    await pressControls("Rules for the region");

    expect(screen.getByText(/Government's permit/)).toBeOnTheScreen();
    expect(screen.queryByText(/Treaty/)).toBeNull();
  });
});

it("opens a site read-only from a traveller's day plan", async () => {
  const device = await startDeviceWithSchedule();
  const [site] = BUNDLED_SITES;
  await editItem(device, "Landing", { landingSiteId: site.id });
  await renderApp(device);

  await pressControls("Full day", `About ${site.name}`);

  expect(screen.getByText(site.notes)).toBeOnTheScreen();
  expect(screen.queryByText("Edit site")).toBeNull();
});
