import type { PersonCounts } from "../../types/checklist";
import type { LandingSite } from "../../types/landingSite";
import { formatCount } from "../../utils/formatText";
import { countPeople } from "./personCounts";
import type { HeadcountSummary } from "./summarizeHeadcount";

export interface HeadcountWarning {
  kind: "visitorLimit" | "guideRatio" | "surplus";
  title: string;
  message: string;
}

type SiteLimits = Pick<LandingSite, "maxVisitorsAshore">;

const MAX_PASSENGERS_ASHORE = 100;
const MAX_PASSENGERS_PER_GUIDE = 20;

function getVisitorLimit(site: SiteLimits | undefined): { value: number; description: string } {
  const siteLimit = site?.maxVisitorsAshore;
  if (!siteLimit || siteLimit.value >= MAX_PASSENGERS_ASHORE)
    return { value: MAX_PASSENGERS_ASHORE, description: `The limit is ${MAX_PASSENGERS_ASHORE}.` };
  const { value, year } = siteLimit;
  const description = year
    ? `This site's limit was ${value} in ${year}: check the current guideline.`
    : `This site's limit is ${value}.`;
  return { value, description };
}

function checkVisitorLimit(
  peakPassengerCount: number,
  site: SiteLimits | undefined,
): HeadcountWarning | null {
  const limit = getVisitorLimit(site);
  if (peakPassengerCount <= limit.value) return null;
  return {
    kind: "visitorLimit",
    title: "Over the visitor limit",
    message: `${formatCount(peakPassengerCount, "passenger")} ashore at once. ${limit.description}`,
  };
}

function countUnguidedPassengers({ passengerCount, staffCount }: PersonCounts): number {
  return passengerCount - staffCount * MAX_PASSENGERS_PER_GUIDE;
}

function checkGuideRatio(ashoreHistory: readonly PersonCounts[]): HeadcountWarning | null {
  const [worstCounts] = ashoreHistory
    .filter((counts) => countUnguidedPassengers(counts) > 0)
    .sort((first, second) => countUnguidedPassengers(second) - countUnguidedPassengers(first));
  if (!worstCounts) return null;
  const { passengerCount, staffCount } = worstCounts;
  return {
    kind: "guideRatio",
    title: "Too few guides",
    message: `${formatCount(passengerCount, "passenger")} ashore with ${staffCount || "no"} staff. The rule is one guide for every ${MAX_PASSENGERS_PER_GUIDE}.`,
  };
}

function checkSurplus(surplus: PersonCounts): HeadcountWarning | null {
  if (countPeople(surplus) === 0) return null;
  return {
    kind: "surplus",
    title: "More came back than went ashore",
    message: `${formatCount(countPeople(surplus), "person", "people")} counted back but not out.`,
  };
}

/** Warnings never block a save. The visitor limits count passengers only. */
export function getHeadcountWarnings(
  summary: HeadcountSummary,
  site: SiteLimits | undefined,
): HeadcountWarning[] {
  return [
    checkVisitorLimit(summary.peakPassengerCount, site),
    checkGuideRatio(summary.ashoreHistory),
    checkSurplus(summary.surplus),
  ].filter((warning) => warning !== null);
}
