import { MINUTE_MS } from "../../constants/units";
import type { Sighting } from "../../types/sighting";
import { sumValues } from "../../utils/collections";
import { calculateDistanceM, hasCoordinates } from "../Geo/distance";
import { compareByObservationTime } from "../Sightings/selectSightings";
import { getElapsedMs } from "../Time/instant";
import { groupEncounters, selectCountedSighting } from "./encounters";

const MAX_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_DISTANCE_M = 1000;
/** An encounter is compared with this many of its species' latest groups, so the time stays linear. */
const MAX_CANDIDATE_COUNT = 40;

export interface DuplicateGroup {
  /** Earliest first. */
  sightings: Sighting[];
  /** The sighting that counts once the group is marked. */
  countedSighting: Sighting;
  /** The number of animals that the group now adds to the totals. */
  reportedCount: number;
  /** "partlyMarked" arises when a matching sighting arrives after marking. */
  status: "unmarked" | "partlyMarked" | "marked";
}

interface Candidate {
  startMs: number;
  encounters: Sighting[][];
}

function isPossibleDuplicate(first: Sighting, second: Sighting): boolean {
  return (
    first.sourceDeviceId !== second.sourceDeviceId &&
    hasCoordinates(first) &&
    hasCoordinates(second) &&
    calculateDistanceM(first, second) <= MAX_DISTANCE_M &&
    Math.abs(getElapsedMs(first.observedAt, second.observedAt)) <= MAX_INTERVAL_MS
  );
}

/** Every pair must match, so that a group neither chains along the route nor merges one phone's own taps. */
function canJoinEncounter(members: readonly Sighting[], encounter: readonly Sighting[]): boolean {
  return members.every((member) => encounter.every((sighting) => isPossibleDuplicate(member, sighting)));
}

/** Prefers a candidate that has the same count, then the latest. */
function findMatch(candidates: readonly Candidate[], encounter: readonly Sighting[]): Candidate | undefined {
  const { count } = selectCountedSighting(encounter);
  const matches = candidates.filter(({ encounters }) =>
    encounters.every((other) => canJoinEncounter(other, encounter)),
  );
  const hasSameCount = (other: Sighting[]) => selectCountedSighting(other).count === count;
  return matches.find(({ encounters }) => encounters.some(hasSameCount)) ?? matches.at(-1);
}

function getStatus(encounters: readonly Sighting[][]): DuplicateGroup["status"] {
  if (encounters.length === 1) return "marked";
  return encounters.some((encounter) => encounter.length > 1) ? "partlyMarked" : "unmarked";
}

function toDuplicateGroup({ encounters }: Candidate): DuplicateGroup {
  const sightings = encounters.flat().sort(compareByObservationTime);
  return {
    sightings,
    countedSighting: selectCountedSighting(sightings),
    reportedCount: sumValues(encounters, (encounter) => selectCountedSighting(encounter).count),
    status: getStatus(encounters),
  };
}

/**
 * Returns the groups of sightings of one species from different phones within 10 minutes and 1 km, and those
 * that are already marked, earliest first.
 */
export function findDuplicateGroups(sightings: readonly Sighting[]): DuplicateGroup[] {
  const allCandidates: Candidate[] = [];
  const recentCandidates = new Map<string, Candidate[]>();

  for (const encounter of groupEncounters([...sightings].sort(compareByObservationTime))) {
    const [earliest] = encounter;
    if (earliest?.speciesId === undefined) continue;
    const startMs = Date.parse(earliest.observedAt);
    const candidates = (recentCandidates.get(earliest.speciesId) ?? [])
      .filter((candidate) => startMs - candidate.startMs <= MAX_INTERVAL_MS)
      .slice(-MAX_CANDIDATE_COUNT);

    const match = findMatch(candidates, encounter);
    if (match) {
      match.encounters.push(encounter);
    } else {
      const candidate = { startMs, encounters: [encounter] };
      allCandidates.push(candidate);
      recentCandidates.set(earliest.speciesId, [...candidates, candidate]);
    }
  }
  return allCandidates.filter(({ encounters }) => encounters.flat().length > 1).map(toDuplicateGroup);
}
