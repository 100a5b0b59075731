import { expect, test } from "vitest";
import { listAxisTicks } from "./axis-ticks";

test.each([
  [18000, [0, 10000, 20000]],
  [100000, [0, 50000, 100000]],
  [80001, [0, 50000, 100000]],
  [0.33, [0, 0.2, 0.4]],
])(
  "an axis for values up to %d has the ticks %j",
  (maxValue, expectedTicks) => {
    expect(listAxisTicks(maxValue)).toEqual(expectedTicks);
  },
);
