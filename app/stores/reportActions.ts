import { BUNDLED_SITES } from "../content/bundledSites";
import { nameSighting } from "../content/nameSighting";
import { buildTripReport } from "../domain/Report/buildTripReport";
import { serializeRecordVersions, type ReportRecords } from "../domain/Report/reportRecords";
import { applySiteEdits } from "../domain/Sites/applySiteEdits";
import type { DeviceServices, Unsubscribe } from "../types/deviceServices";
import type { TripReport } from "../types/report";
import { REPORT_FORMAT_VERSION, type ReportModel } from "../types/reportModel";
import { toHex } from "../utils/toHex";
import type { Stores } from "./createStores";

function readReportRecords(stores: Stores): ReportRecords {
  const { activeVoyage: voyage, activeRecords } = stores.voyages.getState();
  if (!voyage) throw new Error("A trip report requires an activeVoyage");
  return {
    voyage,
    sites: applySiteEdits(BUNDLED_SITES, stores.siteEdits.getState().records),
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
  const versions = serializeRecordVersions(readReportRecords(stores));
  return toHex(await cryptoProvider.computeSha256(new TextEncoder().encode(versions)));
}

/** Builds the active voyage's report and stores it in place of the earlier one. */
export async function generateTripReport(services: DeviceServices, stores: Stores): Promise<ReportModel> {
  const { voyageId, track, report: reportStore } = stores.voyages.getState().activeRecords;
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
