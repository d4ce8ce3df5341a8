import { MARKUP_NOTE } from "../../../tests/helpers/factories";
import { generateReport } from "../../../tests/helpers/generateReport";
import { addBoat, addCheckedLanding, addChecklist, addLanding } from "../../../tests/helpers/landingRecords";
import { openSharedZip, parseCsv, readSharedText } from "../../../tests/helpers/sharedFiles";
import { addSightings, addWhaleEncounter } from "../../../tests/helpers/sightingRecords";
import { startDeviceWithVoyage } from "../../../tests/helpers/testDevice";
import { BUNDLED_SITES } from "../../content/bundledSites";
import { markDuplicates } from "../../stores/Report/duplicateActions";
import { UNOBSERVED_TASK } from "../Files/taskControl";
import { shareReportPdf, shareReportZip } from "./shareReport";

let device;

beforeEach(async () => {
  device = await startDeviceWithVoyage();
});

async function exportZip() {
  await shareReportZip(device.services, await generateReport(device), UNOBSERVED_TASK);
  return openSharedZip(device);
}

async function exportRows(fileName) {
  return parseCsv(await (await exportZip()).file(fileName).async("string"));
}

async function exportHtml() {
  await shareReportPdf(device.services, await generateReport(device), "nautical", UNOBSERVED_TASK);
  return readSharedText(device);
}

describe("shareReportZip", () => {
  it("holds the model and six CSV files, also for an empty voyage", async () => {
    expect(Object.keys((await exportZip()).files)).toEqual([
      "report.json",
      "species.csv",
      "sightings.csv",
      "landings.csv",
      "schedule.csv",
      "checklists.csv",
      "post-visit-worksheet.csv",
    ]);
  });

  it("starts a CSV file with the byte order mark that Excel needs for Adélie", async () => {
    await addSightings(device, { speciesId: "adelie-penguin" });

    expect(await (await exportZip()).file("species.csv").async("string")).toMatch(
      /^\ufeffspeciesId,.*Adélie/s,
    );
  });

  it("gives unidentified sightings a row, so that totalCount adds up", async () => {
    await addSightings(
      device,
      { count: 1200 },
      { speciesId: undefined, unknownDescription: "Prion", count: 12 },
    );

    expect(await exportRows("species.csv")).toMatchObject([
      { speciesId: "gentoo-penguin", totalCount: "1200" },
      { speciesId: "", commonName: "Prion", totalCount: "12" },
    ]);
  });

  it("writes a note as text, not as a formula (R2)", async () => {
    await addSightings(device, { note: MARKUP_NOTE });

    expect(await exportRows("sightings.csv")).toMatchObject([{ note: `'${MARKUP_NOTE}` }]);
  });

  it("leaves the cells of a missing position empty (R5)", async () => {
    await addSightings(device, {});

    expect(await exportRows("sightings.csv")).toMatchObject([{ lat: "", lon: "" }]);
  });

  it("writes negative coordinates as numbers", async () => {
    await addSightings(device, { lat: -64.78, lon: -63 });

    expect(await exportRows("sightings.csv")).toMatchObject([{ lat: "-64.78", lon: "-63" }]);
  });

  it("lists an excluded duplicate with the sighting that counts", async () => {
    const [countedId, duplicateId] = await addWhaleEncounter(device, [3, 2]);
    await markDuplicates(device.records, [countedId, duplicateId]);

    expect(await exportRows("sightings.csv")).toContainEqual(
      expect.objectContaining({ id: duplicateId, duplicateOfId: countedId }),
    );
  });

  it("lists the headcounts of a landing", async () => {
    const landing = await addCheckedLanding(device);
    await addBoat(device, landing, "out", { passengerCount: 20 });
    await addBoat(device, landing, "back", { passengerCount: 19 });

    expect(await exportRows("landings.csv")).toMatchObject([{ passengersOut: "20", passengersBack: "19" }]);
  });

  it("lists a cancellation with its reason", async () => {
    await addLanding(device, { status: "cancelled", cancellationReason: "Surf" });

    expect(await exportRows("schedule.csv")).toMatchObject([
      { status: "cancelled", cancellationReason: "Surf" },
    ]);
  });

  it("lists each check with its state and skip reason", async () => {
    await addChecklist(device, await addLanding(device), { entries: { boots: { skipReason: "New boots" } } });

    expect(await exportRows("checklists.csv")).toMatchObject([
      { check: "Boots disinfected", state: "skipped", skipReason: "New boots" },
      { check: "Passengers briefed", state: "open", skipReason: "" },
    ]);
  });

  it("holds no diary text", async () => {
    const date = "2027-01-09";
    await device.records.diary.addRecord(
      { voyageId: device.voyage.id, date, text: "Private thoughts" },
      date,
    );

    const texts = await Promise.all((await exportZip()).file(/./).map((file) => file.async("string")));

    expect(texts.join()).not.toContain("Private thoughts");
  });
});

describe("post-visit-worksheet.csv", () => {
  async function exportWorksheetRow() {
    return (await exportRows("post-visit-worksheet.csv"))[0];
  }

  it("converts 09:00 on 15 January at UTC+13 to 20:00 GMT on 14 January", async () => {
    device = await startDeviceWithVoyage({
      utcOffsets: [{ effectiveAt: "2027-01-05T00:00:00.000Z", offsetMinutes: 780 }],
    });
    await addLanding(device, { date: "2027-01-15", time: "09:00", endTime: "11:30" });

    expect(await exportWorksheetRow()).toMatchObject({
      Date: "14-Jan-27",
      "First passenger arrives (GMT)": "20:00",
      "Last passenger departs (GMT)": "22:30",
    });
  });

  it("takes the arrival from the first boat with passengers", async () => {
    const landing = await addCheckedLanding(device);
    await addBoat(device, landing, "out", { passengerCount: 0, recordedAt: "2027-01-09T17:40:00.000Z" });
    await addBoat(device, landing, "out", { recordedAt: "2027-01-09T18:12:00.000Z" });

    expect(await exportWorksheetRow()).toMatchObject({ "First passenger arrives (GMT)": "18:12" });
  });

  it("writes three rotations of 100 as one row of 300", async () => {
    const landing = await addCheckedLanding(device);
    for (const direction of ["out", "back", "out", "back", "out", "back"]) {
      await addBoat(device, landing, direction, { passengerCount: 100, staffCount: 5 });
    }

    expect(await exportRows("post-visit-worksheet.csv")).toMatchObject([
      { Passengers: "300", Staff: "15", Total: "315" },
    ]);
  });

  it("leaves the people empty without a headcount", async () => {
    await addCheckedLanding(device);

    expect(await exportWorksheetRow()).toMatchObject({ Passengers: "", Total: "" });
  });

  it("writes coordinates in the form's notation", async () => {
    const [site] = BUNDLED_SITES;
    await device.stores.siteEdits.addRecord({ ...site, lat: -62.1667, lon: -58.8 }, site.id);
    await addLanding(device, { siteName: site.name });

    expect(await exportWorksheetRow()).toMatchObject({ Latitude: "62°10'S", Longitude: "058°48'W" });
  });

  it.each([
    ["landing", "Small Boat Landing"],
    ["zodiac", "Small Boat Cruising"],
  ])("names the activity of a %s item %j", async (type, activity) => {
    await addLanding(device, { type });

    expect(await exportWorksheetRow()).toMatchObject({ Activities: activity });
  });
});

describe("shareReportPdf", () => {
  it('shows "None recorded" in each of the seven sections of an empty voyage', async () => {
    expect((await exportHtml()).match(/None recorded/g)).toHaveLength(7);
  });

  it("puts what needs attention before every other section", async () => {
    await addChecklist(device, await addLanding(device), { state: "open" });

    expect((await exportHtml()).match(/<h2>(.*?)</)[1]).toBe("Needs attention");
  });

  it("says how many duplicates it excluded", async () => {
    await markDuplicates(device.records, await addWhaleEncounter(device, [3, 3, 3]));

    expect(await exportHtml()).toContain("The totals exclude 2 duplicate sightings.");
  });

  it("prints a note as text with its line break (R2)", async () => {
    await addLanding(device, { notes: MARKUP_NOTE });

    expect(await exportHtml()).toContain("=1+1 🐧 &#34;close&#34;<br />&#60;b&#62;very&#60;/b&#62;");
  });

  it("turns no user text into markup (R2)", async () => {
    const text = MARKUP_NOTE;
    const [site] = BUNDLED_SITES;
    device = await startDeviceWithVoyage({ name: text, shipName: text });
    await device.stores.siteEdits.addRecord({ ...site, name: text }, site.id);
    const landing = await addLanding(device, { siteName: site.name, title: text, notes: text });
    await addChecklist(device, landing, { entries: { boots: { skipReason: text, guideName: text } } });
    await addLanding(device, { status: "cancelled", cancellationReason: text });
    await addSightings(device, { speciesId: undefined, unknownDescription: text });

    expect(await exportHtml()).not.toContain("<b>");
  });
});
