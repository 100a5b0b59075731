/**
 * What the server requires of an ImageInterpreter. To test your own, copy
 * fixtures/keyword-interpreter.ts and run:
 *
 *   IMAGE_INTERPRETER_FIXTURE=path/to/fixture.ts npx vitest run test/contracts/image-interpreter
 */
import { LOW_CONFIDENCE_THRESHOLD } from "@doorstep/domain/matching";
import { REQUESTABLE_TRADES } from "@doorstep/server/features/requests/catalog";
import { interpreterReplySchema } from "@doorstep/server/features/requests/interpreter-reply";
import { expect, test } from "vitest";
import { createImage } from "../factories/photos";
import { loadFixture } from "./load-fixture";

const { interpreter, sinkLeakPhoto } = await loadFixture(
  "IMAGE_INTERPRETER_FIXTURE",
  "test/contracts/fixtures/keyword-interpreter.ts",
);
const blankPhoto = await createImage().jpeg().toBuffer();

const SINK_LEAK_DESCRIPTION = "The trap under my kitchen sink is leaking.";

/** Rejects when the reply fails the schema that the server applies. */
async function interpretJob(description, photos) {
  const reply = await interpreter.interpretJob({
    description,
    photos,
    catalog: REQUESTABLE_TRADES,
  });

  return interpreterReplySchema.parse(reply);
}

test("a leaking sink is a plumber's leak repair, with confidence", async () => {
  const interpretation = await interpretJob(SINK_LEAK_DESCRIPTION, [
    sinkLeakPhoto,
  ]);

  expect(interpretation).toMatchObject({
    trade: "plumbing",
    jobTypes: expect.arrayContaining(["leak_repair"]),
  });
  expect(interpretation.confidence).toBeGreaterThanOrEqual(
    LOW_CONFIDENCE_THRESHOLD,
  );
});

test("six photos are accepted", async () => {
  const photos = Array.from({ length: 6 }, () => sinkLeakPhoto);

  expect(await interpretJob(SINK_LEAK_DESCRIPTION, photos)).toMatchObject({
    trade: "plumbing",
  });
});

test("the description decides when the photo shows nothing", async () => {
  expect(
    await interpretJob("The outlet in the hall has no power.", [blankPhoto]),
  ).toMatchObject({ trade: "electrical" });
});

test.each([
  ["vague", "Please come and take a look."],
  ["empty", ""],
  ["only symbols", '🙂 {"a": [1]} \\ (*'],
])(
  "confidence is low when the photo shows nothing and the description is %s",
  async (_kind, description) => {
    const { confidence } = await interpretJob(description, [blankPhoto]);

    expect(confidence).toBeLessThan(LOW_CONFIDENCE_THRESHOLD);
  },
);
