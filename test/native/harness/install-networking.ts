/**
 * Gives the app a phone's `fetch`, `Request`, `FormData` and `WebSocket`, where Jest would leave Node's.
 * Only their native halves are replaced, by Node's network clients.
 */
import { DeviceEventEmitter, NativeModules } from "react-native";

const { SharedObject, modules } = globalThis.expo;

class NativeResponse extends SharedObject {
  get status() {
    return this.nodeResponse.status;
  }

  get _rawHeaders() {
    return [...this.nodeResponse.headers];
  }

  text() {
    return this.nodeResponse.text();
  }

  async arrayBuffer() {
    // The copy is an instance of the sandbox's ArrayBuffer.
    return Uint8Array.from(await this.nodeResponse.bytes()).buffer;
  }
}

class NativeRequest extends SharedObject {
  controller = new backend.AbortController();

  constructor(response) {
    super();
    this.response = response;
  }

  async start(url, { method, headers }, body) {
    const { signal } = this.controller;
    const options = { method, headers, body, signal };
    this.response.nodeResponse = await backend.fetch(url, options);
  }

  cancel() {
    this.controller.abort();
  }
}

const socketsById = new Map();

const webSocketModule = {
  connect(url, _protocols, _options, id) {
    const emitEvent = (name, event) =>
      DeviceEventEmitter.emit(name, { id, ...event });
    const socket = new backend.WebSocket(url)
      .on("open", () => {
        // As on Android, a socket cannot be closed until it is open.
        socketsById.set(id, socket);
        emitEvent("websocketOpen");
      })
      .on("message", (data) =>
        emitEvent("websocketMessage", { type: "text", data: String(data) }),
      )
      .on("close", (code) => emitEvent("websocketClosed", { code }))
      .on("error", ({ message }) => emitEvent("websocketFailed", { message }));
  },
  send: (text, id) => socketsById.get(id).send(text),
  close: (code, reason, id) => socketsById.get(id)?.close(code, reason),
};

Object.assign(modules.ExpoFetchModule, { NativeRequest, NativeResponse });
Object.assign(NativeModules.WebSocketModule, webSocketModule);

function requireLibrary(path) {
  return jest.requireActual(`react-native/Libraries/${path}`).default;
}

// React Native installs its Headers, Request and Response only where `fetch` is missing.
globalThis.fetch = undefined;
requireLibrary("Network/fetch");

globalThis.Blob = requireLibrary("Blob/Blob");
globalThis.FormData = requireLibrary("Network/FormData");
globalThis.WebSocket = requireLibrary("WebSocket/WebSocket");
globalThis.fetch = jest.requireActual("expo/fetch").fetch;
jest.requireActual("expo/src/winter/FormData").installFormDataPatch(FormData);
