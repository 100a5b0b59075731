import type { Page, PageQuery } from "@doorstep/contract/pagination";
import type { ClientJobRequest } from "@doorstep/contract/requests";
import type { ClientActor } from "@doorstep/domain/permissions";
import type { InferResult } from "kysely";
import type { Context } from "../../platform/context";
import {
  fetchPage,
  timeAndIdKeySchema,
} from "../../platform/database/pagination";
import { createNotFoundError } from "../../platform/database/rows";
import { buildRequestView, selectRequestViews } from "./request-view";

function selectClientRequests({ db, ports }: Context, client: ClientActor) {
  return selectRequestViews(db)
    .select((eb) => {
      const offers = eb
        .selectFrom("offers")
        .whereRef("offers.jobRequestId", "=", "jobRequests.id");

      return [
        offers
          .select(eb.fn.countAll<number>().as("count"))
          .where("offers.status", "=", "pending")
          .where("offers.expiresAt", ">", ports.clock.getNow())
          .where("offers.isCovered", "=", true)
          .as("pendingOfferCount"),
        offers
          .innerJoin("jobs", "jobs.offerId", "offers.id")
          .select("jobs.id")
          .where("offers.status", "=", "accepted")
          .as("jobId"),
      ];
    })
    .where("jobRequests.clientId", "=", client.id);
}

function buildClientRequest(
  row: InferResult<ReturnType<typeof selectClientRequests>>[number],
): ClientJobRequest {
  return {
    ...row,
    ...buildRequestView(row),
    pendingOfferCount: row.pendingOfferCount ?? 0,
  };
}

export async function getClientRequest(
  context: Context,
  client: ClientActor,
  requestId: string,
): Promise<ClientJobRequest> {
  const row = await selectClientRequests(context, client)
    .where("jobRequests.id", "=", requestId)
    .executeTakeFirstOrThrow(createNotFoundError);

  return buildClientRequest(row);
}

export async function listClientRequests(
  context: Context,
  client: ClientActor,
  pageQuery: PageQuery,
): Promise<Page<ClientJobRequest>> {
  const page = await fetchPage(
    selectClientRequests(context, client),
    pageQuery,
    {
      columns: ["postedAt", "jobRequests.id"],
      direction: "desc",
      keySchema: timeAndIdKeySchema,
      getSortKey: ({ postedAt, id }) => [postedAt, id],
    },
  );

  return { ...page, items: page.items.map(buildClientRequest) };
}
