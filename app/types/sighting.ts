import { z } from "zod";

import { latitudeSchema, longitudeSchema } from "./position";
import { roleSchema, syncFieldsSchema } from "./record";
import type { Species } from "./species";
import { instantSchema } from "./time";
import { MAX_NAME_LENGTH } from "./voyage";

export const MAX_SIGHTING_COUNT = 9999;
export const MAX_NOTE_LENGTH = 500;
export const MAX_DESCRIPTION_LENGTH = 200;
export const MAX_PHOTO_COUNT = 5;

/** A path relative to the voyage directory. The pattern also keeps imported names inside that directory. */
export const photoNameSchema = z.string().regex(/^photos\/[0-9a-f-]{36}\.jpg$/);

export const sightingSchema = syncFieldsSchema
  .extend({
    voyageId: z.uuid(),
    speciesId: z.string().min(1).max(MAX_NAME_LENGTH).optional(),
    unknownDescription: z.string().min(1).max(MAX_DESCRIPTION_LENGTH).optional(),
    count: z.int().min(1).max(MAX_SIGHTING_COUNT),
    note: z.string().max(MAX_NOTE_LENGTH).optional(),
    lat: latitudeSchema.optional(),
    lon: longitudeSchema.optional(),
    accuracyM: z.number().nonnegative().optional(),
    observedAt: instantSchema,
    photos: z.array(photoNameSchema).max(MAX_PHOTO_COUNT),
    loggedBy: roleSchema,
    guideName: z.string().max(MAX_NAME_LENGTH).optional(),
    origin: z.enum(["local", "imported"]),
    /** The sighting that represents the same encounter in the trip report. */
    duplicateOfId: z.uuid().optional(),
  })
  .refine(
    ({ speciesId, unknownDescription }) => speciesId !== undefined || unknownDescription !== undefined,
    "speciesId or unknownDescription is required",
  )
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), "lat and lon must be set together");
export type Sighting = z.infer<typeof sightingSchema>;

/** A sighting with the names under which it is exported. */
export interface NamedSighting extends Sighting {
  name: string;
  /** Absent if the sighting matches no catalogue entry. */
  group?: Species["group"];
  /** Absent unless the sighting identifies one species. */
  taxon?: Pick<Species, "scientificName" | "aphiaId" | "ebird">;
}

const sightingPositionSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyM: z.number().optional(),
});
export type SightingPosition = z.infer<typeof sightingPositionSchema>;

/** The unvalidated input of the Sighting Form. */
export const sightingDraftSchema = z.object({
  /** The id of the edited sighting, or the id that the new one receives, so that saving is idempotent. */
  sightingId: z.uuid(),
  speciesId: z.string().nullable(),
  isUnknown: z.boolean(),
  unknownDescription: z.string(),
  countText: z.string(),
  note: z.string(),
  observedAt: instantSchema,
  position: sightingPositionSchema.nullable(),
  photos: z.array(photoNameSchema),
});
export type SightingDraft = z.infer<typeof sightingDraftSchema>;
