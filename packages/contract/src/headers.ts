/** Carries the server's clock on every response, as ISO 8601. The app takes "now" from it. */
export const SERVER_TIME_HEADER = "x-server-time";
