import { REGIONAL_VISIT_RULES } from "../../content/visitRules";
import type { LandingSite } from "../../types/landingSite";
import { splitLines } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { DisclosureCard } from "../Common/DisclosureCard";
import { TextList } from "../Common/TextList";
import { SiteLimitsCard } from "./SiteLimitsCard";

interface SiteRulesSectionProps {
  site: LandingSite;
}

function describeAuthorship({ bundled, edited }: LandingSite): string {
  if (!bundled) return "Written by a guide";
  return edited
    ? "Model-written advice, edited by a guide"
    : "Rules without a figure are model-written advice";
}

export function SiteRulesSection({ site }: SiteRulesSectionProps) {
  const hazards = splitLines(site.hazards);
  const siteRules = splitLines(site.rules);
  const { authority, rules: regionalRules } = REGIONAL_VISIT_RULES[site.region];
  return (
    <>
      {hazards.length > 0 && (
        <DisclosureCard icon="warning" title="Hazards">
          <TextList lines={hazards} />
        </DisclosureCard>
      )}
      {siteRules.length > 0 && (
        <DisclosureCard icon="footsteps" title="Visit rules">
          <TextList lines={siteRules} />
          <AppText variant="caption" color="textSecondary">
            {describeAuthorship(site)}. This is not an official site guideline.
          </AppText>
        </DisclosureCard>
      )}
      <SiteLimitsCard site={site} />
      <DisclosureCard icon="earth" title="Rules for the region" isInitiallyExpanded={false}>
        <TextList lines={regionalRules} />
        <AppText variant="caption" color="textSecondary">
          A summary. The current rules come from the {authority}.
        </AppText>
      </DisclosureCard>
    </>
  );
}
