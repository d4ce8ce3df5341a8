import { screen } from "@testing-library/react-native";
import { MINUTE_MS, SECOND_MS } from "../../app/constants/units";
import { OTHER_GUIDE_PIN, TEST_GUIDE_PIN } from "../../dev/fixtures/guidePin";
import { startLockedDevice, startUnlockedDevice, submitWrongPins, suspendApp } from "../helpers/guideDevice";
import {
  advanceTime,
  fillField,
  getControl,
  pressControls,
  renderApp,
  restartApp,
  runActionAndFlush,
} from "../helpers/renderApp";
import { logSighting } from "../helpers/sightingRecords";

async function enterPins(...pins) {
  for (const pin of pins) await pressControls(...pin, "Continue");
}

async function openGuide(device?) {
  const startedDevice = await renderApp(device);
  await pressControls("Guide");
  return startedDevice;
}

describe("acceptance check 4: the first PIN opens guide mode, and the background timeout locks it", () => {
  it("opens the dashboard after the PIN is entered twice", async () => {
    await openGuide();

    await enterPins(TEST_GUIDE_PIN, TEST_GUIDE_PIN);

    expect(getControl("Quick Log")).toBeOnTheScreen();
  });

  it("asks for the PIN after 31 minutes in the background", async () => {
    const device = await openGuide(await startUnlockedDevice());

    await runActionAndFlush(() => suspendApp(device, 31 * MINUTE_MS));
    await pressControls("Guide");

    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
  });
});

describe("acceptance check 5: five wrong PINs disable entry for 5 minutes", () => {
  let device;

  beforeEach(async () => {
    device = await startLockedDevice();
    await submitWrongPins(device, 4);
    await openGuide(device);
    await enterPins(OTHER_GUIDE_PIN);
  });

  it("disables the keypad", () => {
    expect(getControl("4")).toBeDisabled();
  });

  it("continues the countdown after a restart", async () => {
    device.services.clock.advanceTime(61 * SECOND_MS);

    await restartApp(device);
    await pressControls("Guide");

    expect(screen.getByText("3:59")).toBeOnTheScreen();
  });

  it("accepts the PIN after 5 minutes", async () => {
    device.services.clock.advanceTime(5 * MINUTE_MS - SECOND_MS);
    await advanceTime(device, SECOND_MS);

    await enterPins(TEST_GUIDE_PIN);

    expect(getControl("Quick Log")).toBeOnTheScreen();
  });
});

describe("Guide Unlock", () => {
  it("reports two different first PINs", async () => {
    await openGuide();

    await enterPins(TEST_GUIDE_PIN, OTHER_GUIDE_PIN);

    expect(screen.getByText("The PINs didn't match. Start again.")).toBeOnTheScreen();
  });

  it("opens the dashboard with biometrics once they are enabled", async () => {
    await openGuide(await startUnlockedDevice());

    await pressControls("Biometric unlock", "Lock", "Guide");

    expect(getControl("Quick Log")).toBeOnTheScreen();
  });

  it("keeps PIN entry if the biometric check fails", async () => {
    const device = await startLockedDevice();
    await device.stores.guide.setBiometricUnlock(true);
    device.services.deviceAuthenticator.isUserAccepted = false;

    await openGuide(device);

    expect(getControl("4")).toBeEnabled();
  });

  it("asks for a new PIN after Forgot PIN is confirmed", async () => {
    await openGuide(await startLockedDevice());

    await pressControls("Forgot PIN", "Reset PIN");

    expect(screen.getByText("Choose a guide PIN")).toBeOnTheScreen();
  });
});

describe("the Guide Dashboard", () => {
  let device;

  beforeEach(async () => {
    device = await openGuide(await startUnlockedDevice());
  });

  it("changes the PIN after the current PIN", async () => {
    await pressControls("Change PIN");

    await enterPins(TEST_GUIDE_PIN, OTHER_GUIDE_PIN, OTHER_GUIDE_PIN);

    expect(await device.stores.guide.checkPin(OTHER_GUIDE_PIN)).toBe("correct");
  });

  it("counts a wrong current PIN in Change PIN", async () => {
    await pressControls("Change PIN");

    await enterPins(OTHER_GUIDE_PIN);

    expect(screen.getByText("Wrong PIN. 4 tries left.")).toBeOnTheScreen();
  });

  it("stores the guide's trimmed name", async () => {
    await pressControls("Your name");
    await fillField("Name", " Naturalist ");

    await pressControls("Save");

    expect(device.stores.settings.getState().guideName).toBe("Naturalist");
  });

  it("leaves no guide screen in the back stack after locking", async () => {
    await pressControls("Quick Log");

    await runActionAndFlush(() => suspendApp(device, 31 * MINUTE_MS));

    expect(screen.queryAllByText("Quick Log", { includeHiddenElements: true })).toHaveLength(0);
  });
});

describe("changes that require guide mode", () => {
  const DELETE_VOYAGE_PATH = ["Settings", "Voyages", "Delete Antarctic Peninsula"];

  async function renderAppWithGuideSighting(device) {
    await logSighting(device, { loggedBy: "guide" });
    return renderApp(device);
  }

  it.each([
    ["deleting a voyage", DELETE_VOYAGE_PATH],
    ["editing a guide's sighting", ["My Sightings", "Edit Gentoo Penguin"]],
    ["deleting a guide's sighting", ["My Sightings", "Delete Gentoo Penguin"]],
  ])("refuses %s while locked", async (_description, controlNames) => {
    await renderAppWithGuideSighting(await startLockedDevice());

    await pressControls(...controlNames);

    expect(screen.getByText("Guide mode is locked")).toBeOnTheScreen();
  });

  it("deletes a guide's sighting while unlocked", async () => {
    const device = await renderAppWithGuideSighting(await startUnlockedDevice());

    await pressControls("My Sightings", "Delete Gentoo Penguin", "Delete sighting");

    expect(device.records.sightings.getState().records).toEqual([]);
  });

  it("cancels an open deletion dialog when guide mode locks", async () => {
    const device = await renderApp(await startUnlockedDevice());
    await pressControls(...DELETE_VOYAGE_PATH);
    const confirmButton = getControl("Delete voyage");

    await runActionAndFlush(() => suspendApp(device, 31 * MINUTE_MS));

    expect(confirmButton).not.toBeOnTheScreen();
  });
});
