import { useMemo } from "react";

import { getRunStatuses } from "../../domain/Checklist/getRunStatus";
import { buildLandingChecklists, type LandingChecklist } from "../../domain/Checklist/landingChecklists";
import { useLandingSites } from "../Sites/useLandingSites";
import { useRecords, useVoyageRecords } from "../Voyage/useVoyageRecords";

/** The checklist runs with their derived status, latest landing first; only that of `landingId` if it is given. */
export function useLandingChecklists(landingId?: string): readonly LandingChecklist[] {
  const records = useVoyageRecords();
  const runs = useRecords(records.checklistRuns);
  const entries = useRecords(records.checklistEntries);
  const headcounts = useRecords(records.headcounts);
  const scheduleItems = useRecords(records.schedule);
  const sites = useLandingSites();

  return useMemo(() => {
    const selectedRuns = runs.filter((run) => landingId === undefined || run.scheduleItemId === landingId);
    if (selectedRuns.length === 0) return [];
    const statuses = getRunStatuses(selectedRuns, entries, headcounts);
    return buildLandingChecklists(statuses, scheduleItems, sites);
  }, [landingId, runs, entries, headcounts, scheduleItems, sites]);
}

/** A run has the id of its landing. */
export function useLandingChecklist(landingId: string): LandingChecklist | undefined {
  return useLandingChecklists(landingId)[0];
}
