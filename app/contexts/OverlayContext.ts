import { createContext, type ReactNode } from "react";

import { useRequiredContext } from "./useRequiredContext";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shown below `message`. */
  content?: ReactNode;
}

export interface ToastContent {
  title: string;
  message?: string;
  isError?: boolean;
  /** Replaces the status icon. */
  picture?: ReactNode;
}

export interface TaskProgress {
  title: string;
  percentage: number;
  onCancel(): void;
}

export interface Overlays {
  /** Shows a themed dialog and resolves to whether the user confirmed. */
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  showToast(toast: ToastContent): void;
  /** Null hides the sheet. Screens use `useCancellableTask`. */
  showTaskProgress(progress: TaskProgress | null): void;
}

export const OverlayContext = createContext<Overlays | null>(null);
OverlayContext.displayName = "OverlayContext";

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext);
}
