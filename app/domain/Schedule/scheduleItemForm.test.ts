import { buildScheduleItem } from "../../../tests/helpers/factories";
import { scheduleItemFormSchema, toScheduleItemFields, toScheduleItemFormValues } from "./scheduleItemForm";

const validValues = toScheduleItemFormValues(buildScheduleItem({ time: "15:00" }));

it.each([
  [{ time: "25:00" }, "Time must be HH:mm"],
  [{ title: "   " }, "Title must be 1–120 characters"],
  [{ notes: "x".repeat(501) }, "Notes must be at most 500 characters"],
  [{ endTime: "15:00" }, "The end can't be the same as the start"],
])("rejects invalid input %# with its cause", (changes, expectedMessage) => {
  const { error } = scheduleItemFormSchema.safeParse({ ...validValues, ...changes });

  expect(error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});

it.each([
  ["cancelled", "Swell"],
  ["planned", undefined],
])("stores the cancellation reason of a %s item as %s", (status, expected) => {
  const fields = toScheduleItemFields({ ...validValues, status, cancellationReason: "Swell" }, "2027-01-09");

  expect(fields.cancellationReason).toBe(expected);
});
