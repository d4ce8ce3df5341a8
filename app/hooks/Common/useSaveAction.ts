import { useAsyncAction } from "./useAsyncAction";

export type SaveAction = ReturnType<typeof useSaveAction>;

/** `useAsyncAction` for a form, whose SaveButton shows a failure in place of a toast. */
export function useSaveAction(saveInput: () => Promise<unknown>) {
  // The wrapper drops the event argument, which react-hook-form would treat as a DOM event.
  return useAsyncAction(() => saveInput(), { failureToast: null });
}
