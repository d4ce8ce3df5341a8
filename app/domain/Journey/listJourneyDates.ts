import type { CalendarDate } from "../../types/time";
import type { VoyageDates } from "../../types/voyage";
import { addDays } from "../Time/calendar";

/** A voyage without an end date is taken to have ended once nothing has been recorded for this long. */
const MAX_IDLE_DAY_COUNT = 30;

/** Returns the voyage's dates so far, and any other date with a record, earliest first. */
export function listJourneyDates(
  { startDate, endDate }: VoyageDates,
  recordedDates: readonly CalendarDate[],
  today: CalendarDate,
): CalendarDate[] {
  const lastRecordedDate = recordedDates.reduce((last, date) => (date > last ? date : last), startDate);
  const isIdle = today > addDays(lastRecordedDate, MAX_IDLE_DAY_COUNT);
  const lastDate = endDate ?? (isIdle ? lastRecordedDate : today);

  const dates = new Set(recordedDates);
  for (let date = startDate; date <= lastDate && date <= today; date = addDays(date, 1)) dates.add(date);
  return [...dates].sort();
}
