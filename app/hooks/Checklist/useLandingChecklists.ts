import { useMemo } from "react";

import { getRunStatus } from "../../domain/Checklist/getRunStatus";
import { buildLandingChecklists, type LandingChecklist } from "../../domain/Checklist/landingChecklists";
import { useLandingSites } from "../Sites/useLandingSites";
import { useRecords, useVoyageRecords } from "../Voyage/useVoyageRecords";

/** The active voyage's checklist runs with their derived status, latest landing first. */
export function useLandingChecklists(): readonly LandingChecklist[] {
  const records = useVoyageRecords();
  const runs = useRecords(records.checklistRuns);
  const entries = useRecords(records.checklistEntries);
  const headcounts = useRecords(records.headcounts);
  const scheduleItems = useRecords(records.schedule);
  const sites = useLandingSites();

  return useMemo(() => {
    const statuses = runs.map((run) => getRunStatus(run, entries, headcounts));
    return buildLandingChecklists(statuses, scheduleItems, sites);
  }, [runs, entries, headcounts, scheduleItems, sites]);
}
