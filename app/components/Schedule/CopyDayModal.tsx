import { useState } from "react";
import { useServices } from "../../contexts/AppContext";
import { selectDayItems } from "../../domain/Schedule/scheduleOrder";
import { formatShortDate } from "../../domain/Time/formatTime";
import { useSaveAction } from "../../hooks/Common/useSaveAction";
import { useVoyageRecords } from "../../hooks/Voyage/useVoyageRecords";
import { copyScheduleItems } from "../../stores/Schedule/scheduleActions";
import type { ScheduleItem } from "../../types/schedule";
import type { CalendarDate } from "../../types/time";
import { formatCount } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { FormField } from "../Common/FormField";
import { FormSheet } from "../Common/FormSheet";
import { ListCard } from "../Common/ListCard";
import { ListRow } from "../Common/ListRow";
import { SaveButton } from "../Common/SaveButton";
import { Stepper } from "../Common/Stepper";

interface CopyDayModalProps {
  /** The day that receives the copies. */
  date: CalendarDate;
  /** The items of other days that `date` lacks. */
  copyableItems: readonly ScheduleItem[];
  onClose(): void;
}

export function CopyDayModal({ date, copyableItems, onClose }: CopyDayModalProps) {
  const { cryptoProvider } = useServices();
  const records = useVoyageRecords();
  const sourceDates = [...new Set(copyableItems.map((item) => item.date))].sort();
  const previousDate = sourceDates.findLast((candidate) => candidate < date);
  const [sourceDate, setSourceDate] = useState(previousDate ?? sourceDates[0] ?? date);
  const [exclusions, setExclusions] = useState<Record<string, boolean>>({});
  const sourceItems = selectDayItems(copyableItems, sourceDate);
  const selectedItems = sourceItems.filter(({ id }) => !exclusions[id]);

  async function copyItems() {
    await copyScheduleItems(records, selectedItems, date, cryptoProvider.createUuid);
    onClose();
  }
  const copyAction = useSaveAction(copyItems);

  return (
    <FormSheet
      title={`Copy to ${formatShortDate(date)}`}
      footer={
        selectedItems.length > 0 ? (
          <SaveButton label={`Copy ${formatCount(selectedItems.length, "item")}`} action={copyAction} />
        ) : (
          <Button isDisabled label="Choose what to copy" onPress={copyAction.runAction} />
        )
      }
      onClose={onClose}
    >
      <FormField label="Copy from">
        <Stepper
          valueName="day"
          onStep={(step) => setSourceDate(sourceDates[sourceDates.indexOf(sourceDate) + step] ?? sourceDate)}
        >
          <AppText aria-live="polite" variant="section" align="center">
            {formatShortDate(sourceDate)}
          </AppText>
        </Stepper>
      </FormField>
      <FormField
        label="Items"
        hint="Copies start as planned. Items that are already on this day aren't listed."
      >
        <ListCard>
          {sourceItems.map(({ id, title, time }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={time}
              isOn={!exclusions[id]}
              onPress={() => setExclusions((current) => ({ ...current, [id]: !current[id] }))}
            />
          ))}
        </ListCard>
      </FormField>
    </FormSheet>
  );
}
