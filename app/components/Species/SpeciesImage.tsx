import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { SPECIES_IMAGES } from "../../content/speciesImages";
import { useTheme } from "../../contexts/ThemeContext";
import { Icon } from "../Common/Icon";

interface SpeciesImageProps {
  /** An unknown species is shown as a question mark. */
  speciesId: string | undefined;
  /** Uses the square crop, which reads better at small sizes. */
  isThumbnail?: boolean;
  /** Shrinks the subject within the frame, to compare sizes. */
  scale?: number;
  style: StyleProp<ViewStyle>;
}

export function SpeciesImage({ speciesId, isThumbnail, scale = 1, style }: SpeciesImageProps) {
  const { speciesBackground } = useTheme();
  const images = speciesId ? SPECIES_IMAGES.get(speciesId) : undefined;
  const asset = isThumbnail ? images?.thumbnail : images?.views[0]?.asset;
  return (
    <LinearGradient colors={speciesBackground} style={[styles.frame, style]}>
      {asset ? (
        <Image
          testID={`species-image-${speciesId}`}
          source={asset}
          recyclingKey={speciesId}
          contentFit="contain"
          style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]}
        />
      ) : (
        <Icon name="help" size={28} color="dark" />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
