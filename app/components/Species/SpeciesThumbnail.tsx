import { RADII } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { SpeciesImage } from "./SpeciesImage";

interface SpeciesThumbnailProps {
  speciesId: string | undefined;
  size: number;
  isRound?: boolean;
}

export function SpeciesThumbnail({ speciesId, size, isRound }: SpeciesThumbnailProps) {
  const { outline } = useTheme();
  const borderRadius = isRound ? size / 2 : RADII.control;
  return (
    <SpeciesImage
      isThumbnail
      speciesId={speciesId}
      style={[outline, { width: size, height: size, borderRadius }]}
    />
  );
}
