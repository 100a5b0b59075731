import type { components, paths } from "@doorstep/contract/openapi.generated";
import type { Client } from "openapi-fetch";
import createQueryHooks, { type OpenapiQueryClient } from "openapi-react-query";
import { createContext, use } from "react";
import { createHttpClient } from "./http-client";
import type { Services } from "./services";
import { wipeCachesOnExpiry } from "./session-expiry";
import { createSessionStore, type SessionStore } from "./session-store";

/** The API's named types as they arrive in JSON: `Schemas["Job"]`. */
export type Schemas = components["schemas"];

/** The objects that exist once for the life of the app. */
export interface Runtime {
  services: Services;
  sessionStore: SessionStore;
  /** The typed client, for calls outside React Query. It rejects with `ApiError`. */
  http: Client<paths>;
  api: OpenapiQueryClient<paths>;
}

export function createRuntime(services: Services): Runtime {
  const sessionStore = createSessionStore(services.secureStorage);
  wipeCachesOnExpiry(sessionStore, services.files);
  const http = createHttpClient(services.apiUrl, sessionStore);

  return { services, sessionStore, http, api: createQueryHooks(http) };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime was called outside RuntimeContext");

  return runtime;
}

/** Returns the typed React Query hooks: `useApi().useQuery("get", "/v1/me")`. */
export function useApi(): Runtime["api"] {
  return useRuntime().api;
}
