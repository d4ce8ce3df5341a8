import type { ScheduleItem } from "../types/schedule";

export const SCHEDULE_TYPE_LABELS: Record<ScheduleItem["type"], string> = {
  landing: "Landing",
  zodiac: "Zodiac cruise",
  lecture: "Lecture",
  meal: "Meal",
  other: "Other",
};

export const SCHEDULE_STATUS_LABELS: Record<ScheduleItem["status"], string> = {
  planned: "Planned",
  done: "Done",
  cancelled: "Cancelled",
};
