import { z } from "zod";

import { MAX_SKIP_REASON_LENGTH } from "../../types/checklist";

export const skipFormSchema = z.object({
  skipReason: z
    .string()
    .trim()
    .min(1, "Give a reason for skipping this check")
    .max(MAX_SKIP_REASON_LENGTH, `Reason must be at most ${MAX_SKIP_REASON_LENGTH} characters`),
});
