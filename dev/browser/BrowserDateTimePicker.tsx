import type { DateTimePickerProps } from "../../app/types/deviceComponents";

export function BrowserDateTimePicker({ mode, value, accentColor, onChange }: DateTimePickerProps) {
  return (
    <input
      autoFocus
      type={mode}
      data-testid="date-time-picker"
      defaultValue={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        padding: 14,
        border: `1px solid ${accentColor}`,
        borderRadius: 12,
        outline: "none",
        font: "15px Inter-medium",
      }}
    />
  );
}
