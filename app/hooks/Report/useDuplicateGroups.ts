import { useMemo } from "react";

import { findDuplicateGroups, type DuplicateGroup } from "../../domain/Duplicates/findDuplicateGroups";
import { useSightings } from "../Sightings/useSightings";

export function useDuplicateGroups(): readonly DuplicateGroup[] {
  const sightings = useSightings();
  return useMemo(() => findDuplicateGroups(sightings), [sightings]);
}
