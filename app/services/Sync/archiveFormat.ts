import { z } from "zod";
import { photoNameSchema } from "../../types/sighting";
import { SYNC_FORMAT_VERSION, syncPayloadSchema } from "../../types/sync";

export const MANIFEST_NAME = "manifest.json";
export const ARCHIVE_FORMAT = "iceblink-sync";

const indexedFileSchema = z.object({
  name: z.string(),
  byteCount: z.int().nonnegative(),
  sha256: z.string(),
});
export type IndexedFile = z.infer<typeof indexedFileSchema>;

/** The archive's index. An entry that it does not list is never read. */
export const manifestSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  formatVersion: z.literal(SYNC_FORMAT_VERSION),
  recordCount: z.int().nonnegative(),
  headerFile: indexedFileSchema,
  recordFiles: z.array(indexedFileSchema),
  photoFiles: z.array(indexedFileSchema.extend({ name: photoNameSchema })),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Kept apart from the manifest, so that a checksum covers it. */
export const headerSchema = syncPayloadSchema
  .pick({ kind: true, exportedAt: true, voyage: true })
  .extend({ part: z.object({ number: z.int().positive(), count: z.int().positive() }) });
export type Header = z.infer<typeof headerSchema>;
