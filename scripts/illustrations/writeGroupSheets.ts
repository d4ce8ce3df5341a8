// Usage: npm run content:sheets
import { mkdir } from "node:fs/promises";
import path from "node:path";

import { SPECIES_CATALOG } from "../../app/content/speciesCatalog";
import { groupByKey } from "../../app/utils/collections";
import { writeContactSheet } from "./contactSheet";
import { loadIllustrations } from "./loadIllustrations";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../docs/images");

async function writeGroupSheets(): Promise<void> {
  const illustrations = await loadIllustrations();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [group, groupSpecies] of groupByKey(SPECIES_CATALOG, (species) => species.group)) {
    const groupIllustrations = groupSpecies.flatMap(({ id }) =>
      illustrations.filter(({ speciesId }) => speciesId === id),
    );
    await writeContactSheet(groupIllustrations, path.join(OUTPUT_DIRECTORY, `species-${group}.webp`));
  }
}

void writeGroupSheets();
