import { useStore } from "zustand";

import { SaveButton } from "../components/Common/SaveButton";
import { Screen } from "../components/Common/Screen";
import { SectionTitle } from "../components/Common/SectionTitle";
import { VoyageCard } from "../components/Voyage/VoyageCard";
import { VoyageFields } from "../components/Voyage/VoyageFields";
import { useStores } from "../contexts/AppContext";
import { useVoyageForm } from "../hooks/Voyage/useVoyageForm";
import type { ScreenProps } from "../types/navigation";
import { compareStrings } from "../utils/collections";

export function VoyageSetupScreen({ navigation, route }: ScreenProps<"VoyageSetup">) {
  const { voyageId, nextSighting } = route.params ?? {};
  const voyages = useStore(useStores().voyages, (state) => state.voyages);
  const editedVoyage = voyages.find(({ id }) => id === voyageId);
  const listedVoyages = editedVoyage
    ? []
    : [...voyages].sort((first, second) => compareStrings(second.startDate, first.startDate));

  const { control, saveAction } = useVoyageForm(editedVoyage, () => {
    if (nextSighting) navigation.replace("SightingForm", nextSighting);
    else if (editedVoyage) navigation.goBack();
    else navigation.popToTop();
  });

  const newVoyageSubtitle = nextSighting ? "First, start your voyage" : "Start a new voyage";
  return (
    <Screen
      title="Voyage Setup"
      subtitle={editedVoyage ? "Edit this voyage" : newVoyageSubtitle}
      footer={<SaveButton label="Save voyage" action={saveAction} />}
    >
      <VoyageFields control={control} />
      {listedVoyages.length > 0 && <SectionTitle icon="boat" title="Your voyages" />}
      {listedVoyages.map((voyage) => (
        <VoyageCard key={voyage.id} voyage={voyage} />
      ))}
    </Screen>
  );
}
