import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { HOUR_MS } from "../../app/constants/units";
import { getVoyagePath } from "../../app/services/Storage/storagePaths";
import { buildVoyageContent } from "../helpers/factories";
import { startLockedDevice, startUnlockedDevice } from "../helpers/guideDevice";
import { openMap } from "../helpers/mapScreen";
import {
  emitFix,
  fillField,
  pickDateTime,
  pressControls,
  renderApp,
  renderAppWithVoyage,
  restartApp,
  runActionAndFlush,
} from "../helpers/renderApp";
import { startDeviceWithVoyage } from "../helpers/testDevice";

describe("Voyage Setup", () => {
  async function renderNamedVoyageForm(name) {
    const device = await renderApp();
    await pressControls("Start a voyage");
    await fillField("Voyage name", name);
    return device;
  }

  it("activates the new voyage with the phone's date and offset", async () => {
    const device = await renderNamedVoyageForm(" Weddell Sea ");

    await pressControls("Save voyage", "Not now");

    expect(device.voyage).toMatchObject({
      name: "Weddell Sea",
      startDate: "2027-01-09",
      utcOffsets: [{ offsetMinutes: -180 }],
    });
  });

  it.each(["  ", "a".repeat(81)])("rejects the name %j", async (name) => {
    await renderNamedVoyageForm(name);

    await pressControls("Save voyage");

    expect(screen.getByText("Name must be 1–80 characters")).toBeOnTheScreen();
  });

  it("rejects an end date before the start date", async () => {
    await renderNamedVoyageForm("Weddell Sea");
    await pickDateTime("End date", "2027-01-08");

    await pressControls("Save voyage");

    expect(screen.getByText("End date must be on or after the start date")).toBeOnTheScreen();
  });

  it("offers tracking with the screen off", async () => {
    const { services } = await renderNamedVoyageForm("Weddell Sea");

    await pressControls("Save voyage", "Keep tracking with the screen off", "Start tracking");

    expect(services.positionSource.isBackgroundActive).toBe(true);
  });

  it("does not offer tracking before the start date", async () => {
    await renderNamedVoyageForm("Weddell Sea");
    await pickDateTime("Start date", "2027-02-01");

    await pressControls("Save voyage");

    expect(screen.queryByText(/^Follow the ship/)).toBeNull();
  });

  it("opens a past voyage", async () => {
    const device = await startDeviceWithVoyage({ name: "Ross Sea" });
    await device.stores.voyages.createVoyage(buildVoyageContent());
    await renderApp(device);

    await pressControls("Settings", "Voyages", "Open Ross Sea");

    expect(screen.getByRole("heading", { name: "Ross Sea" })).toBeOnTheScreen();
  });

  it("deletes a voyage after confirmation", async () => {
    const device = await renderAppWithVoyage({ name: "Ross Sea" });

    await pressControls("Settings", "Voyages", "Delete Ross Sea", "Delete voyage");

    expect(device.stores.voyages.getState().voyages).toEqual([]);
  });
});

describe("while guide mode is locked", () => {
  it.each([[["Edit this voyage"]], [["Voyages", "Edit Antarctic Peninsula"]]])(
    "refuses to edit the voyage through %j",
    async (controlNames) => {
      await renderApp(await startLockedDevice());

      await pressControls("Settings", ...controlNames);

      expect(screen.getByText("Unlock Guide on Home to edit a voyage.")).toBeOnTheScreen();
    },
  );

  it("saves no voyage form that was opened before", async () => {
    const device = await renderApp(await startUnlockedDevice());
    await pressControls("Settings", "Edit this voyage");
    await fillField("Voyage name", "Renamed");
    await runActionAndFlush(device.stores.guide.lockGuideMode);

    await pressControls("Save voyage");

    expect(device.voyage.name).toBe("Antarctic Peninsula");
  });

  it("does not adopt the phone's offset as ship time", async () => {
    const device = await startLockedDevice();
    device.services.clock.setUtcOffsetMinutes(-120);
    await renderApp(device);

    await pressControls("13:00, as on my phone");

    expect(device.voyage.utcOffsets).toMatchObject([{ offsetMinutes: -180 }]);
  });
});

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

it("offers tracking with the screen off when Tracking is switched on in Map", async () => {
  const { services } = await renderAppWithVoyage();
  await openMap();

  await pressControls("Tracking", "Keep tracking with the screen off");

  expect(services.positionSource.isBackgroundActive).toBe(true);
});

describe("the app shell", () => {
  it("restarts at Home after a render error", async () => {
    const { services } = await renderApp();
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    const getOffset = jest.spyOn(services.clock, "getUtcOffsetMinutes").mockImplementation(() => {
      throw new Error("Injected render error");
    });
    await pressControls("Start a voyage");
    getOffset.mockRestore();
    consoleError.mockRestore();

    await pressControls("Restart");

    expect(screen.getByText("The ice is waiting")).toBeOnTheScreen();
  });

  it("closes only the open sheet on Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await renderAppWithVoyage();
    await pressControls("My Sightings", "Log sighting", "Species");

    await runActionAndFlush(addEventListener.mock.lastCall[1]);

    expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual(["Sighting"]);
  });
});
