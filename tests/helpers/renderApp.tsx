import { createHash } from "node:crypto";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createApp } from "../../app/createApp";
import { deviceComponents } from "../../app/device/deviceComponents";
import { webCryptoProvider } from "../../dev/fakes/webCryptoProvider";
import { TEST_GUIDE_PIN } from "../../dev/fixtures/guidePin";
import { buildPositionFix } from "./factories";
import { restartDevice, startDevice, startDeviceWithVoyage } from "./testDevice";

const CONTROL_ROLES = /^(button|link|radio|switch|checkbox)$/;

beforeEach(() => {
  jest.useFakeTimers();
});

// Web Crypto resolves on another thread, which fake timers cannot flush.
beforeEach(() => {
  jest
    .spyOn(webCryptoProvider, "computeSha256")
    .mockImplementation(async (bytes) => createHash("sha256").update(bytes).digest());
});

/** Runs `action`, then lets pending promises, effects and due timers finish. */
export async function runActionAndFlush(action) {
  await act(async () => {
    await action();
  });
  await act(() => jest.advanceTimersByTimeAsync(20));
}

/** Mounts the app on `device`; by default on a fresh installation. */
export async function renderApp(device?) {
  const startedDevice = device ?? (await startDevice());
  const { services, stores } = startedDevice;
  const App = createApp({ services, stores, components: deviceComponents });
  render(<App />);
  await runActionAndFlush(stores.loadStores);
  return startedDevice;
}

export async function renderAppWithVoyage(voyageOverrides = {}) {
  return renderApp(await startDeviceWithVoyage(voyageOverrides));
}

/** Ends the process without letting it write, and launches the app again. */
export async function restartApp(device) {
  device.services.storageFaults.fault = { kind: "termination" };
  await runActionAndFlush(() => screen.unmount());
  return renderApp(await restartDevice(device));
}

/** Returns the topmost control with the accessible `name`. */
export function getControl(name) {
  return screen.getAllByRole(CONTROL_ROLES, { name }).at(-1);
}

/** Presses the controls with these accessible names, in order. */
export async function pressControls(...names) {
  for (const name of names) {
    await runActionAndFlush(() => {
      fireEvent.press(getControl(name));
    });
  }
}

export function getField(label) {
  return screen.getAllByLabelText(label).at(-1);
}

export function fillField(label, text) {
  return runActionAndFlush(() => fireEvent.changeText(getField(label), text));
}

export async function pickDateTime(label, value) {
  await pressControls(label);
  const picker = screen.UNSAFE_getByType(deviceComponents.DateTimePicker);
  await runActionAndFlush(() => {
    picker.props.onChange(value);
    picker.props.onClose();
  });
}

/** Advances the fake clock and the timers together. */
export function advanceTime(device, durationMs) {
  device.services.clock.advanceTime(durationMs);
  return runActionAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function emitFix({ services }, overrides = {}) {
  const fix = buildPositionFix({ recordedAt: services.clock.getInstant(), ...overrides });
  return runActionAndFlush(() => services.positionSource.emitFix(fix));
}

export async function openGuideDashboard(device) {
  const { getState, setPin, unlockWithPin } = device.stores.guide;
  await runActionAndFlush(() => (getState().hasPin ? unlockWithPin(TEST_GUIDE_PIN) : setPin(TEST_GUIDE_PIN)));
  await pressControls("Guide");
}
