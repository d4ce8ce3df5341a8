import { Controller } from "react-hook-form";

import { ControlledTextField } from "../components/Common/ControlledTextField";
import { CountField } from "../components/Common/CountField";
import { SaveButton } from "../components/Common/SaveButton";
import { Screen } from "../components/Common/Screen";
import { PhotosField } from "../components/Sightings/PhotosField";
import { SpeciesField } from "../components/Sightings/SpeciesField";
import { TimeAndPositionFields } from "../components/Sightings/TimeAndPositionFields";
import { useDraftPhotos } from "../hooks/Sightings/useDraftPhotos";
import { useSightingForm } from "../hooks/Sightings/useSightingForm";
import type { ScreenProps } from "../types/navigation";
import { MAX_NOTE_LENGTH, MAX_SIGHTING_COUNT } from "../types/sighting";

export function SightingFormScreen({ route }: ScreenProps<"SightingForm">) {
  const { form, isEditing, saveAction } = useSightingForm(route.params ?? {});
  const draftPhotos = useDraftPhotos(form);
  // Saving waits for a photo that is still being resized.
  const isRunning = saveAction.isRunning || draftPhotos.isAdding;

  return (
    <Screen
      title="Sighting"
      subtitle={isEditing ? "Edit what you saw" : "Log what you saw"}
      footer={<SaveButton label="Save" action={{ ...saveAction, isRunning }} />}
    >
      <SpeciesField form={form} />
      <Controller
        control={form.control}
        name="countText"
        render={({ field, fieldState }) => (
          <CountField
            ref={field.ref}
            label="Count"
            min={1}
            max={MAX_SIGHTING_COUNT}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <PhotosField draftPhotos={draftPhotos} />
      <ControlledTextField
        control={form.control}
        name="note"
        label="Behaviour note"
        annotation="Optional"
        placeholder="What was it doing?"
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
      <TimeAndPositionFields form={form} />
    </Screen>
  );
}
