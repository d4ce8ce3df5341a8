import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { parseReplayOptions } from "./parseReplayOptions";
import { replayVoyage } from "./replayVoyage";

const TRACK_LINES = [
  "recordedAt,lat,lon",
  "2027-01-09T23:50:00Z,-64.00,-63",
  "2027-01-10T00:10:00Z,-64.10,-63",
];
const SIGHTINGS_HEADER = "observedAt,lat,lon,scientificName,commonName,count";
const directory = mkdtempSync(path.join(tmpdir(), "replay-test-"));

afterAll(() => rmSync(directory, { recursive: true }));

async function replayLines(option: string, lines: string[], otherArguments: string[] = []) {
  const filePath = path.join(directory, "input.csv");
  writeFileSync(filePath, lines.join("\n"));
  const rejections = [];
  const options = parseReplayOptions([option, filePath, ...otherArguments]);
  return { figures: await replayVoyage(options, (message) => rejections.push(message)), rejections };
}

it("returns the Journey's figures for a track", async () => {
  expect((await replayLines("--track", TRACK_LINES)).figures).toEqual({
    pointCount: 2,
    distanceNm: 6,
    days: [
      { date: "2027-01-09", distanceNm: 3 },
      { date: "2027-01-10", distanceNm: 3 },
    ],
    speciesTotals: {},
    unknownAnimalCount: 0,
  });
});

it("applies a negative --utc-offset", async () => {
  const { figures } = await replayLines("--track", TRACK_LINES, ["--utc-offset", "-180"]);

  expect(figures.days).toEqual([{ date: "2027-01-09", distanceNm: 6 }]);
});

it.each(["1970-01-01T00:00:00Z", "2046-08-25T15:00:00Z"])(
  "adds no days for a fix dated %s",
  async (recordedAt) => {
    const { figures } = await replayLines("--track", [...TRACK_LINES, `${recordedAt},-64.05,-63`]);

    expect(figures.days).toHaveLength(2);
  },
);

it("counts a track once, in the ship time of --utc-offset, when its own sync.zip is imported", async () => {
  await replayLines("--track", TRACK_LINES, ["--output-directory", directory]);
  const importArguments = ["--utc-offset", "-180", "--import", path.join(directory, "sync.zip")];

  const { figures } = await replayLines("--track", TRACK_LINES, importArguments);

  expect(figures.days[0]).toEqual({ date: "2027-01-09", distanceNm: 6 });
});

it("matches by scientific name, then common name, and logs the rest as unknown", async () => {
  const { figures } = await replayLines("--sightings", [
    SIGHTINGS_HEADER,
    "2027-01-09T12:00:00Z,-64,-63,Pygoscelis papua,Snow Petrel,3",
    "2027-01-09T12:00:00Z,,,,adelie penguin,5",
    "2027-01-09T12:00:00Z,-64,-63,Pachyptila,Prion,7",
  ]);

  expect(figures.speciesTotals).toEqual({ "gentoo-penguin": 3, "adelie-penguin": 5 });
  expect(figures.unknownAnimalCount).toBe(7);
});

it.each([
  ["2027-01-10T00:30:00Z,-95,-63", 'lat "-95"'],
  ["2027-01-10T00:30:00Z,,-63", 'lat ""'],
  ["2027-01-10T00:30:00Z,0,0", "the fix is at 0,0"],
  ["2027-01-10T00:30:00,-64.2,-63", 'recordedAt "2027-01-10T00:30:00"'],
  ["2027-01-10T00:30:00Z,-64,2,-63", "4 cells under 3 columns"],
])("reports and skips the row %s", async (line, expectedReason) => {
  const { figures, rejections } = await replayLines("--track", [...TRACK_LINES, line]);

  expect(figures.pointCount).toBe(2);
  expect(rejections).toEqual([expect.stringContaining(`row 4 skipped: ${expectedReason}`)]);
});

it("reads a spreadsheet export with a title, semicolons and decimal commas", async () => {
  const lines = TRACK_LINES.map((line) => line.replaceAll(",", ";").replaceAll(".", ","));

  expect((await replayLines("--track", ["\ufeffShip track", "", ...lines])).figures.distanceNm).toBe(6);
});

it("warns when no sighting has a name", async () => {
  const lines = ["observedAt,species,count", "2027-01-09T12:00:00Z,Snow Petrel,3"];

  const { rejections } = await replayLines("--sightings", lines);

  expect(rejections).toEqual([expect.stringContaining("no scientificName or commonName")]);
});

it("names the columns that a file lacks", async () => {
  await expect(replayLines("--track", [SIGHTINGS_HEADER])).rejects.toThrow("recordedAt, lat, lon");
});

it.each(["sync.zip", "journey.zip"])(
  "gives the same figures after importing its own %s",
  async (fileName) => {
    const { figures } = await replayLines("--track", TRACK_LINES, ["--output-directory", directory]);
    const options = parseReplayOptions(["--import", path.join(directory, fileName)]);

    expect(await replayVoyage(options, jest.fn())).toEqual(figures);
  },
);

it.each(["report.zip", "report.html", "track.gpx", "ebird.csv", "darwin-core.csv"])(
  "writes %s",
  async (fileName) => {
    await replayLines("--track", TRACK_LINES, ["--output-directory", directory]);

    expect(readdirSync(directory)).toContain(fileName);
  },
);

it("fails with the app's message for a refused import", async () => {
  const importArguments = ["--import", path.join(directory, "input.csv")];

  await expect(replayLines("--track", TRACK_LINES, importArguments)).rejects.toThrow(
    "This file can't be read\nIt isn't a zip file.",
  );
});

it.each([["--trak", "a.csv"], ["--track"], ["--import"], ["--utc-offset", "3h"]].map((args) => [args]))(
  "refuses the arguments %j",
  (args) => {
    expect(() => parseReplayOptions(args)).toThrow("--utc-offset");
  },
);
