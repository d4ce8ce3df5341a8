import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";

import { OUTDOOR_THEME, STANDARD_THEME } from "../../constants/theme";
import { ThemeContext } from "../../contexts/ThemeContext";
import { useAppFonts } from "../../hooks/App/useAppFonts";
import { useOutdoorBrightness } from "../../hooks/App/useOutdoorBrightness";
import { useStoreLoading } from "../../hooks/App/useStoreLoading";
import { useSetting } from "../../hooks/Common/useSetting";
import { ErrorState } from "../Common/ErrorState";
import { ErrorBoundary } from "./ErrorBoundary";

interface AppShellProps {
  children: ReactNode;
}

const LOAD_ERRORS = {
  failed: {
    title: "Couldn't open your records",
    message: "Nothing has been changed. Check that your phone has free space, then try again.",
  },
  newerFormat: {
    title: "Update Iceblink",
    message: "Your records were saved by a newer version. They are untouched, and will open once you update.",
  },
};

/** Keeps the splash screen until the settings are known, so the first frame has the right theme. */
export function AppShell({ children }: AppShellProps) {
  const areFontsReady = useAppFonts();
  const { status, retryLoading } = useStoreLoading();
  const theme = useSetting("outdoorMode") ? OUTDOOR_THEME : STANDARD_THEME;
  const isReady = areFontsReady && status !== "loading";

  useOutdoorBrightness();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style="dark" />
      {/* Android draws edge to edge and does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.root, { backgroundColor: theme.colors.page }]}>
        {status === "loaded" ? (
          <ErrorBoundary>{children}</ErrorBoundary>
        ) : (
          <ErrorState {...LOAD_ERRORS[status]} onRetry={retryLoading} />
        )}
      </KeyboardAvoidingView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
