import landingSites from "../../content/landingSites.json";
import { moveBox, overlapsAnyBox } from "./boxes";
import { layOutSites } from "./layOutSites";

const VIEWPORT = { lat: -64.8, lon: -63, zoom: 8, width: 390, height: 700 };
const SITE = { id: "a", name: "Neko Harbour", lat: -64.8, lon: -63, isVisited: false };

it.each([5, 6, 7, 8, 9])("overlaps no two labels at zoom %d", (zoom) => {
  const sites = landingSites.map((site) => ({ ...site, isVisited: false }));

  const boxes = layOutSites(sites, { ...VIEWPORT, zoom }, 12).flatMap(({ point, label }) =>
    label ? [moveBox(label.box, point)] : [],
  );

  expect(boxes.length).toBeGreaterThan(3);
  expect(boxes.filter((box, index) => overlapsAnyBox(box, boxes.slice(index + 1)))).toEqual([]);
});

it("draws the first of two sites at one position", () => {
  expect(layOutSites([SITE, { ...SITE, id: "b" }], VIEWPORT, 12).map(({ site }) => site.id)).toEqual(["a"]);
});

it("moves a label to the left of an obstacle", () => {
  const [{ label }] = layOutSites([SITE], VIEWPORT, 12, [{ x: 220, y: 330, width: 44, height: 44 }]);

  expect(label.textAnchor).toBe("end");
});

it("shortens a long name", () => {
  const [{ label }] = layOutSites([{ ...SITE, name: "x".repeat(80) }], VIEWPORT, 12);

  expect(label.text).toBe(`${"x".repeat(25)}…`);
});
