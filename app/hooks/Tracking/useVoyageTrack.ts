import { useEffect, useState } from "react";

import { useStores } from "../../contexts/AppContext";
import { EMPTY_TRACK } from "../../domain/Track/buildTrack";
import type { Track } from "../../types/track";
import { ignoreError } from "../../utils/ignoreError";

/** The track of any voyage, read once. It is empty while it loads and if it cannot be read. */
export function useVoyageTrack(voyageId: string): Track {
  const { voyages } = useStores();
  const [track, setTrack] = useState(EMPTY_TRACK);

  useEffect(() => {
    voyages.readTrack(voyageId).then(setTrack, ignoreError);
  }, [voyages, voyageId]);

  return track;
}
