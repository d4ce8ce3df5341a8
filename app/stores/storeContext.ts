import type { EditContext } from "../domain/Records/syncFields";
import type { JsonStorage } from "../services/Storage/jsonStorage";
import type { DeviceServices } from "../types/deviceServices";
import type { TaskQueue } from "../utils/taskQueue";

/** What every store needs. All stores share one `writeQueue`, so writes commit in the order of the calls. */
export interface StoreContext {
  services: DeviceServices;
  jsonStorage: JsonStorage;
  writeQueue: TaskQueue;
  getEditContext(): EditContext;
}
