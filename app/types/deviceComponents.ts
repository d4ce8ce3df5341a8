import type { ComponentType } from "react";

export interface DateTimePickerProps {
  mode: "date" | "time";
  /** A CalendarDate or a TimeOfDay, according to `mode`. */
  value: string;
  accentColor: string;
  onChange(value: string): void;
  onClose(): void;
}

/** The native views that a browser lacks. An entry point passes them to `createApp`. */
export interface DeviceComponents {
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
