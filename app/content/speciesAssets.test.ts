import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { groupByKey, sumValues } from "../utils/collections";
import { SPECIES_CATALOG } from "./speciesCatalog";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const MAX_TOTAL_BYTES = 15_000_000;

const readProjectFile = (relativePath) => readFileSync(path.join(PROJECT_DIRECTORY, relativePath));
const assetPaths = readdirSync(path.join(PROJECT_DIRECTORY, "assets/species")).map(
  (name) => `assets/species/${name}`,
);

function findMissingPaths(speciesList, suffix) {
  return speciesList
    .map(({ id }) => `assets/species/${id}${suffix}.webp`)
    .filter((assetPath) => !assetPaths.includes(assetPath));
}

it("has an illustration for every species", () => {
  expect(findMissingPaths(SPECIES_CATALOG, "")).toEqual([]);
});

it("has a thumbnail for every species", () => {
  expect(findMissingPaths(SPECIES_CATALOG, "-thumbnail")).toEqual([]);
});

it("has a second view for the 40 most encountered species", () => {
  expect(findMissingPaths(SPECIES_CATALOG.slice(0, 40), "-2")).toEqual([]);
});

it("has no two files with the same content", () => {
  const pathsByHash = groupByKey(assetPaths, (assetPath) =>
    createHash("sha256").update(readProjectFile(assetPath)).digest("hex"),
  );

  expect([...pathsByHash.values()].filter((paths) => paths.length > 1)).toEqual([]);
});

it("takes at most 15 MB", () => {
  expect(sumValues(assetPaths, (assetPath) => readProjectFile(assetPath).length)).toBeLessThanOrEqual(
    MAX_TOTAL_BYTES,
  );
});

it("requires exactly the existing files in speciesImages.ts", () => {
  const requiredPaths = readProjectFile("app/content/speciesImages.ts")
    .toString()
    .match(/assets\/species\/[^"]+/g);

  expect(requiredPaths.sort()).toEqual([...assetPaths].sort());
});
