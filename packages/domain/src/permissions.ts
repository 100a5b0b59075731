import type { Trade } from "./catalog";

export const USER_ROLES = ["owner", "member"] as const;
export type UserRole = (typeof USER_ROLES)[number];

/** A signed-in professional. `businessId` is null until they create or join a business. */
export interface UserActor {
  kind: "user";
  id: string;
  sessionId: string;
  role: UserRole;
  businessId: string | null;
}

export interface ProfessionalActor extends UserActor {
  businessId: string;
}

export interface ClientActor {
  kind: "client";
  id: string;
  sessionId: string;
}

export type Actor = UserActor | ClientActor;

export const JOB_SIDES = ["pro", "client"] as const;
export type JobSide = (typeof JOB_SIDES)[number];

export function getJobSide(actor: Actor): JobSide {
  return actor.kind === "client" ? "client" : "pro";
}

export interface JobParties {
  businessId: string;
  assigneeId: string;
  clientId: string | null;
}

export function isProfessional(actor: Actor): actor is ProfessionalActor {
  return actor.kind === "user" && actor.businessId !== null;
}

export function isOwnerOf(actor: Actor, businessId: string | null): boolean {
  return (
    isProfessional(actor) &&
    actor.role === "owner" &&
    actor.businessId === businessId
  );
}

/** An owner manages everyone in the business, and a member only themselves. */
export function canManagePerson(
  actor: Actor,
  person: { id: string; businessId: string | null },
): boolean {
  const isSamePerson =
    isProfessional(actor) &&
    actor.id === person.id &&
    actor.businessId === person.businessId;

  return isSamePerson || isOwnerOf(actor, person.businessId);
}

/** The job's client, its assignee and the business's owner have access. */
export function canAccessJob(actor: Actor, job: JobParties): boolean {
  return actor.kind === "client"
    ? actor.id === job.clientId
    : canManagePerson(actor, {
        id: job.assigneeId,
        businessId: job.businessId,
      });
}

export interface TradeSkills {
  role: UserRole;
  /** The trades that the owner set for a member. */
  trades: readonly Trade[];
}

/** An owner can take any of the business's jobs. */
export function canWorkInTrade(person: TradeSkills, trade: Trade): boolean {
  return person.role === "owner" || person.trades.includes(trade);
}

/** A job's present assignee can go on with it after losing its trade. */
export function canTakeJob(
  person: TradeSkills & { id: string },
  trade: Trade,
  presentAssigneeId: string | undefined,
): boolean {
  return person.id === presentAssigneeId || canWorkInTrade(person, trade);
}
