import { useStore } from "zustand";

import { formatRecentTime } from "../../domain/Time/formatTime";
import type { CalendarDate } from "../../types/time";
import { useShipTime } from "../Voyage/useShipTime";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";

/** "Plan issued 19:05, 8 Jan", or undefined if no plan for `date` was scanned. */
export function usePlanIssueText(date: CalendarDate): string | undefined {
  const { utcOffsets, now } = useShipTime();
  const issuedAt = useStore(useVoyageRecords().planIssueTimes, ({ value }) => value?.[date]);
  return issuedAt && `Plan issued ${formatRecentTime(utcOffsets, issuedAt, now)}`;
}
