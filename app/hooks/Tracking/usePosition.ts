import { useCallback, useEffect, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useStores } from "../../contexts/AppContext";
import { getLastKnownFix } from "../../stores/selectors";
import type { LocationStatus, PositionFix } from "../../types/position";
import { useAppNavigation } from "../Common/useAppNavigation";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";

export function useLocationStatus(): LocationStatus {
  return useStore(useStores().position, (state) => state.locationStatus);
}

/** The latest fix since launch, else the last point of the track. It changes about once a second. */
export function useLastKnownFix(): PositionFix | null {
  return useFixSelector((fix) => fix);
}

/**
 * Derives a value from the last known fix, and re-renders only when the identity of that value changes.
 * A covered screen ignores fixes until it is focused again.
 */
export function useFixSelector<Value>(selectValue: (fix: PositionFix | null) => Value): Value {
  const navigation = useAppNavigation();
  const stores = useStores();
  const { track } = useVoyageRecords();

  const subscribeToFixes = useCallback(
    (onChange: () => void) => {
      const notifyIfFocused = () => navigation.isFocused() && onChange();
      const subscriptions = [
        stores.position.subscribe(notifyIfFocused),
        track.subscribe(notifyIfFocused),
        navigation.addListener("focus", onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [navigation, stores, track],
  );

  return useSyncExternalStore(subscribeToFixes, () => selectValue(getLastKnownFix(stores) ?? null));
}

/** Asks for location permission and keeps fixes arriving while the component is mounted, even with Tracking off. */
export function usePositionWatch(): void {
  const { position } = useStores();
  useEffect(() => {
    void position.requestPermission();
    return position.retainWatch();
  }, [position]);
}
