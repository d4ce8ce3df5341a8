import { randomBytes } from "node:crypto";
import { crc32, deflateRawSync } from "node:zlib";
import { base32 } from "rfc4648";
import { BUSY_DAY } from "../../../dev/fixtures/busyDay";
import { issuePlan, PLAN_DATE, startDeviceWithSchedule } from "../../../tests/helpers/scheduleDevice";
import { createFrameCollector } from "./createFrameCollector";
import { decodePlan, encodePlan, parseFrame } from "./planFrames";
import { renderQrSvg } from "./renderQrSvg";

const QUIET_ZONE_MODULES = 4;
let plan;
let frames;

beforeAll(async () => {
  plan = issuePlan(await startDeviceWithSchedule(BUSY_DAY));
  frames = encodePlan(plan).map(parseFrame);
});

/** Builds a single frame with Node's zlib, independently of `encodePlan`. */
function buildFrame(payload) {
  const data = base32.stringify(deflateRawSync(JSON.stringify(payload)), { pad: false });
  const checksum = crc32(PLAN_DATE + data)
    .toString(16)
    .toUpperCase()
    .padStart(8, "0");
  return { date: PLAN_DATE, checksum, number: 1, count: 1, data };
}

function padPlan(byteCount) {
  return { ...plan, payload: { ...plan.payload, padding: randomBytes(byteCount).toString("base64") } };
}

function expectRefusal(action, reason) {
  expect(action).toThrow(expect.objectContaining({ reason }));
}

describe("encodePlan", () => {
  it("fits a 15-item day in at most 5 codes", () => {
    expect(frames.length).toBeLessThanOrEqual(5);
  });

  it("keeps the codes of a very large plan within 77 modules", () => {
    const [, width] = /viewBox="0 0 (\d+)/.exec(renderQrSvg(encodePlan(padPlan(11_500)).at(-2)));

    expect(width - 2 * QUIET_ZONE_MODULES).toBe(77);
  });

  it("returns null for a plan that needs more than 40 codes", () => {
    expect(encodePlan(padPlan(15_000))).toBeNull();
  });
});

describe("parseFrame", () => {
  it.each(["https://example.com", "WIFI:S:Ship;;", ""])("returns null for the foreign code '%s'", (text) => {
    expect(parseFrame(text)).toBeNull();
  });

  it.each(["1/1:", "1/1:lowercase", "0/2:AAAA", "3/2:AAAA", "1/41:AAAA"])(
    "refuses a code that ends in %s",
    (ending) => {
      expectRefusal(() => parseFrame(`ICEBLINK:2027-01-09:0123ABCD:${ending}`), "damaged");
    },
  );
});

describe("decodePlan", () => {
  it("decodes frames in any order", () => {
    expect(decodePlan(frames.toReversed())).toEqual(plan);
  });

  it("decodes data that zlib compressed", () => {
    expect(decodePlan([buildFrame(plan.payload)])).toEqual(plan);
  });

  it("refuses a frame with a changed character", () => {
    const [first, ...others] = frames;
    const data = (first.data.startsWith("A") ? "B" : "A") + first.data.slice(1);

    expectRefusal(() => decodePlan([{ ...first, data }, ...others]), "damaged");
  });

  it("refuses a valid payload that inflates beyond 256 KiB", () => {
    expectRefusal(
      () => decodePlan([buildFrame({ ...plan.payload, padding: "x".repeat(300_000) })]),
      "damaged",
    );
  });

  it.each([
    [{ formatVersion: 99 }, "newerVersion"],
    [{ kind: "team" }, "invalidRecords"],
    [{ records: { schedule: [{ title: "No id" }] } }, "invalidRecords"],
  ])("refuses a payload with %j as %s", (changes, reason) => {
    expectRefusal(() => decodePlan([buildFrame({ ...plan.payload, ...changes })]), reason);
  });
});

describe("createFrameCollector", () => {
  it("ignores a repeated frame", () => {
    const collectFrame = createFrameCollector();
    collectFrame(frames[0]);

    expect(collectFrame(frames[0])).toBeNull();
  });

  it("keeps a plan's progress when another plan's frame is interleaved", () => {
    const collectFrame = createFrameCollector();
    collectFrame(frames[0]);
    collectFrame({ ...frames[1], checksum: "00000000" });

    expect(collectFrame(frames[2])).toEqual([frames[0], frames[2]]);
  });
});
