import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import type { ChecklistItemStatus } from "../../domain/Checklist/getRunStatus";
import { skipFormSchema } from "../../domain/Checklist/skipForm";
import { useActionContext } from "../../hooks/Common/useActionContext";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useSaveAction } from "../../hooks/Common/useSaveAction";
import { clearChecklistItem, skipChecklistItem } from "../../stores/Checklist/checklistItemActions";
import { MAX_SKIP_REASON_LENGTH } from "../../types/checklist";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { ControlledTextField } from "../Common/ControlledTextField";
import { SaveButton } from "../Common/SaveButton";
import { SheetModal } from "../Common/SheetModal";

interface SkipReasonModalProps {
  runId: string;
  item: ChecklistItemStatus;
  onClose(): void;
}

export function SkipReasonModal({ runId, item, onClose }: SkipReasonModalProps) {
  const context = useActionContext();
  const itemKey = { runId, itemId: item.id };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(skipFormSchema),
    defaultValues: { skipReason: item.skipReason ?? "" },
  });
  const saveAction = useSaveAction(
    handleSubmit(({ skipReason }) => skipChecklistItem(context, itemKey, skipReason).then(onClose)),
  );
  const removal = useAsyncAction(() => clearChecklistItem(context, itemKey).then(onClose));

  return (
    <SheetModal title="Skip this check" hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <AppText variant="bodyStrong" color="textSecondary">
        {item.text}
      </AppText>
      <ControlledTextField
        control={control}
        name="skipReason"
        label="Reason"
        placeholder="What happened instead?"
        hint="The reason appears in the trip report."
        characterLimit={MAX_SKIP_REASON_LENGTH}
        multiline
      />
      <SaveButton label="Save reason" action={saveAction} />
      {item.state === "skipped" && (
        <Button label="Remove reason" variant="dangerOutlined" onPress={removal.runAction} />
      )}
    </SheetModal>
  );
}
