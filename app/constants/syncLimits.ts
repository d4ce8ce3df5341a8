export const MEGABYTE = 1_000_000;

/** The largest file that an export writes. */
export const MAX_PART_BYTES = 100 * MEGABYTE;

export const MAX_IMPORT_FILE_BYTES = 150 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 400 * MEGABYTE;
export const MAX_UNPACKED_ENTRY_BYTES = 20 * MEGABYTE;
export const MAX_RECORD_COUNT = 1_000_000;
