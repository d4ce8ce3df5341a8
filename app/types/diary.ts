import { z } from "zod";

import { syncFieldsSchema } from "./record";
import { calendarDateSchema } from "./time";

/** The limit for typed text. A stored note can be longer, because a restore keeps both conflicting texts. */
export const MAX_DIARY_LENGTH = 2000;

export const diaryNoteSchema = syncFieldsSchema.extend({
  /** Equal to `date`: a day has one note. */
  id: calendarDateSchema,
  voyageId: z.uuid(),
  date: calendarDateSchema,
  text: z.string(),
});
export type DiaryNote = z.infer<typeof diaryNoteSchema>;
