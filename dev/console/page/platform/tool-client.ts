import { assertSuccess } from "../../../api-client";
import type { ConsoleSettings } from "../../tool-contract";

/** Calls the console's own server: a POST with `body`, and otherwise a GET. */
export async function callTool<Result = unknown>(
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(
    `/dev/${path}`,
    body && {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    },
  );
  await assertSuccess(response);

  return response.json() as Promise<Result>;
}

export const settings = await callTool<ConsoleSettings>("settings");
