import type { JourneyDay } from "../Journey/buildJourney";

/** The book prints only the days on which something was recorded. */
export function hasDayRecords({ trackDay, landings, sightings, diaryText }: JourneyDay): boolean {
  return trackDay !== undefined || landings.length + sightings.length > 0 || diaryText.trim() !== "";
}
