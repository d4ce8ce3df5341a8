import { DAY_MS } from "../../constants/units";
import type { Voyage } from "../../types/voyage";
import { getElapsedMs } from "../Time/instant";

const MAX_START_DIFFERENCE_MS = 2 * DAY_MS;

/** Overlapping dates are not enough, because consecutive voyages share a turnaround day. */
export function haveCloseStartDates(first: Voyage, second: Voyage): boolean {
  return Math.abs(getElapsedMs(first.startDate, second.startDate)) <= MAX_START_DIFFERENCE_MS;
}

export function getKnownIds({ id, linkedVoyageIds }: Voyage): string[] {
  return [id, ...linkedVoyageIds];
}

/** Returns the voyage that `incoming` is added to by default. Among equal matches, the first wins. */
export function findMatchingVoyage(voyages: readonly Voyage[], incoming: Voyage): Voyage | undefined {
  const incomingIds = new Set(getKnownIds(incoming));
  const linkedVoyages = voyages.filter((voyage) => getKnownIds(voyage).some((id) => incomingIds.has(id)));
  const hasCloseStartDate = (voyage: Voyage) => haveCloseStartDates(voyage, incoming);
  // A traveller who stays on board can link two consecutive voyages.
  return linkedVoyages.find(hasCloseStartDate) ?? linkedVoyages[0] ?? voyages.find(hasCloseStartDate);
}
