import { useEffect } from "react";
import { useStore } from "zustand";

import { useStores } from "../../contexts/AppContext";
import { isVoyageDate } from "../../domain/Time/calendar";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useSetting } from "../../hooks/Common/useSetting";
import { useTrackingOffer } from "../../hooks/Tracking/useTrackingOffer";
import { useShipTime } from "../../hooks/Voyage/useShipTime";
import type { Voyage } from "../../types/voyage";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";
import { LocationBanner } from "../Tracking/LocationBanner";

interface TrackingPromptProps {
  voyage: Voyage;
}

const BEFORE_VOYAGE_TEXT = {
  title: "Your voyage hasn't started",
  message: "Stop tracking so that the trip to the ship stays off your map.",
};
const AFTER_VOYAGE_TEXT = {
  title: "Your voyage has ended",
  message: "Stop tracking so that the trip home stays off your map.",
};

/** Offers to start tracking during the voyage and to stop it otherwise, and reports what interrupts it. */
export function TrackingPrompt({ voyage }: TrackingPromptProps) {
  const { position } = useStores();
  const trackingEnabled = useSetting("trackingEnabled");
  const isBackgroundUnavailable = useStore(position, (state) => state.isBackgroundUnavailable);
  const { today } = useShipTime();
  const isUnderWay = isVoyageDate(voyage, today);
  const offerTracking = useTrackingOffer();
  const stopTracking = useAsyncAction(() => position.setTracking(false));
  const stopBackgroundTracking = useAsyncAction(() => position.setBackgroundTracking(false));

  // Tracking survives a restart, whereas a one-time location permission does not.
  useEffect(() => {
    if (trackingEnabled && isUnderWay) void position.requestPermission();
  }, [position, trackingEnabled, isUnderWay]);

  if (!trackingEnabled) {
    return (
      isUnderWay && (
        <Button label="Follow the ship" icon="navigate" variant="outlined" onPress={offerTracking} />
      )
    );
  }
  if (!isUnderWay) {
    return (
      <Banner icon="flag" {...(today < voyage.startDate ? BEFORE_VOYAGE_TEXT : AFTER_VOYAGE_TEXT)}>
        <Button label="Stop tracking" variant="neutral" onPress={stopTracking.runAction} />
      </Banner>
    );
  }
  return (
    <>
      <LocationBanner />
      {isBackgroundUnavailable && (
        <Banner
          title="Can't track with the screen off"
          message="It isn't available on this phone. Tracking continues while Iceblink is open."
        >
          <Button label="OK" variant="neutral" onPress={stopBackgroundTracking.runAction} />
        </Banner>
      )}
    </>
  );
}
