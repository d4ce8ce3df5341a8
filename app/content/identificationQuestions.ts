import type {
  BodyColor,
  IdentificationAnswers,
  KindQuestions,
  QuestionId,
  SpeciesKind,
} from "../types/identification";

export const MAX_COLOR_COUNT = 3;

/** `topic` completes phrases such as "Any size" and "Different size". */
export const QUESTION_TEXTS: Record<QuestionId, { title: string; hint: string; topic: string }> = {
  kind: { title: "What kind was it?", hint: "The pictures are only examples.", topic: "kind" },
  size: { title: "How big was it?", hint: "A rough guess is good enough.", topic: "size" },
  colors: { title: "What were its main colours?", hint: `Choose up to ${MAX_COLOR_COUNT}.`, topic: "colour" },
  feature: { title: "What stood out most?", hint: "Choose the one you are surest of.", topic: "feature" },
};

export const COLOR_LABELS: Record<BodyColor, string> = {
  black: "Black",
  white: "White",
  grey: "Grey or silver",
  brown: "Brown",
  cream: "Cream or tan",
  yellow: "Yellow",
  orange: "Orange",
  red: "Red or pink",
  blue: "Blue",
  green: "Green",
};

export const KIND_QUESTIONS: Record<SpeciesKind, KindQuestions> = {
  penguin: {
    label: "Penguin",
    sizes: [
      { value: "small", label: "Below the knee", hint: "Under 60 cm from bill to tail" },
      { value: "medium", label: "Knee to thigh high", hint: "60–85 cm" },
      { value: "large", label: "Hip high", hint: "85–100 cm" },
      { value: "huge", label: "Waist high or more", hint: "Over 1 m" },
    ],
    features: [
      { value: "whiteEyePatch", label: "White patch above the eye" },
      { value: "whiteFace", label: "White face" },
      { value: "plainHead", label: "Plain dark head" },
      { value: "earPatch", label: "Orange or yellow ear patch" },
      { value: "yellowCrest", label: "Yellow crest or eyebrow" },
      { value: "chestBands", label: "Black bands on the chest" },
    ],
  },
  bird: {
    label: "Other bird",
    sizes: [
      { value: "tiny", label: "Like a sparrow or starling", hint: "Under 25 cm long" },
      { value: "small", label: "Like a pigeon", hint: "25–42 cm long" },
      { value: "medium", label: "Like a gull or duck", hint: "42–65 cm long" },
      { value: "large", label: "Like a goose", hint: "65–100 cm long" },
      { value: "huge", label: "Like a swan", hint: "Over 1 m long, wings about 3 m across" },
    ],
    features: [
      { value: "longWings", label: "Very long, narrow wings" },
      { value: "whiteWingPatches", label: "White patches on the wings" },
      { value: "darkWingM", label: "Dark M across the wings" },
      { value: "whiteRump", label: "White band above the tail" },
      { value: "allWhite", label: "White all over" },
      { value: "allDark", label: "Dark all over" },
      { value: "heavyPaleBill", label: "Heavy, pale bill" },
      { value: "yellowBill", label: "Yellow or orange bill" },
      { value: "redBill", label: "Red bill" },
      { value: "darkCap", label: "Dark cap or hood" },
      { value: "longNeck", label: "Long, snaky neck" },
      { value: "stubbyWings", label: "Dumpy, with short wings" },
      { value: "duckShape", label: "Like a duck or goose" },
      { value: "landBird", label: "Like a songbird or hawk" },
    ],
  },
  seal: {
    label: "Seal or sea lion",
    sizes: [
      { value: "small", label: "A person or smaller", hint: "Under 2 m long" },
      { value: "medium", label: "Like a sofa", hint: "2–3 m long" },
      { value: "large", label: "Like a small car", hint: "3–4 m long" },
      { value: "huge", label: "Like a Zodiac", hint: "Over 4 m long" },
    ],
    features: [
      { value: "earFlaps", label: "Ear flaps, sits upright" },
      { value: "spottedCoat", label: "Spots, blotches or streaks" },
      { value: "plainCoat", label: "Plain coat, lies flat" },
      { value: "largeHead", label: "Big head, long mouth" },
      { value: "trunk", label: "Trunk-like nose" },
      { value: "mane", label: "Thick mane" },
    ],
  },
  whale: {
    label: "Whale or dolphin",
    sizes: [
      { value: "small", label: "Like a person", hint: "Under 4 m long" },
      { value: "medium", label: "One or two Zodiacs", hint: "4–11 m long" },
      { value: "large", label: "Like a bus", hint: "11–18 m long" },
      { value: "huge", label: "Like two buses", hint: "Over 18 m long" },
    ],
    features: [
      { value: "longFlippers", label: "Very long flippers" },
      { value: "tallFin", label: "Tall fin" },
      { value: "smallRearFin", label: "Small fin, far back" },
      { value: "noFin", label: "No fin on the back" },
      { value: "whitePatches", label: "Bold white patches" },
      { value: "bluntHead", label: "Blunt or bulging head" },
      { value: "longBeak", label: "Obvious beak" },
    ],
  },
  fish: {
    label: "Fish",
    sizes: [
      { value: "tiny", label: "Like a finger", hint: "Under 12 cm long" },
      { value: "small", label: "Like a hand", hint: "12–30 cm long" },
      { value: "medium", label: "Like an arm", hint: "30–90 cm long" },
      { value: "large", label: "Like a person", hint: "Over 90 cm long" },
    ],
    features: [
      { value: "broadHead", label: "Broad, blunt head" },
      { value: "longSnout", label: "Long snout or jutting jaw" },
      { value: "silveryBody", label: "Slim and silvery" },
      { value: "blotchedBody", label: "Blotches or bars" },
    ],
  },
  invertebrate: {
    label: "Other creature",
    sizes: [
      { value: "tiny", label: "A speck", hint: "Under 1 cm" },
      { value: "small", label: "Like a finger", hint: "1–10 cm" },
      { value: "medium", label: "Like a hand", hint: "10–30 cm" },
      { value: "large", label: "A dinner plate or more", hint: "Over 30 cm" },
    ],
    features: [
      { value: "shrimpShape", label: "Like a shrimp" },
      { value: "transparentBody", label: "Jelly-like or see-through" },
      { value: "starShape", label: "Star-shaped" },
      { value: "shellOrSpines", label: "Shell, armour or spines" },
      { value: "walkingLegs", label: "Walks on legs" },
      { value: "wormShape", label: "Like a worm" },
    ],
  },
  plant: {
    label: "Plant, lichen or seaweed",
    sizes: [
      { value: "small", label: "Fits in a hand", hint: "Under 20 cm" },
      { value: "medium", label: "Like a person", hint: "Up to 3 m" },
      { value: "large", label: "Many metres", hint: "Over 3 m" },
    ],
    features: [
      { value: "seaweed", label: "Grows in the sea" },
      { value: "grass", label: "Grass or green cushion" },
      { value: "growsOnRock", label: "Grows on bare rock" },
      { value: "colorsSnow", label: "Colours the snow" },
    ],
  },
};

/** Returns each answer in the words of its option, in question order. A skipped answer is undefined. */
export function getAnswerLabels({
  kind,
  size,
  colors = [],
  feature,
}: IdentificationAnswers): Record<QuestionId, string | undefined> {
  const questions = kind && KIND_QUESTIONS[kind];
  return {
    kind: questions?.label,
    size: questions?.sizes.find(({ value }) => value === size)?.label,
    colors: colors.map((color) => COLOR_LABELS[color]).join(", ") || undefined,
    feature: questions?.features.find(({ value }) => value === feature)?.label,
  };
}
