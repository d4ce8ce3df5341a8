import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

interface FocusedStatusBarProps {
  isOverDarkContent: boolean;
}

/** Overrides the app's dark status bar text while its screen is focused. */
export function FocusedStatusBar({ isOverDarkContent }: FocusedStatusBarProps) {
  return useIsFocused() && isOverDarkContent ? <StatusBar style="light" /> : null;
}
