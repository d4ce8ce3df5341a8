import { NavigationContainer, type InitialState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { SheetHost } from "../components/App/SheetHost";
import { useStores } from "../contexts/AppContext";
import { useTheme } from "../contexts/ThemeContext";
import { useGuideAccess } from "../hooks/Guide/useGuideAccess";
import { AboutScreen } from "../screens/AboutScreen";
import { ChangePinScreen } from "../screens/ChangePinScreen";
import { ChecklistRunScreen } from "../screens/ChecklistRunScreen";
import { ChecklistsScreen } from "../screens/ChecklistsScreen";
import { DayPlanScreen } from "../screens/DayPlanScreen";
import { DuplicateReviewScreen } from "../screens/DuplicateReviewScreen";
import { GalleryScreen } from "../screens/GalleryScreen";
import { GuideDashboardScreen } from "../screens/GuideDashboardScreen";
import { GuideUnlockScreen } from "../screens/GuideUnlockScreen";
import { HomeScreen } from "../screens/HomeScreen";
import { IdentifyScreen } from "../screens/IdentifyScreen";
import { JourneyExportScreen } from "../screens/JourneyExportScreen";
import { JourneyScreen } from "../screens/JourneyScreen";
import { LandingSiteDetailScreen } from "../screens/LandingSiteDetailScreen";
import { LandingSiteFormScreen } from "../screens/LandingSiteFormScreen";
import { LandingSitesScreen } from "../screens/LandingSitesScreen";
import { MapScreen } from "../screens/MapScreen";
import { MySightingsScreen } from "../screens/MySightingsScreen";
import { PlanCodeScreen } from "../screens/PlanCodeScreen";
import { PlanScannerScreen } from "../screens/PlanScannerScreen";
import { QuickLogScreen } from "../screens/QuickLogScreen";
import { ScheduleScreen } from "../screens/ScheduleScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { SightingDetailScreen } from "../screens/SightingDetailScreen";
import { SightingFormScreen } from "../screens/SightingFormScreen";
import { SpeciesDetailScreen } from "../screens/SpeciesDetailScreen";
import { SpeciesListScreen } from "../screens/SpeciesListScreen";
import { SyncScreen } from "../screens/SyncScreen";
import { TripReportScreen } from "../screens/TripReportScreen";
import { VoyageSetupScreen } from "../screens/VoyageSetupScreen";
import { WildlifeCodeScreen } from "../screens/WildlifeCodeScreen";
import type { Stores } from "../stores/createStores";
import { getActiveRecords } from "../stores/selectors";
import type { RootStackParamList } from "../types/navigation";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Reopens the Sighting Form if the app ended while it held a draft. */
function buildInitialState(stores: Stores): InitialState | undefined {
  const draft = getActiveRecords(stores).sightingDraft.getState().value;
  if (!draft) return undefined;
  return { routes: [{ name: "Home" }, { name: "SightingForm", params: { sightingId: draft.sightingId } }] };
}

export function RootNavigator() {
  const stores = useStores();
  const { colors } = useTheme();
  const { role } = useGuideAccess();
  const animation = useReducedMotion() ? "none" : "default";
  const [initialState] = useState(() => buildInitialState(stores));

  return (
    <NavigationContainer initialState={initialState} documentTitle={{ enabled: false }}>
      <SheetHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: colors.page } }}
        >
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="VoyageSetup" component={VoyageSetupScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          {/* iOS would otherwise take a pan across the map for the back gesture. */}
          <Stack.Screen name="Map" component={MapScreen} options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="SpeciesList" component={SpeciesListScreen} />
          <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
          <Stack.Screen name="Gallery" component={GalleryScreen} />
          <Stack.Screen name="Identify" component={IdentifyScreen} />
          <Stack.Screen name="SightingForm" component={SightingFormScreen} />
          <Stack.Screen name="SightingDetail" component={SightingDetailScreen} />
          <Stack.Screen name="MySightings" component={MySightingsScreen} />
          <Stack.Screen name="Journey" component={JourneyScreen} />
          <Stack.Screen name="JourneyExport" component={JourneyExportScreen} />
          <Stack.Screen name="DayPlan" component={DayPlanScreen} />
          <Stack.Screen name="PlanScanner" component={PlanScannerScreen} />
          <Stack.Screen name="LandingSiteDetail" component={LandingSiteDetailScreen} />
          <Stack.Screen name="WildlifeCode" component={WildlifeCodeScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
          <Stack.Screen name="GuideUnlock" component={GuideUnlockScreen} />
          {/* Locking removes these routes, and with them their screens in the back stack. */}
          {role === "guide" && (
            <Stack.Group>
              <Stack.Screen name="GuideDashboard" component={GuideDashboardScreen} />
              <Stack.Screen name="ChangePin" component={ChangePinScreen} />
              <Stack.Screen name="QuickLog" component={QuickLogScreen} />
              <Stack.Screen name="Schedule" component={ScheduleScreen} />
              <Stack.Screen name="PlanCode" component={PlanCodeScreen} />
              <Stack.Screen name="LandingSites" component={LandingSitesScreen} />
              <Stack.Screen name="LandingSiteForm" component={LandingSiteFormScreen} />
              <Stack.Screen name="Checklists" component={ChecklistsScreen} />
              <Stack.Screen name="ChecklistRun" component={ChecklistRunScreen} />
              <Stack.Screen name="TripReport" component={TripReportScreen} />
              <Stack.Screen name="DuplicateReview" component={DuplicateReviewScreen} />
            </Stack.Group>
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
