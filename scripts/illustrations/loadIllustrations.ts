import { readdirSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import type { SpeciesIllustration } from "./types";

const GROUPS_DIRECTORY = path.join(__dirname, "groups");

/** Loads the `illustrations` export of groups/<name>/index.ts for `groupNames`, by default all. */
export async function loadIllustrations(
  groupNames = readdirSync(GROUPS_DIRECTORY),
): Promise<SpeciesIllustration[]> {
  const groups: { illustrations: SpeciesIllustration[] }[] = await Promise.all(
    groupNames.map(
      (groupName) => import(pathToFileURL(path.join(GROUPS_DIRECTORY, groupName, "index.ts")).href),
    ),
  );
  return groups.flatMap((group) => group.illustrations);
}
