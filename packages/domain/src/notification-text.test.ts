import fc from "fast-check";
import { expect, test } from "vitest";
import { truncateNotificationText } from "./notification-text";

test("short texts are unchanged", () => {
  const text = { title: "Zoë", body: 'The pipe is 1/2" wide' };

  expect(truncateNotificationText(text)).toEqual(text);
});

test("a long text ends with an ellipsis after a whole character", () => {
  const { title } = truncateNotificationText({
    title: "👩‍🔧".repeat(50),
    body: "",
  });

  expect(title).toBe(`${"👩‍🔧".repeat(17)}…`);
});

test("any text fits in a quarter of a push payload", () => {
  const longText = fc
    .string({ unit: "binary", minLength: 1 })
    .map((text) => text.repeat(300));

  fc.assert(
    fc.property(longText, longText, (title, body) => {
      const json = JSON.stringify(truncateNotificationText({ title, body }));

      expect(Buffer.byteLength(json)).toBeLessThan(1024);
    }),
    { examples: [["\u0001".repeat(900), '"'.repeat(900)]] },
  );
});
