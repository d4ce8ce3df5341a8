import { useMemo } from "react";
import { selectDayItems } from "../../domain/Schedule/scheduleOrder";
import type { ScheduleItem } from "../../types/schedule";
import type { CalendarDate } from "../../types/time";
import { useScheduleItems } from "./useScheduleItems";

export function useDayItems(date: CalendarDate): ScheduleItem[] {
  const items = useScheduleItems();
  return useMemo(() => selectDayItems(items, date), [items, date]);
}
