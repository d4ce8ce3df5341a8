import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import sharp from "sharp";

import { bundlePhotos } from "./bundlePhotos";

const HEADER = "speciesId,file,author,licence";
const VALID_ROW = "king-penguin,king.jpg,Test Author,CC BY 4.0";

let projectDirectory;
const resolvePath = (relativePath) => path.join(projectDirectory, relativePath);
const readIndex = () => readFileSync(resolvePath("app/content/speciesPhotos.ts"), "utf8");
const listAssets = () => readdirSync(resolvePath("assets/species-photos"));
const readAssetMetadata = () =>
  sharp(readFileSync(resolvePath("assets/species-photos/king-penguin-1.webp"))).metadata();
const createImage = (width, height) => sharp({ create: { width, height, channels: 3, background: "grey" } });

function bundleCsv(text) {
  writeFileSync(resolvePath("source/credits.csv"), text);
  return bundlePhotos(resolvePath("source"), projectDirectory);
}

const bundleRows = (...rows) => bundleCsv([HEADER, ...rows].join("\n"));

beforeEach(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "iceblink-photos-"));
  mkdirSync(resolvePath("source"));
  mkdirSync(resolvePath("app/content"), { recursive: true });
  await createImage(40, 30).toFile(resolvePath("source/king.jpg"));
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

it("lists a photo with its credit in the generated module", async () => {
  await bundleRows(VALID_ROW);

  expect(readIndex()).toContain(
    '["king-penguin", [{ asset: require("../../assets/species-photos/king-penguin-1.webp"), author: "Test Author", licence: "CC BY 4.0" }]]',
  );
});

it("numbers the photos of each species", async () => {
  await bundleRows(VALID_ROW, "snow-petrel,king.jpg,Test Author,CC0", VALID_ROW);

  expect(listAssets()).toEqual(["king-penguin-1.webp", "king-penguin-2.webp", "snow-petrel-1.webp"]);
});

it("scales the longer side down to 1600 px", async () => {
  await createImage(2000, 1000).toFile(resolvePath("source/king.jpg"));

  await bundleRows(VALID_ROW);

  expect(await readAssetMetadata()).toMatchObject({ format: "webp", width: 1600, height: 800 });
});

it("applies the EXIF orientation", async () => {
  await createImage(40, 30).withMetadata({ orientation: 6 }).toFile(resolvePath("source/king.jpg"));

  await bundleRows(VALID_ROW);

  expect(await readAssetMetadata()).toMatchObject({ width: 30, height: 40 });
});

it("removes a photo that is no longer listed", async () => {
  await bundleRows(VALID_ROW);

  await bundleRows("snow-petrel,king.jpg,Test Author,CC0");

  expect(listAssets()).toEqual(["snow-petrel-1.webp"]);
});

it("escapes quotes in a credit", async () => {
  await bundleRows('king-penguin,king.jpg,"Author, ""Tést""",CC0');

  expect(readIndex()).toContain(String.raw`author: "Author, \"Tést\""`);
});

it.each([
  ["a byte order mark and CRLF", `\ufeff${HEADER}\r\n${VALID_ROW}\r\n`],
  ["semicolons", `${HEADER}\n${VALID_ROW}`.replaceAll(",", ";")],
  ["a title and empty rows", `Photo credits,,,\n,,,\n${HEADER}\n${VALID_ROW}\n,,,\n`],
  ["reordered, capitalised columns", "Licence,Author,File,Species ID\nCC0,Test Author,king.jpg,King-Penguin"],
])("reads credits.csv with %s", async (_description, text) => {
  await bundleCsv(text);

  expect(listAssets()).toEqual(["king-penguin-1.webp"]);
});

describe.each([
  [
    "an unknown id",
    "polar-bear,king.jpg,Test Author,CC0",
    'row 3: speciesId "polar-bear": no species has this id',
  ],
  ["a missing file", "snow-petrel,absent.jpg,Test Author,CC0", 'row 3: file "absent.jpg": no such file'],
  ["a missing author", "snow-petrel,king.jpg,,CC0", 'row 3: author "": is required'],
  ["a missing licence", "snow-petrel,king.jpg,Test Author", 'row 3: licence "": is required'],
  ["a file that is not an image", "snow-petrel,credits.csv,Test Author,CC0", "is not a readable image"],
])("a row with %s", (_description, invalidRow, expectedMessage) => {
  it("is reported", async () => {
    await expect(bundleRows(VALID_ROW, invalidRow)).rejects.toThrow(expectedMessage);
  });

  it("changes nothing", async () => {
    await bundleRows("cape-petrel,king.jpg,Test Author,CC0");
    const previousOutput = [readIndex(), listAssets()];

    await Promise.allSettled([bundleRows(VALID_ROW, invalidRow)]);

    expect([readIndex(), listAssets()]).toEqual(previousOutput);
  });
});

it("rejects a credits.csv with no rows", async () => {
  await expect(bundleRows()).rejects.toThrow("lists no photos");
});

it("reports a directory without credits.csv", async () => {
  await expect(bundlePhotos(resolvePath("source"), projectDirectory)).rejects.toThrow(
    "credits.csv does not exist",
  );
});

it("rejects originals that are in the output directory", async () => {
  await bundleRows(VALID_ROW);
  const assetDirectory = resolvePath("assets/species-photos");
  cpSync(resolvePath("source"), assetDirectory, { recursive: true });

  await expect(bundlePhotos(assetDirectory, projectDirectory)).rejects.toThrow("is in the output directory");
});
