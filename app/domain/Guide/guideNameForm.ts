import { z } from "zod";

import { MAX_NAME_LENGTH } from "../../types/voyage";

export const guideNameFormSchema = z.object({
  guideName: z.string().trim().max(MAX_NAME_LENGTH, `Name must be at most ${MAX_NAME_LENGTH} characters`),
});
