import { buildScheduleItem, buildVoyage } from "../../../tests/helpers/factories";
import { toInstant } from "../Time/shipTime";
import { formatCountdown, formatEndTime } from "./scheduleText";
import { selectHomeItems } from "./selectHomeItems";

const { utcOffsets } = buildVoyage();
const TODAY = "2027-01-09";
const TOMORROW = "2027-01-10";
const landing = buildScheduleItem({ time: "15:00", endTime: "17:30" });
const dinner = buildScheduleItem({ time: "19:30", type: "meal" });
const camping = buildScheduleItem({ time: "21:30", endTime: "05:30" });

function selectItemsAt(items, time, date = TODAY) {
  return selectHomeItems(items, utcOffsets, toInstant(utcOffsets, date, time));
}

describe("selectHomeItems", () => {
  it("selects the next item in ship time", () => {
    expect(selectItemsAt([dinner, landing], "14:59")).toEqual({ date: TODAY, items: [landing] });
  });

  it("keeps a landing until its last boat", () => {
    expect(selectItemsAt([landing, dinner], "17:30").items).toEqual([landing, dinner]);
  });

  it("drops a landing after its last boat", () => {
    expect(selectItemsAt([landing, dinner], "17:31").items).toEqual([dinner]);
  });

  it.each(["done", "cancelled"])("skips a %s item", (status) => {
    expect(selectItemsAt([{ ...landing, status }, dinner], "12:00").items).toEqual([dinner]);
  });

  it("keeps an overnight item after midnight", () => {
    expect(selectItemsAt([camping], "02:00", TOMORROW).items).toEqual([camping]);
  });

  it("selects tomorrow's first item once today is over", () => {
    const breakfast = buildScheduleItem({ date: TOMORROW, time: "07:00" });

    expect(selectItemsAt([dinner, breakfast], "21:00")).toEqual({ date: TOMORROW, items: [breakfast] });
  });

  it("selects nothing that is later than tomorrow", () => {
    expect(selectItemsAt([buildScheduleItem({ date: "2027-01-11" })], "21:00").items).toEqual([]);
  });
});

it.each([
  ["13:42", "In 1 h 18 min"],
  ["15:00", "Now"],
])("formats the countdown to 15:00 at %s as %s", (time, expected) => {
  expect(formatCountdown(landing, utcOffsets, toInstant(utcOffsets, TODAY, time))).toBe(expected);
});

it("names the weekday of an end time on the next day", () => {
  expect(formatEndTime(camping)).toBe("Last boat 05:30 on Sunday");
});
