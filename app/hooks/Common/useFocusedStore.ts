import { useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

import { useAppNavigation } from "./useAppNavigation";

/** `useStore` for state that changes often: a covered screen ignores changes until it is focused again. */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const navigation = useAppNavigation();

  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener("focus", onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribeWhileFocused, () => selectValue(store.getState()));
}
