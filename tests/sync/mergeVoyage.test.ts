import { HOUR_MS } from "../../app/constants/units";
import { getVoyagePath } from "../../app/services/Storage/storagePaths";
import { buildVoyageContent } from "../helpers/factories";
import { startUnlockedDevice } from "../helpers/guideDevice";
import { getSightings, logSighting } from "../helpers/sightingRecords";
import { exportFile, importFile, openFile, previewFile, sendFile } from "../helpers/syncFiles";
import { restartDevice, startDevice, startDeviceWithVoyage } from "../helpers/testDevice";

const HOME_OFFSETS = [{ effectiveAt: "2027-01-01T00:00:00.000Z", offsetMinutes: 660 }];
const CLOCK_CHANGE = { effectiveAt: "2027-01-09T15:00:00.000Z", offsetMinutes: -120 };

/** Its voyage is created an hour after those of the other test devices, in the phone's home time zone. */
async function startLateDevice(voyageOverrides = {}) {
  const device = await startDevice();
  device.services.clock.advanceTime(HOUR_MS);
  await device.stores.voyages.createVoyage(
    buildVoyageContent({ name: "Our trip", utcOffsets: HOME_OFFSETS, ...voyageOverrides }),
  );
  return device;
}

function editVoyage({ stores, voyage }, changes) {
  return stores.voyages.updateVoyage(voyage.id, changes);
}

function changeShipClock(device) {
  return editVoyage(device, { utcOffsets: [...device.voyage.utcOffsets, CLOCK_CHANGE] });
}

async function isAddedByDefault(sender, receiver) {
  const { defaultOptions } = await openFile(receiver, await exportFile(sender, "traveller"));
  return defaultOptions.voyageId === receiver.voyage.id;
}

describe("the voyage choice", () => {
  it.each([
    ["2027-01-03", true],
    ["2027-01-07", true],
    ["2027-01-08", false],
    ["2027-01-15", false],
  ])(
    "for a voyage of 5–15 January and a file that starts on %s, defaults to adding: %s",
    async (startDate, expected) => {
      const sender = await startDeviceWithVoyage({ startDate, endDate: "2027-01-25" });

      expect(await isAddedByDefault(sender, await startDeviceWithVoyage())).toBe(expected);
    },
  );

  it("defaults to adding for a link that the other device made", async () => {
    const [first, second] = [
      await startDeviceWithVoyage(),
      await startLateDevice({ startDate: "2027-01-10" }),
    ];
    await sendFile(first, second, "traveller", { voyageId: second.voyage.id });

    expect(await isAddedByDefault(second, first)).toBe(true);
  });

  it("keeps a separate voyage's records out of the active voyage", async () => {
    const [sender, receiver] = [await startDeviceWithVoyage(), await startDeviceWithVoyage()];
    await logSighting(sender);

    await sendFile(sender, receiver, "traveller", { voyageId: sender.voyage.id });

    expect(getSightings(receiver)).toEqual([]);
  });

  it("stores a separate voyage's records in that voyage", async () => {
    const [sender, receiver] = [await startDeviceWithVoyage(), await startDeviceWithVoyage()];
    await logSighting(sender);

    await sendFile(sender, receiver, "traveller", { voyageId: sender.voyage.id });
    await receiver.stores.voyages.activateVoyage(sender.voyage.id);

    expect(getSightings(receiver)).toHaveLength(1);
  });

  it("defaults to a past voyage that matches the file", async () => {
    const [sender, receiver] = [await startDeviceWithVoyage(), await startDeviceWithVoyage()];
    const pastVoyageId = receiver.voyage.id;
    await receiver.stores.voyages.createVoyage(buildVoyageContent({ startDate: "2027-01-15" }));

    const { defaultOptions } = await openFile(receiver, await exportFile(sender, "team"));

    expect(defaultOptions.voyageId).toBe(pastVoyageId);
  });
});

describe("a guide's file for travellers", () => {
  it("sets the ship time of a voyage that was created after the guide's last edit", async () => {
    const [guide, traveller] = [await startUnlockedDevice(), await startLateDevice()];

    await sendFile(guide, traveller, "guide");

    expect(traveller.voyage.utcOffsets).toEqual(guide.voyage.utcOffsets);
  });

  it("previews new dates and ship time, and keeps the traveller's name for the voyage", async () => {
    const traveller = await startLateDevice({ startDate: "2027-01-06", endDate: undefined });

    const { voyageChanges } = await previewFile(
      traveller,
      await exportFile(await startUnlockedDevice(), "guide"),
    );

    expect(voyageChanges).toEqual(["Dates: 5–15 Jan 2027", "Ship time: UTC−3"]);
  });

  it("keeps the dates of a traveller's voyage that covers a longer period", async () => {
    const traveller = await startLateDevice({ startDate: "2026-12-26" });

    await sendFile(await startUnlockedDevice(), traveller, "guide", { voyageId: traveller.voyage.id });

    expect(traveller.voyage.startDate).toBe("2026-12-26");
  });

  it("delivers a clock change that is older than the traveller's own last edit", async () => {
    const [guide, traveller] = [await startUnlockedDevice(), await startLateDevice()];
    await sendFile(guide, traveller, "guide");
    await changeShipClock(guide);
    await editVoyage(traveller, { name: "Our best trip" });

    await sendFile(guide, traveller, "guide");

    expect(traveller.voyage.utcOffsets.at(-1)).toEqual(CLOCK_CHANGE);
  });

  it("does not undo a clock change when it is an older file", async () => {
    const [guide, traveller] = [await startUnlockedDevice(), await startDevice()];
    const olderFile = await exportFile(guide, "guide");
    await changeShipClock(guide);
    await sendFile(guide, traveller, "guide");

    await importFile(traveller, olderFile);

    expect(traveller.voyage.utcOffsets.at(-1)).toEqual(CLOCK_CHANGE);
  });
});

describe("a team file", () => {
  it("does not replace the team's voyage with one that a guide set up later", async () => {
    const leader = await startUnlockedDevice();

    await sendFile(await startLateDevice(), leader, "team");

    expect(leader.voyage).toMatchObject({
      name: "Antarctic Peninsula",
      utcOffsets: [{ offsetMinutes: -180 }],
    });
  });

  it("applies a colleague's edit", async () => {
    const [leader, colleague] = [await startUnlockedDevice(), await startUnlockedDevice()];
    await editVoyage(colleague, { endDate: "2027-01-17" });

    await sendFile(colleague, leader, "team");

    expect(leader.voyage.endDate).toBe("2027-01-17");
  });

  it("replaces a voyage that was recovered from a corrupt file", async () => {
    const device = await startDeviceWithVoyage();
    const bytes = await exportFile(device, "team");
    await device.services.disk.writeText(getVoyagePath(device.voyage.id, "voyage.json"), "{");
    const recoveredDevice = await restartDevice(device);

    await importFile(recoveredDevice, bytes);

    expect(recoveredDevice.voyage).toEqual(device.voyage);
  });
});

it("never updates a voyage from a traveller's file", async () => {
  const [traveller, guide] = [await startLateDevice(), await startUnlockedDevice()];
  const initialVoyage = guide.voyage;
  await editVoyage(traveller, { name: "Our best trip" });

  await sendFile(traveller, guide, "traveller");

  expect(guide.voyage).toEqual({ ...initialVoyage, linkedVoyageIds: [traveller.voyage.id] });
});
