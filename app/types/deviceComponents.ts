import type { ComponentType, ReactNode } from "react";

export interface DateTimePickerProps {
  mode: "date" | "time";
  /** A CalendarDate or a TimeOfDay, according to `mode`. */
  value: string;
  /** The field is empty, and `value` is only where the picker opens. */
  isSuggestion: boolean;
  accentColor: string;
  onChange(value: string): void;
  onClose(): void;
}

export type CameraProblem = "denied" | "failed";

/** Asks for camera permission on mount. Mounting it again retries. */
export interface QrScannerProps {
  /** Lays out `preview`, which fills its parent. It is null until the user has answered the permission prompt. */
  renderPreview(preview: ReactNode): ReactNode;
  renderProblem(problem: CameraProblem): ReactNode;
  /** Called repeatedly while a code is in view. */
  onScan(text: string): void;
}

/** The native views that a browser lacks. An entry point passes them to `createApp`. */
export interface DeviceComponents {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
