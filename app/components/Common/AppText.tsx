import { Text, type TextProps, type TextStyle } from "react-native";

import { MAX_TEXT_SCALE } from "../../constants/layout";
import type { ColorName } from "../../constants/theme";
import type { TextVariant } from "../../constants/typography";
import { useTheme } from "../../contexts/ThemeContext";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
  isItalic?: boolean;
  /** Digits of equal width, for numbers that change. */
  isTabular?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  isItalic,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE / theme.textScale}
      // Unlike View, Text does not pass aria-live on to Android.
      accessibilityLiveRegion={textProps["aria-live"] === "polite" ? "polite" : undefined}
      {...textProps}
      style={[
        theme.typography[variant],
        { color: theme.colors[color], textAlign: align },
        isItalic && { fontFamily: theme.italicFontFamily },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
    />
  );
}
