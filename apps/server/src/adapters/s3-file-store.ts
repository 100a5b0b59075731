import { AwsClient } from "aws4fetch";
import { LoggableError } from "../platform/logging/serialize-error";
import type { FileStore } from "../ports/file-store";

export interface S3Settings {
  /** In path style or virtual-hosted style, without a trailing slash. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3FileStore(
  { bucketUrl, ...credentials }: S3Settings,
  timeoutMs: number,
): FileStore {
  const client = new AwsClient({ ...credentials, service: "s3", retries: 2 });

  /** Resolves to the response body, or to null when `key` does not exist. */
  async function sendRequest(
    method: "GET" | "PUT" | "DELETE",
    key: string,
    content?: Buffer,
  ): Promise<Buffer | null> {
    const path = key.split("/").map(encodeURIComponent).join("/");
    const response = await client.fetch(`${bucketUrl}/${path}`, {
      method,
      body: content && new Uint8Array(content),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;

    // A missing bucket also has status 404, and must not pass for a missing file.
    const errorCode = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1];
    if (errorCode === "NoSuchKey" && method !== "PUT") return null;

    throw new LoggableError(
      `S3 ${method} failed with status ${response.status}: ${errorCode ?? "no error code"}`,
    );
  }

  return {
    async writeFile(key, content) {
      await sendRequest("PUT", key, content);
    },
    readFile: (key) => sendRequest("GET", key),
    async deleteFile(key) {
      await sendRequest("DELETE", key);
    },
  };
}
