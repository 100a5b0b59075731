import type { Offer } from "@doorstep/contract/offers";
import type { Page, PageQuery } from "@doorstep/contract/pagination";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import {
  buildPage,
  decodeCursor,
  timeAndIdKeySchema,
} from "../../platform/database/pagination";
import { getBusinessRow } from "../businesses/businesses";
import { isOfferCovered } from "./offer-coverage";
import {
  buildOfferView,
  selectOfferViews,
  type OfferViewRow,
} from "./offer-view";

type SortKey = [createdAt: Date, offerId: string];

function fetchPendingOffers(
  { db, ports }: Context,
  actor: ProfessionalActor,
  after: SortKey | null,
  rowCount: number,
): Promise<OfferViewRow[]> {
  let query = selectOfferViews(db, actor)
    .where("offers.status", "=", sql.lit("pending"))
    .where("offers.expiresAt", ">", ports.clock.getNow());
  if (after)
    query = query.where((eb) =>
      eb(eb.refTuple("offers.createdAt", "offers.id"), "<", eb.tuple(...after)),
    );

  return query
    .orderBy("offers.createdAt", "desc")
    .orderBy("offers.id", "desc")
    .limit(rowCount)
    .execute();
}

/** Lists pending offers, newest first, without those that the business no longer covers. */
export async function listOffers(
  context: Context,
  actor: ProfessionalActor,
  { cursor, limit }: PageQuery,
): Promise<Page<Offer>> {
  const business = await getBusinessRow(context.db, actor.businessId);
  const coveredRows: OfferViewRow[] = [];

  // Coverage is a domain rule and not SQL, so rows are fetched until the page is full.
  let after = cursor ? decodeCursor(cursor, timeAndIdKeySchema) : null;
  do {
    const rows = await fetchPendingOffers(context, actor, after, limit + 1);
    coveredRows.push(
      ...rows.filter((row) => isOfferCovered(business, row, row.trade)),
    );

    const lastRow = rows[limit];
    after = lastRow ? [lastRow.createdAt, lastRow.offerId] : null;
  } while (after && coveredRows.length <= limit);

  const offers = coveredRows.map((row) =>
    buildOfferView(row, context.ports.clock.getNow()),
  );

  return buildPage(offers, limit, (offer) => [offer.createdAt, offer.id]);
}
