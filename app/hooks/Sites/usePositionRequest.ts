import { useEffect, useEffectEvent, useState } from "react";

import { SECOND_MS } from "../../constants/units";
import { useStores } from "../../contexts/AppContext";
import type { Coordinates } from "../../types/position";
import { useLocationStatus } from "../Tracking/usePosition";

const FIX_TIMEOUT_MS = 45 * SECOND_MS;

/** After `requestPosition`, passes the next fix to `onPosition`. An earlier fix could be the ship's, not the site's. */
export function usePositionRequest(onPosition: (position: Coordinates) => void) {
  const { position } = useStores();
  const locationStatus = useLocationStatus();
  const [phase, setPhase] = useState<"idle" | "waiting" | "timedOut">("idle");
  const isUnavailable = locationStatus !== "granted" && locationStatus !== "undetermined";
  const handlePosition = useEffectEvent(onPosition);

  useEffect(() => {
    if (phase !== "waiting") return;
    const releaseWatch = position.retainWatch();
    const timer = setTimeout(() => setPhase("timedOut"), FIX_TIMEOUT_MS);
    const unsubscribe = position.subscribe(({ latestFix }, previous) => {
      if (!latestFix || latestFix === previous.latestFix) return;
      handlePosition(latestFix);
      setPhase("idle");
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      releaseWatch();
    };
  }, [phase, position]);

  return {
    status: phase !== "idle" && isUnavailable ? "unavailable" : phase,
    cancelRequest: () => setPhase("idle"),
    requestPosition(): void {
      setPhase("waiting");
      void position.requestPermission();
    },
  } as const;
}
