import { generateReport } from "../../../tests/helpers/generateReport";
import { addBoat, addCheckedLanding, addChecklist, addLanding } from "../../../tests/helpers/landingRecords";
import { addSightings } from "../../../tests/helpers/sightingRecords";
import { startDeviceWithVoyage } from "../../../tests/helpers/testDevice";
import { buildMeridianPoints, toNauticalMiles } from "../../../tests/helpers/trackFactories";
import { describeRoute } from "./describeReport";
import { toTrackDay } from "./reportRoute";

let device;

beforeEach(async () => {
  device = await startDeviceWithVoyage();
  device.services.clock.setInstant("2027-01-10T12:00:00.000Z");
});

async function listWarningKinds() {
  return (await generateReport(device)).warnings.map(({ kind }) => kind);
}

describe("species", () => {
  it("lists a sighting outside the voyage's dates without its position", async () => {
    await addSightings(device, { observedAt: "2026-12-20T12:00:00.000Z", lat: 51.5, lon: -0.1 });

    expect((await generateReport(device)).sightings.map(({ lat }) => lat)).toEqual([undefined]);
  });

  it("totals each species over own and imported sightings, largest first", async () => {
    await addSightings(
      device,
      { count: 2 },
      { speciesId: "fin-whale", count: 4 },
      { count: 3, origin: "imported" },
    );

    expect((await generateReport(device)).species).toMatchObject([
      { speciesId: "gentoo-penguin", sightingCount: 2, totalCount: 5 },
      { speciesId: "fin-whale", sightingCount: 1, totalCount: 4 },
    ]);
  });

  it("counts unidentified sightings as animals but not as a species", async () => {
    await addSightings(
      device,
      { count: 2 },
      { speciesId: undefined, unknownDescription: "Prion", count: 12 },
    );

    expect((await generateReport(device)).totals).toMatchObject({ speciesCount: 1, animalCount: 14 });
  });

  it("gives Red Snow Algae no scientific name", async () => {
    await addSightings(device, { speciesId: "red-snow-algae" });

    expect(JSON.stringify(await generateReport(device))).not.toContain("Sanguina");
  });
});

describe("route", () => {
  const MINUTES_PER_MONTH = 30 * 24 * 60;

  beforeEach(() => {
    const voyageEntries = [
      [0, 0],
      [10, 2],
      [70, 12],
    ];
    const laterEntries = [
      [MINUTES_PER_MONTH, 500],
      [MINUTES_PER_MONTH + 10, 503],
    ];
    return device.records.track.mergePoints(buildMeridianPoints([...voyageEntries, ...laterEntries]));
  });

  it("omits the track outside the voyage's dates", async () => {
    const { totals, route } = await generateReport(device);

    expect(toNauticalMiles(totals)).toBe(12);
    expect(route.map(({ date }) => date)).toEqual(["2027-01-09"]);
  });

  it("says how much distance it omitted", async () => {
    expect(describeRoute(await generateReport(device), "nautical")).toContain("3.0 nm recorded outside");
  });

  it("keeps a gap in the recording distinct on the map", async () => {
    const { route } = await generateReport(device);

    expect(toTrackDay(route[0]).segments.map(({ isEstimated }) => isEstimated)).toEqual([false, true]);
  });
});

describe("landings and checklists", () => {
  it("lists only landings that are done", async () => {
    await addLanding(device);
    await addLanding(device, { siteName: "Baily Head", status: "cancelled" });
    await addLanding(device, { siteName: "Whalers Bay", type: "zodiac" });

    expect((await generateReport(device)).landings).toMatchObject([{ name: "Neko Harbour" }]);
  });

  it("counts skipped checks apart from ticked ones", async () => {
    const entries = { boots: { checked: true }, briefing: { skipReason: "Briefed on board" } };
    await addChecklist(device, await addLanding(device), { entries });

    expect((await generateReport(device)).checklists).toMatchObject([
      { isCompleted: true, tickedCount: 1, skippedCount: 1, openRequiredCount: 0 },
    ]);
  });

  it("keeps the checklist of a deleted schedule item", async () => {
    const landing = await addCheckedLanding(device);
    await device.records.schedule.deleteRecord(landing.id, { role: "guide" });

    expect((await generateReport(device)).checklists).toMatchObject([{ name: "Deleted landing" }]);
  });
});

describe("warnings", () => {
  it("has none for a completed landing with equal headcounts", async () => {
    const landing = await addCheckedLanding(device);
    await addBoat(device, landing, "out");
    await addBoat(device, landing, "back");

    expect(await listWarningKinds()).toEqual([]);
  });

  it("reports an open checklist", async () => {
    await addChecklist(device, await addLanding(device), { state: "open", entries: {} });

    expect((await generateReport(device)).warnings).toMatchObject([
      { kind: "openChecklist", message: "2 required checks left." },
    ]);
  });

  it("reports headcounts that differ although their totals are equal", async () => {
    const landing = await addCheckedLanding(device);
    await addBoat(device, landing, "out", { passengerCount: 20, staffCount: 1 });
    await addBoat(device, landing, "back", { passengerCount: 19, staffCount: 2 });

    expect(await listWarningKinds()).toContain("headcountMismatch");
  });

  it("reports two runs for one site on one day", async () => {
    await addCheckedLanding(device, { time: "09:00" });
    await addCheckedLanding(device, { time: "15:00" });

    expect(await listWarningKinds()).toEqual(["repeatedChecklist"]);
  });

  it("accepts runs for one site on different days", async () => {
    await addCheckedLanding(device, { date: "2027-01-08" });
    await addCheckedLanding(device, { date: "2027-01-09" });

    expect(await listWarningKinds()).toEqual([]);
  });

  it("reports more than 100 passengers ashore at once", async () => {
    await addBoat(device, await addCheckedLanding(device), "out", { passengerCount: 101, staffCount: 6 });

    expect(await listWarningKinds()).toContain("visitorLimit");
  });

  it("reports a landing without a checklist", async () => {
    await addLanding(device);

    expect(await listWarningKinds()).toEqual(["missingChecklist"]);
  });

  it("reports a planned landing only once its time has passed", async () => {
    await addLanding(device, { date: "2027-01-09", status: "planned" });
    await addLanding(device, { date: "2027-01-11", status: "planned" });

    expect((await generateReport(device)).warnings).toMatchObject([
      { kind: "unconfirmedVisit", date: "2027-01-09" },
    ]);
  });
});
