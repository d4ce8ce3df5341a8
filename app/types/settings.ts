import { z } from "zod";

export const settingsSchema = z.object({
  deviceId: z.uuid(),
  outdoorMode: z.boolean(),
  units: z.enum(["nautical", "metric"]),
  activeVoyageId: z.uuid().nullable(),
  trackingEnabled: z.boolean(),
  backgroundTrackingEnabled: z.boolean(),
  /** The phone's UTC offset for which the user last chose to keep ship time. */
  dismissedOffsetMinutes: z.number().nullable(),
  /** Whether a PIN was set. The PIN data itself is in secure storage only. */
  hasGuidePin: z.boolean(),
  biometricEnabled: z.boolean(),
  guideName: z.string(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings["units"];
