import type { HeadcountEntry, PersonCounts } from "../../types/checklist";
import type { Instant } from "../../types/time";
import { compareStrings } from "../../utils/collections";
import { addPersonCounts, countPeople, subtractPersonCounts, ZERO_PERSON_COUNTS } from "./personCounts";

export interface HeadcountSummary {
  /** In time order. Empty if the optional headcount was not used. */
  entries: readonly HeadcountEntry[];
  /** The sum of all boats out: three rotations of 100 are 300. */
  landed: PersonCounts;
  returned: PersonCounts;
  stillAshore: PersonCounts;
  /** People who were counted back but not out. */
  surplus: PersonCounts;
  /** The people ashore after each of `entries`. */
  ashoreHistory: readonly PersonCounts[];
  /** The most people ashore at once, staff and crew included. */
  peakCount: number;
  peakPassengerCount: number;
  /** Out equals back for passengers, for staff and for crew. */
  isBalanced: boolean;
  /** The first boat out and the last boat back that carried passengers. */
  firstPassengerOutAt?: Instant;
  lastPassengerBackAt?: Instant;
}

const DIRECTION_ORDER = { out: 0, back: 1 };

/** A total order, so that every device derives the same peak. */
function compareEntries(first: HeadcountEntry, second: HeadcountEntry): number {
  return (
    compareStrings(first.recordedAt, second.recordedAt) ||
    compareStrings(first.createdAt, second.createdAt) ||
    DIRECTION_ORDER[first.direction] - DIRECTION_ORDER[second.direction] ||
    compareStrings(first.id, second.id)
  );
}

/** `runEntries` are the headcount entries of one run, in any order. */
export function summarizeHeadcount(runEntries: readonly HeadcountEntry[]): HeadcountSummary {
  const entries = [...runEntries].sort(compareEntries);
  const totals = { out: ZERO_PERSON_COUNTS, back: ZERO_PERSON_COUNTS };
  const ashoreHistory: PersonCounts[] = [];
  for (const entry of entries) {
    totals[entry.direction] = addPersonCounts(totals[entry.direction], entry);
    ashoreHistory.push(subtractPersonCounts(totals.out, totals.back));
  }
  const stillAshore = subtractPersonCounts(totals.out, totals.back);
  const surplus = subtractPersonCounts(totals.back, totals.out);
  const passengerEntries = entries.filter(({ passengerCount }) => passengerCount > 0);

  return {
    entries,
    landed: totals.out,
    returned: totals.back,
    stillAshore,
    surplus,
    ashoreHistory,
    peakCount: Math.max(0, ...ashoreHistory.map(countPeople)),
    peakPassengerCount: Math.max(0, ...ashoreHistory.map(({ passengerCount }) => passengerCount)),
    isBalanced: countPeople(stillAshore) === 0 && countPeople(surplus) === 0,
    firstPassengerOutAt: passengerEntries.find(({ direction }) => direction === "out")?.recordedAt,
    lastPassengerBackAt: passengerEntries.findLast(({ direction }) => direction === "back")?.recordedAt,
  };
}
