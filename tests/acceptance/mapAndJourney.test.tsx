import { screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { SECOND_MS } from "../../app/constants/units";
import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { buildVoyageContent } from "../helpers/factories";
import { openMap } from "../helpers/mapScreen";
import {
  advanceTime,
  emitFix,
  fillField,
  getControl,
  pressControls,
  renderApp,
  renderAppWithVoyage,
} from "../helpers/renderApp";
import { startDevice } from "../helpers/testDevice";

const OPEN_GENTOO_FORM = ["Species", /^Gentoo Penguin/, "Log sighting"];

/** Returns the pixel to which the MapAnchor around `element` is translated. */
function getAnchorPixel(element) {
  if (!element.props.jestAnimatedStyle) return getAnchorPixel(element.parent);
  const [{ translateX }, { translateY }] = getAnimatedStyle(element).transform;
  return [Math.round(translateX), Math.round(translateY)];
}

describe("acceptance check 2: a sighting appears in My Sightings and on Map", () => {
  beforeEach(async () => {
    const device = await renderAppWithVoyage();
    await pressControls(...OPEN_GENTOO_FORM);
    await emitFix(device);
    await fillField("Count", "3");
    await pressControls("Camera", "Save", "Back", "Back");
  });

  it("lists the count and the photo", async () => {
    await pressControls("My Sightings");

    expect(getControl(/^Gentoo Penguin · ×\s3 /)).toContainElement(screen.getByTestId("photo"));
  });

  it("puts a pin with the photo at the current position", async () => {
    await openMap();

    const pin = getControl("Sighting: Gentoo Penguin");
    expect(pin).toContainElement(screen.getByTestId("photo"));
    expect(getAnchorPixel(pin)).toEqual(getAnchorPixel(screen.getByLabelText(/^Ship at/)));
  });
});

describe("acceptance check 7: tracked distance", () => {
  it("shows 1.0 nm in Journey for two positions 1 nm apart", async () => {
    const device = await renderAppWithVoyage({ startDate: "2027-01-09" });
    await openMap();
    await pressControls("Tracking");

    await emitFix(device, { lat: -64 });
    await advanceTime(device, 5 * SECOND_MS);
    await emitFix(device, { lat: -64 - 1 / 60 });
    await pressControls("Back", "Journey");

    expect(screen.getByLabelText("nm: 1.0")).toBeOnTheScreen();
  });
});

describe("acceptance check 12: location permission denied", () => {
  let device;

  beforeEach(async () => {
    const services = createFakeServices();
    services.positionSource.status = "denied";
    device = await startDevice(services);
    await device.stores.voyages.createVoyage(buildVoyageContent());
    await renderApp(device);
    await openMap();
  });

  it("shows the banner on Map", () => {
    expect(screen.getByText("Location off – track paused")).toBeOnTheScreen();
  });

  it("still logs a sighting", async () => {
    await pressControls("Back", ...OPEN_GENTOO_FORM, "Save");

    expect(device.records.sightings.getState().records).toHaveLength(1);
  });
});
