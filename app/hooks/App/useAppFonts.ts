import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_600SemiBold_Italic } from "@expo-google-fonts/inter/600SemiBold_Italic";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";

import { getFontFamily } from "../../constants/typography";

const FONT_ASSETS = {
  [getFontFamily("regular")]: Inter_400Regular,
  [getFontFamily("italic")]: Inter_400Regular_Italic,
  [getFontFamily("medium")]: Inter_500Medium,
  [getFontFamily("semiBold")]: Inter_600SemiBold,
  [getFontFamily("semiBoldItalic")]: Inter_600SemiBold_Italic,
  [getFontFamily("bold")]: Inter_700Bold,
  [getFontFamily("extraBold")]: Inter_800ExtraBold,
};

/** Returns true once loading has finished. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
