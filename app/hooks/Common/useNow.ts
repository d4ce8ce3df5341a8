import { useEffect, useState } from "react";

import { SECOND_MS } from "../../constants/units";
import { useServices } from "../../contexts/AppContext";
import type { Instant } from "../../types/time";

/** The current instant for display, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = 10 * SECOND_MS): Instant {
  const { clock, appLifecycle } = useServices();
  const [now, setNow] = useState(clock.getInstant);

  useEffect(() => {
    const refreshNow = () => setNow(clock.getInstant());
    const timer = setInterval(refreshNow, intervalMs);
    const unsubscribe = appLifecycle.subscribe(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appLifecycle, intervalMs]);

  return now;
}
