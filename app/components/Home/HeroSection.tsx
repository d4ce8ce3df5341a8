import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import heroImage from "../../../assets/images/hero.webp";
import { SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "../Common/AppText";

interface HeroSectionProps {
  title: string;
  subtitle: string;
  children?: ReactNode;
}

const MAX_HERO_TITLE_LENGTH = 36;
const IMAGE_ASPECT_RATIO = 390 / 280;
/** Where the open sea starts, as a fraction of the image's width. */
const TEXT_OFFSET_RATIO = 0.44;
/** How far the first card of the page overlaps the hero. */
const CARD_OVERLAP = 32;

export function HeroSection({ title, subtitle, children }: HeroSectionProps) {
  const { isOutdoor, colors } = useTheme();
  const { width } = useWindowDimensions();
  const color = isOutdoor ? "text" : "onFill";
  return (
    <View
      style={[
        styles.hero,
        !isOutdoor && [
          styles.overlapped,
          { paddingTop: width * TEXT_OFFSET_RATIO, backgroundColor: colors.dark },
        ],
      ]}
    >
      {!isOutdoor && <Image source={heroImage} style={[styles.image, { width }]} />}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={title.length > MAX_HERO_TITLE_LENGTH ? "statistic" : "hero"}
          color={color}
        >
          {title}
        </AppText>
        <AppText variant="bodyStrong" color={color}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.gutter, padding: SPACING.gutter, overflow: "hidden" },
  overlapped: { paddingBottom: SPACING.gutter + CARD_OVERLAP, marginBottom: -CARD_OVERLAP },
  image: { position: "absolute", top: 0, left: 0, aspectRatio: IMAGE_ASPECT_RATIO },
  text: { gap: 4 },
});
