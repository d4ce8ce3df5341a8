import { Card } from "../components/Common/Card";
import { Screen } from "../components/Common/Screen";
import { SectionTitle } from "../components/Common/SectionTitle";
import { TextList } from "../components/Common/TextList";
import { ImportSection } from "../components/Sync/ImportSection";
import { ShareSection } from "../components/Sync/ShareSection";
import { NO_VOYAGE_TEXT } from "../components/Sync/syncLabels";
import { NoVoyageCard } from "../components/Voyage/NoVoyageCard";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";

const SYNC_STEPS = [
  "Export a file on one phone.",
  "Send it by AirDrop, Quick Share or a USB stick, and save it on the other phone.",
  "Import it there. The latest edit of each record is kept, and nothing is added twice.",
];

export function SyncScreen() {
  const voyage = useActiveVoyage();
  return (
    <Screen title="Sync" subtitle="Share records by file">
      <ImportSection />
      <SectionTitle icon="share" title="Export" />
      {voyage ? <ShareSection /> : <NoVoyageCard {...NO_VOYAGE_TEXT} />}
      <SectionTitle icon="swap-horizontal" title="How it works" />
      <Card>
        <TextList isNumbered lines={SYNC_STEPS} />
      </Card>
    </Screen>
  );
}
