import { formatNumber, joinParts } from "../../utils/formatText";
import type { DuplicateGroup } from "./findDuplicateGroups";

export function countUnreviewedGroups(groups: readonly DuplicateGroup[]): number {
  return groups.filter(({ status }) => status !== "marked").length;
}

/** "2 to review · 1 marked". */
export function describeDuplicateGroups(groups: readonly DuplicateGroup[]): string {
  if (groups.length === 0) return "None found";
  const unreviewedCount = countUnreviewedGroups(groups);
  const markedCount = groups.length - unreviewedCount;
  return joinParts(
    unreviewedCount > 0 && `${formatNumber(unreviewedCount)} to review`,
    markedCount > 0 && `${formatNumber(markedCount)} marked`,
  );
}
