import { screen } from "@testing-library/react-native";
import { HOUR_MS } from "../../app/constants/units";
import { getVoyagePath } from "../../app/services/Storage/storagePaths";
import { emitFix, pressControls, renderApp, renderAppWithVoyage, restartApp } from "../helpers/renderApp";
import { startDeviceWithVoyage } from "../helpers/testDevice";

describe("Home", () => {
  async function renderTrackingHome() {
    const device = await renderAppWithVoyage();
    await pressControls("Follow the ship", "Start tracking");
    await emitFix(device, { speedKn: 10, heading: 225 });
    return device;
  }

  async function renderAppWithPhoneOffset(offsetMinutes, voyageOverrides = {}) {
    const device = await startDeviceWithVoyage(voyageOverrides);
    device.services.clock.setUtcOffsetMinutes(offsetMinutes);
    return renderApp(device);
  }

  it.each(["64°46.8′S 63°00.0′W", "10.0 kn · heading SW", "Tracking · last fix 12:00", /^Day 5 of 11/])(
    "shows %s",
    async (expectedText) => {
      await renderTrackingHome();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("follows the units setting", async () => {
    await renderTrackingHome();

    await pressControls("Settings", "Metric", "Back");

    expect(screen.getByText("18.5 km/h · heading SW")).toBeOnTheScreen();
  });

  it("says when tracking with the screen off is unavailable", async () => {
    const { services } = await renderAppWithVoyage();
    services.positionSource.isBackgroundAvailable = false;

    await pressControls("Follow the ship", "Keep tracking with the screen off", "Start tracking");

    expect(screen.getByText("Can't track with the screen off")).toBeOnTheScreen();
  });

  it("offers to stop tracking after the end date", async () => {
    const device = await startDeviceWithVoyage({ endDate: "2027-01-08" });
    await device.stores.position.setTracking(true);
    await renderApp(device);

    await pressControls("Stop tracking");

    expect(device.services.positionSource.watchers.size).toBe(0);
  });

  it("offers to stop tracking before the start date", async () => {
    const device = await startDeviceWithVoyage({ startDate: "2027-01-12" });
    await device.stores.position.setTracking(true);

    await renderApp(device);

    expect(screen.getByText("Your voyage hasn't started")).toBeOnTheScreen();
  });

  it("shows no speed for a stale fix", async () => {
    const device = await renderTrackingHome();
    device.services.clock.advanceTime(HOUR_MS);

    await restartApp(device);

    expect(screen.queryByText(/10.0 kn/)).toBeNull();
  });

  it("adopts the phone's new offset as ship time", async () => {
    await renderAppWithPhoneOffset(-120);

    await pressControls("13:00, as on my phone");

    expect(screen.getByText(/13:00 ship time/)).toBeOnTheScreen();
  });

  it("asks about an offset only once", async () => {
    const device = await renderAppWithPhoneOffset(-120);
    await pressControls("12:00, keep ship time");

    await restartApp(device);

    expect(screen.queryByText("What time is it on board?")).toBeNull();
  });

  it("does not ask about ship time after the voyage", async () => {
    await renderAppWithPhoneOffset(660, { endDate: "2027-01-08" });

    expect(screen.queryByText("What time is it on board?")).toBeNull();
  });

  it("tells the user about a recovered file (R3)", async () => {
    const device = await renderTrackingHome();
    await device.services.disk.writeText(getVoyagePath(device.voyage.id, "track/2027-01-09.json"), "");

    await restartApp(device);

    expect(screen.getByText("A damaged file was set aside")).toBeOnTheScreen();
  });
});
