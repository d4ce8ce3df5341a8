import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import type { GalleryImage } from "../../types/speciesImages";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";

interface PhotoProps {
  source: GalleryImage["source"];
  contentFit?: "cover" | "contain";
  /** Shows only an icon for a missing file. */
  isSmall?: boolean;
  style: StyleProp<ViewStyle>;
}

const MISSING_TEXT = "Photo not included";

/** A photo whose file can be missing, because a sync file may leave photos out. */
export function Photo({ source, contentFit = "cover", isSmall, style }: PhotoProps) {
  const { colors } = useTheme();
  const sourceKey = typeof source === "number" ? String(source) : source.uri;
  const [missingKey, setMissingKey] = useState<string | null>(null);

  if (missingKey === sourceKey) {
    return (
      <View
        accessible
        aria-label={MISSING_TEXT}
        style={[styles.frame, { backgroundColor: colors.control }, style]}
      >
        <Icon name="image-outline" size={isSmall ? 24 : 48} color="textSecondary" />
        {!isSmall && <AppText color="textSecondary">{MISSING_TEXT}</AppText>}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        testID="photo"
        source={source}
        recyclingKey={sourceKey}
        contentFit={contentFit}
        // A disk cache would keep a copy of a deleted photo.
        cachePolicy="memory"
        onError={() => setMissingKey(sourceKey)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", gap: 6, overflow: "hidden" },
});
