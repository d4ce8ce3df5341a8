import { useStore } from "zustand";

import { EMPTY_TRACK } from "../../domain/Track/buildTrack";
import type { Track } from "../../types/track";
import { useActiveVoyage } from "../Voyage/useActiveVoyage";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";

/** The active voyage's segments and distances by day. All screens share one result. */
export function useTrack(): Track {
  const voyage = useActiveVoyage();
  const { track } = useVoyageRecords();
  return useStore(track, () => (voyage ? track.getTrack(voyage.utcOffsets) : EMPTY_TRACK));
}
