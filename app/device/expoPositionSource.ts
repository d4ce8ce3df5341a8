import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { METERS_PER_NAUTICAL_MILE } from "../constants/units";
import type { PositionSource } from "../types/deviceServices";
import type { PositionFix } from "../types/position";

const BACKGROUND_TASK_NAME = "iceblink-track";
const KNOTS_PER_METER_PER_SECOND = 3600 / METERS_PER_NAUTICAL_MILE;

// The app applies the capture rule itself. The settings dialog would otherwise appear in flight mode.
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  timeInterval: 30_000,
  // iOS ignores timeInterval, and would otherwise run the task every second.
  deferredUpdatesInterval: 25_000,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.OtherNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Iceblink is recording your track",
    notificationBody: "Switch Tracking off on the map to stop.",
  },
};

/** An unknown speed or heading is negative on iOS and 0 on Android, so a heading requires movement. */
function toPositionFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  const speed = coords.speed ?? -1;
  const heading = coords.heading ?? -1;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? Infinity,
    speedKn: speed >= 0 ? speed * KNOTS_PER_METER_PER_SECOND : undefined,
    heading: speed > 0 && heading >= 0 ? heading : undefined,
    recordedAt: new Date(timestamp).toISOString(),
  };
}

export const expoPositionSource: PositionSource = {
  async getStatus() {
    const permission = await Location.getForegroundPermissionsAsync();
    if (permission.status === Location.PermissionStatus.UNDETERMINED) return "undetermined";
    if (!permission.granted) return "denied";
    if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
    const isApproximate = permission.ios?.accuracy === "reduced" || permission.android?.accuracy === "coarse";
    return isApproximate ? "approximate" : "granted";
  },

  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async watchPosition(onFix, onError) {
    const handleLocation = (location: Location.LocationObject) => onFix(toPositionFix(location));
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, handleLocation, onError);
    return () => subscription.remove();
  },

  startBackgroundUpdates: () => Location.startLocationUpdatesAsync(BACKGROUND_TASK_NAME, BACKGROUND_OPTIONS),

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(BACKGROUND_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(BACKGROUND_TASK_NAME);
    }
  },
};

/** Call at module scope of the entry point: the system can start the task with no UI mounted. */
export function defineBackgroundPositionTask(onFixes: (fixes: PositionFix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    BACKGROUND_TASK_NAME,
    async ({ data, error }) => {
      if (!error) await onFixes(data.locations.map(toPositionFix));
    },
  );
}
