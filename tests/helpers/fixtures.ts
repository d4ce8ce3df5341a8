import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

/** Files that version 1 of the formats wrote. Never regenerate them: every later release must open them. */
const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures/version1");

export function readFixtureFile(relativePath) {
  return new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, relativePath)));
}

/** Returns the fixture's data directory as the files of a memory FileStorage. */
export function readFixtureDocuments() {
  const filePaths = readdirSync(path.join(FIXTURE_DIRECTORY, "documents"), { recursive: true })
    .map((name) => `documents/${name.replaceAll(path.sep, "/")}`)
    .filter((filePath) => statSync(path.join(FIXTURE_DIRECTORY, filePath)).isFile());
  return new Map(filePaths.map((filePath) => [filePath, readFixtureFile(filePath)]));
}
