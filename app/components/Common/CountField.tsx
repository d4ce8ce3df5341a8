import type { Ref } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { clamp } from "../../utils/clamp";
import { parseWholeNumber } from "../../utils/parseWholeNumber";
import { AppTextInput } from "./AppTextInput";
import { FormField } from "./FormField";
import { Stepper } from "./Stepper";

interface CountFieldProps {
  label: string;
  /** The text as typed. The buttons keep it within `min` and `max`; the form's schema validates typed text. */
  value: string;
  min: number;
  max: number;
  error?: string;
  ref?: Ref<TextInput>;
  onChange(value: string): void;
}

export function CountField({ label, value, min, max, error, ref, onChange }: CountFieldProps) {
  function stepCount(step: number) {
    onChange(String(clamp((parseWholeNumber(value) ?? 0) + step, min, max)));
  }

  return (
    <FormField label={label} error={error}>
      <Stepper valueName={label.toLowerCase()} hasError={Boolean(error)} onStep={stepCount}>
        <AppTextInput
          ref={ref}
          aria-label={label}
          variant="title"
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
      </Stepper>
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, textAlign: "center" },
});
