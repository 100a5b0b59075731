import { ApiError } from "@doorstep/contract/api-error";
import type { Actor } from "@doorstep/domain/permissions";
import {
  authenticateToken,
  createSession,
} from "@doorstep/server/features/accounts/sessions";
import type { Database } from "@doorstep/server/platform/database/connection";
import { memoize } from "es-toolkit/function";
import { createApiClient, type ApiClient } from "../api-client";
import type { Professional } from "./data/businesses";
import type { Homeowner } from "./data/homeowners";
import { uploadPicture, type PictureName } from "./pictures";
import type { SeedServer } from "./seed-server";
import { signInWithCode, signUpHomeowner } from "./sign-in";

export interface DemoAccount {
  actor: Actor;
  api: ApiClient;
  /** Uploads the picture on its first use, and returns the id of the photo. */
  getPhotoId: (picture: PictureName) => Promise<string>;
}

export async function findProfessionalId(
  db: Database,
  email: string,
): Promise<string | undefined> {
  const user = await db
    .selectFrom("users")
    .select("id")
    .where((eb) => eb.and({ email, disabledAt: null }))
    .where("businessId", "is not", null)
    .executeTakeFirst();

  return user?.id;
}

export async function findHomeownerId(
  db: Database,
  email: string,
): Promise<string | undefined> {
  const client = await db
    .selectFrom("clients")
    .select("id")
    .where((eb) => eb.and({ email, disabledAt: null }))
    .executeTakeFirst();

  return client?.id;
}

/** Opens one session for each person in the demo. */
export class DemoAccounts {
  constructor(
    private readonly server: SeedServer,
    private readonly nowMs: number,
  ) {}

  /** Rejects with an `ApiError` if the account was deleted or has left its business. */
  readonly getProfessional = memoize(async ({ email }: Professional) => {
    const userId = await findProfessionalId(this.server.context.db, email);
    if (!userId) throw new ApiError("account_deleted");

    return this.openSession(userId);
  });

  /** Signs the homeowner up on their first use. */
  readonly getHomeowner = memoize(async (homeowner: Homeowner) => {
    const clientId =
      (await findHomeownerId(this.server.context.db, homeowner.email)) ??
      (await signUpHomeowner(this.server, homeowner)).userId;

    return this.openSession(clientId);
  });

  async signUpProfessional({ email }: Professional): Promise<DemoAccount> {
    const { userId } = await signInWithCode(this.server, "/v1/auth", email);

    return this.openSession(userId);
  }

  /** Bypasses the sign-in code, whose rate limit must stay free for the developer. */
  private async openSession(accountId: string): Promise<DemoAccount> {
    const { context, url } = this.server;

    // Dated from the present, the session outlasts the simulated months.
    const clock = { getNow: () => new Date(this.nowMs) };
    const { token } = await createSession(
      { ...context, ports: { ...context.ports, clock } },
      accountId,
    );
    const api = createApiClient(url, () => token);

    return {
      actor: await authenticateToken(context, token),
      api,
      getPhotoId: memoize((picture: PictureName) =>
        uploadPicture(api, picture),
      ),
    };
  }
}
