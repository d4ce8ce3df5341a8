import type { Sighting } from "../../types/sighting";
import { SpeciesThumbnail } from "../Species/SpeciesThumbnail";
import { SightingPhoto } from "./SightingPhoto";

interface SightingThumbnailProps {
  sighting: Sighting;
  size: number;
  isRound?: boolean;
}

/** The sighting's first photo, or else its species' illustration. */
export function SightingThumbnail({ sighting, ...shape }: SightingThumbnailProps) {
  const [photoName] = sighting.photos;
  if (photoName) return <SightingPhoto photoName={photoName} {...shape} />;
  return <SpeciesThumbnail speciesId={sighting.speciesId} {...shape} />;
}
