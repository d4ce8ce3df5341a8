export const DOCUMENTS_DIRECTORY = "documents";
export const VOYAGES_DIRECTORY = `${DOCUMENTS_DIRECTORY}/voyages`;
/** Holds a deleted voyage until its files are removed. Emptied at start-up. */
export const TRASH_DIRECTORY = `${DOCUMENTS_DIRECTORY}/trash`;
/** Holds exports and other intermediate files. Emptied at start-up. */
export const TEMPORARY_DIRECTORY = "cache/temporary";

export function getVoyageDirectory(voyageId: string): string {
  return `${VOYAGES_DIRECTORY}/${voyageId}`;
}

/** `relativePath` is a file name or an element of `Sighting.photos`. */
export function getVoyagePath(voyageId: string, relativePath: string): string {
  return `${getVoyageDirectory(voyageId)}/${relativePath}`;
}
