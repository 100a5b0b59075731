import { expect, test } from "vitest";
import { addMessages, isHistoryCurrent, mergeLatestPage } from "./history";

function buildMessages(...sequences) {
  return sequences.map((sequence) => ({ id: `id-${sequence}`, sequence }));
}

test("messages that arrive twice or out of order are listed once and in order", () => {
  expect(addMessages(buildMessages(3, 1), buildMessages(2, 3))).toEqual(
    buildMessages(3, 2, 1),
  );
});

test("the latest page keeps older messages that continue it", () => {
  expect(
    mergeLatestPage(buildMessages(3, 2, 1), buildMessages(4, 3), 3),
  ).toEqual(buildMessages(4, 3, 2, 1));
});

test("the latest page drops older messages beyond a gap", () => {
  expect(
    mergeLatestPage(buildMessages(7, 2, 1), buildMessages(9, 8), 7),
  ).toEqual(buildMessages(9, 8, 7));
});

test("the latest page keeps a message that arrived during its request", () => {
  expect(mergeLatestPage(buildMessages(3), buildMessages(2, 1), 0)).toEqual(
    buildMessages(3, 2, 1),
  );
});

test("the latest page drops a known message that the server has deleted", () => {
  expect(mergeLatestPage(buildMessages(2, 1), buildMessages(1), 2)).toEqual(
    buildMessages(1),
  );
});

test.each([
  [[3, 2, 1], true],
  [[2, 1], false],
  [[3, 1], false],
])(
  "the history %j of a thread with three messages is current: %s",
  (sequences, expected) => {
    expect(isHistoryCurrent(buildMessages(...sequences), 3)).toBe(expected);
  },
);
