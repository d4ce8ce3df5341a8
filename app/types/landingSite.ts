import { z } from "zod";
import { latitudeSchema, longitudeSchema } from "./position";
import { syncFieldsSchema } from "./record";

export const MAX_SITE_NAME_LENGTH = 80;
export const MAX_SITE_TEXT_LENGTH = 2000;

export const SITE_REGIONS = [
  "Antarctic Peninsula",
  "South Shetland Islands",
  "Weddell Sea",
  "South Orkney Islands",
  "South Georgia",
  "Falkland Islands",
  "Ross Sea",
  "East Antarctica",
  "Subantarctic Islands",
] as const;
export type SiteRegion = (typeof SITE_REGIONS)[number];

/** A published limit and the year of its source. An absent limit is unknown, not unlimited. */
const siteLimitSchema = z.object({ value: z.int().positive(), year: z.int().optional() });
export type SiteLimit = z.infer<typeof siteLimitSchema>;

export const landingSiteSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1).max(MAX_SITE_NAME_LENGTH),
  alternateNames: z.array(z.string().max(120)).max(10),
  region: z.enum(SITE_REGIONS),
  lat: latitudeSchema,
  lon: longitudeSchema,
  notes: z.string().max(MAX_SITE_TEXT_LENGTH),
  /** One hazard per line. */
  hazards: z.string().max(MAX_SITE_TEXT_LENGTH).optional(),
  /** One visit rule per line. */
  rules: z.string().max(MAX_SITE_TEXT_LENGTH).optional(),
  breedingSpeciesIds: z.array(z.string().max(80)).max(50),
  hasSiteGuideline: z.boolean(),
  maxShipPassengers: siteLimitSchema.optional(),
  maxShipsPerDay: siteLimitSchema.optional(),
  maxVisitorsAshore: siteLimitSchema.optional(),
  bundled: z.boolean(),
  edited: z.boolean(),
});
export type LandingSite = z.infer<typeof landingSiteSchema>;

/** A site that a guide added, or an edited copy that overrides the bundled site with the same id. */
export const siteEditSchema = landingSiteSchema.extend(syncFieldsSchema.shape);
export type SiteEdit = z.infer<typeof siteEditSchema>;
