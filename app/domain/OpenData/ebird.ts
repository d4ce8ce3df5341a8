import type { NamedSighting } from "../../types/sighting";
import type { Voyage } from "../../types/voyage";
import { formatCsvRow } from "../../utils/formatCsv";
import { formatShipDate } from "../Time/formatTime";
import { toShipTime } from "../Time/shipTime";
import { selectOpenRecords } from "./selectOpenRecords";

/** eBird's reported limit for one import. */
const MAX_FILE_BYTES = 1_000_000;

type EbirdRecord = ReturnType<typeof selectEbirdRecords>["records"][number];

/** eBird reads no quoted cells, so this removes whatever would need quotes, including a formula's prefix. */
function toPlainCell(text = ""): string {
  return text
    .replace(/["“”]/g, "")
    .replace(/[\s,]+/g, " ")
    .replace(/^[=+\-@ ]+/, "")
    .trim();
}

/** eBird identifies a location by its name, so different positions need different names. */
function formatLocationName({ lat, lon }: EbirdRecord): string {
  return `${Math.abs(lat).toFixed(4)}${lat < 0 ? "S" : "N"} ${Math.abs(lon).toFixed(4)}${lon < 0 ? "W" : "E"}`;
}

function formatRecord(voyage: Voyage, record: EbirdRecord): string {
  const cells = {
    commonName: record.ebirdName,
    genus: undefined,
    species: undefined,
    number: record.count,
    speciesComments: toPlainCell(record.note),
    locationName: formatLocationName(record),
    latitude: record.lat,
    longitude: record.lon,
    date: formatShipDate(voyage.utcOffsets, record.observedAt, "MM/dd/yyyy"),
    startTime: toShipTime(voyage.utcOffsets, record.observedAt),
    state: undefined,
    country: undefined,
    protocol: "Incidental",
    observerCount: 1,
    duration: undefined,
    allObservationsReported: "N",
    distanceMiles: undefined,
    areaAcres: undefined,
    submissionComments: toPlainCell(
      voyage.shipName ? `${voyage.name} aboard ${voyage.shipName}` : voyage.name,
    ),
  };
  return formatCsvRow(Object.values(cells));
}

function splitIntoFiles(lines: readonly string[]): string[] {
  const encoder = new TextEncoder();
  const files: string[][] = [[]];
  let fileByteCount = 0;
  for (const line of lines) {
    const byteCount = encoder.encode(line).length;
    if (fileByteCount + byteCount > MAX_FILE_BYTES) {
      files.push([]);
      fileByteCount = 0;
    }
    files.at(-1)?.push(line);
    fileByteCount += byteCount;
  }
  return files.map((fileLines) => fileLines.join(""));
}

export function selectEbirdRecords(sightings: readonly NamedSighting[]) {
  return selectOpenRecords(sightings, ({ group, taxon }) => {
    if (group === undefined) return "unidentified";
    return taxon?.ebird ? { ebirdName: taxon.ebird.commonName } : "notBird";
  });
}

/** Returns one file in eBird Record Format, or several if the records exceed the size limit. */
export function buildEbirdFiles(voyage: Voyage, sightings: readonly NamedSighting[]): string[] {
  return splitIntoFiles(selectEbirdRecords(sightings).records.map((record) => formatRecord(voyage, record)));
}
