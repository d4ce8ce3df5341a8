import { createStores } from "../../app/stores/createStores";
import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { createMemoryFileStorage } from "../../dev/fakes/memoryFileStorage";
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

/** Launches a new process on a copy of the disk and the secure storage of `device`. */
export function cloneDevice(device, fault = null) {
  const files = [...device.services.disk.files].map(([path, bytes]) => [path, bytes.slice()]);
  const services = createFakeServices(createMemoryFileStorage(new Map(files)));
  services.secureStorage.items = new Map(device.services.secureStorage.items);
  services.cryptoProvider = { ...services.cryptoProvider };
  services.storageFaults.fault = fault;
  return startDevice(services);
}

export function fillDisk({ services }) {
  services.storageFaults.fault = { kind: "diskFull" };
}

export function clearStorageFault({ services }) {
  services.storageFaults.fault = null;
}
