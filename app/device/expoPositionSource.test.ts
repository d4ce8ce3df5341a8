import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { defineBackgroundPositionTask, expoPositionSource } from "./expoPositionSource";

jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

function buildLocation(overrides = {}) {
  const coords = { latitude: -64.78, longitude: -63, accuracy: 12, speed: 5, heading: 225, ...overrides };
  return { coords, timestamp: Date.parse("2027-01-09T15:00:00.000Z") };
}

async function convertLocation(location) {
  const onFix = jest.fn();
  await expoPositionSource.watchPosition(onFix, jest.fn());
  Location.watchPositionAsync.mock.lastCall[1](location);
  return onFix.mock.lastCall[0];
}

it.each([
  ["undetermined", { status: "undetermined", granted: false }, true],
  ["denied", { status: "denied", granted: false }, true],
  ["servicesOff", { status: "granted", granted: true }, false],
  ["approximate", { status: "granted", granted: true, ios: { accuracy: "reduced" } }, true],
  ["approximate", { status: "granted", granted: true, android: { accuracy: "coarse" } }, true],
  ["granted", { status: "granted", granted: true, android: { accuracy: "fine" } }, true],
])("reports %s for the permission %j", async (expectedStatus, permission, areServicesEnabled) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);

  expect(await expoPositionSource.getStatus()).toBe(expectedStatus);
});

it("converts a location to a fix in knots", async () => {
  expect(await convertLocation(buildLocation())).toEqual({
    lat: -64.78,
    lon: -63,
    accuracyM: 12,
    speedKn: expect.closeTo(9.72),
    heading: 225,
    recordedAt: "2027-01-09T15:00:00.000Z",
  });
});

it("omits the negative speed that iOS reports when it is unknown", async () => {
  expect((await convertLocation(buildLocation({ speed: -1 }))).speedKn).toBeUndefined();
});

it("omits the heading of a stationary phone", async () => {
  expect((await convertLocation(buildLocation({ speed: 0, heading: 0 }))).heading).toBeUndefined();
});

it("watches with GPS accuracy, no distance filter and no settings dialog", async () => {
  await expoPositionSource.watchPosition(jest.fn(), jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0]).toEqual({
    accuracy: Location.Accuracy.High,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

it("does not let iOS pause background updates", async () => {
  await expoPositionSource.startBackgroundUpdates();

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1].pausesUpdatesAutomatically).toBe(false);
});

it("does not stop background updates that never started", async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await expoPositionSource.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it("passes the background task's locations on as fixes", async () => {
  const onFixes = jest.fn();
  defineBackgroundPositionTask(onFixes);

  await TaskManager.defineTask.mock.lastCall[1]({ data: { locations: [buildLocation()] }, error: null });

  expect(onFixes).toHaveBeenCalledWith([expect.objectContaining({ lat: -64.78 })]);
});
