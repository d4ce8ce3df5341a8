import type { ScheduleItem } from "../../types/schedule";
import type { CalendarDate } from "../../types/time";
import { indexById } from "../../utils/collections";
import { insertByTime, selectDayItems } from "./scheduleOrder";

/** Returns those of `sourceItems` whose time and title are not on `date` yet. */
export function selectCopyableItems(
  items: readonly ScheduleItem[],
  sourceItems: readonly ScheduleItem[],
  date: CalendarDate,
): ScheduleItem[] {
  const dayItems = selectDayItems(items, date);
  return sourceItems.filter(
    (source) => !dayItems.some(({ time, title }) => time === source.time && title === source.title),
  );
}

/** Inserts planned copies of `sourceItems` into `date` by time, and returns the new and the changed items. */
export function buildItemCopies(
  items: readonly ScheduleItem[],
  sourceItems: readonly ScheduleItem[],
  date: CalendarDate,
  createUuid: () => string,
): ScheduleItem[] {
  let dayItems = selectDayItems(items, date);
  for (const source of selectCopyableItems(items, sourceItems, date)) {
    const copy: ScheduleItem = {
      ...source,
      id: createUuid(),
      date,
      status: "planned",
      cancellationReason: undefined,
    };
    const itemsById = indexById([...dayItems, ...insertByTime(dayItems, copy)]);
    dayItems = selectDayItems([...itemsById.values()], date);
  }
  return dayItems.filter((item) => !items.includes(item));
}
