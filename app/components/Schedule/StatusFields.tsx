import { useController, useFormState } from "react-hook-form";

import { SCHEDULE_STATUS_LABELS } from "../../constants/scheduleLabels";
import type { ScheduleItemForm } from "../../hooks/Schedule/useScheduleItemForm";
import { SCHEDULE_ITEM_STATUSES } from "../../types/schedule";
import { ControlledTextField } from "../Common/ControlledTextField";
import { FormField } from "../Common/FormField";
import { OptionPills } from "../Common/OptionPills";

type StatusFieldsProps = Pick<ScheduleItemForm, "control">;

const STATUS_OPTIONS = SCHEDULE_ITEM_STATUSES.map((value) => ({
  value,
  label: SCHEDULE_STATUS_LABELS[value],
}));

export function StatusFields({ control }: StatusFieldsProps) {
  const { field } = useController({ control, name: "status" });
  const { errors } = useFormState({ control, name: "cancellationReason" });
  return (
    <>
      <FormField label="Status">
        <OptionPills isWrapping options={STATUS_OPTIONS} value={field.value} onChange={field.onChange} />
      </FormField>
      {(field.value === "cancelled" || errors.cancellationReason) && (
        <ControlledTextField
          control={control}
          name="cancellationReason"
          label="Reason"
          annotation="Optional"
          placeholder="Wind, swell, ice…"
          returnKeyType="done"
        />
      )}
    </>
  );
}
