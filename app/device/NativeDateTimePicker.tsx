import DateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { Platform } from "react-native";

import type { DateTimePickerProps } from "../types/deviceComponents";

const VALUE_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };
const IOS_DISPLAYS = { date: "inline", time: "spinner" } as const;
/** A date on which no time zone changes its offset, so that every time of day exists. */
const REFERENCE_DATE = "2001-07-04";

/** An inline control on iOS and a dialog on Android. */
export function NativeDateTimePicker({ mode, value, accentColor, onChange, onClose }: DateTimePickerProps) {
  const isInline = Platform.OS === "ios";

  function handleValueChange(_event: unknown, date: Date) {
    // The iOS time spinner reports every step, so it stays open.
    if (!isInline || mode === "date") onClose();
    onChange(format(date, VALUE_PATTERNS[mode]));
  }

  return (
    <DateTimePicker
      testID="date-time-picker"
      mode={mode}
      value={parseISO(mode === "date" ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`)}
      onValueChange={handleValueChange}
      onDismiss={onClose}
      {...(isInline
        ? { display: IOS_DISPLAYS[mode], accentColor, locale: "en-GB", themeVariant: "light" }
        : { is24Hour: true })}
    />
  );
}
