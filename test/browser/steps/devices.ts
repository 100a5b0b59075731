import { expect } from "../../harness/browser";

export function waitForDeviceCount(system, expectedCount) {
  return expect
    .poll(() => system.query("select token from devices"))
    .toHaveLength(expectedCount);
}
