import { buildPositionFix, TEST_INSTANT } from "../../../tests/helpers/factories";
import { startUnlockedDevice } from "../../../tests/helpers/guideDevice";
import { getSightings } from "../../../tests/helpers/sightingRecords";
import { clearStorageFault, fillDisk, restartDevice } from "../../../tests/helpers/testDevice";
import { MINUTE_MS } from "../../constants/units";
import { createQuickLogStore } from "./createQuickLogStore";

let device;
let quickLog;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await startUnlockedDevice();
  quickLog = createQuickLogStore(device);
});

describe("logSighting", () => {
  it("stores the time, the position and the guide", async () => {
    await device.stores.settings.updateSettings({ guideName: "Naturalist" });
    await device.stores.position.receiveFix(buildPositionFix());

    await quickLog.logSighting("gentoo-penguin", 1);

    expect(getSightings(device)).toMatchObject([
      { observedAt: TEST_INSTANT, lat: -64.78, lon: -63, loggedBy: "guide", guideName: "Naturalist" },
    ]);
  });

  it("stores no position if the last fix is 40 minutes old (R6)", async () => {
    await device.stores.position.receiveFix(buildPositionFix());
    device.services.clock.advanceTime(40 * MINUTE_MS);

    await quickLog.logSighting("gentoo-penguin", 1);

    expect(getSightings(device)[0].lat).toBeUndefined();
  });

  it("persists 50 sightings for 50 concurrent calls", async () => {
    await Promise.all(Array.from({ length: 50 }, () => quickLog.logSighting("gentoo-penguin", 1)));

    expect(getSightings(await restartDevice(device))).toHaveLength(50);
  });
});

describe("undoLatestSighting", () => {
  beforeEach(async () => {
    await quickLog.logSighting("gentoo-penguin", 1);
    jest.advanceTimersByTime(3000);
    await quickLog.logSighting("leopard-seal", 1);
  });

  it("removes the latest sighting first", async () => {
    await quickLog.undoLatestSighting();

    expect(getSightings(device)).toMatchObject([{ speciesId: "gentoo-penguin" }]);
  });

  it("removes an earlier sighting within its own 5 seconds", async () => {
    jest.advanceTimersByTime(1999);

    await quickLog.undoLatestSighting();
    await quickLog.undoLatestSighting();

    expect(getSightings(device)).toEqual([]);
  });

  it("keeps an earlier sighting after its own 5 seconds", async () => {
    jest.advanceTimersByTime(2000);

    await quickLog.undoLatestSighting();
    await quickLog.undoLatestSighting();

    expect(getSightings(device)).toMatchObject([{ speciesId: "gentoo-penguin" }]);
  });
});

describe("a failed write", () => {
  beforeEach(async () => {
    fillDisk(device);
    await quickLog.logSighting("gentoo-penguin", 3);
  });

  it("plays the error haptic", () => {
    expect(device.services.hapticFeedback.playedPatterns).toEqual(["error"]);
  });

  it("offers no undo", () => {
    expect(quickLog.getState().undoableSightings).toEqual([]);
  });

  it("stays unsaved after a failed retry", async () => {
    await expect(quickLog.retryUnsavedSightings()).rejects.toThrow();

    expect(quickLog.getState().unsavedSightings).toHaveLength(1);
  });

  it("is stored with its original time by a retry", async () => {
    clearStorageFault(device);
    device.services.clock.advanceTime(10 * MINUTE_MS);

    await quickLog.retryUnsavedSightings();

    expect(getSightings(device)).toMatchObject([{ count: 3, observedAt: TEST_INSTANT }]);
  });
});
