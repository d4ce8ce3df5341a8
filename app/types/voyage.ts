import { z } from "zod";
import { syncFieldsSchema } from "./record";
import { calendarDateSchema, utcOffsetSchema } from "./time";

export const MAX_NAME_LENGTH = 80;

const voyageVersionSchema = syncFieldsSchema.pick({
  createdAt: true,
  updatedAt: true,
  updatedByDeviceId: true,
});
export type VoyageVersion = z.infer<typeof voyageVersionSchema>;

export const voyageSchema = syncFieldsSchema.extend({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  shipName: z.string().max(MAX_NAME_LENGTH).optional(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.optional(),
  /** Ship time, sorted by `effectiveAt`. The first offset also covers earlier instants. */
  utcOffsets: z.array(utcOffsetSchema).min(1),
  /** The ids that other devices use for this voyage. */
  linkedVoyageIds: z.array(z.uuid()),
  /** On a traveller's device, the version of the guides' voyage record that was last adopted. */
  adoptedVersion: voyageVersionSchema.optional(),
});
export type Voyage = z.infer<typeof voyageSchema>;

export type VoyageDates = Pick<Voyage, "startDate" | "endDate">;
