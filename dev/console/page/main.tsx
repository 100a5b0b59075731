import { render } from "preact";
import { App } from "./app";
import { api } from "./platform/api";
import { connectSocket } from "./platform/socket";
import { sessionToken } from "./platform/session";

render(<App />, document.body);

if (sessionToken) {
  connectSocket(sessionToken);

  // With a registered device, the homeowner's pushes appear in the developer tools.
  await api.PUT("/v1/client/device", {
    body: { platform: "ios", token: `console-${crypto.randomUUID()}` },
  });
}
