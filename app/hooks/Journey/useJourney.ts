import { useMemo } from "react";

import { buildJourney, type Journey } from "../../domain/Journey/buildJourney";
import type { Voyage } from "../../types/voyage";
import { useOwnSightings } from "../Sightings/useSightings";
import { useTrack } from "../Tracking/useTrack";
import { useShipTime } from "../Voyage/useShipTime";
import { useRecords, useVoyageRecords } from "../Voyage/useVoyageRecords";
import { useLandings } from "./useLandings";

/** The user's own record of `voyage`, which must be the active one. It omits imported sightings. */
export function useJourney(voyage: Voyage): Journey {
  const track = useTrack();
  const sightings = useOwnSightings();
  const landings = useLandings();
  const diaryNotes = useRecords(useVoyageRecords().diary);
  const { today } = useShipTime();
  return useMemo(
    () => buildJourney({ voyage, track, sightings, landings, diaryNotes }, today),
    [voyage, track, sightings, landings, diaryNotes, today],
  );
}
