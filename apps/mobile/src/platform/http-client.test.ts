import { SERVER_TIME_HEADER } from "@doorstep/contract/headers";
import { afterEach, expect, test, vi } from "vitest";
import { createHttpClient } from "./http-client";

afterEach(() => void vi.useRealTimers());

test.each([
  ["never ends", () => {}],
  ["is cut off", (controller) => controller.error(new Error())],
])("a response whose body %s counts as offline", async (_description, pull) => {
  vi.useFakeTimers();
  vi.spyOn(globalThis, "fetch").mockResolvedValue(
    new Response(new ReadableStream({ pull }), {
      headers: { [SERVER_TIME_HEADER]: "2027-01-08T14:00:00.000Z" },
    }),
  );
  const http = createHttpClient("https://api.example.com", {
    getState: () => ({ session: null }),
  });

  const failure = http.GET("/v1/me").catch((error) => error);
  await vi.advanceTimersByTimeAsync(30_000);

  expect(await failure).toMatchObject({ code: "offline" });
});
