import { MINUTE_MS } from "../../constants/units";
import type { ScheduleItem } from "../../types/schedule";
import type { Instant, UtcOffset } from "../../types/time";
import { addDays } from "../Time/calendar";
import { getElapsedMs } from "../Time/instant";
import { toInstant } from "../Time/shipTime";
import { compareScheduleItems, compareStartTimes } from "./scheduleOrder";

/** An `endTime` before `time` is on the following day, as after a night's camping. */
export function endsNextDay({ time, endTime }: Pick<ScheduleItem, "time" | "endTime">): boolean {
  return endTime !== undefined && endTime < time;
}

export function getStartInstant(item: ScheduleItem, utcOffsets: readonly UtcOffset[]): Instant {
  return toInstant(utcOffsets, item.date, item.time);
}

/** Returns the start if `item` has no `endTime`. */
export function getEndInstant(item: ScheduleItem, utcOffsets: readonly UtcOffset[]): Instant {
  const endDate = endsNextDay(item) ? addDays(item.date, 1) : item.date;
  return toInstant(utcOffsets, endDate, item.endTime ?? item.time);
}

export function hasItemStarted(item: ScheduleItem, utcOffsets: readonly UtcOffset[], now: Instant): boolean {
  return getStartInstant(item, utcOffsets) <= now;
}

/** Returns the planned items of any date that are in progress or yet to start, earliest start first. */
export function selectRemainingItems(
  items: readonly ScheduleItem[],
  utcOffsets: readonly UtcOffset[],
  now: Instant,
): ScheduleItem[] {
  return items
    .filter(
      (item) => item.status === "planned" && getElapsedMs(getEndInstant(item, utcOffsets), now) < MINUTE_MS,
    )
    .sort((first, second) => compareStartTimes(first, second) || compareScheduleItems(first, second));
}

/** The first of `selectRemainingItems`. Filter `items` first for the next landing, or the next item today. */
export function findNextItem(
  items: readonly ScheduleItem[],
  utcOffsets: readonly UtcOffset[],
  now: Instant,
): ScheduleItem | undefined {
  return selectRemainingItems(items, utcOffsets, now)[0];
}
