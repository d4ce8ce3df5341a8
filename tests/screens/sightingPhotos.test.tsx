import { screen } from "@testing-library/react-native";
import { pressControls, restartApp } from "../helpers/renderApp";
import { renderGentooForm } from "../helpers/sightingFormScreen";
import { getSightings, listPhotos } from "../helpers/sightingRecords";

describe("photos", () => {
  async function renderSavedPhoto() {
    const device = await renderGentooForm();
    await pressControls("Camera", "Save");
    return device;
  }

  it("are removed with a discarded draft", async () => {
    const device = await renderGentooForm();

    await pressControls("Camera", "Back", "Discard");

    expect(await listPhotos(device)).toEqual([]);
  });

  it("leave no full-size copy with its EXIF position in the cache", async () => {
    const device = await renderGentooForm();

    await pressControls("Camera");

    expect(device.services.photoPicker.cachedUris).toEqual([]);
  });

  it("are limited to five", async () => {
    const device = await renderGentooForm();
    device.services.photoPicker.selectionCount = 9;

    await pressControls("Camera", "Library", "Save");

    expect(getSightings(device)[0].photos).toHaveLength(5);
  });

  it("show a hint when access is denied", async () => {
    const device = await renderGentooForm();
    device.services.photoPicker.isDenied = true;

    await pressControls("Camera");

    expect(screen.getByText(/You can still save this sighting/)).toBeOnTheScreen();
  });

  it("survive a cancelled removal", async () => {
    const device = await renderSavedPhoto();

    await pressControls("Edit Gentoo Penguin", "Remove photo 1", "Back", "Discard");

    expect(await listPhotos(device)).toHaveLength(1);
  });

  it("lose their file when a removal is saved", async () => {
    const device = await renderSavedPhoto();

    await pressControls("Edit Gentoo Penguin", "Remove photo 1", "Save");

    expect(await listPhotos(device)).toEqual([]);
  });

  it("display after the document directory is relocated (R1)", async () => {
    const device = await renderSavedPhoto();
    const { disk } = device.services;
    disk.rootUri = "memory://relocated/";

    await restartApp(device);
    await pressControls("My Sightings");

    const [{ uri }] = screen.getByTestId("photo").props.source;
    expect(await disk.readText(disk.getPath(uri))).toMatch(/at 1600 px$/);
  });
});
