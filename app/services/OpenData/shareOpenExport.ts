import { buildDarwinCoreCsv, selectDarwinCoreRecords } from "../../domain/OpenData/darwinCore";
import { buildEbirdFiles, selectEbirdRecords } from "../../domain/OpenData/ebird";
import { buildGpx, buildGpxSegments, selectGpxRecords } from "../../domain/OpenData/gpx";
import type { OpenSelection } from "../../domain/OpenData/selectOpenRecords";
import { createShareableSightingFilter, selectShareablePoints } from "../../domain/Voyage/voyageDates";
import type { DeviceServices } from "../../types/deviceServices";
import type { TrackPoint } from "../../types/position";
import type { NamedSighting } from "../../types/sighting";
import type { Voyage } from "../../types/voyage";
import { shareExport, shareZip } from "../Files/shareExport";
import type { TaskControl } from "../Files/taskControl";

export const OPEN_FORMATS = ["gpx", "ebird", "darwinCore"] as const;
export type OpenFormat = (typeof OPEN_FORMATS)[number];

export interface OpenExport {
  format: OpenFormat;
  voyage: Voyage;
  points: readonly TrackPoint[];
  sightings: readonly NamedSighting[];
}

interface FormatWriter {
  namePart: string;
  extension: "gpx" | "csv";
  selectRecords(sightings: readonly NamedSighting[]): OpenSelection;
  buildFiles(openExport: OpenExport): string[];
}

function selectShareableSightings({ voyage, sightings }: OpenExport): NamedSighting[] {
  return sightings.filter(createShareableSightingFilter(voyage));
}

const FORMAT_WRITERS: Record<OpenFormat, FormatWriter> = {
  gpx: {
    namePart: "track",
    extension: "gpx",
    selectRecords: selectGpxRecords,
    buildFiles: ({ voyage, points, sightings }) => [
      buildGpx(voyage.name, selectShareablePoints(voyage, points), sightings),
    ],
  },
  ebird: {
    namePart: "eBird",
    extension: "csv",
    selectRecords: selectEbirdRecords,
    buildFiles: ({ voyage, sightings }) => buildEbirdFiles(voyage, sightings),
  },
  darwinCore: {
    namePart: "Darwin Core",
    extension: "csv",
    selectRecords: selectDarwinCoreRecords,
    buildFiles: ({ sightings }) => [buildDarwinCoreCsv(sightings)],
  },
};

export function summarizeOpenExport(openExport: OpenExport) {
  const { format, voyage, points } = openExport;
  const sightings = selectShareableSightings(openExport);
  const { records, omissions } = FORMAT_WRITERS[format].selectRecords(sightings);
  return {
    pointCount: format === "gpx" ? buildGpxSegments(selectShareablePoints(voyage, points)).flat().length : 0,
    sightingCount: records.length,
    offVoyageCount: openExport.sightings.length - sightings.length,
    omissions,
  };
}

/** Shares one file, or a zip if the format's size limit requires several. */
export function shareOpenExport(
  services: DeviceServices,
  openExport: OpenExport,
  task: TaskControl,
): Promise<void> {
  const { namePart, extension, buildFiles } = FORMAT_WRITERS[openExport.format];
  const nameParts = [openExport.voyage.name, namePart];
  const files = buildFiles({ ...openExport, sightings: selectShareableSightings(openExport) });
  if (files.length > 1) {
    const entries = files.map((text, index) => ({
      name: `${namePart}-${index + 1}.${extension}`,
      readContent: () => text,
    }));
    return shareZip(services, nameParts, entries, task);
  }
  const writeFile = (path: string) => services.fileStorage.writeText(path, files.join(""));
  return shareExport(services, { nameParts, extension, writeFile }, task);
}
