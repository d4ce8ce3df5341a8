import { useController, useWatch } from "react-hook-form";

import { SCHEDULE_TYPE_LABELS } from "../../constants/scheduleLabels";
import { endsNextDay } from "../../domain/Schedule/scheduleTiming";
import type { ScheduleItemForm } from "../../hooks/Schedule/useScheduleItemForm";
import { useLandingSite } from "../../hooks/Sites/useLandingSites";
import { MAX_SCHEDULE_NOTES_LENGTH, SCHEDULE_ITEM_TYPES } from "../../types/schedule";
import { ControlledTextField } from "../Common/ControlledTextField";
import { DateTimeField } from "../Common/DateTimeField";
import { FormField } from "../Common/FormField";
import { Icon } from "../Common/Icon";
import { OptionPills } from "../Common/OptionPills";
import { PickerButton } from "../Common/PickerButton";

interface ScheduleItemFieldsProps extends Pick<ScheduleItemForm, "control" | "changeTitleSource"> {
  onChooseSite(): void;
}

const TYPE_OPTIONS = SCHEDULE_ITEM_TYPES.map((type) => ({ value: type, label: SCHEDULE_TYPE_LABELS[type] }));

export function ScheduleItemFields({ control, changeTitleSource, onChooseSite }: ScheduleItemFieldsProps) {
  const [selectedType, siteId] = useWatch({ control, name: ["type", "landingSiteId"] });
  const site = useLandingSite(siteId);
  const start = useController({ control, name: "time" });
  const end = useController({ control, name: "endTime" });
  const isOvernight = endsNextDay({ time: start.field.value, endTime: end.field.value || undefined });

  return (
    <>
      <FormField label="Type">
        <OptionPills
          isWrapping
          options={TYPE_OPTIONS}
          value={selectedType}
          onChange={(type) => changeTitleSource({ type })}
        />
      </FormField>
      <FormField label="Landing site" annotation="Optional">
        <PickerButton
          label="Landing site"
          valueText={site?.name}
          placeholder="Choose a site"
          leading={<Icon name="location" />}
          onPress={onChooseSite}
          onClear={() => changeTitleSource({ landingSiteId: "" })}
        />
      </FormField>
      <ControlledTextField
        control={control}
        name="title"
        label="Title"
        placeholder="As travellers will see it"
        returnKeyType="done"
      />
      <DateTimeField
        mode="time"
        label="Time"
        annotation="Ship time"
        value={start.field.value}
        error={start.fieldState.error?.message}
        onChange={start.field.onChange}
      />
      <DateTimeField
        mode="time"
        label={selectedType === "landing" ? "Last boat" : "End time"}
        hint={isOvernight ? "This is earlier than the start, so it counts as the next day." : undefined}
        value={end.field.value}
        suggestedValue={start.field.value}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
      <ControlledTextField
        control={control}
        name="notes"
        label="Notes"
        annotation="Optional"
        hint="Travellers can read these notes."
        characterLimit={MAX_SCHEDULE_NOTES_LENGTH}
        multiline
      />
    </>
  );
}
