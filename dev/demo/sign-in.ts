import type { Session } from "@doorstep/contract/accounts";
import { createApiClient, readBody } from "../api-client";
import type { FakePorts } from "../fakes";

interface ServerWithInbox {
  url: string;
  fakes: Pick<FakePorts, "mailer">;
}

/** Requests a sign-in code, reads it from the inbox and verifies it. */
export async function signInWithCode(
  server: ServerWithInbox,
  authPath: "/v1/auth" | "/v1/client/auth",
  email: string,
): Promise<Session> {
  const api = createApiClient(server.url);
  await api.POST(`${authPath}/request-code`, { body: { email } });
  const code = server.fakes.mailer.getSignInCode(email);

  return readBody(api.POST(`${authPath}/verify`, { body: { email, code } }));
}

export async function signUpHomeowner(
  server: ServerWithInbox,
  { email, firstName }: { email: string; firstName: string },
): Promise<Session> {
  const session = await signInWithCode(server, "/v1/client/auth", email);
  const api = createApiClient(server.url, () => session.token);
  await api.PATCH("/v1/client/me", { body: { firstName } });

  return session;
}
