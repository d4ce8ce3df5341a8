import { XMLParser, XMLValidator } from "fast-xml-parser";
import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import {
  buildSighting,
  buildTrackPoint,
  buildVoyage,
  MARKUP_NOTE,
  TEST_INSTANT,
} from "../../../tests/helpers/factories";
import { openSharedZip, parseCsv, readSharedText } from "../../../tests/helpers/sharedFiles";
import { buildMeridianPoints } from "../../../tests/helpers/trackFactories";
import { nameSighting } from "../../content/nameSighting";
import { UNOBSERVED_TASK } from "../Files/taskControl";
import { shareOpenExport, summarizeOpenExport } from "./shareOpenExport";

function buildOpenExport(format, sightingOverrides, points = []) {
  const sightings = sightingOverrides.map((overrides) =>
    nameSighting(buildSighting({ lat: -64.78, lon: -63, ...overrides })),
  );
  return { format, voyage: buildVoyage(), points, sightings };
}

async function shareFile(...exportArguments) {
  const services = createFakeServices();
  await shareOpenExport(services, buildOpenExport(...exportArguments), UNOBSERVED_TASK);
  return { services };
}

async function exportText(...exportArguments) {
  return readSharedText(await shareFile(...exportArguments));
}

describe("summarizeOpenExport", () => {
  const SIGHTINGS = [
    { id: "a" },
    { id: "b", duplicateOfId: "a" },
    { lat: undefined, lon: undefined },
    { speciesId: undefined, unknownDescription: "Prion" },
    { speciesId: "fin-whale" },
    { speciesId: "red-snow-algae" },
  ];

  it.each([
    ["gpx", 4, { duplicate: 1, noPosition: 1 }],
    ["ebird", 1, { duplicate: 1, noPosition: 1, unidentified: 1, notBird: 2 }],
    ["darwinCore", 2, { duplicate: 1, noPosition: 1, unidentified: 1, speciesAggregate: 1 }],
  ])("accounts for every sighting in %s", (format, includedCount, omittedCounts) => {
    const { sightingCount, omissions } = summarizeOpenExport(buildOpenExport(format, SIGHTINGS));

    expect(sightingCount).toBe(includedCount);
    expect(Object.fromEntries(omissions.map(({ reason, count }) => [reason, count]))).toEqual(omittedCounts);
  });

  it("includes a traveller's own sighting that duplicates someone else's", () => {
    expect(summarizeOpenExport(buildOpenExport("ebird", [{ duplicateOfId: "other" }])).sightingCount).toBe(1);
  });

  it("counts the sightings outside the voyage's dates", () => {
    const sightings = [{}, { observedAt: "2026-12-20T12:00:00.000Z" }];

    expect(summarizeOpenExport(buildOpenExport("gpx", sightings)).offVoyageCount).toBe(1);
  });
});

it.each(["gpx", "ebird", "darwinCore"])(
  "keeps a position outside the voyage's dates out of %s",
  async (format) => {
    const homeSighting = { observedAt: "2026-12-20T12:00:00.000Z", lat: 51.5074 };

    expect(await exportText(format, [{}, homeSighting])).not.toContain("51.5074");
  },
);

describe("GPX", () => {
  async function exportGpx(sightings, points = []) {
    const text = await exportText("gpx", sightings, points);
    expect(XMLValidator.validate(text)).toBe(true);
    const isArray = (name) => ["wpt", "trkseg", "trkpt"].includes(name);
    return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: "", isArray }).parse(text).gpx;
  }

  async function exportSegmentLengths(points) {
    return (await exportGpx([], points)).trk.trkseg.map(({ trkpt }) => trkpt.length);
  }

  it("declares version 1.1", async () => {
    expect(await exportGpx([])).toMatchObject({ version: "1.1", xmlns: "http://www.topografix.com/GPX/1/1" });
  });

  it("writes a sighting as a waypoint", async () => {
    expect((await exportGpx([{ count: 3 }])).wpt).toEqual([
      {
        lat: "-64.780000",
        lon: "-63.000000",
        time: TEST_INSTANT,
        name: "Gentoo Penguin × 3",
        type: "penguin",
      },
    ]);
  });

  it("keeps a note as text (R2)", async () => {
    expect((await exportGpx([{ note: MARKUP_NOTE }])).wpt[0].desc).toBe(MARKUP_NOTE);
  });

  it("removes characters that XML cannot hold", async () => {
    expect((await exportGpx([{ note: "a\u0000\u001bb\ud83d" }])).wpt[0].desc).toBe("ab");
  });

  it("writes a longitude of 180 as -180", async () => {
    expect((await exportGpx([{ lon: 179.9999999 }])).wpt[0].lon).toBe("-180.000000");
  });

  it("starts a segment after a gap in the recording", async () => {
    expect(
      await exportSegmentLengths(
        buildMeridianPoints([
          [0, 0],
          [5, 1],
          [65, 11],
        ]),
      ),
    ).toEqual([2, 1]);
  });

  it("omits an outlier (R11)", async () => {
    expect(
      await exportSegmentLengths(
        buildMeridianPoints([
          [0, 0],
          [5, 21],
          [10, 2],
        ]),
      ),
    ).toEqual([2]);
  });

  it("omits the track outside the voyage's dates", async () => {
    const homePoint = buildTrackPoint({ lat: 51.5, lon: -0.1, recordedAt: "2026-12-20T12:00:00.000Z" });

    expect(await exportSegmentLengths([homePoint, buildTrackPoint()])).toEqual([1]);
  });
});

describe("eBird", () => {
  it("writes 19 columns in ship time, without a header", async () => {
    const sighting = { count: 3, note: "Nesting", observedAt: "2027-01-10T01:30:00.000Z" };

    expect(await exportText("ebird", [sighting])).toBe(
      "Gentoo Penguin,,,3,Nesting,64.7800S 63.0000W,-64.78,-63,01/09/2027,22:30,,,Incidental,1,,N,,," +
        "Antarctic Peninsula aboard MV Snow Petrel\r\n",
    );
  });

  it("uses eBird's name for a species", async () => {
    expect(await exportText("ebird", [{ speciesId: "antarctic-shag" }])).toMatch(
      /^Imperial Cormorant \(Antarctic\),/,
    );
  });

  it("includes a bird from the group of other species", async () => {
    expect(await exportText("ebird", [{ speciesId: "kelp-goose" }])).toMatch(/^Kelp Goose,/);
  });

  it("removes quotes, commas, line breaks and a formula's prefix from a note (R2)", async () => {
    expect(await exportText("ebird", [{ note: `${MARKUP_NOTE}, twice` }])).toContain(
      ",1+1 🐧 close <b>very</b> twice,",
    );
  });

  it("splits more than 1 MB into a zip of files within the limit", async () => {
    const sightings = Array.from({ length: 1000 }, () => ({ note: "é".repeat(500) }));

    const zip = await openSharedZip(await shareFile("ebird", sightings));

    const texts = await Promise.all(zip.file(/csv$/).map((file) => file.async("string")));
    expect(texts.map((text) => Buffer.byteLength(text) <= 1_000_000)).toEqual([true, true]);
    expect(parseCsv(texts.join(""), { header: false })).toHaveLength(1000);
  });
});

describe("Darwin Core", () => {
  async function exportOccurrence(overrides) {
    return parseCsv(await exportText("darwinCore", [overrides]))[0];
  }

  it("writes the required and recommended terms", async () => {
    expect(
      await exportOccurrence({ id: "a", speciesId: "antarctic-fur-seal", count: 9, accuracyM: 7.2 }),
    ).toEqual({
      occurrenceID: "a",
      basisOfRecord: "HumanObservation",
      eventDate: TEST_INSTANT,
      decimalLatitude: "-64.78",
      decimalLongitude: "-63",
      geodeticDatum: "EPSG:4326",
      coordinateUncertaintyInMeters: "8",
      scientificName: "Arctocephalus gazella",
      scientificNameID: "urn:lsid:marinespecies.org:taxname:231404",
      vernacularName: "Antarctic Fur Seal",
      individualCount: "9",
      occurrenceStatus: "present",
      occurrenceRemarks: "",
    });
  });

  it("leaves scientificNameID empty for a species without an aphiaId", async () => {
    expect(await exportOccurrence({ speciesId: "south-georgia-shag" })).toMatchObject({
      scientificNameID: "",
    });
  });

  it("never exports Red Snow Algae", async () => {
    expect(await exportOccurrence({ speciesId: "red-snow-algae" })).toBeUndefined();
  });
});
