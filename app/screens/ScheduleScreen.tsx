import { useMemo, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../components/Common/Button";
import { EmptyState } from "../components/Common/EmptyState";
import { Row } from "../components/Common/Row";
import { CopyDayModal } from "../components/Schedule/CopyDayModal";
import { DayScreen } from "../components/Schedule/DayScreen";
import { ScheduleItemModal } from "../components/Schedule/ScheduleItemModal";
import { ScheduleList } from "../components/Schedule/ScheduleList";
import { SPACING } from "../constants/layout";
import { selectCopyableItems } from "../domain/Schedule/buildItemCopies";
import { useDayItems } from "../hooks/Schedule/useDayItems";
import { useScheduleItems } from "../hooks/Schedule/useScheduleItems";
import { useShipTime } from "../hooks/Voyage/useShipTime";
import type { ScreenProps } from "../types/navigation";
import type { ScheduleItem } from "../types/schedule";

type OpenSheet = { name: "editor"; item?: ScheduleItem } | { name: "copyDay" };

export function ScheduleScreen({ navigation, route }: ScreenProps<"Schedule">) {
  const { today } = useShipTime();
  const [date, setDate] = useState(route.params?.date ?? today);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const items = useScheduleItems();
  const dayItems = useDayItems(date);
  const copyableItems = useMemo(() => selectCopyableItems(items, items, date), [items, date]);
  const openCopyDay = copyableItems.length > 0 ? () => setSheet({ name: "copyDay" }) : undefined;
  const closeSheet = () => setSheet(null);

  const footer = (
    <Row isWrapping>
      {dayItems.length > 0 && (
        <Button
          label="Share"
          variant="outlined"
          icon="qr-code"
          onPress={() => navigation.navigate("PlanCode", { date })}
          style={styles.button}
        />
      )}
      <Button
        label="Add item"
        icon="add-circle"
        onPress={() => setSheet({ name: "editor" })}
        style={styles.button}
      />
    </Row>
  );

  return (
    <DayScreen title="Schedule" today={today} date={date} footer={footer} onChangeDate={setDate}>
      {dayItems.length > 0 ? (
        <ScheduleList
          key={date}
          items={dayItems}
          onEdit={(item) => setSheet({ name: "editor", item })}
          onCopyDay={openCopyDay}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            speciesId="weddell-seal"
            title="Nothing planned yet"
            message="Add this day's landings, lectures and meals."
          >
            {openCopyDay && (
              <Button label="Copy a day" variant="outlined" icon="copy" onPress={openCopyDay} />
            )}
          </EmptyState>
        </ScrollView>
      )}
      {sheet?.name === "editor" && <ScheduleItemModal date={date} item={sheet.item} onClose={closeSheet} />}
      {sheet?.name === "copyDay" && (
        <CopyDayModal date={date} copyableItems={copyableItems} onClose={closeSheet} />
      )}
    </DayScreen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  empty: { padding: SPACING.gutter },
});
