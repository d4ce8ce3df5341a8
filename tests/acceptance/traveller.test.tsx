import { screen } from "@testing-library/react-native";
import { OUTDOOR_THEME } from "../../app/constants/theme";
import {
  fillField,
  getControl,
  pressControls,
  renderApp,
  renderAppWithVoyage,
  restartApp,
  runActionAndFlush,
} from "../helpers/renderApp";

describe("acceptance check 3: a count of 0 blocks Save", () => {
  async function saveCountOfZero() {
    const device = await renderAppWithVoyage();
    await pressControls("Species", "Gentoo Penguin", "Log sighting");
    await fillField("Count", "0");
    await pressControls("Save");
    return device;
  }

  it("shows the count error", async () => {
    await saveCountOfZero();

    expect(screen.getByText("Count must be 1–9999")).toBeOnTheScreen();
  });

  it("stores no sighting", async () => {
    const device = await saveCountOfZero();

    expect(device.records.sightings.getState().records).toEqual([]);
  });
});

describe("acceptance check 11: outdoor mode survives a restart", () => {
  async function restartAppInOutdoorMode() {
    const device = await renderApp();
    await pressControls("Outdoor mode");
    return restartApp(device);
  }

  it("keeps the switch on", async () => {
    await restartAppInOutdoorMode();

    expect(getControl("Outdoor mode")).toBeChecked();
  });

  it("renders black text at 1.25 times the size", async () => {
    await restartAppInOutdoorMode();

    expect(screen.getByText("Iceblink")).toHaveStyle({ color: OUTDOOR_THEME.colors.text, fontSize: 25 });
  });

  it("sets the screen to full brightness", async () => {
    const { services } = await restartAppInOutdoorMode();

    expect(services.screenBrightness.isAtMaximum).toBe(true);
  });

  it("restores the brightness in the background", async () => {
    const { services } = await restartAppInOutdoorMode();

    await runActionAndFlush(() => services.appLifecycle.setForeground(false));

    expect(services.screenBrightness.isAtMaximum).toBe(false);
  });
});
