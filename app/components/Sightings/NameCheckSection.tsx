import { useState } from "react";
import { useWatch } from "react-hook-form";

import { SPECIES_CATALOG } from "../../content/speciesCatalog";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { USER_EDIT, type SightingForm } from "../../hooks/Sightings/useSightingDraft";
import { selectSpecies } from "../../hooks/Sightings/useSightingForm";
import type { SpeciesNameChecker, SpeciesNameMatch } from "../../types/deviceServices";
import { AppText } from "../Common/AppText";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";

interface NameCheckSectionProps {
  form: SightingForm;
  checker: SpeciesNameChecker;
}

/** Looks the typed name up on request. A match changes nothing until the user accepts it. */
export function NameCheckSection({ form, checker }: NameCheckSectionProps) {
  const typedName = useWatch({ control: form.control, name: "unknownDescription" }).trim();
  const [result, setResult] = useState<{ typedName: string; match: SpeciesNameMatch | null } | null>(null);
  const check = useAsyncAction(async () =>
    setResult({ typedName, match: await checker.checkName(typedName) }),
  );

  if (typedName === "") return null;
  if (result?.typedName !== typedName) {
    return (
      <Button
        label="Check this name online"
        icon="globe"
        variant="neutral"
        isBusy={check.isRunning}
        onPress={check.runAction}
      />
    );
  }
  const { match } = result;
  if (!match) {
    return (
      <AppText variant="secondary" color="textSecondary" align="center">
        Keeping the name as you typed it.
      </AppText>
    );
  }

  const species = SPECIES_CATALOG.find(
    ({ aphiaId, scientificName }) => aphiaId === match.aphiaId || scientificName === match.scientificName,
  );
  const acceptMatch = () =>
    species
      ? selectSpecies(form, species.id)
      : form.setValue("unknownDescription", `${typedName} (${match.scientificName})`, USER_EDIT);
  return (
    <Banner
      tone="secondary"
      icon="help-circle"
      title={`Did you mean ${species?.commonName ?? match.scientificName}?`}
      message="Found in the online register of marine species."
    >
      <Button label="Use this name" variant="neutral" onPress={acceptMatch} />
    </Banner>
  );
}
