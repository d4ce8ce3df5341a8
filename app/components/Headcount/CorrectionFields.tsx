import { useController, type Control } from "react-hook-form";

import { DIRECTION_LABELS } from "../../domain/Headcount/formatHeadcount";
import { correctRecordedTime, type HeadcountFormValues } from "../../domain/Headcount/headcountForm";
import { toShipTime } from "../../domain/Time/shipTime";
import { useUtcOffsets } from "../../hooks/Voyage/useShipTime";
import type { HeadcountEntry } from "../../types/checklist";
import { DateTimeField } from "../Common/DateTimeField";
import { OptionPills } from "../Common/OptionPills";

interface CorrectionFieldsProps {
  control: Control<HeadcountFormValues>;
  entry: HeadcountEntry;
}

const DIRECTION_OPTIONS = [
  { value: "out", label: DIRECTION_LABELS.out },
  { value: "back", label: DIRECTION_LABELS.back },
];

/** The fields that a new entry fills in automatically. */
export function CorrectionFields({ control, entry }: CorrectionFieldsProps) {
  const utcOffsets = useUtcOffsets();
  const direction = useController({ control, name: "direction" });
  const recordedAt = useController({ control, name: "recordedAt" });
  return (
    <>
      <OptionPills
        isWrapping
        options={DIRECTION_OPTIONS}
        value={direction.field.value}
        onChange={direction.field.onChange}
      />
      <DateTimeField
        label="Time"
        mode="time"
        value={toShipTime(utcOffsets, recordedAt.field.value ?? entry.recordedAt)}
        error={recordedAt.fieldState.error?.message}
        onChange={(time) =>
          recordedAt.field.onChange(correctRecordedTime(utcOffsets, entry.recordedAt, time))
        }
      />
    </>
  );
}
