import { useMemo } from "react";
import { selectSightingsOnDate } from "../../domain/Sightings/selectSightings";
import type { Sighting } from "../../types/sighting";
import { useOwnSightings } from "../Sightings/useSightings";
import { useShipTime } from "../Voyage/useShipTime";

/** This device's sightings of the current day in ship time. Imported ones could count the same animals twice. */
export function useTodaySightings(): readonly Sighting[] {
  const sightings = useOwnSightings();
  const { utcOffsets, today } = useShipTime();
  return useMemo(() => selectSightingsOnDate(sightings, utcOffsets, today), [sightings, utcOffsets, today]);
}
