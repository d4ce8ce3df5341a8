import { z } from "zod";

import { instantSchema } from "./time";

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Coordinates {
  lat: number;
  lon: number;
}

export const trackPointSchema = z.object({
  id: z.uuid(),
  voyageId: z.uuid(),
  sourceDeviceId: z.uuid(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  speedKn: z.number().nonnegative().optional(),
  /** Degrees clockwise from true north. */
  heading: z.number().min(0).max(360).optional(),
  accuracyM: z.number().nonnegative(),
  recordedAt: instantSchema,
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export type PositionFix = Omit<TrackPoint, "id" | "voyageId" | "sourceDeviceId">;

export type LocationStatus = "undetermined" | "granted" | "approximate" | "denied" | "servicesOff";
