import { createStores } from "../../app/stores/createStores";
import { createFakeServices } from "../fakes/createFakeServices";
import { createNodeFileStorage } from "./nodeFileStorage";

export type ReplayDevice = Awaited<ReturnType<typeof startDevice>>;

/** Starts the app's stores on the files in `directory`. */
export async function startDevice(directory: string) {
  const fileStorage = createNodeFileStorage(directory);
  // Bypasses fault injection, whose extra file operations would count in the benchmark.
  const services = { ...createFakeServices(fileStorage), fileStorage };
  const stores = createStores(services);
  await stores.loadStores();
  return { services, stores };
}
