import { RADII } from "../../constants/layout";
import { useServices } from "../../contexts/AppContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useVoyageRecords } from "../../hooks/Voyage/useVoyageRecords";
import { getPhotoUri } from "../../services/Photos/photoFiles";
import { Photo } from "../Gallery/Photo";

interface SightingPhotoProps {
  /** An element of `Sighting.photos` in the active voyage. */
  photoName: string;
  size: number;
  isRound?: boolean;
}

export function SightingPhoto({ photoName, size, isRound }: SightingPhotoProps) {
  const { fileStorage } = useServices();
  const { outline } = useTheme();
  const uri = getPhotoUri(fileStorage, useVoyageRecords().voyageId, photoName);
  return (
    <Photo
      isSmall
      source={{ uri }}
      style={[outline, { width: size, height: size, borderRadius: isRound ? RADII.round : RADII.control }]}
    />
  );
}
