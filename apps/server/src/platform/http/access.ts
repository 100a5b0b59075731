import {
  isOwnerOf,
  isProfessional,
  type Actor,
  type ClientActor,
  type ProfessionalActor,
  type UserActor,
} from "@doorstep/domain/permissions";

/** The actor that a route's handler receives, by the route's access level. */
export interface ActorByAccess {
  public: null;
  /** Any signed-in user or client. */
  account: Actor;
  client: ClientActor;
  /** A signed-in user, with or without a business. */
  user: UserActor;
  /** An owner or a team member. */
  professional: ProfessionalActor;
  owner: ProfessionalActor;
}

export type Access = keyof ActorByAccess;

export function hasAccess(
  actor: Actor,
  access: Exclude<Access, "public">,
): boolean {
  switch (access) {
    case "account":
      return true;
    case "client":
    case "user":
      return actor.kind === access;
    case "professional":
      return isProfessional(actor);
    case "owner":
      return isProfessional(actor) && isOwnerOf(actor, actor.businessId);
  }
}
