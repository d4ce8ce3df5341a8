import { StyleSheet, View } from "react-native";

import { RADII, TOUCH_TARGETS } from "../../constants/layout";
import type { ColorName } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import type { ScheduleItem } from "../../types/schedule";
import { Icon, type IconName } from "../Common/Icon";

interface ItemMarkerProps {
  status: ScheduleItem["status"];
  /** Fills the ring of a planned item, which otherwise looks like an empty checkbox. */
  plannedIcon?: IconName;
}

const STATUS_STYLES: Record<
  ScheduleItem["status"],
  { fill: ColorName; border: ColorName; content: ColorName; icon?: IconName }
> = {
  planned: { fill: "card", border: "primary", content: "primary" },
  done: { fill: "success", border: "success", content: "onFill", icon: "checkmark-sharp" },
  cancelled: { fill: "control", border: "border", content: "textSecondary", icon: "close" },
};

export function ItemMarker({ status, plannedIcon }: ItemMarkerProps) {
  const { colors, isOutdoor } = useTheme();
  const { fill, border, content, icon = plannedIcon } = STATUS_STYLES[status];
  const discStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[border],
    borderWidth: isOutdoor ? 3 : 2,
  };
  return (
    <View style={styles.frame}>
      <View style={[styles.disc, discStyle]}>
        {icon && <Icon name={icon} size={status === "planned" ? 18 : 22} color={content} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: TOUCH_TARGETS.field,
    height: TOUCH_TARGETS.gloved,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: { width: 34, height: 34, alignItems: "center", justifyContent: "center", borderRadius: RADII.round },
});
