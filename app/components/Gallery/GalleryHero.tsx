import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SPACING } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { useGalleryImages } from "../../hooks/Gallery/useGalleryImages";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { Touchable } from "../Common/Touchable";
import { formatPageCaption } from "./formatPageCaption";
import { ImagePager } from "./ImagePager";
import { Photo } from "./Photo";

interface GalleryHeroProps {
  speciesId?: string;
  sightingId?: string;
}

/** The paged hero of a DetailScreen. A tap opens the image full screen. */
export function GalleryHero(subject: GalleryHeroProps) {
  const navigation = useAppNavigation();
  const { speciesBackground } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const images = useGalleryImages(subject);
  const [pageIndex, setPageIndex] = useState(0);

  if (images.length === 0) {
    return (
      <LinearGradient colors={speciesBackground} style={[styles.fill, styles.centered]}>
        <Icon name="binoculars" size={96} color="dark" />
      </LinearGradient>
    );
  }
  return (
    <LinearGradient colors={speciesBackground} style={styles.fill}>
      <ImagePager
        images={images}
        onIndexChange={setPageIndex}
        renderImage={({ source, caption, isIllustration }, initialIndex) => (
          <Touchable
            aria-label={`${caption}. Open full screen`}
            onPress={() => navigation.navigate("Gallery", { ...subject, initialIndex })}
            style={styles.fill}
          >
            {isIllustration ? (
              <Image
                source={source}
                contentFit="contain"
                style={[styles.illustration, { marginTop: insets.top + 8 }]}
              />
            ) : (
              <Photo source={source} style={styles.fill} />
            )}
          </Touchable>
        )}
      />
      <View style={styles.caption}>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {formatPageCaption(images, Math.min(pageIndex, images.length - 1))}
        </AppText>
      </View>
    </LinearGradient>
  );
}

const createStyles = ({ colors, isOutdoor }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    centered: { alignItems: "center", justifyContent: "center" },
    illustration: { flex: 1, marginBottom: isOutdoor ? 0 : RADII.sheet + 22 },
    // Outdoors, text never lies over an image.
    caption: isOutdoor
      ? {
          marginBottom: RADII.sheet,
          paddingHorizontal: SPACING.gutter,
          paddingVertical: 4,
          backgroundColor: colors.card,
        }
      : {
          position: "absolute",
          left: SPACING.gutter,
          bottom: RADII.sheet + 8,
          maxWidth: "90%",
          paddingHorizontal: 10,
          paddingVertical: 3,
          borderRadius: RADII.control,
          backgroundColor: colors.card,
          pointerEvents: "none",
        },
  });
