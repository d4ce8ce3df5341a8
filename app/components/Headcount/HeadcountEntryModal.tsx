import { useState } from "react";

import { SAVE_ERROR_MESSAGE, SAVE_ERROR_TITLE } from "../../constants/messages";
import { DIRECTION_LABELS } from "../../domain/Headcount/formatHeadcount";
import { useKeypadCount } from "../../hooks/Guide/useKeypadCount";
import { useHeadcountForm, type HeadcountFormTarget } from "../../hooks/Headcount/useHeadcountForm";
import type { PersonCounts } from "../../types/checklist";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";
import { SheetModal } from "../Common/SheetModal";
import { Keypad } from "../Guide/Keypad";
import { CorrectionFields } from "./CorrectionFields";
import { PersonCountsField } from "./PersonCountsField";

interface HeadcountEntryModalProps {
  target: HeadcountFormTarget;
  onClose(): void;
}

export function HeadcountEntryModal({ target, onClose }: HeadcountEntryModalProps) {
  const { entry, direction } = target;
  const { form, saveAction, deleteEntry } = useHeadcountForm(target, onClose);
  const { isDirty, isSubmitted } = form.formState;
  const [selectedName, setSelectedName] = useState<keyof PersonCounts>("passengerCount");
  const { typeDigit, deleteDigit, endTyping } = useKeypadCount(
    () => form.getValues(selectedName),
    setSelectedCount,
  );

  function setSelectedCount(count: number) {
    form.setValue(selectedName, count, { shouldDirty: true });
    // One rule spans all three counts, so the whole form is validated again.
    if (isSubmitted) void form.trigger();
  }

  function selectCount(name: keyof PersonCounts) {
    endTyping();
    setSelectedName(name);
  }

  return (
    <SheetModal
      title={entry ? "Correct this boat" : DIRECTION_LABELS[direction]}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      {entry && <CorrectionFields control={form.control} entry={entry} />}
      <PersonCountsField control={form.control} selectedName={selectedName} onSelect={selectCount} />
      {saveAction.hasFailed && <Banner tone="danger" title={SAVE_ERROR_TITLE} message={SAVE_ERROR_MESSAGE} />}
      <Keypad
        submitKey={{ label: "Save", onPress: saveAction.runAction }}
        onDigit={typeDigit}
        onDelete={deleteDigit}
      />
      {entry && (
        <Button
          label="Delete boat"
          icon="trash"
          variant="dangerOutlined"
          onPress={() => deleteEntry(entry)}
        />
      )}
    </SheetModal>
  );
}
