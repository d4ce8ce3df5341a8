import { OTHER_GUIDE_PIN, TEST_GUIDE_PIN } from "../../../dev/fixtures/guidePin";
import { startLockedDevice, submitWrongPins, suspendApp } from "../../../tests/helpers/guideDevice";
import { logSighting } from "../../../tests/helpers/sightingRecords";
import { restartDevice } from "../../../tests/helpers/testDevice";
import { HOUR_MS, MINUTE_MS } from "../../constants/units";

let device;
let guide;

beforeEach(async () => {
  device = await startLockedDevice();
  guide = device.stores.guide;
});

describe("the unlocked state", () => {
  it("is not reached with a wrong PIN", async () => {
    await submitWrongPins(device, 1);

    expect(guide.getState().isUnlocked).toBe(false);
  });

  it("ends at a cold start", async () => {
    await guide.unlockWithPin(TEST_GUIDE_PIN);

    expect((await restartDevice(device)).stores.guide.getState()).toMatchObject({
      hasPin: true,
      isUnlocked: false,
    });
  });

  it.each([
    [29, true],
    [30, false],
    [-60, false],
  ])("after %i minutes in the background is %s", async (minuteCount, expected) => {
    await guide.unlockWithPin(TEST_GUIDE_PIN);

    await suspendApp(device, minuteCount * MINUTE_MS);

    expect(guide.getState().isUnlocked).toBe(expected);
  });
});

describe("the lockout", () => {
  it("starts at the fifth of several concurrent wrong attempts", async () => {
    expect(await submitWrongPins(device, 6)).toEqual([...Array(4).fill("wrong"), "lockedOut", "lockedOut"]);
  });

  it.each([
    [5 * MINUTE_MS - 1, "lockedOut"],
    [5 * MINUTE_MS, "correct"],
  ])("answers the correct PIN after %i ms with %s", async (durationMs, expectedResult) => {
    await submitWrongPins(device, 5);
    device.services.clock.advanceTime(durationMs);

    expect(await guide.unlockWithPin(TEST_GUIDE_PIN)).toBe(expectedResult);
  });

  it("counts from zero after a correct PIN", async () => {
    await submitWrongPins(device, 4);
    await guide.unlockWithPin(TEST_GUIDE_PIN);

    expect(await submitWrongPins(device, 1)).toEqual(["wrong"]);
  });

  it("counts attempts across a restart", async () => {
    await submitWrongPins(device, 4);

    expect(await submitWrongPins(await restartDevice(device), 1)).toEqual(["lockedOut"]);
  });

  it("survives a restart", async () => {
    await submitWrongPins(device, 5);
    const { stores } = await restartDevice(device);

    expect(await stores.guide.unlockWithPin(TEST_GUIDE_PIN)).toBe("lockedOut");
  });

  it("counts a wrong PIN in Change PIN", async () => {
    await submitWrongPins(device, 4);

    expect(await guide.changePin(OTHER_GUIDE_PIN, OTHER_GUIDE_PIN)).toBe("lockedOut");
  });

  it("blocks Change PIN", async () => {
    await submitWrongPins(device, 5);

    expect(await guide.changePin(TEST_GUIDE_PIN, OTHER_GUIDE_PIN)).toBe("lockedOut");
  });

  it("ends 5 minutes after the clock is set back by hours", async () => {
    await submitWrongPins(device, 5);
    await suspendApp(device, -3 * HOUR_MS);
    device.services.clock.advanceTime(5 * MINUTE_MS);

    expect(await guide.unlockWithPin(TEST_GUIDE_PIN)).toBe("correct");
  });
});

describe("changing the PIN", () => {
  it("replaces the old PIN with the new one", async () => {
    await guide.changePin(TEST_GUIDE_PIN, OTHER_GUIDE_PIN);

    expect(await Promise.all([TEST_GUIDE_PIN, OTHER_GUIDE_PIN].map(guide.checkPin))).toEqual([
      "wrong",
      "correct",
    ]);
  });

  it("keeps the old PIN if the current PIN is wrong", async () => {
    await guide.changePin(OTHER_GUIDE_PIN, OTHER_GUIDE_PIN);

    expect(await guide.checkPin(TEST_GUIDE_PIN)).toBe("correct");
  });

  it("is impossible through setPin, even while unlocked", async () => {
    await guide.unlockWithPin(TEST_GUIDE_PIN);

    await expect(guide.setPin(OTHER_GUIDE_PIN)).rejects.toThrow("use changePin");
  });

  it.each(["", "123", "123456789", "12a4", "12 34"])("rejects the new PIN %j", async (newPin) => {
    await expect(guide.changePin(TEST_GUIDE_PIN, newPin)).rejects.toThrow(RangeError);
  });
});

describe("biometric unlock", () => {
  it("is off by default", async () => {
    expect(await guide.unlockWithBiometrics()).toBe(false);
  });

  it("stays off if the check fails while enabling it", async () => {
    device.services.deviceAuthenticator.isUserAccepted = false;

    await guide.setBiometricUnlock(true);

    expect(device.stores.settings.getState().biometricEnabled).toBe(false);
  });

  it("does not accept the phone's passcode", async () => {
    await guide.setBiometricUnlock(true);
    device.services.deviceAuthenticator.securityLevel = "passcode";

    expect(await guide.unlockWithBiometrics()).toBe(false);
  });

  it("is blocked by the lockout", async () => {
    await guide.setBiometricUnlock(true);
    await submitWrongPins(device, 5);

    expect(await guide.unlockWithBiometrics()).toBe(false);
  });
});

describe("resetting a forgotten PIN", () => {
  it.each([
    { securityLevel: "none", isUserAccepted: false, hasPin: false },
    { securityLevel: "passcode", isUserAccepted: true, hasPin: false },
    { securityLevel: "passcode", isUserAccepted: false, hasPin: true },
    { securityLevel: "biometric", isUserAccepted: false, hasPin: true },
  ])(
    "leaves hasPin $hasPin for securityLevel $securityLevel and isUserAccepted $isUserAccepted",
    async ({ hasPin, ...authenticatorState }) => {
      Object.assign(device.services.deviceAuthenticator, authenticatorState);

      await guide.resetForgottenPin();

      expect((await restartDevice(device)).stores.guide.getState().hasPin).toBe(hasPin);
    },
  );

  it("keeps the records", async () => {
    const sighting = await logSighting(device, { loggedBy: "guide" });

    await guide.resetForgottenPin();

    expect((await restartDevice(device)).records.sightings.getState().records).toEqual([sighting]);
  });

  it("turns biometric unlock off", async () => {
    await guide.setBiometricUnlock(true);

    await guide.resetForgottenPin();

    expect(device.stores.settings.getState().biometricEnabled).toBe(false);
  });
});
