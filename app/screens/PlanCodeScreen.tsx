import { useMemo } from "react";
import { Button } from "../components/Common/Button";
import { Card } from "../components/Common/Card";
import { EmptyState } from "../components/Common/EmptyState";
import { Screen } from "../components/Common/Screen";
import { TextList } from "../components/Common/TextList";
import { CyclingQrCode } from "../components/Plan/CyclingQrCode";
import { useServices, useStores } from "../contexts/AppContext";
import { encodePlan } from "../domain/Plan/planFrames";
import { selectDayPlan } from "../domain/Plan/selectDayPlan";
import { formatDayHeading, SHORT_DATE_PATTERN } from "../domain/Time/formatTime";
import { useCancellableTask } from "../hooks/Common/useCancellableTask";
import { sharePdf } from "../services/Files/shareExport";
import { renderPlanHtml } from "../services/Plan/renderPlanHtml";
import { buildExportPayload } from "../stores/Sync/buildExportPayload";
import type { ScreenProps } from "../types/navigation";

const INSTRUCTIONS = [
  "Travellers tap “Scan the day's plan” on Home.",
  "They hold their phone over this screen until it has read every code.",
  "If the plan changes, show it again.",
];

export function PlanCodeScreen({ navigation, route }: ScreenProps<"PlanCode">) {
  const { date } = route.params;
  const services = useServices();
  const stores = useStores();
  const plan = useMemo(
    () => selectDayPlan(buildExportPayload(stores, "guide", services.clock.getInstant()), date),
    [stores, services, date],
  );
  const codes = useMemo(() => encodePlan(plan), [plan]);
  const { voyage } = plan.payload;
  const printing = useCancellableTask("Making the PDF", (task, printedCodes: string[]) =>
    sharePdf(services, [voyage.name, "plan", date], renderPlanHtml(plan, printedCodes), task),
  );

  return (
    <Screen
      title="Share Plan"
      subtitle={formatDayHeading(voyage, date, SHORT_DATE_PATTERN)}
      footer={
        codes && <Button label="Print or share PDF" icon="print" onPress={() => printing.runAction(codes)} />
      }
    >
      {codes ? (
        <>
          <CyclingQrCode codes={codes} />
          <Card>
            <TextList isNumbered lines={INSTRUCTIONS} />
          </Card>
        </>
      ) : (
        <EmptyState
          speciesId="blue-whale"
          title="Too long for QR codes"
          message="Shorten this day's notes, or share a file for travellers instead."
        >
          <Button label="Open Sync" icon="sync" onPress={() => navigation.replace("Sync")} />
        </EmptyState>
      )}
    </Screen>
  );
}
