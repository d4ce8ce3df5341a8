import { ListCard } from "../../components/Common/ListCard";
import { BackgroundTrackingRow } from "../../components/Tracking/BackgroundTrackingRow";
import { useServices, useStores } from "../../contexts/AppContext";
import { useOverlays } from "../../contexts/OverlayContext";
import { isVoyageDate } from "../../domain/Time/calendar";
import { toShipDate } from "../../domain/Time/shipTime";
import { getActiveVoyage } from "../../stores/selectors";
import { useAsyncAction } from "../Common/useAsyncAction";

/** Returns a function that asks whether to start tracking. Outside the active voyage's dates it does nothing. */
export function useTrackingOffer(): () => Promise<void> {
  const { clock } = useServices();
  const stores = useStores();
  const { confirmAction } = useOverlays();

  return useAsyncAction(async () => {
    const voyage = getActiveVoyage(stores);
    if (!isVoyageDate(voyage, toShipDate(voyage.utcOffsets, clock.getInstant()))) return;

    const isConfirmed = await confirmAction({
      title: "Follow the ship?",
      message:
        "Iceblink draws your route using GPS, which works without a signal. The track stays on this phone.",
      content: (
        <ListCard>
          <BackgroundTrackingRow />
        </ListCard>
      ),
      confirmLabel: "Start tracking",
      cancelLabel: "Not now",
    });
    if (isConfirmed) await stores.position.setTracking(true);
  }).runAction;
}
