import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import type { DateTimePickerProps } from "../types/deviceComponents";
import { ignoreError } from "../utils/ignoreError";

const VALUE_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };
const IOS_DISPLAYS = { date: "inline", time: "spinner" } as const;
/** A date on which no time zone changes its offset, so that every time of day exists. */
const REFERENCE_DATE = "2001-07-04";

function parseValue(mode: DateTimePickerProps["mode"], value: string): Date {
  return parseISO(mode === "date" ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`);
}

function InlinePicker({ mode, value, isSuggestion, accentColor, onChange, onClose }: DateTimePickerProps) {
  // The control reports changes only, so the value that it opens at could not be chosen.
  const acceptSuggestion = useEffectEvent(() => {
    if (isSuggestion) onChange(value);
  });
  useEffect(() => acceptSuggestion(), []);

  function handleValueChange(_event: unknown, date: Date) {
    // The time spinner reports every step, so it stays open.
    if (mode === "date") onClose();
    onChange(format(date, VALUE_PATTERNS[mode]));
  }

  return (
    <DateTimePicker
      mode={mode}
      display={IOS_DISPLAYS[mode]}
      value={parseValue(mode, value)}
      accentColor={accentColor}
      locale="en-GB"
      themeVariant="light"
      onValueChange={handleValueChange}
    />
  );
}

/** Uses the imperative API: the library's component resets the dialog to `value` whenever a callback changes. */
function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps) {
  const handleClose = useEffectEvent(onClose);
  const handleSelection = useEffectEvent((date: Date) => {
    onClose();
    onChange(format(date, VALUE_PATTERNS[mode]));
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      is24Hour: true,
      onValueChange: (_event, date) => handleSelection(date),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode).catch(ignoreError);
  }, [mode, value]);

  return null;
}

export const NativeDateTimePicker = Platform.OS === "ios" ? InlinePicker : DialogPicker;
