import type { Stores } from "../app/stores/createStores";
import type { DeviceComponents } from "../app/types/deviceComponents";
import type { DeviceServices } from "../app/types/deviceServices";
import type { DevActions } from "./controls/createDevActions";
import { createFakeClock } from "./fakes/fakeClock";
import { createFakePositionSource } from "./fakes/fakePositionSource";
import { fakeSpeciesNameChecker } from "./fakes/fakeSpeciesNameChecker";
import { injectStorageFaults, type FaultControl } from "./fakes/faultyFileStorage";
import { injectCameraDenial } from "./fakes/injectCameraDenial";
import { startSimulatedShip } from "./simulatedShip";

export type DevEnvironment = ReturnType<typeof createDevEnvironment>;

declare global {
  var iceblink: DevEnvironment & { stores: Stores; actions: DevActions };
}

/** Adds a simulated ship, the fake name checker and the faults of the dev controls to `baseServices`. */
export function createDevEnvironment(baseServices: DeviceServices, components: DeviceComponents) {
  const storageFaults: FaultControl = { fault: null, operationCount: 0 };
  const permissions = { isCameraDenied: false };
  const { photoPicker } = baseServices;
  const services = {
    ...baseServices,
    fileStorage: injectStorageFaults(baseServices.fileStorage, storageFaults),
    clock: createFakeClock(baseServices.clock),
    positionSource: createFakePositionSource(),
    speciesNameChecker: fakeSpeciesNameChecker,
    photoPicker: {
      ...photoPicker,
      takePhoto: async () => (permissions.isCameraDenied ? { status: "denied" } : photoPicker.takePhoto()),
    },
  } satisfies DeviceServices;
  const ship = startSimulatedShip(services.positionSource, services.clock);
  const QrScanner = injectCameraDenial(components.QrScanner, permissions);
  return { services, components: { ...components, QrScanner }, storageFaults, permissions, ship };
}
