import type { Server } from "node:http";
import type { Context } from "./context";
import type { Route } from "./http/route";
import type { Subscription } from "./tasks/subscription";

/** Acts on rows whose deadline has passed. Runs each minute, possibly in several processes at once. */
export type DeadlineProcessor = (context: Context) => Promise<void>;

export interface Feature {
  routes?: Route[];
  subscriptions?: Subscription[];
  deadlineProcessors?: DeadlineProcessor[];
  /** Starts work that lasts as long as the server, and returns the function that stops it. */
  start?: (context: Context, httpServer: Server) => () => Promise<void>;
}
