import type { TextStyle } from "react-native";

export type FontName = "regular" | "medium" | "semiBold" | "bold" | "extraBold" | "italic" | "semiBoldItalic";

const TEXT_VARIANTS = {
  hero: { size: 30, lineHeight: 36, font: "extraBold", letterSpacing: -0.6 },
  header: { size: 28, lineHeight: 34, font: "bold", letterSpacing: -0.5 },
  title: { size: 24, lineHeight: 30, font: "bold", letterSpacing: -0.4 },
  statistic: { size: 20, lineHeight: 26, font: "bold", letterSpacing: -0.3 },
  section: { size: 18, lineHeight: 24, font: "semiBold", letterSpacing: -0.2 },
  cardTitle: { size: 16, lineHeight: 21, font: "bold", letterSpacing: -0.2 },
  button: { size: 16, lineHeight: 21, font: "semiBold", letterSpacing: 0 },
  body: { size: 15, lineHeight: 22, font: "regular", letterSpacing: 0 },
  bodyStrong: { size: 15, lineHeight: 21, font: "medium", letterSpacing: 0 },
  label: { size: 14, lineHeight: 19, font: "semiBold", letterSpacing: 0 },
  secondary: { size: 14, lineHeight: 20, font: "regular", letterSpacing: 0 },
  chip: { size: 13, lineHeight: 17, font: "semiBold", letterSpacing: 0 },
  caption: { size: 12, lineHeight: 16, font: "regular", letterSpacing: 0 },
  overline: { size: 11, lineHeight: 15, font: "bold", letterSpacing: 0.7 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const HEAVIER_FONTS = {
  regular: "semiBold",
  medium: "bold",
  semiBold: "bold",
  bold: "extraBold",
  extraBold: "extraBold",
} as const;

export function getFontFamily(fontName: FontName): string {
  return `Inter-${fontName}`;
}

export function buildTypography(textScale: number, isHeavy: boolean): Record<TextVariant, TextStyle> {
  const entries = Object.entries(TEXT_VARIANTS).map(
    ([variant, { size, lineHeight, font, letterSpacing }]) => [
      variant,
      {
        fontFamily: getFontFamily(isHeavy ? HEAVIER_FONTS[font] : font),
        fontSize: size * textScale,
        lineHeight: Math.round(lineHeight * textScale),
        letterSpacing,
        textTransform: variant === "overline" ? "uppercase" : "none",
      },
    ],
  );
  return Object.fromEntries(entries);
}
