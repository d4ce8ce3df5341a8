import type { ScheduleItem } from "../../types/schedule";
import type { CalendarDate, Instant, UtcOffset } from "../../types/time";
import { addDays } from "../Time/calendar";
import { toShipDate } from "../Time/shipTime";
import { hasItemStarted, selectRemainingItems } from "./scheduleTiming";

/**
 * Returns the items in progress and today's next item, so that a landing's last boat stays visible.
 * If today has neither, returns tomorrow's first item with tomorrow's `date`.
 */
export function selectHomeItems(
  scheduleItems: readonly ScheduleItem[],
  utcOffsets: readonly UtcOffset[],
  now: Instant,
): { date: CalendarDate; items: ScheduleItem[] } {
  const today = toShipDate(utcOffsets, now);
  const remainingItems = selectRemainingItems(scheduleItems, utcOffsets, now);
  const startedItems = remainingItems.filter((item) => hasItemStarted(item, utcOffsets, now));
  const nextItem = remainingItems.find((item) => !startedItems.includes(item));
  if (nextItem?.date === today) return { date: today, items: [...startedItems, nextItem] };
  if (startedItems.length === 0 && nextItem?.date === addDays(today, 1))
    return { date: nextItem.date, items: [nextItem] };
  return { date: today, items: startedItems };
}
