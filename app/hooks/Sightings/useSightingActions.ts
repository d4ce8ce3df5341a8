import { getSightingName } from "../../content/speciesCatalog";
import { useOverlays } from "../../contexts/OverlayContext";
import type { Sighting } from "../../types/sighting";
import { formatCount, formatNumber } from "../../utils/formatText";
import { useAppNavigation } from "../Common/useAppNavigation";
import { useAsyncAction } from "../Common/useAsyncAction";
import { useGuideAccess } from "../Guide/useGuideAccess";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";

export function useSightingActions() {
  const navigation = useAppNavigation();
  const { sightings } = useVoyageRecords();
  const { confirmAction } = useOverlays();
  const { role, checkGuideAccess } = useGuideAccess();

  function checkEditAccess(sighting: Sighting): boolean {
    return sighting.loggedBy === "traveller" || checkGuideAccess("change a guide's sighting");
  }

  function editSighting(sighting: Sighting): void {
    if (checkEditAccess(sighting)) navigation.navigate("SightingForm", { sightingId: sighting.id });
  }

  const deletion = useAsyncAction(async (sighting: Sighting, onDeleted?: () => void) => {
    if (!checkEditAccess(sighting)) return;
    const photosText =
      sighting.photos.length > 0 ? ` and its ${formatCount(sighting.photos.length, "photo")}` : "";
    const isConfirmed = await confirmAction({
      title: "Delete this sighting?",
      message: `${getSightingName(sighting)} × ${formatNumber(sighting.count)}${photosText} will be removed. This can't be undone.`,
      confirmLabel: "Delete sighting",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sightings.deleteSighting(sighting.id, role);
    onDeleted?.();
  });

  return { checkEditAccess, editSighting, deleteSighting: deletion.runAction };
}
