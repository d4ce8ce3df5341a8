import { createContext, useContext } from "react";

import { STANDARD_THEME, type Theme } from "../constants/theme";

export const ThemeContext = createContext(STANDARD_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
