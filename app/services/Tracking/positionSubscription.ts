import { SECOND_MS } from "../../constants/units";
import type { PositionSource, Unsubscribe } from "../../types/deviceServices";
import type { PositionFix } from "../../types/position";

const RESUBSCRIBE_DELAY_MS = 5 * SECOND_MS;

interface SubscriptionListeners {
  onFix(fix: PositionFix): void;
  /** Called RESUBSCRIBE_DELAY_MS after the watch failed to start or ended with an error. */
  onRetryDue(): void;
}

/** Holds at most one foreground watch. Calls to `setActive` must not overlap. */
export function createPositionSubscription(positionSource: PositionSource, listeners: SubscriptionListeners) {
  let unsubscribe: Unsubscribe | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function stopWatch(): void {
    clearTimeout(retryTimer);
    unsubscribe?.();
    unsubscribe = null;
  }

  function handleError(): void {
    stopWatch();
    retryTimer = setTimeout(listeners.onRetryDue, RESUBSCRIBE_DELAY_MS);
  }

  return {
    async setActive(isActive: boolean): Promise<void> {
      if (!isActive) return stopWatch();
      try {
        unsubscribe ??= await positionSource.watchPosition(listeners.onFix, handleError);
      } catch {
        handleError();
      }
    },
  };
}
