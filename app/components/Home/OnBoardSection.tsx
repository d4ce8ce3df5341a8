import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { ListCard } from "../Common/ListCard";
import { ListRow } from "../Common/ListRow";
import { SectionTitle } from "../Common/SectionTitle";

export function OnBoardSection() {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionTitle icon="boat" title="On board" />
      <ListCard>
        <ListRow
          icon="qr-code"
          title="Scan the day's plan"
          subtitle="From your guide's QR code"
          onPress={() => navigation.navigate("PlanScanner")}
        />
        <ListRow
          icon="sync"
          tone="secondary"
          title="Sync"
          subtitle="Share or import records by file"
          onPress={() => navigation.navigate("Sync")}
        />
        <ListRow
          icon="leaf"
          tone="success"
          title="Wildlife code"
          subtitle="How to watch without disturbing"
          onPress={() => navigation.navigate("WildlifeCode")}
        />
      </ListCard>
    </>
  );
}
