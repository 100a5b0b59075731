import type { Session } from "@doorstep/contract/accounts";
import { useStore } from "zustand";
import { clearAccountStorage } from "./account-storage";
import { useRuntime, type Runtime } from "./runtime";

export function useSession(): Session | null {
  return useStore(useRuntime().sessionStore, (state) => state.session);
}

async function wipeAccountData({ services }: Runtime): Promise<void> {
  await clearAccountStorage();
  await services.files.clearFiles();
}

export async function beginSession(
  runtime: Runtime,
  session: Session,
): Promise<void> {
  if (runtime.sessionStore.getState().expiredUserId !== session.userId)
    await wipeAccountData(runtime);

  runtime.sessionStore.setState({ session, expiredUserId: null });
}

/** Clears the session and wipes its data from the device. It does not call the server. */
export async function endSession(runtime: Runtime): Promise<void> {
  runtime.sessionStore.setState({ session: null, expiredUserId: null });
  await wipeAccountData(runtime);
}
