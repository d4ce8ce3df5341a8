import { useMemo } from "react";
import { selectLandings, type Landing } from "../../domain/Journey/selectLandings";
import { useScheduleItems } from "../Schedule/useScheduleItems";
import { useLandingSites } from "../Sites/useLandingSites";

/** The active voyage's landings that are marked done. */
export function useLandings(): readonly Landing[] {
  const scheduleItems = useScheduleItems();
  const sites = useLandingSites();
  return useMemo(() => selectLandings(scheduleItems, sites), [scheduleItems, sites]);
}
