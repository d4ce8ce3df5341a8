import type { DeviceServices } from "../types/deviceServices";
import type { Stores } from "./createStores";
import type { VoyageRecords } from "./createVoyageRecords";

/** The first parameter of an action that spans several stores. */
export interface ActionContext {
  services: DeviceServices;
  stores: Stores;
}

export function getActiveRecords({ stores }: ActionContext): VoyageRecords {
  return stores.voyages.getState().activeRecords;
}

export function getGuideName({ stores }: ActionContext): string | undefined {
  return stores.settings.getState().guideName || undefined;
}
