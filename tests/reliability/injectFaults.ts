import { clearStorageFault, cloneDevice } from "../helpers/testDevice";
import { readDeviceState } from "./readDeviceState";

/** Every run creates the same ids, so that the results of different runs are comparable. */
async function runRepeatableAction(action, device, input) {
  let idCount = 0;
  device.services.cryptoProvider.createUuid = () =>
    `ffffffff-0000-4000-8000-${String(idCount++).padStart(12, "0")}`;
  device.services.storageFaults.operationCount = 0;
  await action.runAction(device, input);
}

async function readStateAfterRestart(device, fault = null) {
  return readDeviceState(await cloneDevice(device, fault));
}

/** Runs `action` without a fault, and then once for a fault of `kind` at each of its file operations. */
export async function injectFaultAtEachOperation(baseDevice, action, kind) {
  const preparedDevice = await cloneDevice(baseDevice);
  const input = await action.prepareInput?.(preparedDevice);
  const referenceDevice = await cloneDevice(preparedDevice);
  await runRepeatableAction(action, referenceDevice, input);
  const { operationCount } = referenceDevice.services.storageFaults;
  const initialValues = (await readStateAfterRestart(preparedDevice)).values;
  const expectedValues = (await readDeviceState(referenceDevice)).values;

  async function runTrial(fromOperation) {
    const device = await cloneDevice(preparedDevice);
    device.services.storageFaults.fault = { kind, fromOperation };
    const [result] = await Promise.allSettled([runRepeatableAction(action, device, input)]);
    const isTerminated = kind === "termination" && fromOperation < operationCount;
    // A full disk is still full at the next launch.
    const state = await readStateAfterRestart(device, kind === "diskFull" ? { kind } : null);
    const isConfirmed = result.status === "fulfilled" && !isTerminated;

    // After a full disk the user retries in the same process; after a termination, only if the change is missing.
    clearStorageFault(device);
    const retryDevice = isTerminated ? await cloneDevice(device) : device;
    const isApplied = isTerminated && listChangedKeys(state.values, expectedValues).length === 0;
    const isReadOnly = listChangedKeys(initialValues, expectedValues).length === 0;
    if (!isConfirmed && (!isApplied || isReadOnly)) await runRepeatableAction(action, retryDevice, input);
    return { ...state, isConfirmed, valuesAfterRetry: (await readStateAfterRestart(retryDevice)).values };
  }

  const trials = [];
  for (let index = 0; index <= operationCount; index++) trials.push(await runTrial(index));
  return { operationCount, initialValues, expectedValues, trials };
}

export function listChangedKeys(values, otherValues) {
  return Object.keys({ ...values, ...otherValues }).filter((key) => values[key] !== otherValues[key]);
}
