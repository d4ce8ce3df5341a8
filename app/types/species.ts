import { z } from "zod";

export const SPECIES_GROUPS = [
  "penguin",
  "seabird",
  "seal",
  "whale",
  "fish",
  "invertebrate",
  "other",
] as const;
export type SpeciesGroup = (typeof SPECIES_GROUPS)[number];

export const SPECIES_REGIONS = [
  "drake",
  "peninsula",
  "weddell",
  "south-georgia",
  "falklands",
  "ross-sea",
  "subantarctic",
] as const;
export type SpeciesRegion = (typeof SPECIES_REGIONS)[number];

/** An approximate measurement. `min` is absent where only the maximum is known. */
const measurementRangeSchema = z.strictObject({
  min: z.number().positive().optional(),
  max: z.number().positive(),
});
export type MeasurementRange = z.infer<typeof measurementRangeSchema>;

export const speciesSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  commonName: z.string().min(1),
  alternateNames: z.array(z.string().min(1)),
  scientificName: z.string().min(1),
  scientificSynonyms: z.array(z.string().min(1)),
  /** Several species that cannot be separated in the field. Exports omit `scientificName` and `aphiaId`. */
  isSpeciesAggregate: z.boolean().optional(),
  group: z.enum(SPECIES_GROUPS),
  family: z.string().min(1),
  aphiaId: z.int().positive().optional(),
  ebird: z.strictObject({ code: z.string(), commonName: z.string(), scientificName: z.string() }).optional(),
  /** The IUCN Red List category. */
  status: z
    .enum([
      "Least Concern",
      "Near Threatened",
      "Vulnerable",
      "Endangered",
      "Critically Endangered",
      "Data Deficient",
      "Not Evaluated",
    ])
    .optional(),
  sizeText: z.string().min(1).optional(),
  lengthCm: measurementRangeSchema.optional(),
  /** The label of `lengthCm`, such as "Length", "Height" or "Diameter". */
  lengthLabel: z.string().min(1).optional(),
  wingspanCm: measurementRangeSchema.optional(),
  massKg: measurementRangeSchema.optional(),
  regions: z.array(z.enum(SPECIES_REGIONS)).min(1),
  /** 1 is the species that voyages encounter most often. */
  encounterRank: z.int().positive(),
  fieldNotes: z.string().min(1),
  /** One field mark per line. */
  idTips: z.string().min(1),
  similarSpecies: z.array(z.strictObject({ speciesId: z.string(), difference: z.string().min(1) })),
  /** Asset paths of the illustrations, relative to the project root. */
  photos: z.array(z.string()).min(1),
  bundled: z.boolean(),
});
export type Species = z.infer<typeof speciesSchema>;
