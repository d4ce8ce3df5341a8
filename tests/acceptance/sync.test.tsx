import { screen, waitFor } from "@testing-library/react-native";
import { readFixtureFile } from "../helpers/fixtures";
import { startPopulatedDevice } from "../helpers/populatedDevice";
import { getControl, pressControls, renderApp, runActionAndFlush } from "../helpers/renderApp";
import { getSightings, logSighting, logSightingWithPhoto } from "../helpers/sightingRecords";
import { snapshotPhotos } from "../helpers/snapshots";
import { fillDisk, startDevice, startDeviceWithVoyage } from "../helpers/testDevice";

/** Presses the control `name`, and waits until the work that it starts has ended. */
async function runTask(name) {
  await pressControls(name);
  await waitFor(() => expect(screen.queryAllByRole("progressbar").length).toBe(0));
}

async function openPreview(device, bytes) {
  device.services.documentPicker.selectedBytes = bytes;
  await renderApp(device);
  await pressControls("Sync");
  await runTask("Import a file");
  return device;
}

describe("acceptance check 10: a sync file carries sightings to another device", () => {
  async function exportSightings() {
    const sender = await startDeviceWithVoyage();
    await logSighting(sender, { count: 3 });
    await logSightingWithPhoto(sender, { speciesId: "humpback-whale" });
    await renderApp(sender);
    await pressControls("Sync", "Export my sightings", "Include photos");
    await runTask("Share file");
    await runActionAndFlush(() => screen.unmount());
    return sender;
  }

  it.each([
    ["an empty phone", () => startDevice()],
    [
      "a phone with its own voyage",
      () => startDeviceWithVoyage({ name: "Our trip", startDate: "2027-01-06" }),
    ],
  ])("previews the counts and imports into %s", async (_, startReceiver) => {
    const sender = await exportSightings();

    const receiver = await openPreview(
      await startReceiver(),
      sender.services.fileSharer.sharedFiles[0].bytes,
    );
    expect(screen.getByText("2 new")).toBeOnTheScreen();
    await runTask("Import");

    const importedFields = { origin: "imported", voyageId: receiver.voyage.id };
    expect(getSightings(receiver)).toEqual(
      getSightings(sender).map((sighting) => ({ ...sighting, ...importedFields })),
    );
    expect(snapshotPhotos(receiver)).toEqual(snapshotPhotos(sender));
  });
});

describe("Sync", () => {
  it("imports nothing when the preview is closed", async () => {
    const device = await openPreview(await startDevice(), readFixtureFile("sync.zip"));

    await pressControls("Close");

    expect(device.stores.voyages.getState().voyages).toEqual([]);
  });

  it("keeps a file as a separate voyage on request", async () => {
    const device = await openPreview(await startDeviceWithVoyage(), readFixtureFile("sync.zip"));

    await pressControls("Keep as a separate voyage");
    await runTask("Import");

    expect(device.stores.voyages.getState().voyages).toHaveLength(2);
  });

  it("names the cause of a refusal (R19)", async () => {
    await openPreview(await startDevice(), readFixtureFile("sync.zip").slice(0, 500));

    expect(screen.getByRole("alert")).toHaveTextContent(/This file can't be read.*incomplete or damaged/);
  });

  it("keeps the preview open after a failed import", async () => {
    const device = await openPreview(await startDevice(), readFixtureFile("sync.zip"));
    fillDisk(device);

    await runTask("Import");

    expect(screen.getByText("The import didn't finish")).toBeOnTheScreen();
    expect(getControl("Import")).toBeEnabled();
  });

  it('imports no diary after No to "Is this your journey?"', async () => {
    const device = await openPreview(await startDevice(), readFixtureFile("journey.zip"));

    await pressControls("No, import its sightings");
    await runTask("Import");

    expect(getSightings(device)).not.toEqual([]);
    expect(device.records.diary.getState().records).toEqual([]);
  });

  it("closes an import preview when guide mode locks", async () => {
    const device = await openPreview(await startPopulatedDevice(), readFixtureFile("sync.zip"));

    await runActionAndFlush(device.stores.guide.lockGuideMode);

    expect(screen.queryByText("File for the team")).not.toBeOnTheScreen();
  });

  it("shares no team file if guide mode locks while it is written", async () => {
    const { services, stores } = await renderApp(await startPopulatedDevice());
    await pressControls("Sync", "Export for the team");
    const { appendBytes } = services.fileStorage;
    jest.spyOn(services.fileStorage, "appendBytes").mockImplementation((path, bytes) => {
      stores.guide.lockGuideMode();
      return appendBytes(path, bytes);
    });

    await runTask("Share file");

    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  it("withdraws the team export when guide mode locks", async () => {
    const device = await renderApp(await startPopulatedDevice());
    await pressControls("Sync", "Export for the team");

    await runActionAndFlush(device.stores.guide.lockGuideMode);

    expect(screen.queryByText("Export for the team")).not.toBeOnTheScreen();
  });
});

it("shares the journey file from Journey", async () => {
  const device = await renderApp(await startPopulatedDevice());

  await pressControls("Journey", "Export journey");
  await runTask("Share journey file");

  expect(device.services.fileSharer.sharedFiles).toMatchObject([
    { name: "Antarctic-Peninsula-journey-2027-01-09-1200.zip" },
  ]);
});
