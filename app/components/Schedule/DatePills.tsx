import { useMemo, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { RADII, SPACING, TOUCH_TARGETS } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { listScheduleDates } from "../../domain/Schedule/listScheduleDates";
import { formatDate } from "../../domain/Time/formatTime";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { useScheduleItems } from "../../hooks/Schedule/useScheduleItems";
import type { CalendarDate } from "../../types/time";
import type { Voyage } from "../../types/voyage";
import { AppText } from "../Common/AppText";
import { Touchable } from "../Common/Touchable";

interface DatePillsProps {
  voyage: Voyage;
  today: CalendarDate;
  value: CalendarDate;
  onChange(date: CalendarDate): void;
}

/** One pill per day of the voyage. A dot marks a day that has schedule items. */
export function DatePills({ voyage, today, value, onChange }: DatePillsProps) {
  const styles = useThemedStyles(createStyles);
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ScrollView>(null);
  const items = useScheduleItems();
  const itemDates = useMemo(() => items.map(({ date }) => date), [items]);
  const dates = useMemo(
    () => listScheduleDates(voyage, today, [...itemDates, today, value]),
    [voyage, today, itemDates, value],
  );

  function centerSelectedPill(contentWidth: number) {
    const pillPitch = (contentWidth - 2 * SPACING.gutter) / dates.length;
    const pillCenter = SPACING.gutter + (dates.indexOf(value) + 0.5) * pillPitch;
    scrollRef.current?.scrollTo({ x: Math.max(0, pillCenter - windowWidth / 2), animated: false });
  }

  return (
    <View role="radiogroup" aria-label="Date" style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onContentSizeChange={centerSelectedPill}
      >
        {dates.map((date) => {
          const isSelected = date === value;
          const weekdayColor = date === today ? "primaryText" : "textSecondary";
          return (
            <Touchable
              key={date}
              role="radio"
              aria-label={formatDate(date, date === today ? "'Today,' EEEE d MMMM" : "EEEE d MMMM")}
              aria-checked={isSelected}
              haptic="light"
              onPress={() => onChange(date)}
              style={[styles.pill, isSelected && styles.selectedPill]}
            >
              <AppText variant="chip" color={isSelected ? "onFill" : weekdayColor}>
                {date === today ? "Today" : formatDate(date, "EEE")}
              </AppText>
              <AppText variant="cardTitle" color={isSelected ? "onFill" : "text"}>
                {formatDate(date, "d")}
              </AppText>
              {itemDates.includes(date) && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors, outline, borderWidth }: Theme) =>
  StyleSheet.create({
    strip: {
      borderBottomWidth: borderWidth,
      borderBottomColor: colors.divider,
      backgroundColor: colors.card,
    },
    content: { gap: 8, paddingHorizontal: SPACING.gutter, paddingVertical: 10 },
    pill: {
      minWidth: TOUCH_TARGETS.field,
      alignItems: "center",
      paddingHorizontal: 8,
      paddingTop: 7,
      paddingBottom: 13,
      borderRadius: RADII.card,
      backgroundColor: colors.page,
      ...outline,
    },
    selectedPill: { backgroundColor: colors.primary },
    dot: {
      position: "absolute",
      bottom: 6,
      width: 5,
      height: 5,
      borderRadius: RADII.round,
      backgroundColor: colors.primary,
    },
    selectedDot: { backgroundColor: colors.onFill },
  });
