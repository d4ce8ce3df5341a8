import { useEffect, useMemo, useState, type ReactNode } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../../constants/layout";
import { SECOND_MS } from "../../constants/units";
import { useStores } from "../../contexts/AppContext";
import {
  OverlayContext,
  type Confirmation,
  type Overlays,
  type TaskProgress,
  type ToastContent,
} from "../../contexts/OverlayContext";
import { ConfirmationModal } from "../Common/ConfirmationModal";
import { TaskProgressModal } from "../Common/TaskProgressModal";
import { Toast } from "../Common/Toast";

interface OverlayProviderProps {
  children: ReactNode;
}

interface PendingConfirmation {
  confirmation: Confirmation;
  resolve(isConfirmed: boolean): void;
}

const TOAST_DURATION_MS = 4 * SECOND_MS;
/** Keeps a toast above a screen's footer button. */
const TOAST_BOTTOM_OFFSET = 96;

export function OverlayProvider({ children }: OverlayProviderProps) {
  const { guide } = useStores();
  const insets = useSafeAreaInsets();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [taskProgress, setTaskProgress] = useState<TaskProgress | null>(null);

  const overlays = useMemo<Overlays>(
    () => ({
      confirmAction(confirmation) {
        Keyboard.dismiss();
        return new Promise((resolve) => setPending({ confirmation, resolve }));
      },
      showToast(content) {
        AccessibilityInfo.announceForAccessibility(`${content.title}. ${content.message ?? ""}`);
        setToast(content);
      },
      showTaskProgress: setTaskProgress,
    }),
    [],
  );

  // A dialog that is replaced before it is answered counts as cancelled.
  useEffect(() => () => pending?.resolve(false), [pending]);

  // Otherwise a dialog could confirm a guide's action after guide mode has locked.
  useEffect(() => guide.subscribeToLock(() => setPending(null)), [guide]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function answerConfirmation(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <OverlayContext value={overlays}>
      <View
        aria-hidden={pending !== null || taskProgress !== null}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {taskProgress && <TaskProgressModal {...taskProgress} />}
      {toast && (
        <View style={[styles.toast, { bottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}>
          <Toast {...toast} />
        </View>
      )}
      {pending && <ConfirmationModal {...pending.confirmation} onAnswer={answerConfirmation} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toast: { position: "absolute", left: SPACING.gutter, right: SPACING.gutter, pointerEvents: "none" },
});
