import type { JobType, Trade } from "@doorstep/domain/catalog";
import type { Point } from "@doorstep/domain/geo";

export interface Professional {
  email: string;
  displayName: string;
}

export interface DemoPrice {
  jobType: JobType;
  name?: string;
  unit?: "hour" | "sqm";
  minCents: number;
  maxCents: number;
}

export interface DemoBusiness {
  owner: Professional;
  name: string;
  bio: string;
  brandColor: string;
  trade: Trade;
  radiusKm: number;
  calloutFeeCents: number;
  prices: DemoPrice[];
}

/** Columbus, Ohio. Every demo business has its center here. */
export const DEMO_CENTER: Point = { lat: 39.965, lng: -83.005 };
export const DEMO_PLACE_NAME = "Columbus, OH";
export const DEMO_POSTCODE = "43215";
export const DEMO_TIME_ZONE = "America/New_York";

export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const SATURDAY = 6;
export const SUNDAY = 0;

export const DEMO_OWNER: Professional = {
  email: "owner@example.com",
  displayName: "Rosa Rivera",
};

/** Also works weekend mornings, so that the calendar has a job on any day. */
export const DEMO_MEMBER: Professional = {
  email: "member@example.com",
  displayName: "Sam Okafor",
};

export const SECOND_MEMBER: Professional = {
  email: "dana.kowalski@example.com",
  displayName: "Dana Kowalski",
};

export const DEMO_TEAM = [DEMO_OWNER, DEMO_MEMBER, SECOND_MEMBER];

// prettier-ignore
export const DEMO_BUSINESS: DemoBusiness = {
  owner: DEMO_OWNER,
  name: "Rivera Plumbing",
  bio: "A family firm of three licensed plumbers, serving Columbus for twelve years. We arrive when we say we will, agree on the price before we start, and leave the place cleaner than we found it. All work is guaranteed for a year.",
  brandColor: "#0B6E8A",
  trade: "plumbing",
  radiusKm: 20,
  calloutFeeCents: 5000,
  prices: [
    { jobType: "leak_repair", name: "Leak repair labor", minCents: 9000, maxCents: 16000 },
    { jobType: "leak_repair", name: "Trap and fittings", minCents: 2000, maxCents: 4000 },
    { jobType: "drain_clearing", minCents: 12000, maxCents: 24000 },
    { jobType: "faucet_repair", minCents: 9000, maxCents: 18000 },
    { jobType: "toilet_repair", minCents: 11000, maxCents: 22000 },
    { jobType: "water_heater", name: "Water heater repair", minCents: 28000, maxCents: 65000 },
    { jobType: "garbage_disposal", minCents: 13000, maxCents: 29000 },
    { jobType: "sump_pump", minCents: 24000, maxCents: 52000 },
    { jobType: "pipe_replacement", unit: "hour", minCents: 12000, maxCents: 16000 },
    { jobType: "general_work", unit: "hour", minCents: 9500, maxCents: 13000 },
    { jobType: "other", name: "Shut-off valve", minCents: 3800, maxCents: 3800 },
    { jobType: "other", name: "Braided supply line", minCents: 1600, maxCents: 1600 },
  ],
};

// prettier-ignore
export const OTHER_BUSINESSES: DemoBusiness[] = [
  {
    owner: { email: "walt.brennan@example.com", displayName: "Walt Brennan" },
    name: "Brennan Heating & Air",
    bio: "Furnaces, boilers and heat pumps of every make. Most repairs are done on the first visit.",
    brandColor: "#B4401E",
    trade: "heating_and_cooling",
    radiusKm: 40,
    calloutFeeCents: 7500,
    prices: [
      { jobType: "boiler_or_radiator", minCents: 16000, maxCents: 38000 },
      { jobType: "thermostat", minCents: 9000, maxCents: 21000 },
      { jobType: "general_work", unit: "hour", minCents: 10000, maxCents: 14000 },
    ],
  },
  {
    owner: { email: "imani.cole@example.com", displayName: "Imani Cole" },
    name: "Brightline Electric",
    bio: "A master electrician for older homes: panels, rewiring, lighting and EV chargers.",
    brandColor: "#27306B",
    trade: "electrical",
    radiusKm: 30,
    calloutFeeCents: 6000,
    prices: [
      { jobType: "outlet_or_switch", minCents: 7000, maxCents: 14000 },
      { jobType: "breaker_panel", minCents: 18000, maxCents: 42000 },
      { jobType: "general_work", unit: "hour", minCents: 9000, maxCents: 12500 },
    ],
  },
  {
    owner: { email: "theo.lindqvist@example.com", displayName: "Theo Lindqvist" },
    name: "Fern & Field Landscaping",
    bio: "Lawns, hedges and planting through the seasons, with quiet electric tools.",
    brandColor: "#2C6B3C",
    trade: "landscaping",
    radiusKm: 25,
    calloutFeeCents: 0,
    prices: [
      { jobType: "lawn_mowing", minCents: 5000, maxCents: 9000 },
      { jobType: "hedge_trimming", minCents: 11000, maxCents: 22000 },
      { jobType: "new_lawn", unit: "sqm", minCents: 1400, maxCents: 2200 },
      { jobType: "general_work", unit: "hour", minCents: 5500, maxCents: 7500 },
    ],
  },
  {
    owner: { email: "june.park@example.com", displayName: "June Park" },
    name: "Second Coat Painting",
    bio: "Careful preparation, clean edges and low-odor paint, indoors and out.",
    brandColor: "#7A2E6E",
    trade: "painting",
    radiusKm: 25,
    calloutFeeCents: 0,
    prices: [
      { jobType: "interior_painting", minCents: 38000, maxCents: 62000 },
      { jobType: "wallpaper", minCents: 30000, maxCents: 54000 },
      { jobType: "general_work", unit: "hour", minCents: 5000, maxCents: 7000 },
    ],
  },
];

export const PROFESSIONALS = [
  ...DEMO_TEAM,
  ...OTHER_BUSINESSES.map(({ owner }) => owner),
];
