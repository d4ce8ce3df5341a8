import type { Tone } from "../../constants/theme";
import type { OmissionReason } from "../../domain/OpenData/selectOpenRecords";
import type { OpenFormat } from "../../services/OpenData/shareOpenExport";
import type { IconName } from "../Common/Icon";

interface FormatLabels {
  title: string;
  subtitle: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const FORMAT_LABELS: Record<OpenFormat, FormatLabels> = {
  gpx: {
    title: "GPX",
    subtitle: "Track and sightings for map apps",
    description: "The track within the voyage's dates, with a waypoint and note for each sighting.",
    icon: "map",
    tone: "secondary",
  },
  ebird: {
    title: "eBird",
    subtitle: "Bird sightings, ready to upload",
    description:
      "Birds and their notes as incidental observations. Upload the file to eBird as “eBird Record Format”.",
    icon: "egg",
    tone: "success",
  },
  darwinCore: {
    title: "Darwin Core",
    subtitle: "Wildlife records for researchers",
    description:
      "Species, counts, positions and notes in the table that databases such as OBIS use. It names no observer.",
    icon: "flask",
    tone: "primary",
  },
};

export const OMISSION_LABELS: Record<OmissionReason, string> = {
  duplicate: "Marked as a duplicate",
  unidentified: "Species not identified",
  notBird: "Not a bird",
  speciesAggregate: "Can't be named to one species in the field",
  noPosition: "No position",
};
