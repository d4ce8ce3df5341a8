import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { CalendarDate } from "./time";

interface SightingPrefill {
  speciesId?: string;
  /** Starts a new sighting as Unknown, with this description. */
  unknownDescription?: string;
}

export type SightingFormParams = SightingPrefill & { sightingId?: string };

export type RootStackParamList = {
  Home: undefined;
  /** Edits `voyageId`, or creates a voyage and then opens the Sighting Form with `nextSighting`. */
  VoyageSetup: { voyageId?: string; nextSighting?: SightingPrefill } | undefined;
  Settings: undefined;
  About: undefined;
  Map: { sightingId?: string; siteId?: string } | undefined;
  SpeciesList: { filter: "likely" } | undefined;
  SpeciesDetail: { speciesId: string };
  Gallery: { speciesId?: string; sightingId?: string; initialIndex: number };
  Identify: undefined;
  SightingForm: SightingFormParams | undefined;
  SightingDetail: { sightingId: string };
  MySightings: undefined;
  Journey: undefined;
  JourneyExport: undefined;
  DayPlan: { date?: CalendarDate } | undefined;
  PlanScanner: undefined;
  LandingSiteDetail: { siteId: string };
  WildlifeCode: undefined;
  Sync: undefined;
  GuideUnlock: undefined;

  GuideDashboard: undefined;
  ChangePin: undefined;
  QuickLog: undefined;
  Schedule: { date?: CalendarDate } | undefined;
  PlanCode: { date: CalendarDate };
  LandingSites: undefined;
  LandingSiteForm: { siteId?: string } | undefined;
  Checklists: undefined;
  ChecklistRun: { runId: string };
  TripReport: undefined;
  DuplicateReview: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
