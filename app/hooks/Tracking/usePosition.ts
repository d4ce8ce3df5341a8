import { useEffect } from "react";
import { useStore } from "zustand";
import { useStores } from "../../contexts/AppContext";
import { getLastKnownFix } from "../../stores/selectors";
import type { LocationStatus, PositionFix } from "../../types/position";
import { useFocusedStore } from "../Common/useFocusedStore";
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
  const stores = useStores();
  const getValue = () => selectValue(getLastKnownFix(stores) ?? null);
  useFocusedStore(useVoyageRecords().track, getValue);
  return useFocusedStore(stores.position, getValue);
}

/** Asks for location permission and keeps fixes arriving while the component is mounted, even with Tracking off. */
export function usePositionWatch(): void {
  const { position } = useStores();
  useEffect(() => {
    void position.requestPermission();
    return position.retainWatch();
  }, [position]);
}
