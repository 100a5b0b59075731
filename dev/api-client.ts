/** The typed API client of the demo data and the console. It runs in Node and in a browser. */
import { ApiError, errorBodySchema } from "@doorstep/contract/api-error";
import type { components, paths } from "@doorstep/contract/openapi.generated";
import createClient, { type Client } from "openapi-fetch";

export type ApiClient = Client<paths>;
export type Schemas = components["schemas"];

/** Throws the `ApiError` that a non-2xx `response` carries. */
export async function assertSuccess(response: Response): Promise<void> {
  if (response.ok) return;

  const { code, ...details } = errorBodySchema.parse(await response.json());
  throw new ApiError(code, details);
}

export function createApiClient(
  baseUrl: string,
  getToken: () => string | null = () => null,
): ApiClient {
  const api = createClient<paths>({ baseUrl });
  api.use({
    onRequest({ request }) {
      const token = getToken();
      if (token) request.headers.set("authorization", `Bearer ${token}`);
    },
    onResponse: ({ response }) => assertSuccess(response),
  });

  return api;
}

export async function readBody<Body>(
  call: Promise<{ data?: Body; response: Response }>,
): Promise<Body> {
  const { data, response } = await call;
  if (data === undefined) throw new Error(`${response.url} sent no body`);

  return data;
}

/** Returns the request options of a route whose only path parameter is `id`. */
export function buildIdParams(id: string): {
  params: { path: { id: string } };
} {
  return { params: { path: { id } } };
}

export function uploadPhoto(
  api: ApiClient,
  file: Blob,
): Promise<Schemas["Photo"]> {
  const form = new FormData();
  form.append("file", file);

  // The generated types describe the binary part as a string, so the serializer supplies the body.
  return readBody(
    api.POST("/v1/photos", { body: { file: "" }, bodySerializer: () => form }),
  );
}
