import { View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";

export function Divider() {
  const { colors, isOutdoor } = useTheme();
  return <View style={{ height: isOutdoor ? 2 : 1, backgroundColor: colors.divider }} />;
}
