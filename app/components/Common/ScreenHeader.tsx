import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { OutdoorSwitch } from "./OutdoorSwitch";
import { Row } from "./Row";

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
}

/** The longest texts that fit one line of a 360 dp phone at the outdoor sizes. */
const MAX_OUTDOOR_TITLE_LENGTH = 10;
const MAX_OUTDOOR_SUBTITLE_LENGTH = 23;

export function ScreenHeader({ title, subtitle = "" }: ScreenHeaderProps) {
  const navigation = useAppNavigation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isOutdoor } = useTheme();
  const isTitleLong = isOutdoor && title.length > MAX_OUTDOOR_TITLE_LENGTH;
  const isSubtitleLong = isOutdoor && subtitle.length > MAX_OUTDOOR_SUBTITLE_LENGTH;
  return (
    <Row gap={6} style={[styles.header, { paddingTop: insets.top + 8 }]}>
      <IconButton icon="arrow-back" label="Back" variant="disc" onPress={navigation.goBack} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isTitleLong ? "title" : "header"}
          color="primary"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant={isSubtitleLong ? "caption" : "secondary"} color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <OutdoorSwitch />
    </Row>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    header: {
      paddingLeft: SPACING.gap,
      paddingRight: SPACING.gutter,
      paddingBottom: 10,
      borderBottomWidth: theme.borderWidth,
      borderBottomColor: theme.colors.divider,
      backgroundColor: theme.colors.card,
    },
    text: { flex: 1 },
  });
