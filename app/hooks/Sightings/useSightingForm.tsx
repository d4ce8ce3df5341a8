import { useEffect } from "react";
import { SpeciesThumbnail } from "../../components/Species/SpeciesThumbnail";
import { findSpecies } from "../../content/speciesCatalog";
import { useServices, useStores } from "../../contexts/AppContext";
import { useOverlays, type ToastContent } from "../../contexts/OverlayContext";
import { commitSightingDraft } from "../../stores/Sightings/sightingDraftActions";
import type { SightingFormParams } from "../../types/navigation";
import type { SightingDraft } from "../../types/sighting";
import { useAppNavigation } from "../Common/useAppNavigation";
import { useDiscardGuard } from "../Common/useDiscardGuard";
import { useSaveAction } from "../Common/useSaveAction";
import { useGuideAccess } from "../Guide/useGuideAccess";
import { useSightingActions } from "./useSightingActions";
import { USER_EDIT, useSightingDraft, type SightingForm } from "./useSightingDraft";
import { useSeenSpeciesIds } from "./useSightings";

/** Sets the form's species; null means "Unknown". */
export function selectSpecies(form: Pick<SightingForm, "setValue">, speciesId: string | null): void {
  form.setValue("isUnknown", speciesId === null, USER_EDIT);
  form.setValue("speciesId", speciesId, USER_EDIT);
}

export function useSightingForm(params: SightingFormParams) {
  const navigation = useAppNavigation();
  const stores = useStores();
  const { hapticFeedback } = useServices();
  const { showToast } = useOverlays();
  const { role } = useGuideAccess();
  const { checkEditAccess } = useSightingActions();
  const seenSpeciesIds = useSeenSpeciesIds();
  const { form, editedSighting, hasUnsavedInput } = useSightingDraft(params);
  const { allowLeaving } = useDiscardGuard(hasUnsavedInput);
  const { setValue } = form;

  // "What did I see?" returns to the open form with new params.
  useEffect(() => {
    if (params.speciesId) selectSpecies({ setValue }, params.speciesId);
  }, [setValue, params]);

  function buildSavedToast(draft: SightingDraft): ToastContent {
    const species = findSpecies(draft.speciesId);
    const isOwn = editedSighting?.origin !== "imported";
    if (!species || !isOwn || role === "guide" || seenSpeciesIds.has(species.id))
      return { title: "Sighting saved" };
    return {
      title: `Your first ${species.commonName}!`,
      message: `Species number ${seenSpeciesIds.size + 1} of this voyage`,
      picture: <SpeciesThumbnail speciesId={species.id} size={76} isRound />,
    };
  }

  async function saveDraft(draft: SightingDraft) {
    if (editedSighting && !checkEditAccess(editedSighting)) return;
    await commitSightingDraft(stores, draft);
    hapticFeedback.playPattern("success");
    showToast(buildSavedToast(draft));
    allowLeaving();
    navigation.goBack();
  }

  const saveAction = useSaveAction(form.handleSubmit(saveDraft));
  return { form, isEditing: editedSighting !== undefined, saveAction };
}
