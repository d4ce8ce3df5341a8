import { StyleSheet, View } from "react-native";

import { SITE_LIMITS } from "../../constants/siteLimits";
import type { LandingSite } from "../../types/landingSite";
import { formatNumber } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { DisclosureCard } from "../Common/DisclosureCard";
import { Divider } from "../Common/Divider";
import { Row } from "../Common/Row";

interface SiteLimitsCardProps {
  site: LandingSite;
}

function describeCaveats(site: LandingSite): string {
  const source = site.hasSiteGuideline ? "Antarctic Treaty guideline for this site" : "guideline or permit";
  const revisionCaveat = `Limits get revised: check the current ${source} before landing.`;
  const hasUnknownLimit = SITE_LIMITS.some(({ name }) => !site[name]);
  return hasUnknownLimit ? `Unknown doesn't mean unlimited. ${revisionCaveat}` : revisionCaveat;
}

export function SiteLimitsCard({ site }: SiteLimitsCardProps) {
  return (
    <DisclosureCard icon="people" title="Limits">
      {SITE_LIMITS.map(({ name, label }) => {
        const limit = site[name];
        return (
          <Row key={name} accessible>
            <View style={styles.label}>
              <AppText variant="bodyStrong">{label}</AppText>
              {limit && (
                <AppText variant="caption" color="textSecondary">
                  {limit.year ? `As of ${limit.year}` : "Year unknown"}
                </AppText>
              )}
            </View>
            <AppText variant={limit ? "statistic" : "secondary"} color={limit ? "text" : "textSecondary"}>
              {limit ? formatNumber(limit.value) : "Unknown"}
            </AppText>
          </Row>
        );
      })}
      <Divider />
      <AppText variant="secondary" color="textSecondary">
        {describeCaveats(site)}
      </AppText>
    </DisclosureCard>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
