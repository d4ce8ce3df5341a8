import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";

import { getSightingName } from "../../content/speciesCatalog";
import type { SightingForm } from "../../hooks/Sightings/useSightingDraft";
import { selectSpecies } from "../../hooks/Sightings/useSightingForm";
import { FormField } from "../Common/FormField";
import { PickerButton } from "../Common/PickerButton";
import { SpeciesPickerModal } from "../Species/SpeciesPickerModal";
import { SpeciesThumbnail } from "../Species/SpeciesThumbnail";
import { UnknownSpeciesSection } from "./UnknownSpeciesSection";

interface SpeciesFieldProps {
  form: SightingForm;
}

export function SpeciesField({ form }: SpeciesFieldProps) {
  const { control } = form;
  const [selectedId, isUnknown] = useWatch({ control, name: ["speciesId", "isUnknown"] });
  const error = useFormState({ control, name: "speciesId" }).errors.speciesId?.message;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const speciesId = selectedId ?? undefined;

  function chooseSpecies(chosenId: string | null) {
    selectSpecies(form, chosenId);
    setIsPickerOpen(false);
  }

  function chooseUnknown(query: string) {
    if (form.getValues("unknownDescription") === "") form.setValue("unknownDescription", query);
    chooseSpecies(null);
  }

  return (
    <>
      <FormField label="Species" error={error}>
        <PickerButton
          label="Species"
          valueText={speciesId || isUnknown ? getSightingName({ speciesId }) : undefined}
          placeholder="Choose a species"
          leading={<SpeciesThumbnail speciesId={speciesId} size={56} />}
          hasError={Boolean(error)}
          onPress={() => setIsPickerOpen(true)}
        />
      </FormField>
      {isUnknown && <UnknownSpeciesSection form={form} />}
      {isPickerOpen && (
        <SpeciesPickerModal
          onSelect={chooseSpecies}
          onSelectUnknown={chooseUnknown}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
