import { RECORD_TYPES, type ContentType, type SyncPayload } from "../../types/sync";
import { formatDateRange } from "../Time/formatTime";
import { toShipDate } from "../Time/shipTime";
import { countEntries } from "./syncRecords";
import { sumValues } from "../../utils/collections";

export interface ExportSummary {
  /** The record types that the file holds. */
  rows: { contentType: ContentType; count: number }[];
  deletionCount: number;
  trackDatesText: string | null;
}

function formatTrackDates({ voyage: { utcOffsets }, records: { track } }: SyncPayload): string | null {
  const firstPoint = track[0];
  const lastPoint = track.at(-1);
  if (!firstPoint || !lastPoint) return null;
  return formatDateRange({
    startDate: toShipDate(utcOffsets, firstPoint.recordedAt),
    endDate: toShipDate(utcOffsets, lastPoint.recordedAt),
  });
}

export function summarizeExport(payload: SyncPayload): ExportSummary {
  const { records } = payload;
  const rows = RECORD_TYPES.map((contentType) => ({
    contentType,
    count: records[contentType].filter((entry) => !("deleted" in entry)).length,
  }));
  return {
    rows: rows.filter(({ count }) => count > 0),
    deletionCount: countEntries(records) - sumValues(rows, ({ count }) => count),
    trackDatesText: formatTrackDates(payload),
  };
}
