import * as SplashScreen from "expo-splash-screen";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppShell } from "./components/App/AppShell";
import { OverlayProvider } from "./components/App/OverlayProvider";
import { AppContext, type AppDependencies } from "./contexts/AppContext";
import { RootNavigator } from "./navigation/RootNavigator";

/** Returns the root component. Each entry point supplies its own `dependencies`. */
export function createApp(dependencies: AppDependencies) {
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <AppContext value={dependencies}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <AppShell>
              <OverlayProvider>
                <RootNavigator />
              </OverlayProvider>
            </AppShell>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppContext>
    );
  };
}
