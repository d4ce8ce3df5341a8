import type { ScheduleItem } from "../../types/schedule";
import type { SyncPayload } from "../../types/sync";
import type { CalendarDate } from "../../types/time";
import { isLiveRecord, isTombstone } from "../Records/syncFields";
import { selectDayItems } from "../Schedule/scheduleOrder";
import { combineRecords } from "../Sync/syncRecords";
import type { DayPlan } from "./planFrames";

/** Reduces a guide's file for travellers to the items of `date` and their added or edited sites. */
export function selectDayPlan(guidePayload: SyncPayload, date: CalendarDate): DayPlan {
  const { schedule, siteEdits } = guidePayload.records;
  const dayItems = selectDayItems(schedule.filter(isLiveRecord<ScheduleItem>), date);
  const siteIds = new Set(dayItems.map(({ landingSiteId }) => landingSiteId));
  const records = combineRecords([
    // A tombstone has no date, so every plan holds them all.
    { schedule: [...dayItems, ...schedule.filter(isTombstone)] },
    { siteEdits: siteEdits.filter(({ id }) => siteIds.has(id)) },
  ]);
  // A guide's voyage gains one link per traveller's file, and ids do not compress.
  const voyage = { ...guidePayload.voyage, linkedVoyageIds: [] };
  return { date, payload: { ...guidePayload, voyage, records } };
}
