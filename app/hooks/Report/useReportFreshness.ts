import { useEffect, useState } from "react";
import { useServices, useStores } from "../../contexts/AppContext";
import { limitTrackToVoyage } from "../../domain/Report/reportRoute";
import { computeRecordsDigest, subscribeToReportRecords } from "../../stores/Report/reportActions";
import type { ReportModel } from "../../types/reportModel";
import { ignoreError } from "../../utils/ignoreError";
import { createTaskQueue } from "../../utils/taskQueue";
import { useTrack } from "../Tracking/useTrack";

export type ReportFreshness = "current" | "trackChanged" | "recordsChanged";

/** The track changes every few minutes under way, so it is told apart from the records that guides edit. */
export function useReportFreshness(report: ReportModel | null): ReportFreshness {
  const services = useServices();
  const stores = useStores();
  const track = useTrack();
  const [recordsDigest, setRecordsDigest] = useState<string | null>(null);

  useEffect(() => {
    // The queue keeps an earlier digest from arriving last.
    const queue = createTaskQueue();
    function updateDigest(): void {
      queue.enqueue(() => computeRecordsDigest(services, stores)).then(setRecordsDigest, ignoreError);
    }
    updateDigest();
    return subscribeToReportRecords(stores, updateDigest);
  }, [services, stores]);

  if (!report) return "current";
  if (recordsDigest !== null && recordsDigest !== report.recordsDigest) return "recordsChanged";
  const { distanceM } = limitTrackToVoyage(track, report.voyage);
  return Math.round(distanceM - report.totals.distanceM) === 0 ? "current" : "trackChanged";
}
