import { ListCard } from "../../components/Common/ListCard";
import { BackgroundTrackingRow } from "../../components/Tracking/BackgroundTrackingRow";
import { useStores } from "../../contexts/AppContext";
import { useOverlays } from "../../contexts/OverlayContext";
import { useAsyncAction } from "../Common/useAsyncAction";

/** Returns a function that asks whether to start tracking, and offers tracking with the screen off. */
export function useTrackingOffer(): () => Promise<void> {
  const { position } = useStores();
  const { confirmAction } = useOverlays();

  return useAsyncAction(async () => {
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
    if (isConfirmed) await position.setTracking(true);
  }).runAction;
}
