import type { Database } from "@doorstep/server/platform/database/connection";
import { findHomeownerId, findProfessionalId } from "./accounts";
import { DEMO_MEMBER, DEMO_OWNER } from "./data/businesses";
import { DEMO_HOMEOWNER } from "./data/homeowners";

export interface DemoLogin {
  email: string;
  description: string;
}

const LOGINS = [
  {
    email: DEMO_OWNER.email,
    description: "in the app: owns a plumbing firm",
    findAccountId: findProfessionalId,
  },
  {
    email: DEMO_MEMBER.email,
    description: "in the app: works in that firm",
    findAccountId: findProfessionalId,
  },
  {
    email: DEMO_HOMEOWNER.email,
    description: "in the console: one of its clients",
    findAccountId: findHomeownerId,
  },
];

export async function listDemoLogins(db: Database): Promise<DemoLogin[]> {
  const logins: DemoLogin[] = [];
  for (const { findAccountId, ...login } of LOGINS) {
    if (await findAccountId(db, login.email)) logins.push(login);
  }

  return logins;
}
