import { SAVE_ERROR_MESSAGE } from "../../constants/messages";
import { useStores } from "../../contexts/AppContext";
import { useOverlays, type ToastContent } from "../../contexts/OverlayContext";
import { advanceTask, TaskCancelledError, type TaskControl } from "../../services/Files/taskControl";
import { useAsyncAction } from "./useAsyncAction";

const EXPORT_FAILURE_TOAST = {
  title: "Couldn't share the file",
  message: SAVE_ERROR_MESSAGE,
};

/**
 * `useAsyncAction` for long work: a sheet headed `title` shows the progress of `work` and offers Cancel.
 * Locking guide mode also cancels it, so that no guide's file is shared afterwards. Cancellation is not a failure.
 */
export function useCancellableTask<Arguments extends unknown[]>(
  title: string,
  work: (task: TaskControl, ...workArguments: Arguments) => Promise<unknown>,
  { failureToast = EXPORT_FAILURE_TOAST }: { failureToast?: ToastContent | null } = {},
) {
  const { guide } = useStores();
  const { showTaskProgress } = useOverlays();

  async function runTask(...workArguments: Arguments): Promise<void> {
    let isCancelled = false;
    let shownPercentage: number | null = null;

    function cancelTask(): void {
      isCancelled = true;
    }

    function reportProgress(fraction: number): void {
      const percentage = Math.round(fraction * 100);
      if (percentage !== shownPercentage) showTaskProgress({ title, percentage, onCancel: cancelTask });
      shownPercentage = percentage;
    }

    const unsubscribe = guide.subscribeToLock(cancelTask);
    const task = { isCancelled: () => isCancelled, reportProgress };
    try {
      await advanceTask(task, 0);
      await work(task, ...workArguments);
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) throw error;
    } finally {
      unsubscribe();
      showTaskProgress(null);
    }
  }

  return useAsyncAction(runTask, { failureToast });
}
