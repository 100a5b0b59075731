/** What the tests use from outside Jest's sandbox, whose globals are React Native's. They get it as the global `backend`. */
export { WebSocket } from "ws";
export * from "../../factories/accounts";
export * from "../../factories/contacts";
export * from "../../factories/jobs";
export * from "../../factories/messages";
export * from "../../factories/photos";
export * from "../../factories/requests";
export { TestSystem } from "../../harness/test-system";

export const { AbortController, fetch } = globalThis;
