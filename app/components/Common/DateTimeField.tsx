import { useState } from "react";
import { Keyboard } from "react-native";

import { useDeviceComponents } from "../../contexts/AppContext";
import { useTheme } from "../../contexts/ThemeContext";
import { formatDate } from "../../domain/Time/formatTime";
import { FormField, type FormFieldProps } from "./FormField";
import { Icon } from "./Icon";
import { PickerButton } from "./PickerButton";

interface DateTimeFieldProps extends Omit<FormFieldProps, "children"> {
  mode: "date" | "time";
  /** A CalendarDate or a TimeOfDay; "" for none. */
  value: string;
  /** Makes the field optional. The picker opens at this value while the field is empty. */
  suggestedValue?: string;
  onChange(value: string): void;
}

export function DateTimeField({ mode, value, suggestedValue, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { DateTimePicker } = useDeviceComponents();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const pickerValue = value || suggestedValue;
  const valueText = mode === "date" && value ? formatDate(value, "EEE d MMM yyyy") : value;

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function clearValue() {
    setIsOpen(false);
    onChange("");
  }

  return (
    <FormField annotation={suggestedValue && "Optional"} {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={valueText || undefined}
        placeholder={`Choose a ${mode}`}
        leading={<Icon name={mode === "date" ? "calendar" : "time"} />}
        isOpen={isOpen}
        hasError={Boolean(fieldProps.error)}
        onPress={togglePicker}
        onClear={suggestedValue ? clearValue : undefined}
      />
      {isOpen && pickerValue ? (
        <DateTimePicker
          mode={mode}
          value={pickerValue}
          isSuggestion={!value}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </FormField>
  );
}
