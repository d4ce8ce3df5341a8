import { HOUR_MS, SECOND_MS } from "../app/constants/units";
import { getElapsedMs } from "../app/domain/Time/instant";
import type { Clock } from "../app/types/deviceServices";
import type { FakePositionSource } from "./fakes/fakePositionSource";
import { getRouteFix, getSampleStart } from "./fixtures/sampleRoute";

const FIX_INTERVAL_MS = 2 * SECOND_MS;

/** Emits fixes along the sample route, from its fifth day, as `clock` advances. */
export function startSimulatedShip(positionSource: FakePositionSource, clock: Clock) {
  const { startInstant } = getSampleStart(clock);
  const ship = { hasGpsSignal: true };
  setInterval(() => {
    const recordedAt = clock.getInstant();
    const routeFix = getRouteFix(getElapsedMs(startInstant, recordedAt) / HOUR_MS);
    if (ship.hasGpsSignal) void positionSource.emitFix({ ...routeFix, recordedAt });
  }, FIX_INTERVAL_MS);
  return ship;
}
