import { useMemo } from "react";

import { selectLandings, type Landing } from "../../domain/Journey/selectLandings";
import { useLandingSites } from "../Sites/useLandingSites";
import { useRecords, useVoyageRecords } from "../Voyage/useVoyageRecords";

/** The active voyage's landings that are marked done. */
export function useLandings(): readonly Landing[] {
  const scheduleItems = useRecords(useVoyageRecords().schedule);
  const sites = useLandingSites();
  return useMemo(() => selectLandings(scheduleItems, sites), [scheduleItems, sites]);
}
