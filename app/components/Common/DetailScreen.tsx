import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SPACING } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useBottomPadding } from "../../hooks/Common/useBottomPadding";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { clamp } from "../../utils/clamp";
import { AppText } from "./AppText";
import { EntryAnimation } from "./EntryAnimation";
import { IconButton } from "./IconButton";
import { OutdoorSwitch } from "./OutdoorSwitch";
import { Row } from "./Row";
import { ScreenFooter } from "./ScreenFooter";

interface DetailScreenProps {
  title: string;
  subtitle?: ReactNode;
  /** Fills the top of the page, status bar included. The sheet covers its last `RADII.sheet` dp. */
  hero: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const BAR_HEIGHT = 64;
const MAX_LARGE_TITLE_LENGTH = 48;

/** A hero with an overlapping sheet. The header floats over the hero and turns solid once that scrolls away. */
export function DetailScreen({ title, subtitle, hero, footer, children }: DetailScreenProps) {
  const navigation = useAppNavigation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const heroHeight = clamp(useWindowDimensions().height * 0.38, 260, 320);
  const [isHeroHidden, setIsHeroHidden] = useState(false);

  return (
    <View style={styles.fill}>
      <Row
        style={[
          styles.bar,
          { paddingTop: insets.top, minHeight: insets.top + BAR_HEIGHT },
          isHeroHidden && styles.solidBar,
        ]}
      >
        <IconButton icon="arrow-back" label="Back" variant="disc" onPress={navigation.goBack} />
        {isHeroHidden && (
          <AppText variant="section" color="primaryText" numberOfLines={1} style={styles.fill}>
            {title}
          </AppText>
        )}
        <OutdoorSwitch />
      </Row>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeroHidden(nativeEvent.contentOffset.y > heroHeight - BAR_HEIGHT - RADII.sheet)
        }
      >
        <View style={{ height: insets.top + heroHeight }}>{hero}</View>
        <View style={[styles.sheet, !footer && bottomPadding]}>
          <EntryAnimation style={styles.content}>
            <View style={styles.heading}>
              <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? "section" : "title"}>
                {title}
              </AppText>
              {subtitle}
            </View>
            {children}
          </EntryAnimation>
        </View>
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const createStyles = ({ colors, borderWidth, isOutdoor }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    bar: {
      position: "absolute",
      zIndex: 1,
      left: 0,
      right: 0,
      justifyContent: "space-between",
      paddingLeft: SPACING.gap,
      paddingRight: SPACING.gutter,
      pointerEvents: "box-none",
    },
    solidBar: {
      borderBottomWidth: borderWidth,
      borderBottomColor: colors.divider,
      backgroundColor: colors.card,
      pointerEvents: "auto",
    },
    sheet: {
      marginTop: -RADII.sheet,
      padding: SPACING.gutter,
      paddingTop: SPACING.section,
      backgroundColor: colors.page,
      ...(isOutdoor
        ? { borderTopWidth: borderWidth, borderTopColor: colors.border }
        : { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet }),
    },
    content: { gap: SPACING.gap },
    heading: { gap: 2 },
  });
