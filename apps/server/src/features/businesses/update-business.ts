import type {
  Account,
  UpdateBusinessInput,
} from "@doorstep/contract/businesses";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import type { RowUpdate } from "../../platform/database/rows";
import { runTransaction } from "../../platform/database/transaction";
import { assertOwnPhotos } from "../media/photos";
import { getPlaceAtPoint } from "../places/places";
import { getTimeZoneAtPoint } from "../places/time-zones";
import { getBusinessRow, saveBusiness } from "./businesses";
import { getAccount } from "./get-account";

/** Derives place name and time zone from a moved center. An unchanged center keeps an edited zone. */
async function deriveCenterDetails(
  context: Context,
  businessId: string,
  { centerLat: lat, centerLng: lng }: UpdateBusinessInput,
): Promise<RowUpdate<"businesses">> {
  if (lat === undefined || lng === undefined) return {};

  const business = await getBusinessRow(context.db, businessId);
  if (business.centerLat === lat && business.centerLng === lng) return {};

  const place = await getPlaceAtPoint(context, { lat, lng });

  return { placeName: place.name, timeZone: getTimeZoneAtPoint(place) };
}

export async function updateBusiness(
  context: Context,
  actor: ProfessionalActor,
  input: UpdateBusinessInput,
): Promise<Account> {
  for (const field of ["logoPhotoId", "coverPhotoId"] as const) {
    const photoId = input[field];
    if (photoId) await assertOwnPhotos(context.db, actor, [photoId], field);
  }

  const centerDetails = await deriveCenterDetails(
    context,
    actor.businessId,
    input,
  );
  await runTransaction(context, (tx) =>
    saveBusiness(tx, actor.businessId, { ...centerDetails, ...input }),
  );

  return getAccount(context.db, actor);
}
