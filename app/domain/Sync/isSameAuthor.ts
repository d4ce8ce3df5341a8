import type { Entry } from "../../types/record";
import type { Sighting } from "../../types/sighting";
import type { SyncRecords } from "../../types/sync";
import { isLiveRecord } from "../Records/syncFields";
import { isOwnSighting } from "../Sightings/selectSightings";

function selectOwnSightings(entries: readonly Entry<Sighting>[]): Sighting[] {
  return entries.filter(isLiveRecord<Sighting>).filter(isOwnSighting);
}

/** Whether `journey` was written on this device, or on one from which `storedSightings` were restored. */
export function isSameAuthor(
  journey: SyncRecords,
  storedSightings: readonly Sighting[],
  deviceId: string,
): boolean {
  const ownDeviceIds = new Set(
    selectOwnSightings(storedSightings).map(({ sourceDeviceId }) => sourceDeviceId),
  );
  ownDeviceIds.add(deviceId);
  const authoredRecords = [...selectOwnSightings(journey.sightings), ...journey.diary];
  return authoredRecords.some(({ sourceDeviceId }) => ownDeviceIds.has(sourceDeviceId));
}
