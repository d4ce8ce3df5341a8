import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useBottomPadding } from "../../hooks/Common/useBottomPadding";
import { AppText } from "../Common/AppText";
import { FocusedStatusBar } from "../Common/FocusedStatusBar";
import { IconButton } from "../Common/IconButton";
import { OutdoorSwitch } from "../Common/OutdoorSwitch";
import { Row } from "../Common/Row";

interface PinLayoutProps {
  title: string;
  children: ReactNode;
}

/** The page of the PIN screens: a dark gradient, or plain white outdoors. */
export function PinLayout({ title, children }: PinLayoutProps) {
  const navigation = useAppNavigation();
  const { isOutdoor, gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const color = isOutdoor ? "text" : "onFill";
  return (
    <View style={styles.fill}>
      {!isOutdoor && <LinearGradient colors={gradients.navy} style={StyleSheet.absoluteFill} />}
      <FocusedStatusBar isOverDarkContent={!isOutdoor} />
      <Row gap={6} style={[styles.header, { paddingTop: insets.top + 8 }]}>
        <IconButton
          icon="arrow-back"
          label="Back"
          variant={isOutdoor ? "disc" : "plain"}
          color={color}
          onPress={navigation.goBack}
        />
        <AppText role="heading" variant="statistic" color={color} style={styles.fill}>
          {title}
        </AppText>
        <OutdoorSwitch />
      </Row>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, bottomPadding]}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingLeft: SPACING.gap, paddingRight: SPACING.gutter },
  content: { flexGrow: 1, gap: 8, paddingHorizontal: SPACING.section },
});
