import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { delay } from "es-toolkit/promise";
import { useRuntime, type Runtime } from "../../platform/runtime";
import { endSession } from "../../platform/session";
import { revokeSession } from "../../platform/session-revocation";

/** A slow server delays signing out by at most this long; the revocation then continues in the background. */
const REVOCATION_TIMEOUT_MS = 3000;

async function signOut(runtime: Runtime): Promise<void> {
  const { services, sessionStore } = runtime;
  const { session } = sessionStore.getState();
  if (session)
    await Promise.race([
      revokeSession(services, session.token),
      delay(REVOCATION_TIMEOUT_MS),
    ]);

  services.push.unregisterDevice();
  await endSession(runtime);
}

/** Signs out on the server and on the device. It also succeeds offline. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();

  return useMutation({ mutationFn: () => signOut(runtime) });
}
