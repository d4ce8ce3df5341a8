import { SPECIES_IMAGES } from "../../content/speciesImages";
import { SPECIES_PHOTOS } from "../../content/speciesPhotos";
import { useServices } from "../../contexts/AppContext";
import { isOwnSighting } from "../../domain/Sightings/selectSightings";
import { formatShipDate } from "../../domain/Time/formatTime";
import { getPhotoUri } from "../../services/Photos/photoFiles";
import type { Sighting } from "../../types/sighting";
import type { GalleryImage } from "../../types/speciesImages";
import { joinParts } from "../../utils/formatText";
import { useSightings } from "../Sightings/useSightings";
import { useUtcOffsets } from "../Voyage/useShipTime";

function getBundledImages(speciesId: string): GalleryImage[] {
  const photos = (SPECIES_PHOTOS.get(speciesId) ?? []).map(({ asset, author, licence }) => ({
    source: asset,
    caption: joinParts(`Photo: ${author}`, licence),
    isIllustration: false,
  }));
  const illustrations = (SPECIES_IMAGES.get(speciesId)?.views ?? []).map(({ asset, caption }) => ({
    source: asset,
    caption: joinParts("Illustration", caption),
    isIllustration: true,
  }));
  return [...photos, ...illustrations];
}

/**
 * For `speciesId`: licensed photos, illustrations, then the user's own photos.
 * For `sightingId`: its photos, or the bundled images of its species if it has none.
 */
export function useGalleryImages({
  speciesId,
  sightingId,
}: {
  speciesId?: string;
  sightingId?: string;
}): GalleryImage[] {
  const { fileStorage } = useServices();
  const sightings = useSightings();
  const utcOffsets = useUtcOffsets();

  function getPhotos(sighting: Sighting): GalleryImage[] {
    return sighting.photos.map((photoName) => ({
      source: { uri: getPhotoUri(fileStorage, sighting.voyageId, photoName) },
      caption: joinParts(
        isOwnSighting(sighting) ? "Your photo" : "Photo",
        formatShipDate(utcOffsets, sighting.observedAt, "d MMMM"),
      ),
      isIllustration: false,
    }));
  }

  if (speciesId) {
    const ownSightings = sightings.filter(
      (sighting) => sighting.speciesId === speciesId && isOwnSighting(sighting),
    );
    return [...getBundledImages(speciesId), ...ownSightings.flatMap(getPhotos)];
  }
  const sighting = sightings.find(({ id }) => id === sightingId);
  if (sighting?.photos.length) return getPhotos(sighting);
  return sighting?.speciesId ? getBundledImages(sighting.speciesId) : [];
}
