import { formatCount } from "../../utils/formatText";
import { Banner } from "../Common/Banner";

interface OffVoyageBannerProps {
  /** The exported sightings that have a position and lie outside the voyage's dates. */
  sightingCount: number;
}

export function OffVoyageBanner({ sightingCount }: OffVoyageBannerProps) {
  if (sightingCount === 0) return null;
  return (
    <Banner
      icon="home"
      title={`${formatCount(sightingCount, "sighting")} outside the voyage's dates`}
      message="Sightings keep their positions. One logged at home would show where you live."
    />
  );
}
