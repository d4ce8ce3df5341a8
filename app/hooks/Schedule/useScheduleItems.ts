import type { ScheduleItem } from "../../types/schedule";
import { useRecords, useVoyageRecords } from "../Voyage/useVoyageRecords";

/** The active voyage's schedule, in no particular order. */
export function useScheduleItems(): readonly ScheduleItem[] {
  return useRecords(useVoyageRecords().schedule);
}
