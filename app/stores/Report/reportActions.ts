import { nameSighting } from "../../content/nameSighting";
import { buildTripReport } from "../../domain/Report/buildTripReport";
import { serializeRecordVersions, type ReportRecords } from "../../domain/Report/reportRecords";
import type { DeviceServices, Unsubscribe } from "../../types/deviceServices";
import type { TripReport } from "../../types/report";
import { REPORT_FORMAT_VERSION, type ReportModel } from "../../types/reportModel";
import { computeSha256Hex } from "../../utils/computeSha256Hex";
import type { Stores } from "../createStores";
import { getActiveRecords, getActiveVoyage, getLandingSites } from "../selectors";

function readReportRecords(stores: Stores): ReportRecords {
  const voyage = getActiveVoyage(stores);
  const activeRecords = getActiveRecords(stores);
  return {
    voyage,
    sites: getLandingSites(stores),
    sightings: activeRecords.sightings.getState().records,
    schedule: activeRecords.schedule.getState().records,
    checklistRuns: activeRecords.checklistRuns.getState().records,
    checklistEntries: activeRecords.checklistEntries.getState().records,
    headcounts: activeRecords.headcounts.getState().records,
  };
}

/** Calls `onChange` when a store that `computeRecordsDigest` reads changes. */
export function subscribeToReportRecords({ voyages, siteEdits }: Stores, onChange: () => void): Unsubscribe {
  const { sightings, schedule, checklistRuns, checklistEntries, headcounts } =
    voyages.getState().activeRecords;
  const sourceStores = [voyages, siteEdits, sightings, schedule, checklistRuns, checklistEntries, headcounts];
  const subscriptions = sourceStores.map((store) => store.subscribe(onChange));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** A report is out of date if its `recordsDigest` differs from this. */
export async function computeRecordsDigest(
  { cryptoProvider }: DeviceServices,
  stores: Stores,
): Promise<string> {
  return computeSha256Hex(cryptoProvider, serializeRecordVersions(readReportRecords(stores)));
}

/** Builds the active voyage's report and stores it in place of the earlier one. */
export async function generateTripReport(services: DeviceServices, stores: Stores): Promise<ReportModel> {
  const { voyageId, track, report: reportStore } = getActiveRecords(stores);
  const records = readReportRecords(stores);
  const recordsDigest = await computeRecordsDigest(services, stores);
  const generatedAt = services.clock.getInstant();
  const report = buildTripReport({
    ...records,
    sightings: records.sightings.map(nameSighting),
    track: track.getTrack(records.voyage.utcOffsets),
    generatedAt,
    recordsDigest,
  });
  const id = services.cryptoProvider.createUuid();
  await reportStore.saveValue({ id, voyageId, generatedAt, json: JSON.stringify(report) });
  return report;
}

/** Returns null for a model that is unreadable or of another version, which the guide then generates again. */
export function parseReportModel({ json }: TripReport): ReportModel | null {
  try {
    const report: ReportModel = JSON.parse(json);
    return report.formatVersion === REPORT_FORMAT_VERSION ? report : null;
  } catch {
    return null;
  }
}
