import type { Entry, SyncFields, Tombstone } from "../../types/record";
import type { Instant } from "../../types/time";
import { addMilliseconds } from "../Time/instant";

export interface EditContext {
  now: Instant;
  deviceId: string;
}

export function isTombstone<SyncedRecord extends SyncFields>(entry: Entry<SyncedRecord>): entry is Tombstone {
  return "deleted" in entry;
}

export function isLiveRecord<SyncedRecord extends SyncFields>(
  entry: Entry<SyncedRecord>,
): entry is SyncedRecord {
  return !isTombstone(entry);
}

export function createSyncFields(id: string, { now, deviceId }: EditContext): SyncFields {
  return { id, createdAt: now, sourceDeviceId: deviceId, updatedAt: now, updatedByDeviceId: deviceId };
}

/** `updatedAt` always increases, so a slow clock cannot lose a later edit. */
export function advanceSyncFields(previous: SyncFields, { now, deviceId }: EditContext): SyncFields {
  return {
    id: previous.id,
    createdAt: previous.createdAt,
    sourceDeviceId: previous.sourceDeviceId,
    updatedAt: now > previous.updatedAt ? now : addMilliseconds(previous.updatedAt, 1),
    updatedByDeviceId: deviceId,
  };
}
