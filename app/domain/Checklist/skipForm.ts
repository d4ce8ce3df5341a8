import { z } from "zod";
import { MAX_SKIP_REASON_LENGTH } from "../../types/checklist";
import { buildTextSchema } from "../../utils/textSchemas";

export const skipFormSchema = z.object({
  skipReason: buildTextSchema("Reason", MAX_SKIP_REASON_LENGTH).min(
    1,
    "Give a reason for skipping this check",
  ),
});
