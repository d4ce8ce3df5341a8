import { useState } from "react";
import { formatShortDate } from "../../domain/Time/formatTime";
import { useScheduleItemForm } from "../../hooks/Schedule/useScheduleItemForm";
import type { ScheduleItem } from "../../types/schedule";
import type { CalendarDate } from "../../types/time";
import { FormSheet } from "../Common/FormSheet";
import { SaveButton } from "../Common/SaveButton";
import { SitePickerModal } from "../Sites/SitePickerModal";
import { DeleteItemButton } from "./DeleteItemButton";
import { ScheduleItemFields } from "./ScheduleItemFields";
import { StatusFields } from "./StatusFields";

interface ScheduleItemModalProps {
  date: CalendarDate;
  /** Absent for a new item. */
  item?: ScheduleItem;
  onClose(): void;
}

export function ScheduleItemModal({ date, item, onClose }: ScheduleItemModalProps) {
  const { control, isDirty, changeTitleSource, saveAction } = useScheduleItemForm(date, item, onClose);
  const [isChoosingSite, setIsChoosingSite] = useState(false);

  // The picker replaces the editor, because two modal sheets would hide each other from a screen reader.
  if (isChoosingSite) {
    return (
      <SitePickerModal
        onSelect={({ id }) => {
          changeTitleSource({ landingSiteId: id });
          setIsChoosingSite(false);
        }}
        onClose={() => setIsChoosingSite(false)}
      />
    );
  }
  return (
    <FormSheet
      title={item ? "Edit item" : `Add to ${formatShortDate(date)}`}
      hasUnsavedInput={isDirty}
      footer={<SaveButton label="Save item" action={saveAction} />}
      onClose={onClose}
    >
      {item && <StatusFields control={control} />}
      <ScheduleItemFields
        control={control}
        changeTitleSource={changeTitleSource}
        onChooseSite={() => setIsChoosingSite(true)}
      />
      {item && <DeleteItemButton item={item} onDeleted={onClose} />}
    </FormSheet>
  );
}
