import type { ScheduleItem } from "../../types/schedule";
import type { CalendarDate } from "../../types/time";
import { compareStrings } from "../../utils/collections";

type OrderedItem = Pick<ScheduleItem, "time" | "sortOrder">;

const SORT_ORDER_PER_MINUTE = 1000;
const SORT_ORDER_GAP = 100;

/** Orders by date, then as the guide arranged the day. */
export function compareScheduleItems(first: ScheduleItem, second: ScheduleItem): number {
  return (
    compareStrings(first.date, second.date) ||
    first.sortOrder - second.sortOrder ||
    compareStrings(first.time, second.time) ||
    compareStrings(first.id, second.id)
  );
}

export function compareStartTimes(first: ScheduleItem, second: ScheduleItem): number {
  return compareStrings(first.date, second.date) || compareStrings(first.time, second.time);
}

export function selectDayItems(items: readonly ScheduleItem[], date: CalendarDate): ScheduleItem[] {
  return items.filter((item) => item.date === date).sort(compareScheduleItems);
}

/**
 * Returns a `sortOrder` between the neighbours' values, or null if they leave no gap. It derives from `item.time`
 * where possible, so that items added on different devices merge in time order.
 */
function chooseSortOrder(item: OrderedItem, previous = -Infinity, next = Infinity): number | null {
  const candidates = [
    Number(item.time.replace(":", "")) * SORT_ORDER_PER_MINUTE,
    Math.floor((previous + next) / 2),
    previous + SORT_ORDER_GAP,
    next - SORT_ORDER_GAP,
  ];
  return candidates.find((sortOrder) => previous < sortOrder && sortOrder < next) ?? null;
}

/**
 * Inserts `item` into the ordered `otherItems` at `index` and returns the items that change. That is normally
 * `item` alone: rewriting its neighbours would override other devices' edits to them in a merge.
 */
export function insertAtIndex<Item extends OrderedItem>(
  otherItems: readonly Item[],
  item: Item,
  index: number,
): Item[] {
  const sortOrder = chooseSortOrder(item, otherItems[index - 1]?.sortOrder, otherItems[index]?.sortOrder);
  if (sortOrder !== null) return [{ ...item, sortOrder }];
  return [...otherItems.slice(0, index), item, ...otherItems.slice(index)].map((dayItem, dayIndex) => ({
    ...dayItem,
    sortOrder: dayIndex * SORT_ORDER_GAP,
  }));
}

/** Like `insertAtIndex`, before the first of `otherItems` that starts later than `item`. */
export function insertByTime<Item extends OrderedItem>(otherItems: readonly Item[], item: Item): Item[] {
  const laterIndex = otherItems.findIndex(({ time }) => time > item.time);
  return insertAtIndex(otherItems, item, laterIndex === -1 ? otherItems.length : laterIndex);
}
