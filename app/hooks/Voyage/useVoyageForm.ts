import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useServices, useStores } from "../../contexts/AppContext";
import { getPhoneOffset } from "../../domain/Time/shipTime";
import {
  toVoyageFields,
  toVoyageFormValues,
  voyageFormSchema,
  type VoyageFormValues,
} from "../../domain/Voyage/voyageForm";
import type { Voyage } from "../../types/voyage";
import { useDiscardGuard } from "../Common/useDiscardGuard";
import { useSaveAction } from "../Common/useSaveAction";
import { useGuideAccess } from "../Guide/useGuideAccess";
import { useTrackingOffer } from "../Tracking/useTrackingOffer";

/** Edits `voyage`, or creates a voyage if it is undefined. */
export function useVoyageForm(voyage: Voyage | undefined, onSaved: () => void) {
  const { clock } = useServices();
  const { voyages } = useStores();
  const { checkGuideAccess } = useGuideAccess();
  const offerTracking = useTrackingOffer();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(voyageFormSchema),
    defaultValues: toVoyageFormValues(voyage, getPhoneOffset(clock)),
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  async function saveVoyage(values: VoyageFormValues) {
    if (voyage && !checkGuideAccess("edit a voyage")) return;
    const fields = toVoyageFields(values, voyage, clock.getInstant());
    if (voyage) {
      await voyages.updateVoyage(voyage.id, fields);
    } else {
      await voyages.createVoyage({ ...fields, linkedVoyageIds: [] });
    }
    allowLeaving();
    onSaved();
    if (!voyage) await offerTracking();
  }

  return { control, saveAction: useSaveAction(handleSubmit(saveVoyage)) };
}
