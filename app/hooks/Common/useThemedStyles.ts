import { useMemo } from "react";

import type { Theme } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";

export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
