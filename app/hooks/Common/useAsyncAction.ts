import { useRef, useState } from "react";

import { SAVE_ERROR_MESSAGE, SAVE_ERROR_TITLE } from "../../constants/messages";
import { useServices } from "../../contexts/AppContext";
import { useOverlays, type ToastContent } from "../../contexts/OverlayContext";

interface AsyncActionOptions {
  /** Shown when `action` rejects. Pass null where the screen shows `hasFailed` itself. */
  failureToast?: ToastContent | null;
}

const SAVE_FAILURE_TOAST = { title: SAVE_ERROR_TITLE, message: SAVE_ERROR_MESSAGE };

/** Runs `action` from an event handler: a second call while it runs is ignored, and a failure is reported. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  { failureToast = SAVE_FAILURE_TOAST }: AsyncActionOptions = {},
) {
  const { hapticFeedback } = useServices();
  const { showToast } = useOverlays();
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState<"idle" | "running" | "failed">("idle");

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus("running");
    try {
      await action(...actionArguments);
      setStatus("idle");
    } catch {
      setStatus("failed");
      hapticFeedback.playPattern("error");
      if (failureToast) showToast({ ...failureToast, isError: true });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { runAction, isRunning: status === "running", hasFailed: status === "failed" };
}
