import { createHash } from "node:crypto";
import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { TEST_GUIDE_PIN } from "../../../dev/fixtures/guidePin";
import { startLockedDevice, submitWrongPins, suspendApp } from "../../../tests/helpers/guideDevice";
import { fillDisk, restartDevice, startDevice } from "../../../tests/helpers/testDevice";

function getPinRecord({ services }) {
  return JSON.parse(services.secureStorage.items.get("guide-pin"));
}

function failSecureWrites({ services }) {
  jest.spyOn(services.secureStorage, "setItem").mockRejectedValue(new Error("ENOSPC"));
}

describe("the stored PIN", () => {
  it("is a salted SHA-256 hash with the attempts and nothing else", async () => {
    const pinRecord = getPinRecord(await startLockedDevice());

    expect(pinRecord).toEqual({
      guidePinHash: createHash("sha256").update(`${pinRecord.pinSalt}:${TEST_GUIDE_PIN}`).digest("hex"),
      pinSalt: expect.stringMatching(/^[0-9a-f]{32}$/),
      failedPinCount: 0,
      lockUntil: null,
    });
  });

  it("has a different salt on each device", async () => {
    expect(getPinRecord(await startLockedDevice()).pinSalt).not.toBe(
      getPinRecord(await startLockedDevice()).pinSalt,
    );
  });

  it("appears in no file", async () => {
    const device = await startLockedDevice();
    await submitWrongPins(device, 5);
    const { guidePinHash, pinSalt } = getPinRecord(device);

    const fileText = Buffer.concat([...device.services.disk.files.values()]).toString();

    expect(fileText).not.toMatch(
      new RegExp(`"${TEST_GUIDE_PIN}"|${guidePinHash}|${pinSalt}|failedPinCount|lockUntil`),
    );
  });

  it("is removed from the keychain at the first launch after a reinstallation", async () => {
    const { secureStorage } = (await startLockedDevice()).services;

    await startDevice({ ...createFakeServices(), secureStorage });

    expect(secureStorage.items.size).toBe(0);
  });

  it("survives the corruption of the settings file and its backup", async () => {
    const device = await startLockedDevice();
    await device.services.disk.writeText("documents/settings.json", "{");
    await device.services.disk.writeText("documents/settings.json.bak", "");

    expect((await restartDevice(device)).stores.guide.getState().hasPin).toBe(true);
  });
});

describe.each([
  ["is unavailable", (secureStorage) => (secureStorage.isUnavailable = true)],
  ["returns null for a value that it cannot decrypt", ({ items }) => items.clear()],
  ["holds an invalid record", ({ items }) => items.set("guide-pin", "{")],
])("secure storage that %s", (_description, injectFault) => {
  async function restartGuideStoreWithFault() {
    const device = await startLockedDevice();
    injectFault(device.services.secureStorage);
    return (await restartDevice(device)).stores.guide;
  }

  it("makes the PIN unreadable", async () => {
    const guide = await restartGuideStoreWithFault();

    expect(await guide.unlockWithPin(TEST_GUIDE_PIN)).toBe("unreadable");
  });

  it("never means that no PIN is set", async () => {
    const guide = await restartGuideStoreWithFault();

    await guide.unlockWithPin(TEST_GUIDE_PIN);

    expect(guide.getState()).toMatchObject({ hasPin: true, isUnlocked: false });
  });
});

describe("secure storage that was unavailable at launch", () => {
  it("is read again in the foreground", async () => {
    const firstDevice = await startDevice();
    firstDevice.services.secureStorage.isUnavailable = true;
    const device = await restartDevice(firstDevice);
    device.services.secureStorage.isUnavailable = false;

    await suspendApp(device, 0);

    expect(device.stores.guide.getState().hasPin).toBe(false);
  });
});

describe("secure storage that rejects writes", () => {
  it("leaves guide mode locked and without a PIN after setPin", async () => {
    const device = await startDevice();
    failSecureWrites(device);

    await expect(device.stores.guide.setPin(TEST_GUIDE_PIN)).rejects.toThrow("ENOSPC");

    expect(device.stores.guide.getState()).toMatchObject({ hasPin: false, isUnlocked: false });
  });

  it("still accepts the correct PIN", async () => {
    const device = await startLockedDevice();
    failSecureWrites(device);

    expect(await device.stores.guide.unlockWithPin(TEST_GUIDE_PIN)).toBe("correct");
  });

  it("still enforces the lockout", async () => {
    const device = await startLockedDevice();
    failSecureWrites(device);

    await submitWrongPins(device, 5);

    expect(await device.stores.guide.unlockWithPin(TEST_GUIDE_PIN)).toBe("lockedOut");
  });
});

describe("a full disk", () => {
  it("does not lose a new PIN at a restart", async () => {
    const device = await startDevice();
    fillDisk(device);

    await device.stores.guide.setPin(TEST_GUIDE_PIN);

    expect((await restartDevice(device)).stores.guide.getState().hasPin).toBe(true);
  });

  it("does not block the reset of a forgotten PIN", async () => {
    const device = await startLockedDevice();
    fillDisk(device);

    await device.stores.guide.resetForgottenPin();

    expect(device.stores.guide.getState().hasPin).toBe(false);
  });
});
