import type { PersonCounts } from "../../types/checklist";
import { formatCount } from "../../utils/formatText";
import { countPeople } from "./personCounts";
import type { HeadcountSummary } from "./summarizeHeadcount";

export const DIRECTION_LABELS = { out: "Boat out", back: "Boat back" };

/** "10 passengers, 1 staff", without the counts that are 0. */
export function formatPersonCounts({ passengerCount, staffCount, crewCount }: PersonCounts): string {
  return [
    passengerCount > 0 && formatCount(passengerCount, "passenger"),
    staffCount > 0 && `${staffCount} staff`,
    crewCount > 0 && `${crewCount} crew`,
  ]
    .filter(Boolean)
    .join(", ");
}

/** "90 out, 89 back". Equal totals can still differ by role, and then the missing people are named. */
export function formatImbalance({ landed, returned, stillAshore }: HeadcountSummary): string {
  if (countPeople(landed) === countPeople(returned))
    return `${formatPersonCounts(stillAshore)} not counted back`;
  return `${countPeople(landed)} out, ${countPeople(returned)} back`;
}
