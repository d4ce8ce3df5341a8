// Usage: npm run content:illustrations -- [SPECIES_ID...] [--group NAME] [--sheet FILE] [--skip-render]
import { parseArgs } from "node:util";

import { writeContactSheet } from "./contactSheet";
import { writeImageIndex } from "./imageIndex";
import { loadIllustrations } from "./loadIllustrations";
import { renderIllustration } from "./renderIllustration";
import type { SpeciesIllustration } from "./types";

function selectIllustrations(
  illustrations: SpeciesIllustration[],
  speciesIds: string[],
): SpeciesIllustration[] {
  if (speciesIds.length === 0) return illustrations;
  return speciesIds.map((speciesId) => {
    const illustration = illustrations.find((candidate) => candidate.speciesId === speciesId);
    if (!illustration) throw new Error(`No illustration has speciesId "${speciesId}"`);
    return illustration;
  });
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      group: { type: "string", multiple: true },
      sheet: { type: "string" },
      "skip-render": { type: "boolean" },
    },
  });
  const illustrations = selectIllustrations(await loadIllustrations(values.group), positionals);
  if (!values["skip-render"]) {
    for (const illustration of illustrations) await renderIllustration(illustration);
  }
  if (!values.group) await writeImageIndex(await loadIllustrations());
  if (values.sheet) await writeContactSheet(illustrations, values.sheet);
}

void main();
