import { INITIAL_QUESTIONNAIRE, reduceQuestionnaire } from "./questionnaire";

const NEXT = { type: "next" };
const COMPLETED_STATE = {
  answers: { kind: "seal", size: "huge", colors: ["brown"], feature: "trunk" },
  step: "results",
  isRevising: false,
};

const applyActions = (state, ...actions) => actions.reduce(reduceQuestionnaire, state);

it("asks for the size after the kind", () => {
  expect(applyActions(INITIAL_QUESTIONNAIRE, { type: "answer", answers: { kind: "seal" } }, NEXT).step).toBe(
    "size",
  );
});

it("asks for the colours after a skipped kind", () => {
  expect(applyActions(INITIAL_QUESTIONNAIRE, NEXT).step).toBe("colors");
});

it("omits the feature question after a skipped kind", () => {
  expect(applyActions(INITIAL_QUESTIONNAIRE, NEXT, NEXT).step).toBe("results");
});

it.each(["next", "back"])("returns from a revised question to the results on %s", (type) => {
  expect(applyActions(COMPLETED_STATE, { type: "revise", questionId: "size" }, { type })).toEqual(
    COMPLETED_STATE,
  );
});

describe("after the kind is changed", () => {
  const state = applyActions(
    COMPLETED_STATE,
    { type: "revise", questionId: "kind" },
    { type: "answer", answers: { kind: "whale" } },
    NEXT,
  );

  it("clears the size and the feature", () => {
    expect(state.answers).toEqual({ kind: "whale", colors: ["brown"] });
  });

  it("asks for the size again", () => {
    expect(state.step).toBe("size");
  });
});
