import { screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { MINUTE_MS } from "../../app/constants/units";
import * as sceneModule from "../../app/domain/Map/buildMapScene";
import * as scaleBarModule from "../../app/domain/Map/buildScaleBar";
import { addLanding } from "../helpers/landingRecords";
import { finishCameraAnimation, layOutMap, openMap } from "../helpers/mapScreen";
import {
  advanceTime,
  emitFix,
  getControl,
  pressControls,
  renderApp,
  renderAppWithVoyage,
  runActionAndFlush,
} from "../helpers/renderApp";
import { logSighting } from "../helpers/sightingRecords";
import { startDeviceWithVoyage } from "../helpers/testDevice";

const POSITION = { lat: -64.78, lon: -63 };
const buildMapScene = jest.spyOn(sceneModule, "buildMapScene");
// The scale bar is not memoised, so it is built on every render of the map.
const buildScaleBar = jest.spyOn(scaleBarModule, "buildScaleBar");

const getDrawnViewport = () => buildMapScene.mock.lastCall[0];

async function openMapWithSightings(...sightingOverrides) {
  const device = await startDeviceWithVoyage();
  for (const overrides of sightingOverrides) {
    await logSighting(device, { ...POSITION, ...overrides });
  }
  await renderApp(device);
  await openMap();
}

async function openMapAtVisitedSite() {
  const device = await startDeviceWithVoyage();
  await addLanding(device, { siteName: "Paulet Island" });
  await renderApp(device);
  await openMap();
}

async function openMapWhileTracking() {
  const device = await renderAppWithVoyage();
  await openMap();
  await pressControls("Tracking");
  await emitFix(device, { ...POSITION, speedKn: 9.6 });
  await finishCameraAnimation();
  return device;
}

it("shows landing sites without a voyage", async () => {
  await renderApp();
  await openMap();

  expect(getControl(/, landing site$/)).toBeOnTheScreen();
});

it("offers a voyage when there is none", async () => {
  await renderApp();
  await openMap();

  expect(getControl("Start a voyage")).toBeOnTheScreen();
});

describe("pins", () => {
  it("opens a sighting through its pin's card", async () => {
    await openMapWithSightings({ note: "Porpoising" });

    await pressControls("Sighting: Gentoo Penguin", /^Gentoo Penguin ·/);

    expect(screen.getByText("Porpoising")).toBeOnTheScreen();
  });

  it("lists the sightings at one position", async () => {
    await openMapWithSightings({}, { speciesId: "snow-petrel" });

    await pressControls("2 sightings");

    expect(screen.getAllByText(/^(Gentoo Penguin|Snow Petrel)$/)).toHaveLength(2);
  });

  it("zooms in to divide a cluster", async () => {
    await openMapWithSightings({}, { speciesId: "snow-petrel", lat: -64.8 });

    await pressControls("2 sightings");
    await finishCameraAnimation();

    expect(getControl("Sighting: Snow Petrel")).toBeOnTheScreen();
  });

  it("selects the sighting whose detail page opened the map", async () => {
    await openMapWithSightings({});

    await pressControls("Back", "My Sightings", /^Gentoo Penguin ·/, /^64°46.8′S/);
    await layOutMap();

    expect(getControl("Sighting: Gentoo Penguin")).toBeSelected();
  });
});

describe("sites", () => {
  it("marks the site of a landing that is done as visited", async () => {
    await openMapAtVisitedSite();

    await pressControls("Paulet Island, visited");

    expect(screen.getByText("Visited · Weddell Sea")).toBeOnTheScreen();
  });

  it("draws a site with straight sides outdoors, unlike the round ship and pins (R17)", async () => {
    await openMapAtVisitedSite();

    await pressControls("Outdoor mode");

    expect(screen.getByTestId("site-shape").props.d).toMatch(/^[MLZ\d -]+$/);
  });
});

describe("tracking", () => {
  it("shows the position and speed of the latest fix", async () => {
    await openMapWhileTracking();

    expect(screen.getByText("64°46.8′S 63°00.0′W · 9.6 kn")).toBeOnTheScreen();
  });

  it.each([
    [29, 0],
    [30, 1],
  ])('after %d minutes without a fix, shows "Last fix" %d times', async (minutes, expectedCount) => {
    const device = await openMapWhileTracking();

    await advanceTime(device, minutes * MINUTE_MS);

    expect(screen.queryAllByText("Last fix 12:00")).toHaveLength(expectedCount);
  });

  it("follows the ship", async () => {
    const device = await openMapWhileTracking();
    const { lat } = getDrawnViewport();

    await emitFix(device, { lat: POSITION.lat - 1 });
    await finishCameraAnimation();

    expect(getDrawnViewport().lat).toBeCloseTo(lat - 1);
  });

  it("stops following when the map is panned", async () => {
    await openMapWhileTracking();

    await runActionAndFlush(() =>
      fireGestureHandler(getByGestureTestId("map-pan"), [{ state: State.ACTIVE }]),
    );

    expect(getControl("Follow the ship")).not.toBeChecked();
  });

  it("does not render the map for a fix that is not stored", async () => {
    const device = await openMapWhileTracking();
    buildScaleBar.mockClear();

    await emitFix(device, { lat: POSITION.lat - 0.0001 });

    expect(buildScaleBar).not.toHaveBeenCalled();
  });
});

describe("camera", () => {
  beforeEach(() => openMapWithSightings());

  it.each([
    ["map-pan", { changeX: 4, changeY: 2 }],
    ["map-pinch", { scaleChange: 1.02, focalX: 100, focalY: 200 }],
  ])("renders once for 30 frames of %s", async (testId, frameEvent) => {
    // fireGestureHandler sends all frames at once, which React would batch into one render anyway.
    const { handlers } = getByGestureTestId(testId);
    await runActionAndFlush(() => handlers.onStart({}));
    buildScaleBar.mockClear();

    for (let frame = 0; frame < 30; frame++) await runActionAndFlush(() => handlers.onChange(frameEvent));
    await runActionAndFlush(() => handlers.onEnd({ velocityX: 0, velocityY: 0 }));
    await finishCameraAnimation();

    expect(buildScaleBar).toHaveBeenCalledTimes(1);
  });

  it("adds up quick presses of a zoom button", async () => {
    const { zoom } = getDrawnViewport();

    await pressControls("Zoom in", "Zoom in");
    await finishCameraAnimation();

    expect(getDrawnViewport().zoom).toBeCloseTo(zoom + 2);
  });

  it("zooms in on a double tap", async () => {
    const { zoom } = getDrawnViewport();

    await runActionAndFlush(() =>
      fireGestureHandler(getByGestureTestId("map-double-tap"), [{ x: 100, y: 200 }]),
    );
    await finishCameraAnimation();

    expect(getDrawnViewport().zoom).toBeCloseTo(zoom + 1);
  });
});
