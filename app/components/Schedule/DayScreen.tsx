import type { ReactNode } from "react";
import { formatDayHeading, SHORT_DATE_PATTERN } from "../../domain/Time/formatTime";
import { useActiveVoyage } from "../../hooks/Voyage/useActiveVoyage";
import type { CalendarDate } from "../../types/time";
import { Screen } from "../Common/Screen";
import { NoVoyageCard } from "../Voyage/NoVoyageCard";
import { DatePills } from "./DatePills";

interface DayScreenProps {
  title: string;
  today: CalendarDate;
  date: CalendarDate;
  footer: ReactNode;
  /** The day's content, which scrolls itself. */
  children: ReactNode;
  onChangeDate(date: CalendarDate): void;
}

/** A screen that shows one chosen day of the active voyage. */
export function DayScreen({ title, today, date, footer, children, onChangeDate }: DayScreenProps) {
  const voyage = useActiveVoyage();

  if (!voyage) {
    return (
      <Screen title={title}>
        <NoVoyageCard />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={formatDayHeading(voyage, date, SHORT_DATE_PATTERN)}
      isScrolling={false}
      footer={footer}
    >
      <DatePills voyage={voyage} today={today} value={date} onChange={onChangeDate} />
      {children}
    </Screen>
  );
}
