import { createContext } from "react";

import type { Stores } from "../stores/createStores";
import type { DeviceComponents } from "../types/deviceComponents";
import type { DeviceServices } from "../types/deviceServices";
import { useRequiredContext } from "./useRequiredContext";

export interface AppDependencies {
  services: DeviceServices;
  stores: Stores;
  components: DeviceComponents;
}

export const AppContext = createContext<AppDependencies | null>(null);
AppContext.displayName = "AppContext";

export function useServices(): DeviceServices {
  return useRequiredContext(AppContext).services;
}

export function useStores(): Stores {
  return useRequiredContext(AppContext).stores;
}

export function useDeviceComponents(): DeviceComponents {
  return useRequiredContext(AppContext).components;
}
