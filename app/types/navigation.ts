import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { CalendarDate } from "./time";

export type RootStackParamList = {
  Home: undefined;
  /** Edits `voyageId`, or creates a voyage and then opens the Sighting Form with `nextSighting`. */
  VoyageSetup: { voyageId?: string; nextSighting?: { speciesId?: string } } | undefined;
  Settings: undefined;
  About: undefined;
  Map: { sightingId?: string; siteId?: string } | undefined;
  SpeciesList: undefined;
  SpeciesDetail: { speciesId: string };
  Gallery: { speciesId?: string; sightingId?: string; initialIndex: number };
  Identify: undefined;
  SightingForm: { speciesId?: string; sightingId?: string } | undefined;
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
