import { useMemo } from "react";

import { selectDayItems } from "../../domain/Schedule/scheduleOrder";
import type { ScheduleItem } from "../../types/schedule";
import type { CalendarDate } from "../../types/time";
import { useRecords, useVoyageRecords } from "../Voyage/useVoyageRecords";

export function useDayItems(date: CalendarDate): ScheduleItem[] {
  const items = useRecords(useVoyageRecords().schedule);
  return useMemo(() => selectDayItems(items, date), [items, date]);
}
