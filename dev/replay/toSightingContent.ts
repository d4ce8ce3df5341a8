import { SPECIES_CATALOG } from "../../app/content/speciesCatalog";
import { normalizeName } from "../../app/domain/Search/createNameSearch";
import type { RecordContent } from "../../app/types/record";
import type { Sighting } from "../../app/types/sighting";
import type { SightingRow } from "./rowSchemas";

const idsByScientificName = new Map(
  SPECIES_CATALOG.flatMap(({ id, scientificName, scientificSynonyms }) =>
    [scientificName, ...scientificSynonyms].map((name) => [normalizeName(name), id] as const),
  ),
);
const idsByCommonName = new Map(SPECIES_CATALOG.map(({ id, commonName }) => [normalizeName(commonName), id]));

export function toSightingContent(row: SightingRow, voyageId: string): RecordContent<Sighting> {
  const { observedAt, count, lat, lon, scientificName = "", commonName = "" } = row;
  const speciesId =
    idsByScientificName.get(normalizeName(scientificName)) ?? idsByCommonName.get(normalizeName(commonName));
  const identification = speciesId
    ? { speciesId }
    : { unknownDescription: commonName || scientificName || "Unknown" };
  return {
    ...identification,
    voyageId,
    observedAt,
    count,
    lat,
    lon,
    photos: [],
    loggedBy: "traveller",
    origin: "local",
  };
}
