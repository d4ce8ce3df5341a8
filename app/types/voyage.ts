import { z } from "zod";

import { syncFieldsSchema } from "./record";
import { calendarDateSchema, utcOffsetSchema } from "./time";

export const MAX_NAME_LENGTH = 80;

export const voyageSchema = syncFieldsSchema.extend({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  shipName: z.string().max(MAX_NAME_LENGTH).optional(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.optional(),
  /** Ship time, sorted by `effectiveAt`. The first offset also covers earlier instants. */
  utcOffsets: z.array(utcOffsetSchema).min(1),
  /** The ids that other devices use for this voyage. */
  linkedVoyageIds: z.array(z.uuid()),
});
export type Voyage = z.infer<typeof voyageSchema>;
