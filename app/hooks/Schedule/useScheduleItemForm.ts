import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useServices } from "../../contexts/AppContext";
import {
  scheduleItemFormSchema,
  toScheduleItemFields,
  toScheduleItemFormValues,
  type ScheduleItemFormValues,
} from "../../domain/Schedule/scheduleItemForm";
import { suggestItemTitle } from "../../domain/Schedule/scheduleText";
import { saveScheduleItem } from "../../stores/Schedule/scheduleActions";
import type { ScheduleItem } from "../../types/schedule";
import type { CalendarDate } from "../../types/time";
import { useSaveAction } from "../Common/useSaveAction";
import { useLandingSites } from "../Sites/useLandingSites";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";

export type ScheduleItemForm = ReturnType<typeof useScheduleItemForm>;
type TitleSource = Pick<ScheduleItemFormValues, "type" | "landingSiteId">;

/** Edits `item`, or adds an item on `date` if it is undefined. */
export function useScheduleItemForm(date: CalendarDate, item: ScheduleItem | undefined, onSaved: () => void) {
  const { cryptoProvider } = useServices();
  const records = useVoyageRecords();
  const sites = useLandingSites();
  const [itemId] = useState(() => item?.id ?? cryptoProvider.createUuid());
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(scheduleItemFormSchema),
    defaultValues: toScheduleItemFormValues(item),
  });

  function suggestTitle({ type, landingSiteId }: TitleSource): string {
    return suggestItemTitle(type, sites.find(({ id }) => id === landingSiteId)?.name);
  }

  /** The title follows the type and the site unless the guide has typed their own. */
  function changeTitleSource(changes: Partial<TitleSource>): void {
    const previous = getValues();
    const { type, landingSiteId } = { ...previous, ...changes };
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    if (["", suggestTitle(previous)].includes(previous.title.trim()))
      setValue("title", suggestTitle({ type, landingSiteId }), options);
    setValue("type", type, options);
    setValue("landingSiteId", landingSiteId, options);
  }

  async function saveItem(values: ScheduleItemFormValues): Promise<void> {
    await saveScheduleItem(records, itemId, toScheduleItemFields(values, date));
    onSaved();
  }

  const saveAction = useSaveAction(handleSubmit(saveItem));
  return { control, isDirty: formState.isDirty, changeTitleSource, saveAction };
}
