import type { PersonCounts } from "../../types/checklist";

export const ZERO_PERSON_COUNTS: PersonCounts = { passengerCount: 0, staffCount: 0, crewCount: 0 };

function buildPersonCounts(getCount: (key: keyof PersonCounts) => number): PersonCounts {
  return {
    passengerCount: getCount("passengerCount"),
    staffCount: getCount("staffCount"),
    crewCount: getCount("crewCount"),
  };
}

export function addPersonCounts(first: PersonCounts, second: PersonCounts): PersonCounts {
  return buildPersonCounts((key) => first[key] + second[key]);
}

/** Clamps each difference at 0, so that a surplus of staff cannot hide a missing passenger. */
export function subtractPersonCounts(minuend: PersonCounts, subtrahend: PersonCounts): PersonCounts {
  return buildPersonCounts((key) => Math.max(0, minuend[key] - subtrahend[key]));
}

export function countPeople({ passengerCount, staffCount, crewCount }: PersonCounts): number {
  return passengerCount + staffCount + crewCount;
}
