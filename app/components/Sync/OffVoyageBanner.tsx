import { formatCount } from "../../utils/formatText";
import { Banner } from "../Common/Banner";

interface OffVoyageBannerProps {
  /** The sightings that are left out because their position was taken outside the voyage's dates. */
  sightingCount: number;
}

export function OffVoyageBanner({ sightingCount }: OffVoyageBannerProps) {
  if (sightingCount === 0) return null;
  return (
    <Banner
      icon="home"
      title={`${formatCount(sightingCount, "sighting")} outside the voyage's dates left out`}
      message="One logged at home would show where you live. If the dates are wrong, edit the voyage in Settings."
    />
  );
}
