import { buildPositionFix, buildVoyageContent } from "../../../tests/helpers/factories";
import { fillDisk, restartDevice, startDeviceWithVoyage } from "../../../tests/helpers/testDevice";
import { createStores } from "../createStores";

async function startTrackingDevice() {
  const device = await startDeviceWithVoyage();
  await device.stores.position.setTracking(true);
  return device;
}

const getPoints = ({ records }) => records.track.getState().points;
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
});

describe("the foreground watch", () => {
  it("does not run while Tracking is off", async () => {
    const { stores, services } = await startTrackingDevice();

    await stores.position.setTracking(false);

    expect(services.positionSource.watchers.size).toBe(0);
  });

  it("stores nothing for a screen that needs a position while Tracking is off", async () => {
    const device = await startDeviceWithVoyage();
    device.stores.position.retainWatch();
    await device.stores.position.requestPermission();

    await device.services.positionSource.emitFix(buildPositionFix());

    expect(getPoints(device)).toEqual([]);
  });

  it("shows a fix that the capture rule does not store", async () => {
    const { stores, services } = await startTrackingDevice();
    const nearbyFix = buildPositionFix({ lat: -64.7801 });
    await services.positionSource.emitFix(buildPositionFix());

    await services.positionSource.emitFix(nearbyFix);

    expect(stores.position.getState().latestFix).toEqual(nearbyFix);
  });

  it("drops a repeat of an earlier stored fix", async () => {
    const device = await startTrackingDevice();
    const firstFix = buildPositionFix();
    const secondFix = buildPositionFix({ lat: -64.8, recordedAt: "2027-01-09T15:10:00.000Z" });

    for (const fix of [firstFix, secondFix, firstFix]) await device.services.positionSource.emitFix(fix);

    expect(getPoints(device)).toHaveLength(2);
  });

  it.each(["1970-01-01T00:00:00.000Z", "2046-08-25T15:00:00.000Z"])(
    "stores a fix dated %s with the clock's time",
    async (recordedAt) => {
      const device = await startTrackingDevice();

      await device.services.positionSource.emitFix(buildPositionFix({ recordedAt }));

      expect(getPoints(device)).toMatchObject([{ recordedAt: device.services.clock.getInstant() }]);
    },
  );

  it("resumes after a restart", async () => {
    const device = await restartDevice(await startTrackingDevice());

    await device.services.positionSource.emitFix(buildPositionFix());

    expect(getPoints(device)).toHaveLength(1);
  });

  it("resumes as exactly one subscription after a suspension (R9)", async () => {
    const { appLifecycle, positionSource } = (await startTrackingDevice()).services;
    await appLifecycle.setForeground(false);

    await Promise.all([appLifecycle.setForeground(true), appLifecycle.setForeground(true)]);

    expect(positionSource.watchers.size).toBe(1);
  });

  it("subscribes again after an error ends it", async () => {
    const { positionSource } = (await startTrackingDevice()).services;
    positionSource.emitError();

    await jest.runOnlyPendingTimersAsync();

    expect(positionSource.watchers.size).toBe(1);
  });

  it("starts when the user returns from granting permission in Settings", async () => {
    const { stores, services } = await startDeviceWithVoyage();
    services.positionSource.promptResult = "denied";
    await stores.position.setTracking(true);
    services.positionSource.status = "granted";

    await services.appLifecycle.setForeground(true);

    expect(services.positionSource.watchers.size).toBe(1);
  });

  it("reports a point that a full disk refuses", async () => {
    const { stores, services } = await startTrackingDevice();
    fillDisk({ services });

    await services.positionSource.emitFix(buildPositionFix());

    expect(stores.position.getState().hasTrackSaveFailed).toBe(true);
  });
});

describe("the permission prompt", () => {
  async function startDeviceWithExpiredPermission() {
    const device = await startTrackingDevice();
    Object.assign(device.services.positionSource, { status: "denied", canAskAgain: true });
    return restartDevice(device);
  }

  it("appears again after a one-time permission has expired on Android", async () => {
    const { position } = (await startDeviceWithExpiredPermission()).stores;

    await position.requestPermission();

    expect(position.getState().locationStatus).toBe("granted");
  });

  it("does not appear again in the same launch after a refusal", async () => {
    const { stores, services } = await startDeviceWithExpiredPermission();
    const showPrompt = jest.spyOn(services.positionSource, "requestPermission").mockResolvedValue();
    await stores.position.requestPermission();

    await stores.position.requestPermission();

    expect(showPrompt).toHaveBeenCalledTimes(1);
  });

  it("appears once for concurrent requests", async () => {
    const { stores, services } = await startDeviceWithVoyage();
    const showPrompt = jest.spyOn(services.positionSource, "requestPermission");

    await Promise.all([stores.position.requestPermission(), stores.position.requestPermission()]);

    expect(showPrompt).toHaveBeenCalledTimes(1);
  });
});

describe("background updates", () => {
  async function startBackgroundDevice() {
    const device = await startTrackingDevice();
    await device.stores.position.setBackgroundTracking(true);
    return device;
  }

  it("start again when location becomes available again", async () => {
    const { positionSource, appLifecycle } = (await startBackgroundDevice()).services;
    Object.assign(positionSource, { status: "servicesOff", isBackgroundActive: false });
    await appLifecycle.setForeground(true);
    positionSource.status = "granted";

    await appLifecycle.setForeground(true);

    expect(positionSource.isBackgroundActive).toBe(true);
  });

  it("are off by default", async () => {
    expect((await startTrackingDevice()).services.positionSource.isBackgroundActive).toBe(false);
  });

  it("continue when the app leaves the foreground", async () => {
    const { services } = await startBackgroundDevice();

    await services.appLifecycle.setForeground(false);

    expect(services.positionSource.isBackgroundActive).toBe(true);
  });

  it("add to the stored track in a process with no UI", async () => {
    const device = await startBackgroundDevice();
    await device.services.positionSource.emitFix(buildPositionFix());

    await createStores(device.services).receiveBackgroundFixes([
      buildPositionFix({ recordedAt: "2027-01-09T15:05:00.000Z" }),
    ]);

    expect(getPoints(await restartDevice(device))).toHaveLength(2);
  });

  it("store a fix once when the watch delivers it too", async () => {
    const device = await startBackgroundDevice();
    const fix = buildPositionFix();

    await Promise.all([
      device.services.positionSource.emitFix(fix),
      device.stores.receiveBackgroundFixes([fix]),
    ]);

    expect(getPoints(device)).toHaveLength(1);
  });

  it.each([
    ["switched", ({ stores }) => stores.voyages.createVoyage(buildVoyageContent())],
    ["deleted", ({ stores, voyage }) => stores.voyages.deleteVoyage(voyage.id)],
  ])("stop when the voyage is %s", async (_description, changeVoyage) => {
    const device = await startBackgroundDevice();

    await changeVoyage(device);
    await flushPromises();

    expect(device.services.positionSource.isBackgroundActive).toBe(false);
  });

  it("leave the foreground watch running where they are unavailable", async () => {
    const { stores, services } = await startTrackingDevice();
    services.positionSource.isBackgroundAvailable = false;

    await stores.position.setBackgroundTracking(true);

    expect(services.positionSource.watchers.size).toBe(1);
  });
});
