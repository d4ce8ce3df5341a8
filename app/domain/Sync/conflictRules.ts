import type { DiaryNote } from "../../types/diary";
import type { Entry } from "../../types/record";
import type { Sighting } from "../../types/sighting";
import { isLiveRecord, isTombstone } from "../Records/syncFields";
import { isOwnSighting } from "../Sightings/selectSightings";
import { selectNewerEntry } from "./mergeEntries";

/** The newer entry wins. A sighting that either side marks as the user's own stays so. */
export function resolveSightingConflict(stored: Entry<Sighting>, incoming: Entry<Sighting>): Entry<Sighting> {
  // createdAt selects the sighting's file, so it never changes.
  const newer = selectNewerEntry(stored, { ...incoming, createdAt: stored.createdAt });
  if (isTombstone(newer) || isOwnSighting(newer)) return newer;
  const isOwn = [stored, incoming].some((entry) => isLiveRecord(entry) && isOwnSighting(entry));
  return isOwn ? { ...newer, origin: "local" } : newer;
}

/** Keeps both texts, the older first, unless one contains the other. */
export function resolveDiaryConflict(stored: Entry<DiaryNote>, incoming: Entry<DiaryNote>): Entry<DiaryNote> {
  if (isTombstone(stored) || isTombstone(incoming)) {
    // A note's id is its date, so the tombstone can be that of an unrelated note.
    return stored.createdAt === incoming.createdAt ? selectNewerEntry(stored, incoming) : incoming;
  }
  if (stored.text.includes(incoming.text)) return stored;
  if (incoming.text.includes(stored.text)) return incoming;
  const newer = selectNewerEntry(stored, incoming);
  const older = newer === stored ? incoming : stored;
  return { ...newer, text: `${older.text}\n\n${newer.text}` };
}
