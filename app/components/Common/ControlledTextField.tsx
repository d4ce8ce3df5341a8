import { Controller, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a react-hook-form field. A failed submit focuses it. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: ControlledTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
