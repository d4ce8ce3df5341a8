import { Controller } from "react-hook-form";

import { SITE_LIMITS } from "../../constants/siteLimits";
import type { SiteFormControl } from "../../hooks/Sites/useSiteForm";
import { MAX_SITE_TEXT_LENGTH, SITE_REGIONS } from "../../types/landingSite";
import type { Coordinates } from "../../types/position";
import { ControlledTextField } from "../Common/ControlledTextField";
import { FormField } from "../Common/FormField";
import { OptionPills } from "../Common/OptionPills";
import { SectionTitle } from "../Common/SectionTitle";
import { CoordinateField } from "./CoordinateField";
import { MyPositionButton } from "./MyPositionButton";
import { PositionPreview } from "./PositionPreview";

interface SiteFieldsProps {
  control: SiteFormControl;
  onPosition(position: Coordinates): void;
}

const REGION_OPTIONS = SITE_REGIONS.map((region) => ({ value: region, label: region }));
const TEXT_FIELDS = [
  { name: "notes", label: "Notes", placeholder: "Setting, history and wildlife" },
  { name: "hazards", label: "Hazards", placeholder: "One on each line" },
  { name: "rules", label: "Visit rules", placeholder: "One on each line" },
] as const;

export function SiteFields({ control, onPosition }: SiteFieldsProps) {
  return (
    <>
      <ControlledTextField control={control} name="name" label="Site name" autoCapitalize="words" />
      <SectionTitle icon="location" title="Position" />
      <CoordinateField control={control} axis="lat" />
      <CoordinateField control={control} axis="lon" />
      <MyPositionButton onPosition={onPosition} />
      <PositionPreview control={control} />
      <FormField label="Region" hint="The region decides which general rules and which checklist apply.">
        <Controller
          control={control}
          name="region"
          render={({ field }) => (
            <OptionPills isWrapping options={REGION_OPTIONS} value={field.value} onChange={field.onChange} />
          )}
        />
      </FormField>
      <SectionTitle icon="reader" title="For visitors" />
      {TEXT_FIELDS.map((textField) => (
        <ControlledTextField
          key={textField.name}
          {...textField}
          control={control}
          annotation="Optional"
          characterLimit={MAX_SITE_TEXT_LENGTH}
          multiline
        />
      ))}
      <SectionTitle icon="people" title="Limits" />
      {SITE_LIMITS.map((limit) => (
        <ControlledTextField
          key={limit.name}
          {...limit}
          control={control}
          annotation="Optional"
          placeholder="Unknown"
          inputMode="numeric"
        />
      ))}
    </>
  );
}
