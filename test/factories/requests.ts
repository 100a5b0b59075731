import { CENTER, createClient, createOwner } from "./accounts";
import { uploadPhoto } from "./photos";

const KM_PER_DEGREE_LATITUDE = 111.195;

const LEAK_INTERPRETATION = {
  trade: "plumbing",
  issue: "leaking sink trap",
  confidence: 0.82,
  estHours: 1,
};

/** Returns a New York time in January 2027 as the API writes it. The 11th is the Monday after START_TIME. */
export function getJanuaryTime(time, dayOfMonth = 11) {
  return new Date(
    `2027-01-${String(dayOfMonth).padStart(2, "0")}T${time}-05:00`,
  ).toISOString();
}

export function getAddressAtDistance(distanceKm) {
  return {
    addressLat: CENTER.lat + distanceKm / KM_PER_DEGREE_LATITUDE,
    addressLng: CENTER.lng,
  };
}

/** Builds a one-hour leak repair, 12 km from CENTER, for Monday 08:00-17:00. */
export async function buildRequest(
  system,
  client,
  { interpretation, ...fields } = {},
) {
  const reply = { ...LEAK_INTERPRETATION, ...interpretation };
  const request = {
    description:
      "Water drips from the pipe under the kitchen sink whenever the tap runs.",
    photoIds: fields.photoIds ?? [(await uploadPhoto(client)).id],
    selectedTrade: reply.trade,
    addressText: "14 Alder Street, Englewood, NJ",
    ...getAddressAtDistance(12),
    windowStart: getJanuaryTime("08:00"),
    windowEnd: getJanuaryTime("17:00"),
    cardToken: "tok_visa",
    ...fields,
  };
  system.ports.imageInterpreter?.repliesByDescription.set(
    request.description,
    reply,
  );

  return request;
}

export async function postRequest(system, client, options) {
  return client.post(
    "/v1/client/requests",
    await buildRequest(system, client, options),
  );
}

export async function listOffers(owner) {
  const { items } = await owner.get("/v1/offers?limit=200");

  return items;
}

/** Posts a request and returns the owner's offer for it. Other options go to `buildRequest`. */
export async function createOffer(
  system,
  { owner, client, ...requestOptions } = {},
) {
  owner ??= await createOwner(system);
  client ??= await createClient(system);

  const request = await postRequest(system, client, requestOptions);
  const offer = (await listOffers(owner)).find(
    ({ jobRequestId }) => jobRequestId === request.id,
  );
  if (!offer)
    throw new Error(
      `Request ${request.id} did not match business ${owner.business.id}`,
    );

  return { owner, client, request, offer };
}
