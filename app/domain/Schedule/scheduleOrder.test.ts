import fc from "fast-check";

import { buildScheduleItem } from "../../../tests/helpers/factories";
import { indexById } from "../../utils/collections";
import { insertAtIndex, insertByTime, selectDayItems } from "./scheduleOrder";

const DATE = "2027-01-09";

function applyChanges(items, changes) {
  return selectDayItems([...indexById([...items, ...changes]).values()], DATE);
}

function buildDay(...times) {
  return times.reduce(
    (items, time) => applyChanges(items, insertByTime(items, buildScheduleItem({ time }))),
    [],
  );
}

it("selects only the items of the date", () => {
  const item = buildScheduleItem();

  expect(selectDayItems([buildScheduleItem({ date: "2027-01-10" }), item], DATE)).toEqual([item]);
});

it("inserts new items by time", () => {
  expect(buildDay("15:00", "07:00", "12:30").map(({ time }) => time)).toEqual(["07:00", "12:30", "15:00"]);
});

it("inserts an item after those with the same time", () => {
  const items = buildDay("09:00", "09:00", "10:00");
  const item = buildScheduleItem({ time: "09:00" });

  expect(applyChanges(items, insertByTime(items, item))[2].id).toBe(item.id);
});

it("changes no neighbour when it inserts an item", () => {
  expect(insertByTime(buildDay("07:00", "15:00"), buildScheduleItem({ time: "12:30" }))).toHaveLength(1);
});

it("orders the items of two devices by time after a merge", () => {
  const merged = applyChanges(buildDay("07:00", "15:00"), buildDay("09:00", "19:00"));

  expect(merged.map(({ time }) => time)).toEqual(["07:00", "09:00", "15:00", "19:00"]);
});

it("inserts at any index whatever the stored sortOrder values", () => {
  const sortOrders = fc.array(fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer()));

  fc.assert(
    fc.property(sortOrders, fc.nat(), (values, seed) => {
      const items = selectDayItems(
        values.map((sortOrder) => buildScheduleItem({ sortOrder })),
        DATE,
      );
      const item = buildScheduleItem();
      const index = seed % (items.length + 1);

      const ids = applyChanges(items, insertAtIndex(items, item, index)).map(({ id }) => id);

      expect(ids).toEqual(items.toSpliced(index, 0, item).map(({ id }) => id));
    }),
  );
});
