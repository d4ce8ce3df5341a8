import type { SiteRegion } from "../types/landingSite";

export interface RegionalVisitRules {
  authority: string;
  rules: string[];
}

export interface WildlifeCodeSection {
  id: "distance" | "behaviour" | "biosecurity" | "boats" | "leaveNoTrace";
  title: string;
  rules: string[];
}

export interface WildlifeDistance {
  /** The species whose illustration represents `label`. */
  speciesId: string;
  label: string;
  distanceM: number;
}

/**
 * Minimum approach distances in metres. `wildlife` is from ATCM 46 IP 105 (2024), the seal and giant petrel
 * values from local guidance of 2002–2011, and the whale values from guidance of 2006 that was revised in 2023.
 */
const MIN_DISTANCE_M = {
  wildlife: 5,
  furSeal: 15,
  fightingBull: 25,
  giantPetrel: 50,
  whaleFromSmallBoat: 30,
  whaleFromShip: 100,
} as const;

/** Sources: Measure 15 (2009), ATCM 45 IP 51 (2023), ATCM 46 IP 105 and IP 111 (2024), IAATO (2023–24). */
const TREATY_AREA_RULES: RegionalVisitRules = {
  authority: "Antarctic Treaty and IAATO",
  rules: [
    "No landings from ships carrying more than 500 passengers (2009)",
    "One ship at a site at a time (2009)",
    "At most 100 passengers ashore at once, not counting staff (2009)",
    "One guide for every 20 passengers (2009), or every 15 at Emperor Penguin colonies (2023)",
    "Where a site has stricter limits, those apply",
    `Keep at least ${MIN_DISTANCE_M.wildlife} m from wildlife, and move away if an animal approaches (2024)`,
    "Watch the site for signs of avian influenza for at least 30 minutes before landing; three or more suspect animals close it for 48 hours (2024)",
    "No sitting, kneeling or putting gear down near wildlife (2024)",
    "Clean organic material from boots before disinfecting, and decontaminate fully between regions (2024)",
    "Never handle dead animals (2024)",
    "No recreational drones in coastal areas (2024)",
  ],
};

/** Source: the Government of South Georgia & the South Sandwich Islands (gov.gs). */
const SOUTH_GEORGIA_RULES: RegionalVisitRules = {
  authority: "Government of South Georgia & the South Sandwich Islands",
  rules: [
    "Every visit needs the Government's permit, and a report within 30 days",
    "Check pockets, seams, Velcro, bags and soles before every landing",
    "Stay outside the 200 m exclusion zones at the Husvik, Stromness, Leith and Prince Olav whaling stations",
  ],
};

/** Not confirmed against a source, so the rules refer to the authority and state no figures. */
const FALKLAND_ISLANDS_RULES: RegionalVisitRules = {
  authority: "Falkland Islands Government and landowners",
  rules: [
    "Most sites are private land: get the owner's permission and follow their conditions",
    "Check the current Falkland Islands Countryside Code and biosecurity requirements",
  ],
};

/** Not confirmed against a source, so the rules refer to the authority and state no figures. */
const SUBANTARCTIC_ISLANDS_RULES: RegionalVisitRules = {
  authority: "New Zealand Department of Conservation or Tasmania Parks and Wildlife Service",
  rules: [
    "Landings need a permit: from Tasmania for Macquarie Island, and from New Zealand for its islands",
    "Check the permit for visitor numbers, routes, wildlife distances and quarantine requirements",
  ],
};

/** The general rules of each region's jurisdiction. `LandingSite.rules` holds the site-specific rules. */
export const REGIONAL_VISIT_RULES: Record<SiteRegion, RegionalVisitRules> = {
  "Antarctic Peninsula": TREATY_AREA_RULES,
  "South Shetland Islands": TREATY_AREA_RULES,
  "Weddell Sea": TREATY_AREA_RULES,
  "South Orkney Islands": TREATY_AREA_RULES,
  "Ross Sea": TREATY_AREA_RULES,
  "East Antarctica": TREATY_AREA_RULES,
  "South Georgia": SOUTH_GEORGIA_RULES,
  "Falkland Islands": FALKLAND_ISLANDS_RULES,
  "Subantarctic Islands": SUBANTARCTIC_ISLANDS_RULES,
};

export const WILDLIFE_CODE: WildlifeCodeSection[] = [
  {
    id: "distance",
    title: "Give animals room",
    rules: [
      `Stay at least ${MIN_DISTANCE_M.wildlife} m from all wildlife, and further from fur seals and giant petrels`,
      "If an animal comes towards you, move slowly away",
      "If it stops what it is doing to watch you, you are too close",
      "Distances vary by place and are revised over time, so your guide's word comes first",
    ],
  },
  {
    id: "behaviour",
    title: "Move slowly and quietly",
    rules: [
      "Give way to penguins and keep out of their tracks in the snow",
      "Never stand between an animal and the sea, or a parent and its young",
      "Do not feed, touch or call to an animal, even for a photograph",
      "Turn off your flash and leave drones on board",
    ],
  },
  {
    id: "biosecurity",
    title: "Arrive clean, leave clean",
    rules: [
      "Check pockets, seams, Velcro, bags and soles for seeds and soil",
      "Scrub your boots first, then disinfect them, for every landing",
      "Do not sit, kneel or put gear down near wildlife, as this can spread bird flu",
      "Never touch a sick or dead animal: keep away and tell a guide",
    ],
  },
  {
    id: "boats",
    title: "On the water",
    rules: [
      `Small boats stay at least ${MIN_DISTANCE_M.whaleFromSmallBoat} m from whales and ships ${MIN_DISTANCE_M.whaleFromShip} m (2006 guidance, since revised)`,
      "Keep your voice low near whales and near seals resting on ice",
      "Keep hands and cameras inside the boat when animals are close",
      "Ask the driver before you stand up",
    ],
  },
  {
    id: "leaveNoTrace",
    title: "Leave no trace",
    rules: [
      "Take no food ashore and bring everything back, tissues included",
      "Leave stones, bones, feathers and historic objects where they lie",
      "Keep off moss and lichen, where a footprint can last for decades",
      "Build no cairns and write nothing on rock, huts or snow",
    ],
  },
];

/** Sorted by `distanceM`, ascending. */
export const WILDLIFE_DISTANCES: WildlifeDistance[] = [
  { speciesId: "gentoo-penguin", label: "Penguins and other wildlife", distanceM: MIN_DISTANCE_M.wildlife },
  { speciesId: "antarctic-fur-seal", label: "Fur seals", distanceM: MIN_DISTANCE_M.furSeal },
  {
    speciesId: "southern-elephant-seal",
    label: "Fighting bull seals",
    distanceM: MIN_DISTANCE_M.fightingBull,
  },
  {
    speciesId: "humpback-whale",
    label: "Whales, from a small boat",
    distanceM: MIN_DISTANCE_M.whaleFromSmallBoat,
  },
  { speciesId: "southern-giant-petrel", label: "Giant petrels", distanceM: MIN_DISTANCE_M.giantPetrel },
  { speciesId: "fin-whale", label: "Whales, from the ship", distanceM: MIN_DISTANCE_M.whaleFromShip },
];
