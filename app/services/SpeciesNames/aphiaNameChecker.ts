import { z } from "zod";

import { SECOND_MS } from "../../constants/units";
import type { SpeciesNameChecker, SpeciesNameMatch } from "../../types/deviceServices";

const TIMEOUT_MS = 8 * SECOND_MS;
const HTTP_NO_CONTENT = 204;

const aphiaRecordsSchema = z.array(
  z.object({ valid_AphiaID: z.number().nullable(), valid_name: z.string().nullable() }),
);

async function fetchFirstMatch(url: string, signal: AbortSignal): Promise<SpeciesNameMatch | null> {
  const response = await fetch(url, { signal, headers: { Accept: "application/json" } });
  if (response.status === HTTP_NO_CONTENT) return null;
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  for (const record of aphiaRecordsSchema.parse(await response.json())) {
    if (record.valid_AphiaID && record.valid_name) {
      return { aphiaId: record.valid_AphiaID, scientificName: record.valid_name };
    }
  }
  return null;
}

/** Looks a name up as a scientific name, then as a vernacular one, at the Aphia REST service at `baseUrl`. */
export function createAphiaNameChecker(baseUrl: string): SpeciesNameChecker {
  const serviceUrl = baseUrl.replace(/\/+$/, "");
  return {
    async checkName(name) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
      try {
        const encodedName = encodeURIComponent(name.trim());
        const scientificUrl = `${serviceUrl}/AphiaRecordsByName/${encodedName}?like=false&marine_only=false`;
        const vernacularUrl = `${serviceUrl}/AphiaRecordsByVernacular/${encodedName}?like=false`;
        const scientificMatch = await fetchFirstMatch(scientificUrl, controller.signal);
        return scientificMatch ?? (await fetchFirstMatch(vernacularUrl, controller.signal));
      } catch {
        return null;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
