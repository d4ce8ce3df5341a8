import { insertByTime, selectDayItems } from "../domain/Schedule/scheduleOrder";
import type { ScheduleItemFields } from "../types/schedule";
import type { VoyageRecords } from "./createVoyageRecords";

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
