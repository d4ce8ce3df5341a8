import { z } from "zod";
import { MAX_NAME_LENGTH } from "../../types/voyage";
import { buildTextSchema } from "../../utils/textSchemas";

export const guideNameFormSchema = z.object({
  guideName: buildTextSchema("Name", MAX_NAME_LENGTH),
});
