import type { ContentType, SyncKind } from "../../types/sync";
import type { IconName } from "../Common/Icon";

export const CONTENT_LABELS: Record<ContentType, { label: string; icon: IconName }> = {
  sightings: { label: "Sightings", icon: "binoculars" },
  track: { label: "Track points", icon: "navigate" },
  schedule: { label: "Schedule items", icon: "calendar" },
  siteEdits: { label: "Landing sites", icon: "location" },
  checklistRuns: { label: "Checklists", icon: "shield-checkmark" },
  checklistEntries: { label: "Checks", icon: "checkmark-circle" },
  headcounts: { label: "Headcounts", icon: "people" },
  diary: { label: "Diary notes", icon: "book" },
  photos: { label: "Photos", icon: "images" },
};

export const KIND_LABELS: Record<SyncKind, { name: string; description: string }> = {
  traveller: {
    name: "Sightings file",
    description:
      "The sightings you logged, with their notes and positions, and the voyage's name and dates. Your diary and track stay on this phone.",
  },
  guide: {
    name: "File for travellers",
    description: "The voyage and its ship time. No checklists, headcounts, diary or travellers' sightings.",
  },
  team: {
    name: "File for the team",
    description: "The voyage and everyone's records. Your diary and PIN stay on this phone.",
  },
  journey: {
    name: "Journey file",
    description:
      "Your whole journey, diary and photos included. Keep it as a backup, or import it under Sync on a new phone.",
  },
};

export const NO_VOYAGE_TEXT = {
  title: "Nothing to export yet",
  message: "Start a voyage, or import your guide's file to join theirs.",
};
