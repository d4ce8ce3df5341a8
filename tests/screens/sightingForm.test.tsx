import { fireEvent, screen } from "@testing-library/react-native";
import { MINUTE_MS } from "../../app/constants/units";
import { buildTrackPoint } from "../helpers/factories";
import {
  emitFix,
  fillField,
  getControl,
  getField,
  pickDateTime,
  pressControls,
  renderApp,
  renderAppWithVoyage,
  restartApp,
  runActionAndFlush,
} from "../helpers/renderApp";
import { openGentooForm, renderGentooForm } from "../helpers/sightingFormScreen";
import { getSightings } from "../helpers/sightingRecords";
import { clearStorageFault, fillDisk, startDeviceWithVoyage } from "../helpers/testDevice";

const openUnknownForm = () => pressControls("My Sightings", "Log sighting", "Species", "Unknown");

describe("saving", () => {
  it("stores one sighting for a double tap", async () => {
    const device = await renderGentooForm();
    const saveButton = getControl("Save");

    await runActionAndFlush(() => [fireEvent.press(saveButton), fireEvent.press(saveButton)]);

    expect(getSightings(device)).toHaveLength(1);
  });

  it("shows an error on a full disk", async () => {
    const device = await renderGentooForm();
    fillDisk(device);

    await pressControls("Save");

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  it("keeps the input for a retry after a full disk", async () => {
    const device = await renderGentooForm();
    fillDisk(device);
    await fillField("Behaviour note", "Porpoising");
    await pressControls("Save");
    clearStorageFault(device);

    await pressControls("Save");

    expect(getSightings(device)).toMatchObject([{ note: "Porpoising" }]);
  });

  it("marks the first sighting of a species", async () => {
    await renderGentooForm();

    await pressControls("Save");

    expect(screen.getByText("Your first Gentoo Penguin!")).toBeOnTheScreen();
  });

  it("leads through Voyage Setup when no voyage exists", async () => {
    const device = await renderApp();
    await pressControls("Species", "Gentoo Penguin", "Log sighting");
    await fillField("Voyage name", "Weddell Sea");

    await pressControls("Save voyage", "Not now", "Save");

    expect(getSightings(device)).toMatchObject([{ speciesId: "gentoo-penguin" }]);
  });
});

describe("position", () => {
  it("is attached with Tracking off", async () => {
    const device = await renderGentooForm();
    await emitFix(device, { lat: -64.5 });

    await pressControls("Save");

    expect(getSightings(device)[0].lat).toBe(-64.5);
  });

  it("is absent before the first fix (R5)", async () => {
    const device = await renderGentooForm();

    await pressControls("Save");

    expect(getSightings(device)[0].lat).toBeUndefined();
  });

  it("is absent if the last fix is 40 minutes old (R6)", async () => {
    const device = await renderAppWithVoyage();
    await pressControls("Follow the ship", "Start tracking");
    await emitFix(device);
    device.services.clock.advanceTime(40 * MINUTE_MS);
    await openGentooForm();

    await pressControls("Save");

    expect(getSightings(device)[0].lat).toBeUndefined();
  });

  it("comes from the track when the time is edited", async () => {
    const device = await startDeviceWithVoyage();
    await device.records.track.mergePoints([
      buildTrackPoint({ lat: -63.2, recordedAt: "2027-01-09T12:30:00.000Z" }),
    ]);
    await renderApp(device);
    await openGentooForm();
    await emitFix(device, { lat: -64.5 });

    await pickDateTime("Time", "09:30");
    await pressControls("Save");

    expect(getSightings(device)[0].lat).toBe(-63.2);
  });
});

describe("the draft", () => {
  it("returns with its input, time, position and the new photo after termination (R4)", async () => {
    const device = await renderGentooForm();
    await emitFix(device, { lat: -64.5 });
    await fillField("Count", "7");
    const observedAt = device.services.clock.getInstant();
    device.services.clock.advanceTime(10 * MINUTE_MS);
    device.services.photoPicker.pendingUris = ["picker://camera.jpg"];

    const restartedDevice = await restartApp(device);
    await pressControls("Save");

    expect(getSightings(restartedDevice)).toMatchObject([
      { count: 7, lat: -64.5, observedAt, photos: [expect.any(String)] },
    ]);
  });

  it("returns with its input after Android destroys the activity but not the process", async () => {
    const device = await renderGentooForm();
    await fillField("Count", "7");

    await runActionAndFlush(() => screen.unmount());
    await renderApp(device);

    expect(getField("Count")).toHaveDisplayValue("7");
  });

  it("stays when the user keeps editing", async () => {
    await renderGentooForm();
    await fillField("Count", "7");

    await pressControls("Back", "Keep editing");

    expect(getField("Count")).toHaveDisplayValue("7");
  });

  it("does not return once it is discarded", async () => {
    const device = await renderGentooForm();
    await pressControls("Back", "Discard");

    await restartApp(device);

    expect(screen.queryByText("Log what you saw")).toBeNull();
  });

  it("does not return once it is saved", async () => {
    const device = await renderGentooForm();
    await pressControls("Save");

    await restartApp(device);

    expect(screen.queryByText("Edit what you saw")).toBeNull();
  });
});

it("is hidden from TalkBack while a sheet covers it", async () => {
  await renderGentooForm();

  await pressControls("Species");

  expect(screen.getByTestId("sheet-background", { includeHiddenElements: true })).toHaveProp(
    "aria-hidden",
    true,
  );
});

describe("an unknown species", () => {
  it("takes a suggested description", async () => {
    const device = await renderAppWithVoyage();
    await openUnknownForm();

    await pressControls("Prion", "Save");

    expect(getSightings(device)).toMatchObject([{ unknownDescription: "Prion" }]);
  });

  it.each([
    ["takes a checked name that the user accepts", ["Use this name"], { speciesId: "killer-whale" }],
    ["keeps the typed name until a match is accepted", [], { unknownDescription: "Orca" }],
  ])("%s", async (_description, controlNames, expectedFields) => {
    const device = await renderAppWithVoyage();
    await openUnknownForm();
    await fillField("What did it look like?", "Orca");

    await pressControls("Check this name online", ...controlNames, "Save");

    expect(getSightings(device)).toMatchObject([expectedFields]);
  });

  it("offers no check without a name service", async () => {
    const device = await startDeviceWithVoyage();
    device.services.speciesNameChecker = null;
    await renderApp(device);
    await openUnknownForm();

    await fillField("What did it look like?", "Orca");

    expect(screen.queryByText("Check this name online")).toBeNull();
  });
});
