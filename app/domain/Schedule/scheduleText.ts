import { SCHEDULE_TYPE_LABELS } from "../../constants/scheduleLabels";
import { MINUTE_MS } from "../../constants/units";
import type { ScheduleItem, ScheduleItemType } from "../../types/schedule";
import type { Instant, UtcOffset } from "../../types/time";
import { addDays } from "../Time/calendar";
import { formatDate, formatDuration } from "../Time/formatTime";
import { getElapsedMs } from "../Time/instant";
import { endsNextDay, getStartInstant } from "./scheduleTiming";

/** "Landing at Neko Harbour", or "" for a `type` that is not named after its site. */
export function suggestItemTitle(type: ScheduleItemType, siteName: string | undefined): string {
  const isExcursion = type === "landing" || type === "zodiac";
  return isExcursion && siteName ? `${SCHEDULE_TYPE_LABELS[type]} at ${siteName}` : "";
}

/** "Last boat 17:30", "Until 06:00 on Sunday", or "" without an `endTime`. */
export function formatEndTime(item: ScheduleItem): string {
  if (!item.endTime) return "";
  const prefix = item.type === "landing" ? "Last boat" : "Until";
  const weekday = endsNextDay(item) ? ` on ${formatDate(addDays(item.date, 1), "EEEE")}` : "";
  return `${prefix} ${item.endTime}${weekday}`;
}

/** "Cancelled: two-metre surf", or "" if `item` is not cancelled. */
export function formatCancellation({ status, cancellationReason }: ScheduleItem): string {
  if (status !== "cancelled") return "";
  return cancellationReason ? `Cancelled: ${cancellationReason}` : "Cancelled";
}

/** "In 1 h 18 min", or "Now" once `item` has started. */
export function formatCountdown(item: ScheduleItem, utcOffsets: readonly UtcOffset[], now: Instant): string {
  const remainingMinutes = Math.ceil(getElapsedMs(now, getStartInstant(item, utcOffsets)) / MINUTE_MS);
  return remainingMinutes > 0 ? `In ${formatDuration(remainingMinutes * MINUTE_MS)}` : "Now";
}
