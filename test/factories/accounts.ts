import { createApiClient } from "../harness/api-client";

/** Midtown Manhattan, on the matching grid. */
export const CENTER = { lat: 40.75, lng: -73.99 };

/** Together they quote 15,000-20,000 cents for a leak repair. */
export const LEAK_REPAIR_PRICES = [
  {
    trade: "plumbing",
    jobType: "leak_repair",
    name: "Leak repair labor",
    unit: "job",
    minCents: 8000,
    maxCents: 12000,
    calloutFeeCents: 5000,
  },
  {
    trade: "plumbing",
    jobType: "leak_repair",
    name: "Trap and fittings",
    unit: "job",
    minCents: 2000,
    maxCents: 3000,
    calloutFeeCents: 5000,
  },
];

export function generateEmail(prefix) {
  return `${prefix}-${crypto.randomUUID().slice(0, 8)}@example.com`;
}

async function signIn(system, authPath, email) {
  await system.anonymous.post(`${authPath}/request-code`, { email });
  const code = system.ports.mailer.getSignInCode(email);
  const { token, userId } = await system.anonymous.post(`${authPath}/verify`, {
    email,
    code,
  });

  return { ...createApiClient(system.url, token), id: userId, email };
}

/** Signs in a professional, who has no business unless `email` already has one. */
export function signInUser(system, email = generateEmail("pro")) {
  return signIn(system, "/v1/auth", email);
}

export async function createClient(
  system,
  { email = generateEmail("client"), firstName = "Maya" } = {},
) {
  const client = await signIn(system, "/v1/client/auth", email);
  await client.patch("/v1/client/me", { firstName });

  return client;
}

/** Creates the owner of an onboarded plumbing business at CENTER. Other options are business fields. */
export async function createOwner(system, options = {}) {
  const {
    email,
    displayName = "Rosa Rivera",
    name = "Rivera Plumbing",
    prices = LEAK_REPAIR_PRICES,
    hasPayouts = true,
    ...fields
  } = options;
  const owner = await signInUser(system, email);

  await owner.patch("/v1/me", { displayName });
  await owner.post("/v1/business", { name });
  await owner.patch("/v1/business", {
    trades: ["plumbing"],
    centerLat: CENTER.lat,
    centerLng: CENTER.lng,
    radiusKm: 20,
    ...fields,
  });
  for (const price of prices) await owner.post("/v1/price-items", price);
  if (hasPayouts) await owner.post("/v1/business/payout-account");
  const { business } = await owner.post("/v1/business/complete-onboarding");

  return { ...owner, business };
}
