import { buildItemCopies } from "../../domain/Schedule/buildItemCopies";
import { insertAtIndex, insertByTime, selectDayItems } from "../../domain/Schedule/scheduleOrder";
import type { ScheduleItem, ScheduleItemFields } from "../../types/schedule";
import type { CalendarDate } from "../../types/time";
import type { VoyageRecords } from "../Voyage/createVoyageRecords";

/**
 * Adds or replaces the item `itemId`, so a retry with the same id is idempotent. A new item, or one whose date or
 * time changed, is inserted into its day by time.
 */
export function saveScheduleItem(
  { voyageId, schedule }: VoyageRecords,
  itemId: string,
  fields: ScheduleItemFields,
): Promise<void> {
  return schedule.saveRecords((items) => {
    const storedItem = schedule.getRecord(itemId);
    const item = { ...fields, id: itemId, voyageId, sortOrder: storedItem?.sortOrder ?? 0 };
    if (storedItem?.date === item.date && storedItem.time === item.time) return [item];
    const otherItems = selectDayItems(items, item.date).filter(({ id }) => id !== itemId);
    return insertByTime(otherItems, item);
  });
}

/** Moves the item `itemId` to `index` within its day. Its time is unchanged. */
export function moveScheduleItem({ schedule }: VoyageRecords, itemId: string, index: number): Promise<void> {
  return schedule.saveRecords((items) => {
    const item = schedule.getRecord(itemId);
    if (!item) return [];
    const otherItems = selectDayItems(items, item.date).filter(({ id }) => id !== itemId);
    return insertAtIndex(otherItems, item, index);
  });
}

export function setScheduleItemDone(
  { schedule }: VoyageRecords,
  itemId: string,
  isDone: boolean,
): Promise<void> {
  return schedule.updateRecord(itemId, {
    status: isDone ? "done" : "planned",
    cancellationReason: undefined,
  });
}

/** Copies `sourceItems` to `date` in one write. */
export function copyScheduleItems(
  { schedule }: VoyageRecords,
  sourceItems: readonly ScheduleItem[],
  date: CalendarDate,
  createUuid: () => string,
): Promise<void> {
  return schedule.saveRecords((items) => buildItemCopies(items, sourceItems, date, createUuid));
}
