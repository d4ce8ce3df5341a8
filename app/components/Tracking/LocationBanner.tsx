import { useStore } from "zustand";

import { SAVE_ERROR_MESSAGE } from "../../constants/messages";
import { useStores } from "../../contexts/AppContext";
import { useLocationStatus } from "../../hooks/Tracking/usePosition";
import type { LocationStatus } from "../../types/position";
import { Banner } from "../Common/Banner";
import { OpenSettingsButton } from "../Common/OpenSettingsButton";

const LOCATION_OFF_TITLE = "Location off – track paused";

const LOCATION_PROBLEMS: Partial<Record<LocationStatus, { title: string; message: string }>> = {
  denied: { title: LOCATION_OFF_TITLE, message: "Allow Iceblink to use your location." },
  servicesOff: { title: LOCATION_OFF_TITLE, message: "Switch on your phone's location services." },
  approximate: {
    title: "Precise location off – track paused",
    message: "An approximate position is too rough to draw a track.",
  },
};

/** Explains why the track is not being recorded. Renders nothing if there is no problem. */
export function LocationBanner() {
  const problem = LOCATION_PROBLEMS[useLocationStatus()];
  const hasTrackSaveFailed = useStore(useStores().position, (state) => state.hasTrackSaveFailed);

  if (problem) {
    return (
      <Banner icon="location" {...problem}>
        <OpenSettingsButton />
      </Banner>
    );
  }
  return hasTrackSaveFailed ? (
    <Banner tone="danger" title="The track isn't being saved" message={SAVE_ERROR_MESSAGE} />
  ) : null;
}
