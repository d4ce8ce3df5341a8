import { createStores } from "../../app/stores/createStores";
import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { buildVoyageContent } from "./factories";

/** Starts a process on `services`. Passing the services of an earlier device simulates a restart. */
export async function startDevice(services = createFakeServices()) {
  services.positionSource.watchers.clear();
  services.appLifecycle.listeners.clear();
  const stores = createStores(services);
  await stores.loadStores();
  return {
    services,
    stores,
    get voyage() {
      return stores.voyages.getState().activeVoyage;
    },
    get records() {
      return stores.voyages.getState().activeRecords;
    },
  };
}

export async function startDeviceWithVoyage(voyageOverrides = {}) {
  const device = await startDevice();
  await device.stores.voyages.createVoyage(buildVoyageContent(voyageOverrides));
  return device;
}

export function restartDevice({ services }) {
  services.storageFaults.fault = null;
  return startDevice(services);
}
