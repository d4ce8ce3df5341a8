import { screen } from "@testing-library/react-native";
import { TEST_GUIDE_PIN } from "../../dev/fixtures/guidePin";
import { addCheckedLanding, addChecklist, addLanding } from "../helpers/landingRecords";
import {
  advanceTime,
  getControl,
  openGuideDashboard,
  pressControls,
  renderApp,
  restartApp,
  runActionAndFlush,
} from "../helpers/renderApp";
import { getSharedFile, openSharedZip, parseCsv, readSharedText } from "../helpers/sharedFiles";
import { addSightings, addWhaleEncounter } from "../helpers/sightingRecords";
import { fillDisk, startDeviceWithVoyage } from "../helpers/testDevice";
import { buildMeridianPoints } from "../helpers/trackFactories";

const POSITION = { lat: -64.78, lon: -63 };
const STALE_NOTICE = "Records have changed since this report was generated";

async function startRecordedVoyage() {
  const device = await startDeviceWithVoyage();
  await addSightings(
    device,
    { count: 200, ...POSITION },
    { count: 40 },
    { speciesId: "cape-petrel", count: 3, origin: "imported", ...POSITION },
  );
  await addCheckedLanding(device);
  return device;
}

async function openTripReport(device, ...controlNames) {
  await openGuideDashboard(await renderApp(device));
  await pressControls("Trip Report", ...controlNames);
  return device;
}

async function openGeneratedReport() {
  return openTripReport(await startRecordedVoyage(), "Generate report");
}

describe("acceptance check 9: the report matches the sightings and shares as PDF and zip", () => {
  it("lists each species' total", async () => {
    await openGeneratedReport();

    expect(screen.getByLabelText("Gentoo Penguin · 240 · 2 sightings")).toBeOnTheScreen();
    expect(screen.getByLabelText("Cape Petrel · 3 · 1 sighting")).toBeOnTheScreen();
  });

  it("shares a PDF with the landing and the totals", async () => {
    const device = await openGeneratedReport();

    await pressControls("Share PDF");

    expect(getSharedFile(device).mimeType).toBe("application/pdf");
    expect(readSharedText(device)).toMatch(/Neko Harbour.*Gentoo Penguin.*>240</s);
  });

  it("shares a zip with the totals", async () => {
    const device = await openGeneratedReport();

    await pressControls("Share zip");

    const speciesCsv = openSharedZip(device).then((zip) => zip.file("species.csv").async("string"));
    // jszip reads through timers.
    await advanceTime(device, 100);
    expect(parseCsv(await speciesCsv)).toMatchObject([
      { speciesId: "gentoo-penguin", totalCount: "240" },
      { speciesId: "cape-petrel", totalCount: "3" },
    ]);
  });
});

describe("Trip Report", () => {
  it('shows "None recorded" in each section of an empty voyage', async () => {
    await openTripReport(await startDeviceWithVoyage());

    await pressControls("Generate report");

    expect(screen.getAllByText("None recorded")).toHaveLength(7);
  });

  it("shows the stored report after a restart", async () => {
    const device = await restartApp(await openGeneratedReport());

    await runActionAndFlush(() => device.stores.guide.unlockWithPin(TEST_GUIDE_PIN));
    await pressControls("Guide", "Trip Report");

    expect(screen.getByLabelText("Animals: 243")).toBeOnTheScreen();
  });

  it("says that records have changed", async () => {
    const device = await openGeneratedReport();
    await runActionAndFlush(() => addSightings(device, { count: 7 }));

    expect(screen.getByText(STALE_NOTICE)).toBeOnTheScreen();
  });

  it("removes that notice when it is generated again", async () => {
    const device = await openGeneratedReport();
    await runActionAndFlush(() => addSightings(device, { count: 7 }));

    await pressControls("Generate again");

    expect(screen.queryByText(STALE_NOTICE)).toBeNull();
  });

  it("asks before sharing a report that is out of date", async () => {
    const device = await openGeneratedReport();
    await runActionAndFlush(() => addSightings(device, { count: 7 }));

    await pressControls("Share PDF", "Cancel");

    expect(getSharedFile(device)).toBeUndefined();
  });

  it("says when only the track has changed", async () => {
    const device = await openGeneratedReport();

    await runActionAndFlush(() =>
      device.records.track.mergePoints(
        buildMeridianPoints([
          [0, 0],
          [5, 1],
        ]),
      ),
    );

    expect(screen.getByText("The track has changed since this report was generated")).toBeOnTheScreen();
  });

  it("opens an open checklist from its warning", async () => {
    const device = await startDeviceWithVoyage();
    await addChecklist(device, await addLanding(device), { state: "open", entries: {} });
    await openTripReport(device);
    await pressControls("Generate report");

    await pressControls(/^Checklist still open/);

    expect(screen.getByText("Boots disinfected")).toBeOnTheScreen();
  });

  it("reports a full disk", async () => {
    const device = await openTripReport(await startRecordedVoyage());
    fillDisk(device);

    await pressControls("Generate report");

    expect(screen.getByText("Couldn't generate the report")).toBeOnTheScreen();
  });

  it("exports imported sightings too as open data", async () => {
    const device = await openTripReport(await startRecordedVoyage(), "Darwin Core", "Share Darwin Core file");

    expect(readSharedText(device)).toContain("Cape Petrel");
  });
});

describe("duplicate review", () => {
  async function markFiveGuidesWhales() {
    const device = await startDeviceWithVoyage();
    await addWhaleEncounter(device, [3, 3, 3, 3, 3]);
    await openTripReport(device, "Review duplicates", "Mark as one encounter");
  }

  it("reports a marked group once and says how many it excluded", async () => {
    await markFiveGuidesWhales();

    await pressControls("Back");
    await pressControls("Generate report");

    expect(screen.getByLabelText("Animals: 3")).toBeOnTheScreen();
    expect(screen.getByText("The totals exclude 4 duplicate sightings.")).toBeOnTheScreen();
  });

  it("reverses a mark", async () => {
    await markFiveGuidesWhales();

    await pressControls("Undo marking");

    expect(screen.getByText("Counts as 15, or 3 if marked")).toBeOnTheScreen();
  });
});

describe("Export journey", () => {
  async function openJourneyExport(device, ...controlNames) {
    await renderApp(device);
    await pressControls("Journey", "Export journey", ...controlNames);
    return device;
  }

  it("shares a book of the traveller's own sightings", async () => {
    const device = await openJourneyExport(await startRecordedVoyage(), "Share journey book");

    expect(readSharedText(device)).toContain("Gentoo Penguin");
    expect(readSharedText(device)).not.toContain("Cape Petrel");
  });

  it("offers no book while nothing is recorded", async () => {
    await openJourneyExport(await startDeviceWithVoyage());

    expect(getControl("Share journey book")).toBeDisabled();
  });

  it("says why an open format leaves a sighting out", async () => {
    await openJourneyExport(await startRecordedVoyage(), "GPX");

    expect(screen.getByText("No position")).toBeOnTheScreen();
  });

  it("exports only the traveller's own sightings as open data", async () => {
    const device = await openJourneyExport(await startRecordedVoyage(), "eBird", "Share eBird file");

    expect(parseCsv(readSharedText(device), { header: false }).map(([name]) => name)).toEqual([
      "Gentoo Penguin",
    ]);
  });
});
