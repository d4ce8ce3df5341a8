import { OTHER_GUIDE_PIN, TEST_GUIDE_PIN } from "../../dev/fixtures/guidePin";
import { startDeviceWithVoyage } from "./testDevice";

/** A device with a voyage and TEST_GUIDE_PIN, in guide mode. */
export async function startUnlockedDevice() {
  const device = await startDeviceWithVoyage();
  await device.stores.guide.setPin(TEST_GUIDE_PIN);
  return device;
}

export async function startLockedDevice() {
  const device = await startUnlockedDevice();
  device.stores.guide.lockGuideMode();
  return device;
}

/** Submits the attempts concurrently and returns their results. */
export function submitWrongPins({ stores }, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => stores.guide.unlockWithPin(OTHER_GUIDE_PIN)));
}

export async function suspendApp({ services }, durationMs) {
  await services.appLifecycle.setForeground(false);
  services.clock.advanceTime(durationMs);
  await services.appLifecycle.setForeground(true);
}
