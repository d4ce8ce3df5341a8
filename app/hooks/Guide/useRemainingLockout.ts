import { useStore } from "zustand";

import { SECOND_MS } from "../../constants/units";
import { useStores } from "../../contexts/AppContext";
import { getRemainingLockoutMs, limitLockout } from "../../domain/Guide/pinRules";
import { useNow } from "../Common/useNow";

/** The milliseconds until PIN entry is allowed again, refreshed every second. */
export function useRemainingLockout(): number {
  const lockUntil = useStore(useStores().guide, (state) => state.lockUntil);
  const now = useNow(SECOND_MS);
  // `now` can precede the start of the lockout by up to a second.
  return getRemainingLockoutMs({ lockUntil: limitLockout(lockUntil, now) }, now);
}
