import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { z } from "zod";
import { createResponseSerializer } from "./response-serializer";

const authorSchema = z.object({ name: z.string() }).meta({ id: "TestAuthor" });

const serializeResponse = createResponseSerializer({
  schema: z.object({
    text: z.string(),
    amount: z.number().nullable(),
    sentAt: z.date().nullable(),
    author: authorSchema.nullable(),
  }),
});

const RESPONSE = { text: "", amount: null, sentAt: null, author: null };

// Test files share the registry, from which the OpenAPI document is generated.
afterAll(() => z.globalRegistry.remove(authorSchema));

test("a valid response is written as JSON.stringify writes it", () => {
  const text = fc.oneof(
    fc.string({ unit: "binary-ascii", size: "large" }),
    fc.string({ unit: "binary" }),
  );
  const responses = fc.record({
    text,
    amount: fc.option(fc.double({ noNaN: true, noDefaultInfinity: true })),
    sentAt: fc.option(fc.date({ noInvalidDate: true })),
    author: fc.option(fc.record({ name: text })),
  });

  fc.assert(
    fc.property(responses, (response) => {
      expect(JSON.parse(serializeResponse(response))).toEqual(
        JSON.parse(JSON.stringify(response)),
      );
    }),
  );
});

test("a field that the schema does not name is dropped", () => {
  const author = { name: "Maya", email: "maya@example.com" };

  expect(
    JSON.parse(serializeResponse({ ...RESPONSE, author, cardToken: "tok" })),
  ).toEqual({ ...RESPONSE, author: { name: "Maya" } });
});

test("a value of the wrong type is rejected and not coerced", () => {
  expect(() => serializeResponse({ ...RESPONSE, text: null })).toThrow(
    z.ZodError,
  );
});
