import type { Entry, SyncFields } from "../../types/record";
import type { ChangeCounts } from "../../types/sync";
import { compareStrings } from "../../utils/collections";
import { isLiveRecord } from "../Records/syncFields";

export interface MergeRules<SyncedRecord extends SyncFields> {
  /** Returns the entry to keep: `stored` itself if nothing changes. */
  resolveConflict(stored: Entry<SyncedRecord>, incoming: Entry<SyncedRecord>): Entry<SyncedRecord>;
  /** Whether `entry` must be neither written nor replaced. */
  isProtected(entry: Entry<SyncedRecord>): boolean;
}

export interface MergeResult<Item> {
  /** What has to be written. */
  entries: Item[];
  counts: ChangeCounts;
}

type Version = Pick<SyncFields, "updatedAt" | "updatedByDeviceId">;

export const NO_CHANGES: ChangeCounts = { added: 0, changed: 0, deleted: 0, unchanged: 0, withheld: 0 };

export function compareVersions(first: Version, second: Version): number {
  return (
    compareStrings(first.updatedAt, second.updatedAt) ||
    compareStrings(first.updatedByDeviceId, second.updatedByDeviceId)
  );
}

export function selectNewerEntry<Item extends Version>(stored: Item, incoming: Item): Item {
  return compareVersions(incoming, stored) > 0 ? incoming : stored;
}

/** Returns null for a tombstone that deletes nothing on this device. It is stored, but not counted. */
function classifyChange(stored: SyncFields | undefined, merged: SyncFields): keyof ChangeCounts | null {
  const wasLive = stored !== undefined && isLiveRecord(stored);
  if (isLiveRecord(merged)) return wasLive ? "changed" : "added";
  return wasLive ? "deleted" : null;
}

export function mergeEntries<SyncedRecord extends SyncFields>(
  storedEntries: ReadonlyMap<string, Entry<SyncedRecord>>,
  incomingEntries: readonly Entry<SyncedRecord>[],
  { resolveConflict, isProtected }: MergeRules<SyncedRecord>,
): MergeResult<Entry<SyncedRecord>> {
  const entries: Entry<SyncedRecord>[] = [];
  const counts = { ...NO_CHANGES };
  for (const incoming of incomingEntries) {
    const stored = storedEntries.get(incoming.id);
    const merged = stored ? resolveConflict(stored, incoming) : incoming;
    if (merged === stored) {
      if (isLiveRecord(incoming)) counts.unchanged++;
      continue;
    }
    const isWithheld = isProtected(merged) || (stored !== undefined && isProtected(stored));
    if (!isWithheld) entries.push(merged);
    const change = classifyChange(stored, merged);
    if (change) counts[isWithheld ? "withheld" : change]++;
  }
  return { entries, counts };
}
