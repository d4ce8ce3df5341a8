import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useOverlays } from "../../contexts/OverlayContext";
import { formatPersonCounts } from "../../domain/Headcount/formatHeadcount";
import { buildHeadcountFormSchema, type HeadcountFormValues } from "../../domain/Headcount/headcountForm";
import { ZERO_PERSON_COUNTS } from "../../domain/Headcount/personCounts";
import { deleteHeadcountEntry, saveHeadcountEntry } from "../../stores/Checklist/headcountActions";
import type { HeadcountEntry } from "../../types/checklist";
import { useActionContext } from "../Common/useActionContext";
import { useAsyncAction } from "../Common/useAsyncAction";
import { useSaveAction } from "../Common/useSaveAction";

export interface HeadcountFormTarget extends Pick<HeadcountEntry, "runId" | "direction"> {
  /** The entry to correct. Without it, the form adds an entry at the time of saving. */
  entry?: HeadcountEntry;
}

export function useHeadcountForm({ runId, direction, entry }: HeadcountFormTarget, onDone: () => void) {
  const context = useActionContext();
  const { confirmAction } = useOverlays();
  const { clock, cryptoProvider } = context.services;
  const { passengerCount, staffCount, crewCount } = entry ?? ZERO_PERSON_COUNTS;
  const form = useForm<HeadcountFormValues>({
    resolver: zodResolver(buildHeadcountFormSchema(clock.getInstant)),
    defaultValues: { direction, passengerCount, staffCount, crewCount, recordedAt: null },
  });

  async function saveEntry(values: HeadcountFormValues) {
    const id = entry?.id ?? cryptoProvider.createUuid();
    const recordedAt = values.recordedAt ?? entry?.recordedAt ?? clock.getInstant();
    await saveHeadcountEntry(context, { ...values, id, runId, recordedAt });
    onDone();
  }

  const saveAction = useSaveAction(form.handleSubmit(saveEntry));

  const deletion = useAsyncAction(async (deletedEntry: HeadcountEntry) => {
    const isConfirmed = await confirmAction({
      title: "Delete this boat?",
      message: `${formatPersonCounts(deletedEntry)} will be taken off the headcount.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteHeadcountEntry(context, deletedEntry);
    onDone();
  });

  return { form, saveAction, deleteEntry: deletion.runAction };
}
