import type { DeviceServices } from "../types/deviceServices";
import type { Stores } from "./createStores";

/** The first parameter of an action that spans several stores. */
export interface ActionContext {
  services: DeviceServices;
  stores: Stores;
}
