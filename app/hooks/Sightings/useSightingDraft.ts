import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useServices, useStores } from "../../contexts/AppContext";
import { buildSightingFormSchema, createDraft, toDraft } from "../../domain/Sightings/sightingForm";
import { getFreshPosition } from "../../domain/Sightings/sightingPosition";
import { discardSightingDraft } from "../../stores/Sightings/sightingDraftActions";
import type { SightingFormParams } from "../../types/navigation";
import type { SightingDraft } from "../../types/sighting";
import { ignoreError } from "../../utils/ignoreError";
import { useAppNavigation } from "../Common/useAppNavigation";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";

export type SightingForm = UseFormReturn<SightingDraft>;

export const USER_EDIT = { shouldDirty: true, shouldValidate: true };

/** The Sighting Form's state. Each change is stored, so that the form survives a restart. */
export function useSightingDraft({ speciesId, unknownDescription, sightingId }: SightingFormParams) {
  const navigation = useAppNavigation();
  const { clock, cryptoProvider, fileStorage } = useServices();
  const { position } = useStores();
  const records = useVoyageRecords();

  const [{ restoredDraft, editedSighting, initialDraft }] = useState(() => {
    const storedDraft = records.sightingDraft.getState().value;
    const sighting = sightingId ? records.sightings.getRecord(sightingId) : undefined;
    const observedAt = clock.getInstant();
    const newDraft = createDraft({
      sightingId: cryptoProvider.createUuid(),
      speciesId: speciesId ?? null,
      unknownDescription,
      observedAt,
      position: getFreshPosition(position.getState().latestFix, observedAt),
    });
    return {
      restoredDraft: storedDraft?.sightingId === sightingId ? storedDraft : null,
      editedSighting: sighting,
      initialDraft: sighting ? toDraft(sighting) : newDraft,
    };
  });

  // A sighting from a phone with a fast clock must stay editable.
  const getLatestInstant = () =>
    initialDraft.observedAt > clock.getInstant() ? initialDraft.observedAt : clock.getInstant();
  const form: SightingForm = useForm({
    resolver: zodResolver(buildSightingFormSchema(getLatestInstant)),
    defaultValues: restoredDraft ?? initialDraft,
  });
  const { subscribe, getValues } = form;

  useEffect(() => {
    const stopStoring = subscribe({
      formState: { values: true },
      // On a full disk the input stays in the form, and Save reports the error.
      callback: ({ values }) => void records.sightingDraft.saveValue({ ...values }).catch(ignoreError),
    });
    return stopStoring;
  }, [subscribe, records]);

  useEffect(
    () => () => {
      // The route remains in the stack when the form unmounts because of a crash, which must keep the draft.
      const isClosed = !navigation.getState().routes.some(({ name }) => name === "SightingForm");
      if (isClosed) discardSightingDraft(fileStorage, records, getValues()).catch(ignoreError);
    },
    [navigation, fileStorage, records, getValues],
  );

  return { form, editedSighting, hasUnsavedInput: form.formState.isDirty || restoredDraft !== null };
}
