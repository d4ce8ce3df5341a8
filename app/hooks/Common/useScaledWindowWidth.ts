import { useWindowDimensions } from "react-native";
import { useTheme } from "../../contexts/ThemeContext";

/** The window width per unit of text scale, which decides how many columns of text fit. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * useTheme().textScale);
}
