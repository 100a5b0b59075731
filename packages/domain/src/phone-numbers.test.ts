import { expect, test } from "vitest";
import { getDialableNumber, getPhoneKey } from "./phone-numbers";

test.each([
  ["(617) 555-0142", "6175550142"],
  ["+1 617.555.0142", "+16175550142"],
  ["617-555-0142 ext. 12", "6175550142"],
  ["cell 617 555 0142, home 617 555 0199", "6175550142"],
  ["617-555-0142 / 617-555-0199", "6175550142"],
  ["+44 (0)20 7946 0018", "+442079460018"],
  ["030/23125000", "03023125000"],
])("%j is dialed as %s", (phone, expected) => {
  expect(getDialableNumber(phone)).toBe(expected);
});

test.each([
  ["+1 617 555 0142", "(617) 555-0142"],
  ["+33 1 99 00 12 34", "01 99 00 12 34"],
])("%j and %j have the same key", (international, national) => {
  expect(getPhoneKey(international)).toBe(getPhoneKey(national));
});
