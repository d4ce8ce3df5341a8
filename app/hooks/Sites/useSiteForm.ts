import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useServices, useStores } from "../../contexts/AppContext";
import { formatCoordinateInput } from "../../domain/Geo/parseCoordinate";
import {
  siteFormSchema,
  toSiteContent,
  toSiteFormInput,
  type SiteFormOutput,
} from "../../domain/Sites/siteForm";
import { saveSite } from "../../stores/Sites/siteActions";
import type { LandingSite } from "../../types/landingSite";
import type { Coordinates } from "../../types/position";
import { useDiscardGuard } from "../Common/useDiscardGuard";
import { useSaveAction } from "../Common/useSaveAction";
import { useSiteSearch } from "./useSiteSearch";

export type SiteFormControl = ReturnType<typeof useSiteForm>["control"];

/** Edits `site`, or adds a site in the region of the nearest one if it is undefined. */
export function useSiteForm(site: LandingSite | undefined, onSaved: (siteId: string) => void) {
  const { clock, cryptoProvider } = useServices();
  const stores = useStores();
  const suggestion = useSiteSearch("").matches.find(({ distanceM }) => distanceM !== undefined);
  const [siteId] = useState(() => site?.id ?? cryptoProvider.createUuid());
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(siteFormSchema),
    defaultValues: toSiteFormInput(site, suggestion?.site.region),
    mode: "onTouched",
  });
  const { isDirty } = formState;
  const { allowLeaving } = useDiscardGuard(isDirty);

  function setPosition({ lat, lon }: Coordinates): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue("lat", formatCoordinateInput(lat, "lat"), options);
    setValue("lon", formatCoordinateInput(lon, "lon"), options);
  }

  async function saveValues(values: SiteFormOutput): Promise<void> {
    const year = Number(clock.getInstant().slice(0, 4));
    // An unchanged copy would hide later updates of the bundled site.
    if (isDirty) await saveSite(stores, siteId, toSiteContent(values, site, year));
    allowLeaving();
    onSaved(siteId);
  }

  const saveAction = useSaveAction(handleSubmit(saveValues));
  return { control, setPosition, saveAction };
}
