import type { TextStyle, ViewStyle } from "react-native";
import type { BodyColor } from "../types/identification";
import type { MapColors } from "../types/map";
import { buildTypography, getFontFamily, type TextVariant } from "./typography";

const BLACK = "#000000";
const WHITE = "#ffffff";

const STANDARD_COLORS = {
  primary: "#d03f74",
  primaryText: "#b82e61",
  secondary: "#3185fc",
  success: "#268240",
  danger: "#dc3545",
  dangerText: "#b02a37",
  text: "#04030f",
  textSecondary: "#495057",
  placeholder: "#6c757d",
  page: "#f8f9fa",
  card: WHITE,
  control: "#e9ecef",
  divider: "#e9ecef",
  border: "#dee2e6",
  dark: "#16213e",
  /** Text and icons on `primary`, `dark`, the status colours and the gradients. */
  onFill: WHITE,
  /** A panel on a dark or gradient fill. */
  fillOverlay: "rgba(255, 255, 255, 0.18)",
  fillDecoration: "rgba(255, 255, 255, 0.08)",
  backdrop: "rgba(4, 3, 15, 0.5)",
};

const STANDARD_MAP_COLORS: MapColors = {
  sea: "#b9daf0",
  coastalHalo: "#d3eaf8",
  land: WHITE,
  coastline: "#86aecb",
  graticule: "#a3c7e0",
  track: STANDARD_COLORS.primary,
  trackCasing: WHITE,
  shipHalo: "rgba(208, 63, 116, 0.22)",
  site: STANDARD_COLORS.secondary,
  label: STANDARD_COLORS.dark,
  minorLabel: "#3f6685",
  labelOutline: WHITE,
};

/** These depict animals, so both themes share them. */
export const BODY_COLOR_SWATCHES: Record<BodyColor, string> = {
  black: "#17181d",
  white: WHITE,
  grey: "#98a1ab",
  brown: "#6f4b30",
  cream: "#e6d3ab",
  yellow: "#f7cd2e",
  orange: "#f0841f",
  red: "#d6394a",
  blue: "#5b8fd0",
  green: "#5c9440",
};

export type ColorName = keyof typeof STANDARD_COLORS;
export type Tone = "primary" | "secondary" | "success" | "warning" | "danger" | "neutral";
export type GradientName = "raspberry" | "blue" | "teal" | "green" | "indigo" | "navy";
type Gradient = readonly [string, string];

export interface Theme {
  isOutdoor: boolean;
  textScale: number;
  colors: Record<ColorName, string>;
  map: MapColors;
  /** Text and tinted background pairs for chips and banners. */
  tones: Record<Tone, { text: string; background: string }>;
  gradients: Record<GradientName, Gradient>;
  speciesBackground: Gradient;
  typography: Record<TextVariant, TextStyle>;
  italicFontFamily: string;
  /** Separates a card from the page: a shadow, or outdoors a border. */
  elevation: ViewStyle;
  /** Lifts a pin or a control off a map or an image. */
  floatingShadow?: string;
  /** Outlines a chip or an image outdoors. */
  outline: ViewStyle;
  borderWidth: number;
}

export const STANDARD_THEME: Theme = {
  isOutdoor: false,
  textScale: 1,
  colors: STANDARD_COLORS,
  map: STANDARD_MAP_COLORS,
  tones: {
    primary: { text: STANDARD_COLORS.primaryText, background: "#fbeff4" },
    secondary: { text: "#1a5fc4", background: "#e7f1ff" },
    success: { text: "#1e6b32", background: "#e6f6ea" },
    warning: { text: "#7a4b00", background: "#fff3cd" },
    danger: { text: STANDARD_COLORS.dangerText, background: "#fdecee" },
    neutral: { text: STANDARD_COLORS.textSecondary, background: STANDARD_COLORS.control },
  },
  gradients: {
    raspberry: ["#a82a59", "#d03f74"],
    blue: ["#1a5fc4", "#1f6fe0"],
    teal: ["#0b5c6b", "#0f7c8e"],
    green: ["#1e6b32", "#268240"],
    indigo: ["#4f5bd0", "#764ba2"],
    navy: ["#1a1a2e", "#26336b"],
  },
  speciesBackground: ["#cfe4f4", "#eef6fb"],
  typography: buildTypography(1, false),
  italicFontFamily: getFontFamily("italic"),
  elevation: { boxShadow: "0 2px 8px rgba(4, 3, 15, 0.08)" },
  floatingShadow: "0 1px 6px rgba(4, 3, 15, 0.26)",
  outline: {},
  borderWidth: 1,
};

const OUTDOOR_TEXT_SCALE = 1.25;
const OUTDOOR_RED = "#a10012";
const BLACK_ON_WHITE = { text: BLACK, background: WHITE };
const SOLID_BLACK: Gradient = [BLACK, BLACK];

export const OUTDOOR_THEME: Theme = {
  isOutdoor: true,
  textScale: OUTDOOR_TEXT_SCALE,
  colors: {
    primary: BLACK,
    primaryText: BLACK,
    secondary: BLACK,
    success: BLACK,
    danger: OUTDOOR_RED,
    dangerText: OUTDOOR_RED,
    text: BLACK,
    textSecondary: BLACK,
    placeholder: "#555555",
    page: WHITE,
    card: WHITE,
    control: WHITE,
    divider: BLACK,
    border: BLACK,
    dark: BLACK,
    onFill: WHITE,
    fillOverlay: BLACK,
    fillDecoration: BLACK,
    backdrop: BLACK,
  },
  map: {
    sea: WHITE,
    coastalHalo: WHITE,
    land: "#d4d4d4",
    coastline: BLACK,
    graticule: "#555555",
    track: BLACK,
    trackCasing: WHITE,
    shipHalo: WHITE,
    site: BLACK,
    label: BLACK,
    minorLabel: BLACK,
    labelOutline: WHITE,
  },
  tones: {
    primary: BLACK_ON_WHITE,
    secondary: BLACK_ON_WHITE,
    success: BLACK_ON_WHITE,
    warning: { text: BLACK, background: "#ffe600" },
    danger: { text: OUTDOOR_RED, background: WHITE },
    neutral: BLACK_ON_WHITE,
  },
  gradients: {
    raspberry: SOLID_BLACK,
    blue: SOLID_BLACK,
    teal: SOLID_BLACK,
    green: SOLID_BLACK,
    indigo: SOLID_BLACK,
    navy: SOLID_BLACK,
  },
  // White plumage needs a background that is not white.
  speciesBackground: ["#cfe4f4", "#cfe4f4"],
  typography: buildTypography(OUTDOOR_TEXT_SCALE, true),
  italicFontFamily: getFontFamily("semiBoldItalic"),
  elevation: { borderWidth: 3, borderColor: BLACK },
  outline: { borderWidth: 2, borderColor: BLACK },
  borderWidth: 3,
};
