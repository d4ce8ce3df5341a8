import { Controller, useWatch, type Control } from "react-hook-form";

import type { VoyageFormValues } from "../../domain/Voyage/voyageForm";
import { ControlledTextField } from "../Common/ControlledTextField";
import { DateTimeField } from "../Common/DateTimeField";
import { ShipTimeField } from "./ShipTimeField";

interface VoyageFieldsProps {
  control: Control<VoyageFormValues>;
}

export function VoyageFields({ control }: VoyageFieldsProps) {
  const startDate = useWatch({ control, name: "startDate" });
  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label="Voyage name"
        placeholder="e.g. Antarctic Peninsula"
        autoCapitalize="words"
      />
      <ControlledTextField
        control={control}
        name="shipName"
        label="Ship name"
        annotation="Optional"
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="startDate"
        rules={{ deps: "endDate" }}
        render={({ field }) => (
          <DateTimeField mode="date" label="Start date" value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="endDate"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label="End date"
            value={field.value}
            suggestedValue={startDate}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="offsetMinutes"
        render={({ field }) => <ShipTimeField offsetMinutes={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
