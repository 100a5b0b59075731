import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";

/** Starts an HTTP server on loopback that records each request and answers with `response`. */
export async function startRecordingServer() {
  const recorder = { requests: [], response: { status: 200, body: "" } };

  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const rawBody = await buffer(request);
    const isCompressed = headers["content-encoding"] === "gzip";
    const body = isCompressed ? gunzipSync(rawBody) : rawBody;

    recorder.requests.push({ method, url, headers, body });
    response.writeHead(recorder.response.status).end(recorder.response.body);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  return Object.assign(recorder, {
    host: `127.0.0.1:${server.address().port}`,
    stop: () => server.close(),
  });
}
