import { fireEvent, screen } from "@testing-library/react-native";
import { pressControls, renderApp, restartApp, runActionAndFlush } from "../helpers/renderApp";
import { logSighting } from "../helpers/sightingRecords";
import { startDeviceWithVoyage } from "../helpers/testDevice";

describe("My Sightings", () => {
  async function renderList(...sightingOverrides) {
    const device = await startDeviceWithVoyage();
    for (const overrides of sightingOverrides) await logSighting(device, overrides);
    await renderApp(device);
    await pressControls("My Sightings");
    return device;
  }

  it("has an empty state", async () => {
    await renderList();

    expect(screen.getByText("No sightings yet – tap a species to log one.")).toBeOnTheScreen();
  });

  it.each([
    ["Delete sighting", 0],
    ["Cancel", 1],
  ])("after %j in the delete dialog holds %d sightings", async (answer, expectedCount) => {
    const device = await renderList({});

    await pressControls("Delete Gentoo Penguin", answer);

    expect(device.records.sightings.getState().records).toHaveLength(expectedCount);
  });

  it("shows an edit", async () => {
    await renderList({ count: 1 });

    await pressControls("Edit Gentoo Penguin", "Increase count", "Save");

    expect(screen.getByText("× 2 · 12:00")).toBeOnTheScreen();
  });

  it("counts imported sightings apart from the user's own", async () => {
    await renderList({}, { origin: "imported" }, { origin: "imported" });

    expect(screen.getByText("1 logged · 2 imported")).toBeOnTheScreen();
  });

  it("hides imported sightings under Mine", async () => {
    await renderList({}, { speciesId: "killer-whale", origin: "imported" });

    await pressControls("Mine");

    expect(screen.queryByText("Killer Whale")).toBeNull();
  });

  it("says when a photo was not included", async () => {
    await renderList({ photos: ["photos/00000000-0000-4000-8000-000000000000.jpg"] });
    await pressControls(/^Gentoo Penguin/);

    await runActionAndFlush(() => fireEvent(screen.getByTestId("photo"), "error", { nativeEvent: {} }));

    expect(screen.getByText("Photo not included")).toBeOnTheScreen();
  });

  it.each(["Day 4 · Friday 8 January", "× 1 · 23:30"])(
    "still shows %j in UTC+11 (R7)",
    async (expectedText) => {
      const device = await renderList({ observedAt: "2027-01-09T02:30:00.000Z" });
      device.services.clock.setUtcOffsetMinutes(660);

      await restartApp(device);
      await pressControls("My Sightings");

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
