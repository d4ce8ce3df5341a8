import type { NamedSighting } from "../../types/sighting";
import { formatCsv, type CsvColumns } from "../../utils/formatCsv";
import { selectOpenRecords } from "./selectOpenRecords";

type Occurrence = ReturnType<typeof selectDarwinCoreRecords>["records"][number];

const COLUMNS: CsvColumns<Occurrence> = {
  occurrenceID: ({ id }) => id,
  basisOfRecord: () => "HumanObservation",
  eventDate: ({ observedAt }) => observedAt,
  decimalLatitude: ({ lat }) => lat,
  decimalLongitude: ({ lon }) => lon,
  geodeticDatum: () => "EPSG:4326",
  // Darwin Core forbids an uncertainty of zero.
  coordinateUncertaintyInMeters: ({ accuracyM }) => (accuracyM ? Math.ceil(accuracyM) : undefined),
  scientificName: ({ taxon }) => taxon.scientificName,
  scientificNameID: ({ taxon }) => taxon.aphiaId && `urn:lsid:marinespecies.org:taxname:${taxon.aphiaId}`,
  vernacularName: ({ name }) => name,
  individualCount: ({ count }) => count,
  occurrenceStatus: () => "present",
  occurrenceRemarks: ({ note }) => note,
};

export function selectDarwinCoreRecords(sightings: readonly NamedSighting[]) {
  return selectOpenRecords(sightings, ({ group, taxon }) => {
    if (group === undefined) return "unidentified";
    return taxon ? { taxon } : "speciesAggregate";
  });
}

export function buildDarwinCoreCsv(sightings: readonly NamedSighting[]): string {
  return formatCsv(selectDarwinCoreRecords(sightings).records, COLUMNS);
}
