import { z } from "zod";

import { instantSchema } from "./time";

export const tripReportSchema = z.object({
  id: z.uuid(),
  voyageId: z.uuid(),
  generatedAt: instantSchema,
  /** The serialised report model. */
  json: z.string(),
});
export type TripReport = z.infer<typeof tripReportSchema>;
