import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A TCP proxy in front of a server. Cutting it ends open WebSockets, which a browser's offline mode may not. */
export async function startNetworkProxy(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const deviceSockets = new Set();
  let mode = "connected";

  const proxy = createServer((deviceSocket) => {
    if (mode === "cut") return deviceSocket.destroy();

    const serverSocket = connect(port, hostname);
    deviceSockets.add(deviceSocket);
    deviceSocket.pipe(serverSocket);
    serverSocket.on("data", (data) => {
      if (mode === "connected") deviceSocket.write(data);
    });

    for (const socket of [deviceSocket, serverSocket]) {
      // A close event follows each error.
      socket.on("error", () => {});
      socket.on("close", () => {
        deviceSockets.delete(deviceSocket);
        deviceSocket.destroy();
        serverSocket.destroy();
      });
    }
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");

  function cutConnections() {
    mode = "cut";
    for (const socket of deviceSockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    countConnections: () => deviceSockets.size,
    cutConnections,
    /** Requests and frames still reach the server, and its answers are lost. End it with `cutConnections`. */
    dropResponses() {
      mode = "dropping_responses";
    },
    allowConnections() {
      mode = "connected";
    },
    stop() {
      cutConnections();
      proxy.close();
    },
  };
}
