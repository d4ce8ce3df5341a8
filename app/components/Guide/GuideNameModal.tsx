import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useStores } from "../../contexts/AppContext";
import { guideNameFormSchema } from "../../domain/Guide/guideNameForm";
import { useSaveAction } from "../../hooks/Common/useSaveAction";
import { useSetting } from "../../hooks/Common/useSetting";
import { ControlledTextField } from "../Common/ControlledTextField";
import { SaveButton } from "../Common/SaveButton";
import { SheetModal } from "../Common/SheetModal";

interface GuideNameModalProps {
  onClose(): void;
}

export function GuideNameModal({ onClose }: GuideNameModalProps) {
  const { settings } = useStores();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(guideNameFormSchema),
    defaultValues: { guideName: useSetting("guideName") },
  });
  const saveAction = useSaveAction(
    handleSubmit(async (values) => {
      await settings.updateSettings(values);
      onClose();
    }),
  );

  return (
    <SheetModal title="Your name" hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <ControlledTextField
        control={control}
        name="guideName"
        label="Name"
        annotation="Optional"
        hint="Recorded with your ticks, headcounts and sightings from now on."
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={saveAction.runAction}
      />
      <SaveButton label="Save" action={saveAction} />
    </SheetModal>
  );
}
