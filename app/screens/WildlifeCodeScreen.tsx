import { AppText } from "../components/Common/AppText";
import { Banner } from "../components/Common/Banner";
import { DisclosureCard } from "../components/Common/DisclosureCard";
import type { IconName } from "../components/Common/Icon";
import { Screen } from "../components/Common/Screen";
import { SectionTitle } from "../components/Common/SectionTitle";
import { TextList } from "../components/Common/TextList";
import { WildlifeDistanceGrid } from "../components/Sites/WildlifeDistanceGrid";
import { WILDLIFE_CODE, type WildlifeCodeSection } from "../content/visitRules";

const SECTION_ICONS: Record<WildlifeCodeSection["id"], IconName> = {
  distance: "paw",
  behaviour: "walk",
  biosecurity: "water",
  boats: "boat",
  leaveNoTrace: "leaf",
};

export function WildlifeCodeScreen() {
  return (
    <Screen title="Wildlife code" subtitle="Watch without disturbing">
      <SectionTitle icon="resize" title="Come no closer than" />
      <WildlifeDistanceGrid />
      <Banner
        tone="secondary"
        icon="information-circle"
        title="Ask your guide for today's distances"
        message="The 5 m rule dates from 2024. The other distances come from guidance of 2002–2011 and may have changed."
      />
      {WILDLIFE_CODE.map(({ id, title, rules }) => (
        <DisclosureCard key={id} icon={SECTION_ICONS[id]} title={title}>
          <TextList lines={rules} />
        </DisclosureCard>
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        Model-written advice for visitors, not an official code.
      </AppText>
    </Screen>
  );
}
