import { createStore } from "zustand/vanilla";
import { correctFixTimestamp } from "../../domain/Track/interpretFix";
import { isAcceptableFix } from "../../domain/Track/shouldStoreFix";
import { createPositionSubscription } from "../../services/Tracking/positionSubscription";
import type { DeviceServices, Unsubscribe } from "../../types/deviceServices";
import type { LocationStatus, PositionFix } from "../../types/position";
import { ignoreError } from "../../utils/ignoreError";
import { createTaskQueue } from "../../utils/taskQueue";
import type { SettingsStore } from "../createSettingsStore";
import type { VoyageStore } from "../Voyage/createVoyageStore";

interface PositionState {
  locationStatus: LocationStatus;
  /** The last acceptable fix since launch, stored or not. */
  latestFix: PositionFix | null;
  hasTrackSaveFailed: boolean;
  isBackgroundUnavailable: boolean;
}

/** Keeps the position source in step with the tracking settings and the app's lifecycle. */
export function createPositionStore(services: DeviceServices, settings: SettingsStore, voyages: VoyageStore) {
  const { positionSource, appLifecycle, clock } = services;
  const store = createStore<PositionState>(() => ({
    locationStatus: "undetermined",
    latestFix: null,
    hasTrackSaveFailed: false,
    isBackgroundUnavailable: false,
  }));
  const reconcileQueue = createTaskQueue();
  /** On iOS, a second request during the prompt leaves the first one pending for ever. */
  const permissionQueue = createTaskQueue();
  const subscription = createPositionSubscription(positionSource, {
    onFix: receiveFix,
    onRetryDue: reconcileSource,
  });
  let consumerCount = 0;
  let hasRequestedPermission = false;
  /** Null if unknown: an earlier process can have started the updates, and the system can have ended them. */
  let isBackgroundActive: boolean | null = null;

  function isTracking(): boolean {
    return settings.getState().trackingEnabled && voyages.getState().activeVoyage !== null;
  }

  async function receiveFix(reportedFix: PositionFix): Promise<void> {
    if (!isAcceptableFix(reportedFix)) return;
    const fix = correctFixTimestamp(reportedFix, clock.getInstant());
    store.setState({ latestFix: fix });
    if (!isTracking()) return;
    try {
      const isStored = await voyages.getState().activeRecords.track.captureFix(fix);
      if (isStored) store.setState({ hasTrackSaveFailed: false });
    } catch {
      store.setState({ hasTrackSaveFailed: true });
    }
  }

  async function reconcileBackgroundUpdates(canStart: boolean): Promise<void> {
    const isRequired = isTracking() && settings.getState().backgroundTrackingEnabled;
    if (!isRequired) {
      if (isBackgroundActive !== false) await positionSource.stopBackgroundUpdates().catch(ignoreError);
      isBackgroundActive = false;
      store.setState({ isBackgroundUnavailable: false });
    } else if (canStart && !isBackgroundActive) {
      try {
        await positionSource.startBackgroundUpdates();
        isBackgroundActive = true;
      } catch {
        isBackgroundActive = false;
      }
      store.setState({ isBackgroundUnavailable: !isBackgroundActive });
    }
  }

  function reconcileSource(): Promise<void> {
    return reconcileQueue.enqueue(async () => {
      const locationStatus = await positionSource.getStatus().catch(() => store.getState().locationStatus);
      store.setState({ locationStatus });
      if (locationStatus !== "granted") isBackgroundActive = null;
      const canWatch = locationStatus === "granted" && appLifecycle.isInForeground();
      await subscription.setActive(canWatch && (isTracking() || consumerCount > 0));
      await reconcileBackgroundUpdates(canWatch);
    });
  }

  /** Also asks once per launch after "denied", which is how Android reports an expired "Only this time". */
  function requestPermission(): Promise<void> {
    return permissionQueue.enqueue(async () => {
      const { locationStatus } = store.getState();
      if (locationStatus === "undetermined" || (locationStatus === "denied" && !hasRequestedPermission)) {
        hasRequestedPermission = true;
        await positionSource.requestPermission().catch(ignoreError);
      }
      await reconcileSource();
    });
  }

  return {
    ...store,
    receiveFix,
    requestPermission,

    /** Call once, after the settings and the active voyage have loaded. */
    startMonitoring(): Promise<void> {
      appLifecycle.subscribe(reconcileSource);
      settings.subscribe(reconcileSource);
      voyages.subscribe(reconcileSource);
      return reconcileSource();
    },

    /** Keeps `latestFix` current, even with Tracking off, until the returned function is called. */
    retainWatch(): Unsubscribe {
      consumerCount++;
      void reconcileSource();
      return () => {
        consumerCount--;
        void reconcileSource();
      };
    },

    async setTracking(trackingEnabled: boolean): Promise<void> {
      await settings.applySettings({ trackingEnabled });
      await (trackingEnabled ? requestPermission() : reconcileSource());
    },

    async setBackgroundTracking(backgroundTrackingEnabled: boolean): Promise<void> {
      await settings.applySettings({ backgroundTrackingEnabled });
      await reconcileSource();
    },
  };
}
