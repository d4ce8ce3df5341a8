import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { RADII } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { Icon, type IconName } from "./Icon";

interface SwitchTrackProps {
  isOn: boolean;
  icon?: IconName;
}

const THUMB_TRAVEL = 22;

/** The appearance of a switch. Its parent is the touch target and has the switch role. */
export function SwitchTrack({ isOn, icon }: SwitchTrackProps) {
  const styles = useThemedStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]}>
        {icon && <Icon name={icon} size={17} color="textSecondary" />}
      </Animated.View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    track: {
      width: 56,
      height: 34,
      borderWidth: 3,
      borderRadius: RADII.round,
      borderColor: theme.colors.border,
      backgroundColor: theme.isOutdoor ? theme.colors.card : theme.colors.border,
    },
    activeTrack: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primary },
    thumb: {
      width: 28,
      height: 28,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.round,
      backgroundColor: theme.colors.card,
      ...theme.outline,
    },
  });
