import type { WorkingRange } from "@doorstep/domain/working-hours";
import { buildIdParams, readBody } from "../api-client";
import {
  DEMO_BUSINESS,
  DEMO_CENTER,
  DEMO_MEMBER,
  DEMO_OWNER,
  DEMO_PLACE_NAME,
  DEMO_TIME_ZONE,
  MONDAY_TO_FRIDAY,
  OTHER_BUSINESSES,
  SATURDAY,
  SECOND_MEMBER,
  SUNDAY,
  type DemoBusiness,
  type Professional,
} from "./data/businesses";
import { CONTACTS } from "./data/contacts";
import type { Simulation } from "./simulation";

/** Takes the owner through onboarding, and returns the id of the business. */
async function createBusiness(
  { accounts }: Simulation,
  { owner, name, bio, trade, prices, calloutFeeCents, ...fields }: DemoBusiness,
): Promise<string> {
  const { api, getPhotoId } = await accounts.signUpProfessional(owner);

  await api.PATCH("/v1/me", { body: { displayName: owner.displayName } });
  await api.POST("/v1/business", {
    body: { name, bio, logoPhotoId: await getPhotoId(`logo-${trade}`) },
  });
  await api.PATCH("/v1/business", {
    body: {
      ...fields,
      trades: [trade],
      centerLat: DEMO_CENTER.lat,
      centerLng: DEMO_CENTER.lng,
      placeName: DEMO_PLACE_NAME,
      timeZone: DEMO_TIME_ZONE,
    },
  });
  for (const price of prices) {
    await api.POST("/v1/price-items", {
      body: {
        trade,
        unit: "job",
        calloutFeeCents: price.jobType === "other" ? 0 : calloutFeeCents,
        ...price,
      },
    });
  }
  await api.POST("/v1/business/payout-account");

  const { business } = await readBody(
    api.POST("/v1/business/complete-onboarding"),
  );
  if (!business) throw new Error(`Business ${name} was not created`);

  return business.id;
}

async function addMember(
  { accounts }: Simulation,
  member: Professional,
): Promise<void> {
  const owner = await accounts.getProfessional(DEMO_OWNER);
  const invitation = await readBody(
    owner.api.POST("/v1/team/invitations", {
      body: { email: member.email, trades: [DEMO_BUSINESS.trade] },
    }),
  );

  const { api } = await accounts.signUpProfessional(member);
  await api.POST("/v1/me/invitations/{id}/accept", {
    ...buildIdParams(invitation.id),
    body: { displayName: member.displayName },
  });
}

function buildRanges(
  weekdays: readonly number[],
  startHour: number,
  endHour: number,
): WorkingRange[] {
  return weekdays.map((weekday) => ({
    weekday,
    startMinute: startHour * 60,
    endMinute: endHour * 60,
  }));
}

async function setWeeklyHours(
  { accounts }: Simulation,
  professional: Professional,
  availability: WorkingRange[],
): Promise<void> {
  const { api, actor } = await accounts.getProfessional(professional);

  await api.PUT("/v1/users/{id}/availability", {
    ...buildIdParams(actor.id),
    body: { availability, bufferMinutes: 30 },
  });
}

/** Creates every business, and returns the id of the demo owner's. It is the newest, so the console preselects it. */
export async function createBusinesses(
  simulation: Simulation,
  dayOffset: number,
): Promise<string> {
  simulation.setClock(simulation.getTime(dayOffset, 9));
  await Promise.all(
    OTHER_BUSINESSES.map((business) => createBusiness(simulation, business)),
  );

  simulation.setClock(simulation.getTime(dayOffset, 10));
  const businessId = await createBusiness(simulation, DEMO_BUSINESS);

  const owner = await simulation.accounts.getProfessional(DEMO_OWNER);
  await owner.api.PATCH("/v1/business", {
    body: { coverPhotoId: await owner.getPhotoId("cover") },
  });
  for (const contact of CONTACTS)
    await owner.api.POST("/v1/contacts", { body: contact });

  await addMember(simulation, DEMO_MEMBER);
  await addMember(simulation, SECOND_MEMBER);

  const officeHours = buildRanges(MONDAY_TO_FRIDAY, 8, 17);
  await setWeeklyHours(simulation, DEMO_OWNER, officeHours);
  await setWeeklyHours(simulation, SECOND_MEMBER, officeHours);
  await setWeeklyHours(simulation, DEMO_MEMBER, [
    ...buildRanges(MONDAY_TO_FRIDAY, 8, 15),
    ...buildRanges([SATURDAY, SUNDAY], 8, 12),
  ]);

  return businessId;
}
