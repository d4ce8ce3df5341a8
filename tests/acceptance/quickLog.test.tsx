import { fireEvent, screen } from "@testing-library/react-native";
import * as speciesImageModule from "../../app/components/Species/SpeciesImage";
import { SECOND_MS } from "../../app/constants/units";
import { startUnlockedDevice } from "../helpers/guideDevice";
import {
  advanceTime,
  emitFix,
  fillField,
  getControl,
  openGuideDashboard,
  pressControls,
  renderApp,
  runActionAndFlush,
} from "../helpers/renderApp";
import { getSightings } from "../helpers/sightingRecords";
import { clearStorageFault, fillDisk } from "../helpers/testDevice";

let device;

beforeEach(async () => {
  device = await renderApp(await startUnlockedDevice());
  await pressControls("Guide", "Quick Log");
});

function listTileNames() {
  return screen.getAllByTestId("quick-log-tile").map((tile) => tile.props.accessibilityLabel);
}

describe("acceptance check 6: a Quick Log tap adds a sighting, and Undo removes it", () => {
  it("adds a sighting of count 1 at the current position", async () => {
    await emitFix(device, { lat: -64.5, lon: -62.5 });

    await pressControls("Humpback Whale");

    expect(getSightings(device)).toMatchObject([
      { speciesId: "humpback-whale", count: 1, lat: -64.5, lon: -62.5 },
    ]);
  });

  it("removes it on Undo within 5 seconds", async () => {
    await pressControls("Humpback Whale");
    await advanceTime(device, 4.9 * SECOND_MS);

    await pressControls("Undo");

    expect(getSightings(device)).toEqual([]);
  });

  it("withdraws Undo after 5 seconds", async () => {
    await pressControls("Humpback Whale");

    await advanceTime(device, 5 * SECOND_MS);

    expect(screen.queryByText("Undo")).not.toBeOnTheScreen();
  });
});

describe("a Quick Log tap", () => {
  it("plays a haptic", async () => {
    await pressControls("Humpback Whale");

    expect(device.services.hapticFeedback.playedPatterns.at(-1)).toBe("medium");
  });

  it("is counted on its tile 50 times for 50 rapid taps", async () => {
    const tile = getControl("Humpback Whale");

    await runActionAndFlush(() => {
      for (let tapIndex = 0; tapIndex < 50; tapIndex++) fireEvent.press(tile);
    });

    expect(getControl("Humpback Whale")).toHaveAccessibilityValue({ text: "50 today" });
  });

  it("moves none of the 24 tiles", async () => {
    const expectedNames = listTileNames();

    await pressControls(expectedNames[23]);

    expect(listTileNames()).toEqual(expectedNames);
  });

  it("moves its tile to the front at the next visit", async () => {
    const lastName = listTileNames().at(-1);

    await pressControls(lastName, "Back", "Quick Log");

    expect(listTileNames()[0]).toBe(lastName);
  });

  it("does not render the other 23 tiles", async () => {
    // Every render of a tile renders its SpeciesImage, which is not memoised.
    const imageSpy = jest.spyOn(speciesImageModule, "SpeciesImage");

    await pressControls("Humpback Whale");

    const renderedIds = new Set(imageSpy.mock.calls.map(([props]) => props.speciesId));
    imageSpy.mockRestore();
    expect(renderedIds).toEqual(new Set(["humpback-whale"]));
  });
});

describe("a failed Quick Log save", () => {
  beforeEach(async () => {
    fillDisk(device);
    await pressControls("Humpback Whale");
  });

  it("stays on screen after the undo timeout", async () => {
    await advanceTime(device, 10 * SECOND_MS);

    expect(screen.getByText("1 sighting not saved")).toBeOnTheScreen();
  });

  it("is stored by Retry", async () => {
    clearStorageFault(device);

    await pressControls("Retry");

    expect(getSightings(device)).toHaveLength(1);
  });

  it("can be retried after guide mode has locked", async () => {
    await runActionAndFlush(device.stores.guide.lockGuideMode);
    device.services.storageFaults.fault = null;
    await openGuideDashboard(device);

    await pressControls("Quick Log", "Retry");

    expect(getSightings(device)).toMatchObject([{ speciesId: "humpback-whale", loggedBy: "guide" }]);
  });

  it("is shown on the dashboard after guide mode has locked", async () => {
    await runActionAndFlush(device.stores.guide.lockGuideMode);

    await openGuideDashboard(device);

    expect(screen.getByText("1 sighting not saved")).toBeOnTheScreen();
  });

  it("is removed by Discard", async () => {
    await pressControls("Back", "Discard", "Quick Log");

    expect(screen.queryByText("1 sighting not saved")).not.toBeOnTheScreen();
  });

  it("asks before the screen is left", async () => {
    await pressControls("Back");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });
});

describe("the Quick Log count sheet", () => {
  function openCountSheet() {
    return runActionAndFlush(() => fireEvent(getControl("Gentoo Penguin"), "longPress"));
  }

  it.each([
    [["+100", "+10", "+10", "+1"], 121],
    [["4", "7", "Delete digit", "5", "+10"], 55],
    [["+10", "7"], 7],
  ])("logs the keys %j as %i", async (keyNames, expectedCount) => {
    await openCountSheet();

    await pressControls(...keyNames, "Log");

    expect(getSightings(device)).toMatchObject([{ speciesId: "gentoo-penguin", count: expectedCount }]);
  });

  it("shows the count error above 9999", async () => {
    await openCountSheet();

    await pressControls(..."10000");

    expect(screen.getByText("Count must be 1–9999")).toBeOnTheScreen();
  });

  it("logs a species without a tile through Other species", async () => {
    await pressControls("Other species");
    await fillField("Search species", "ross seal");

    await pressControls("Ross Seal", "+1", "Log");

    expect(getSightings(device)).toMatchObject([{ speciesId: "ross-seal", count: 1 }]);
  });
});
