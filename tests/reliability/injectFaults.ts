import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { createMemoryFileStorage } from "../../dev/fakes/memoryFileStorage";
import { startDevice } from "../helpers/testDevice";
import { readDeviceState } from "./readDeviceState";

/** Launches a new process on a copy of the disk and the secure storage of `device`. */
function launchCopy(device, fault = null) {
  const files = [...device.services.disk.files].map(([path, bytes]) => [path, bytes.slice()]);
  const services = createFakeServices(createMemoryFileStorage(new Map(files)));
  services.secureStorage.items = new Map(device.services.secureStorage.items);
  services.cryptoProvider = { ...services.cryptoProvider };
  services.storageFaults.fault = fault;
  return startDevice(services);
}

/** Every run creates the same ids, so that the results of different runs are comparable. */
async function runAction(action, device, input) {
  let idCount = 0;
  device.services.cryptoProvider.createUuid = () =>
    `ffffffff-0000-4000-8000-${String(idCount++).padStart(12, "0")}`;
  device.services.storageFaults.operationCount = 0;
  await action.run(device, input);
}

async function readStateAfterRestart(device, fault = null) {
  return readDeviceState(await launchCopy(device, fault));
}

/** Runs `action` without a fault, and then once for a fault of `kind` at each of its file operations. */
export async function injectAtEachOperation(baseDevice, action, kind) {
  const preparedDevice = await launchCopy(baseDevice);
  const input = await action.prepare?.(preparedDevice);
  const referenceDevice = await launchCopy(preparedDevice);
  await runAction(action, referenceDevice, input);
  const { operationCount } = referenceDevice.services.storageFaults;
  const initialValues = (await readStateAfterRestart(preparedDevice)).values;
  const expectedValues = (await readDeviceState(referenceDevice)).values;

  async function runTrial(fromOperation) {
    const device = await launchCopy(preparedDevice);
    device.services.storageFaults.fault = { kind, fromOperation };
    const [result] = await Promise.allSettled([runAction(action, device, input)]);
    const isTerminated = kind === "termination" && fromOperation < operationCount;
    // A full disk is still full at the next launch.
    const state = await readStateAfterRestart(device, kind === "diskFull" ? { kind } : null);
    const isConfirmed = result.status === "fulfilled" && !isTerminated;

    // After a full disk the user retries in the same process; after a termination, only if the change is missing.
    device.services.storageFaults.fault = null;
    const retryDevice = isTerminated ? await launchCopy(device) : device;
    const isApplied = isTerminated && listChangedKeys(state.values, expectedValues).length === 0;
    const isReadOnly = listChangedKeys(initialValues, expectedValues).length === 0;
    if (!isConfirmed && (!isApplied || isReadOnly)) await runAction(action, retryDevice, input);
    return { ...state, isConfirmed, valuesAfterRetry: (await readStateAfterRestart(retryDevice)).values };
  }

  const trials = [];
  for (let index = 0; index <= operationCount; index++) trials.push(await runTrial(index));
  return { operationCount, initialValues, expectedValues, trials };
}

export function listChangedKeys(values, otherValues) {
  return Object.keys({ ...values, ...otherValues }).filter((key) => values[key] !== otherValues[key]);
}
