import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import { isAcceptableFix } from "../../app/domain/Track/shouldStoreFix";
import { latitudeSchema, longitudeSchema } from "../../app/types/position";
import { sightingSchema } from "../../app/types/sighting";

const DEFAULT_ACCURACY_M = 10;

// Without a zone, parseISO would use this computer's.
const instantCell = z
  .string("a value is required")
  .refine(
    (text) => /[T ][\d:.,]+(Z|[+-]\d\d(:?\d\d)?)$/.test(text) && isValid(parseISO(text)),
    "expected ISO 8601 with a zone, such as 2016-08-06T13:25:00Z",
  )
  .transform((text) => parseISO(text).toISOString());

function createNumberCell(pattern: RegExp, message: string) {
  return z
    .string("a value is required")
    .regex(pattern, message)
    .transform((text) => Number(text.replace("−", "-").replace(",", ".")));
}

const decimalCell = createNumberCell(/^[+\-−]?\d*[.,]?\d+(e[+-]?\d+)?$/i, "expected a decimal number");
// "1,000" and "1.000" are rejected: either can mean one or a thousand.
const countCell = createNumberCell(/^\d+([.,]00?)?$/, "expected a whole number without separators");

export const trackRowSchema = z
  .object({
    recordedAt: instantCell,
    lat: decimalCell.pipe(latitudeSchema),
    lon: decimalCell.pipe(longitudeSchema),
    accuracyM: decimalCell.default(DEFAULT_ACCURACY_M),
  })
  .refine(isAcceptableFix, {
    error: "the fix is at 0,0 or its accuracyM is outside 0–200",
    when: ({ issues }) => issues.length === 0,
  });

export const sightingRowSchema = z
  .object({
    observedAt: instantCell,
    lat: decimalCell.pipe(latitudeSchema).optional(),
    lon: decimalCell.pipe(longitudeSchema).optional(),
    scientificName: sightingSchema.shape.unknownDescription,
    commonName: sightingSchema.shape.unknownDescription,
    count: countCell.pipe(sightingSchema.shape.count),
  })
  .refine(({ lat, lon }) => typeof lat === typeof lon, "lat and lon must both be set or both be empty");

export type SightingRow = z.output<typeof sightingRowSchema>;
