import type { ChatThread } from "@doorstep/contract/chat";
import type { UnreadCount } from "@doorstep/contract/fields";
import type { Page, PageQuery } from "@doorstep/contract/pagination";
import type {
  ClientActor,
  ProfessionalActor,
} from "@doorstep/domain/permissions";
import { expressionBuilder, sql, type Expression, type SqlBool } from "kysely";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { matchAny } from "../../platform/database/expressions";
import {
  fetchPage,
  timeAndIdKeySchema,
} from "../../platform/database/pagination";
import type { DB } from "../../platform/database/tables.generated";
import { buildMessageView, selectMessageViews } from "./message-view";
import { buildThreadView, selectThreadViews } from "./thread-view";

type ChatActor = ProfessionalActor | ClientActor;

function buildMembershipFilter(actor: ChatActor): Expression<SqlBool> {
  const eb = expressionBuilder<DB, "chatThreads" | "jobs">();
  if (actor.kind === "client") return eb("chatThreads.clientId", "=", actor.id);

  const isOfBusiness = eb("chatThreads.businessId", "=", actor.businessId);

  return actor.role === "owner"
    ? isOfBusiness
    : isOfBusiness.and("jobs.assigneeId", "=", actor.id);
}

/** Lists the actor's threads that have a message or a job event, most recently active first. */
export async function listThreads(
  { db, ports }: Context,
  actor: ChatActor,
  pageQuery: PageQuery,
): Promise<Page<ChatThread>> {
  const query = selectThreadViews(db, actor).where(
    buildMembershipFilter(actor),
  );
  const page = await fetchPage(query, pageQuery, {
    columns: ["chatThreads.lastMessageAt", "chatThreads.id"],
    direction: "desc",
    keySchema: timeAndIdKeySchema,
    getSortKey: ({ lastMessageAt, threadId }) => [lastMessageAt, threadId],
  });

  const lastMessageIds = page.items.flatMap((row) => row.lastMessageId ?? []);
  const messageRows = await selectMessageViews(db)
    .where("messages.id", "=", matchAny(lastMessageIds))
    .execute();
  const lastMessages = messageRows.map(buildMessageView);

  const items = page.items.map((row) =>
    buildThreadView(
      row,
      lastMessages.find(({ id }) => id === row.lastMessageId) ?? null,
      ports.clock.getNow(),
    ),
  );

  return { ...page, items };
}

export function countUnreadMessages(
  db: Database,
  actor: ChatActor,
): Promise<UnreadCount> {
  // As a join, it could be planned to start from all of the actor's threads and not from the unread ones.
  const isMember = db
    .selectFrom("chatThreads")
    .leftJoin("jobs", "jobs.offerId", "chatThreads.offerId")
    .select(sql`${buildMembershipFilter(actor)}`.as("isMember"))
    .where("chatThreads.id", "=", sql.ref<string>("chatReadStates.threadId"));

  return db
    .selectFrom("chatReadStates")
    .select(sql<number>`coalesce(sum(unread_count), 0)`.as("unreadCount"))
    .where("chatReadStates.accountId", "=", actor.id)
    .where("chatReadStates.unreadCount", ">", sql.lit(0))
    .where(sql<boolean>`${isMember}`)
    .executeTakeFirstOrThrow();
}
