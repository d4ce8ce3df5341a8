import { createStores } from "../../app/stores/createStores";
import { createFakeServices } from "../fakes/createFakeServices";
import { createNodeFileStorage } from "./nodeFileStorage";

export type ReplayDevice = Awaited<ReturnType<typeof startDevice>>;

/** Starts the app's stores on the files in `directory`. */
export async function startDevice(directory: string) {
  const services = createFakeServices(createNodeFileStorage(directory));
  const stores = createStores(services);
  await stores.loadStores();
  return { services, stores };
}
