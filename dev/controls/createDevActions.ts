import type { Stores } from "../../app/stores/createStores";
import type { LocationStatus } from "../../app/types/position";
import type { DevEnvironment } from "../devEnvironment";
import { addDuplicateSightings } from "../fixtures/addDuplicateSightings";
import { TEST_GUIDE_PIN } from "../fixtures/guidePin";
import { loadSampleVoyage } from "../fixtures/loadSampleVoyage";

export type DevActions = ReturnType<typeof createDevActions>;

export function createDevActions(
  { services, storageFaults, permissions, ship }: DevEnvironment,
  stores: Stores,
) {
  function setLocationStatus(status: LocationStatus): Promise<void> {
    services.positionSource.status = status;
    return stores.position.requestPermission();
  }

  return {
    setLocationStatus,
    advanceClock: services.clock.advanceTime,
    addDuplicateSightings: () => addDuplicateSightings(services, stores),
    loadSampleVoyage: () => loadSampleVoyage(services, stores),

    async unlockGuideMode(): Promise<void> {
      if (stores.guide.getState().hasPin) await stores.guide.unlockWithPin(TEST_GUIDE_PIN);
      else await stores.guide.setPin(TEST_GUIDE_PIN);
    },

    setPermissionsDenied(isDenied: boolean): Promise<void> {
      permissions.isCameraDenied = isDenied;
      return setLocationStatus(isDenied ? "denied" : "granted");
    },

    setDiskFull(isFull: boolean): void {
      storageFaults.fault = isFull ? { kind: "diskFull" } : null;
    },

    setGpsLost(isLost: boolean): void {
      ship.hasGpsSignal = !isLost;
    },
  };
}
