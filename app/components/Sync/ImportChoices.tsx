import { formatDateRange } from "../../domain/Time/formatTime";
import type { PendingImport } from "../../stores/Sync/prepareImport";
import type { ImportOptions } from "../../types/sync";
import { ChoiceList } from "./ChoiceList";

interface ImportChoicesProps {
  pendingImport: PendingImport;
  options: ImportOptions;
  onChange(options: ImportOptions): void;
}

const OWNERSHIP_OPTIONS = [
  { value: true, label: "Yes, restore it", hint: "It becomes your own, with its diary and track" },
  { value: false, label: "No, import its sightings", hint: "They are marked as imported" },
];

export function ImportChoices({ pendingImport, options, onChange }: ImportChoicesProps) {
  const { source, candidateVoyages, canKeepSeparate } = pendingImport;
  const addOptions = candidateVoyages.map((voyage) => ({
    value: voyage.id,
    label: `Add to ${voyage.name}`,
    hint: formatDateRange(voyage),
  }));
  const separateOption = {
    value: source.payload.voyage.id,
    label: "Keep as a separate voyage",
    hint: "Open it later from Settings",
  };
  const voyageOptions = canKeepSeparate ? [...addOptions, separateOption] : addOptions;

  return (
    <>
      {source.payload.kind === "journey" && (
        <ChoiceList
          question="Is this your journey?"
          options={OWNERSHIP_OPTIONS}
          value={options.isOwnJourney}
          onChange={(isOwnJourney) => onChange({ ...options, isOwnJourney })}
        />
      )}
      {voyageOptions.length > 1 && (
        <ChoiceList
          question="Where should it go?"
          options={voyageOptions}
          value={options.voyageId}
          onChange={(voyageId) => onChange({ ...options, voyageId })}
        />
      )}
    </>
  );
}
