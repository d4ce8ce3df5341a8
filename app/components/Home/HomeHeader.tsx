import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { AppText } from "../Common/AppText";
import { FocusedStatusBar } from "../Common/FocusedStatusBar";
import { IconButton } from "../Common/IconButton";
import { OutdoorSwitch } from "../Common/OutdoorSwitch";
import { Row } from "../Common/Row";

/** In the standard theme its colour continues the sky of the hero image. */
export function HomeHeader() {
  const navigation = useAppNavigation();
  const { isOutdoor } = useTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const color = isOutdoor ? "text" : "onFill";
  return (
    <Row gap={4} style={[styles.header, { paddingTop: insets.top + 6 }]}>
      <FocusedStatusBar isOverDarkContent={!isOutdoor} />
      <AppText variant="statistic" color={color} style={styles.name}>
        Iceblink
      </AppText>
      <IconButton
        icon={isOutdoor ? "settings" : "settings-outline"}
        label="Settings"
        color={color}
        onPress={() => navigation.navigate("Settings")}
      />
      <OutdoorSwitch />
    </Row>
  );
}

const createStyles = ({ colors, isOutdoor, borderWidth }: Theme) =>
  StyleSheet.create({
    header: {
      paddingHorizontal: SPACING.gutter,
      paddingBottom: 6,
      borderBottomWidth: isOutdoor ? borderWidth : 0,
      borderBottomColor: colors.border,
      backgroundColor: isOutdoor ? colors.card : colors.dark,
    },
    name: { flex: 1 },
  });
