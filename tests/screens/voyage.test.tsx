import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { buildVoyageContent } from "../helpers/factories";
import { startLockedDevice, startUnlockedDevice } from "../helpers/guideDevice";
import { openMap } from "../helpers/mapScreen";
import {
  fillField,
  pickDateTime,
  pressControls,
  renderApp,
  renderAppWithVoyage,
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
