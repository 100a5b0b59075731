import { TRADES, listRequestableJobTypes } from "@doorstep/domain/catalog";
import { expect, test } from "vitest";
import { KeywordInterpreter } from "./keyword-interpreter";
import { KEYWORD_RULES } from "./keyword-table";

function interpretDescription(description) {
  return new KeywordInterpreter().interpretJob({ description });
}

test.each(TRADES)("every job type of %s has a rule", (trade) => {
  const jobTypes = KEYWORD_RULES[trade].map((rule) => rule.jobType);

  expect(new Set([...jobTypes, "general_work"])).toEqual(
    new Set(listRequestableJobTypes(trade)),
  );
});

test("a leak under the sink is a leaking sink trap", async () => {
  expect(
    await interpretDescription("My kitchen sink is leaking"),
  ).toMatchObject({
    trade: "plumbing",
    issue: "leaking sink trap",
    confidence: 0.82,
    estHours: 1.5,
  });
});

test.each([
  ["The shower WON’T DRAIN", "drain_clearing"],
  ["No hot water since Sunday", "water_heater"],
  ["The dishwasher leaks", "dishwasher"],
  ["Water drips from the ceiling when it rains", "roof_leak"],
  ["The gutters are clogged", "gutters"],
  ["An outlet sparked and is dead now", "outlet_or_switch"],
  ["The grass is getting long", "lawn_mowing"],
  ["We want to redo our bathroom", "bathroom_remodel"],
  ["The AC blows warm air", "air_conditioning"],
  ["Please repaint the bedroom", "interior_painting"],
  ["Please stain the deck", "staining"],
  ["The back door won't shut", "door_repair"],
  ["Red wine spilled on the carpet", "carpet_cleaning"],
  ["We need new carpet upstairs", "carpet_fitting"],
  ["The mortar is falling out", "brick_repair"],
])("%j is %s", async (description, jobType) => {
  expect(await interpretDescription(description)).toMatchObject({
    jobTypes: [jobType],
    confidence: 0.82,
  });
});

test.each(["Something makes an odd noise", "I need a plumber"])(
  "%j has low confidence",
  async (description) => {
    expect((await interpretDescription(description)).confidence).toBeLessThan(
      0.6,
    );
  },
);
