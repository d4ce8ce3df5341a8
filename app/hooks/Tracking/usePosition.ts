import { useEffect } from "react";
import { useStore } from "zustand";

import { useStores } from "../../contexts/AppContext";
import type { LocationStatus, PositionFix } from "../../types/position";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";

export function useLocationStatus(): LocationStatus {
  return useStore(useStores().position, (state) => state.locationStatus);
}

/** The latest fix since launch, else the last point of the track. It changes about once a second. */
export function useLastKnownFix(): PositionFix | null {
  return useFixSelector((fix) => fix);
}

/** Derives a value from the last known fix, and re-renders only when the identity of that value changes. */
export function useFixSelector<Value>(selectValue: (fix: PositionFix | null) => Value): Value {
  const lastPoint = useStore(useVoyageRecords().track, (state) => state.points.at(-1));
  return useStore(useStores().position, (state) => selectValue(state.latestFix ?? lastPoint ?? null));
}

/** Asks for location permission and keeps fixes arriving while the component is mounted, even with Tracking off. */
export function usePositionWatch(): void {
  const { position } = useStores();
  useEffect(() => {
    void position.requestPermission();
    return position.retainWatch();
  }, [position]);
}
