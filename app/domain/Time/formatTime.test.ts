import { buildVoyage } from "../../../tests/helpers/factories";
import {
  formatDateRange,
  formatDayHeading,
  formatDuration,
  formatRecentTime,
  formatUtcOffset,
  formatVoyageProgress,
} from "./formatTime";

const voyage = buildVoyage({ startDate: "2027-01-05", endDate: "2027-01-15" });

it.each([
  ["2027-01-02", "Starts in 3 days"],
  ["2027-01-04", "Starts tomorrow"],
  ["2027-01-05", "Day 1 of 11"],
  ["2027-01-15", "Day 11 of 11"],
  ["2027-01-16", "Ended 15 Jan 2027"],
])("formats the progress on %s as %s", (today, expectedText) => {
  expect(formatVoyageProgress(voyage, today)).toBe(expectedText);
});

it.each([
  ["2027-01-09", "Day 5 · Saturday 9 January"],
  ["2027-01-01", "Friday 1 January 2027"],
])("formats the heading of %s as %s", (date, expectedText) => {
  expect(formatDayHeading(voyage, date)).toBe(expectedText);
});

it.each([
  ["2027-01-05", undefined, "From 5 Jan 2027"],
  ["2027-01-05", "2027-01-15", "5–15 Jan 2027"],
  ["2027-01-25", "2027-02-04", "25 Jan – 4 Feb 2027"],
  ["2026-12-28", "2027-01-07", "28 Dec 2026 – 7 Jan 2027"],
])("formats the range %s to %s as %s", (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
});

it.each([
  [0, "UTC"],
  [-180, "UTC−3"],
  [330, "UTC+5:30"],
])("formats an offset of %d minutes as %s", (offsetMinutes, expectedText) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});

it.each([
  [20_000, "20 s"],
  [3_599_000, "1 h"],
  [4_680_000, "1 h 18 min"],
])("formats %d ms as %s", (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it("adds the date to a time on an earlier day", () => {
  expect(formatRecentTime(voyage.utcOffsets, "2027-01-08T16:41:00.000Z", "2027-01-09T15:00:00.000Z")).toBe(
    "13:41, 8 Jan",
  );
});
