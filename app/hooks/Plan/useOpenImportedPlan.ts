import { useState } from "react";

import { useStores } from "../../contexts/AppContext";
import { useOverlays, type Confirmation } from "../../contexts/OverlayContext";
import type { CalendarDate } from "../../types/time";
import { useAppNavigation } from "../Common/useAppNavigation";
import { useAsyncAction } from "../Common/useAsyncAction";
import { useTrackingOffer } from "../Tracking/useTrackingOffer";

const SWITCH_CONFIRMATION: Confirmation = {
  title: "Switch voyage?",
  message: "This plan belongs to another voyage. You can switch back at any time in Settings.",
  confirmLabel: "Switch voyage",
  cancelLabel: "Not now",
};

/** Returns a function that leaves the scanner for the imported day. A traveller who joins a voyage is offered tracking. */
export function useOpenImportedPlan() {
  const navigation = useAppNavigation();
  const { voyages } = useStores();
  const { confirmAction } = useOverlays();
  const offerTracking = useTrackingOffer();
  const [initialVoyageId] = useState(voyages.getState().activeVoyage?.id);

  return useAsyncAction(async (voyageId: string, date: CalendarDate) => {
    const isActive = voyages.getState().activeVoyage?.id === voyageId;
    if (!isActive && !(await confirmAction(SWITCH_CONFIRMATION))) return navigation.goBack();
    await voyages.activateVoyage(voyageId);
    navigation.popTo("DayPlan", { date });
    if (voyageId !== initialVoyageId) await offerTracking();
  }).runAction;
}
