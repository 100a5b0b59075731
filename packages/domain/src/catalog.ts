/** Job types that every trade has. `other` never matches a request. */
const COMMON_JOB_TYPES = { general_work: "General work", other: "Other" };

const CATALOG = {
  plumbing: {
    label: "Plumbing",
    jobTypes: {
      leak_repair: "Leak repair",
      drain_clearing: "Drain clearing",
      faucet_repair: "Faucet repair",
      toilet_repair: "Toilet repair",
      water_heater: "Water heater",
      garbage_disposal: "Garbage disposal",
      pipe_replacement: "Pipe replacement",
      sump_pump: "Sump pump",
    },
  },
  electrical: {
    label: "Electrical",
    jobTypes: {
      outlet_or_switch: "Outlet or switch",
      light_fixture: "Light fixture",
      ceiling_fan: "Ceiling fan",
      breaker_panel: "Breaker panel",
      rewiring: "Rewiring",
      ev_charger: "EV charger",
      smoke_alarm: "Smoke alarm",
    },
  },
  landscaping: {
    label: "Landscaping",
    jobTypes: {
      lawn_mowing: "Lawn mowing",
      hedge_trimming: "Hedge trimming",
      tree_work: "Tree work",
      yard_cleanup: "Yard cleanup",
      planting_and_mulch: "Planting and mulch",
      new_lawn: "New lawn",
      irrigation: "Irrigation",
      snow_removal: "Snow removal",
    },
  },
  general_contracting: {
    label: "General contracting",
    jobTypes: {
      kitchen_remodel: "Kitchen remodel",
      bathroom_remodel: "Bathroom remodel",
      basement_finishing: "Basement finishing",
      home_addition: "Home addition",
      drywall: "Drywall",
      insulation: "Insulation",
    },
  },
  heating_and_cooling: {
    label: "Heating and cooling",
    jobTypes: {
      furnace_repair: "Furnace repair",
      air_conditioning: "Air conditioning",
      boiler_or_radiator: "Boiler or radiator",
      heat_pump: "Heat pump",
      thermostat: "Thermostat",
      ductwork: "Ductwork",
    },
  },
  painting: {
    label: "Painting",
    jobTypes: {
      interior_painting: "Interior painting",
      exterior_painting: "Exterior painting",
      cabinet_painting: "Cabinet painting",
      staining: "Staining",
      wallpaper: "Wallpaper",
    },
  },
  carpentry: {
    label: "Carpentry",
    jobTypes: {
      door_repair: "Door repair",
      shelves_and_cabinets: "Shelves and cabinets",
      trim_and_molding: "Trim and molding",
      deck_repair: "Deck repair",
      fence_repair: "Fence repair",
      stairs_and_railings: "Stairs and railings",
      furniture_assembly: "Furniture assembly",
    },
  },
  roofing: {
    label: "Roofing",
    jobTypes: {
      roof_leak: "Roof leak",
      shingle_repair: "Shingle repair",
      roof_replacement: "Roof replacement",
      gutters: "Gutters",
      skylight: "Skylight",
    },
  },
  flooring: {
    label: "Flooring",
    jobTypes: {
      hardwood_floor: "Hardwood floor",
      floor_refinishing: "Floor refinishing",
      tiling: "Tiling",
      carpet_fitting: "Carpet fitting",
      vinyl_or_laminate: "Vinyl or laminate",
    },
  },
  appliance_repair: {
    label: "Appliance repair",
    jobTypes: {
      refrigerator: "Refrigerator",
      washing_machine: "Washing machine",
      dryer: "Dryer",
      dishwasher: "Dishwasher",
      oven_or_stove: "Oven or stove",
    },
  },
  cleaning: {
    label: "Cleaning",
    jobTypes: {
      house_cleaning: "House cleaning",
      move_out_cleaning: "Move-out cleaning",
      carpet_cleaning: "Carpet cleaning",
      window_cleaning: "Window cleaning",
      pressure_washing: "Pressure washing",
      junk_removal: "Junk removal",
    },
  },
  masonry: {
    label: "Masonry",
    jobTypes: {
      brick_repair: "Brick repair",
      concrete_work: "Concrete work",
      patio_or_walkway: "Patio or walkway",
      chimney_repair: "Chimney repair",
      retaining_wall: "Retaining wall",
      foundation_repair: "Foundation repair",
    },
  },
} as const;

export type Trade = keyof typeof CATALOG;

export type JobType =
  | keyof typeof COMMON_JOB_TYPES
  | { [T in Trade]: keyof (typeof CATALOG)[T]["jobTypes"] }[Trade];

// The assertions below restore the key types that Object.keys widens to string.
export const TRADES = Object.keys(CATALOG) as Trade[];

const JOB_TYPE_LABELS = Object.fromEntries([
  ...TRADES.flatMap((trade) => Object.entries(CATALOG[trade].jobTypes)),
  ...Object.entries(COMMON_JOB_TYPES),
]) as Record<JobType, string>;

export const JOB_TYPES = Object.keys(JOB_TYPE_LABELS) as JobType[];

export function getTradeLabel(trade: Trade): string {
  return CATALOG[trade].label;
}

export function getJobTypeLabel(jobType: JobType): string {
  return JOB_TYPE_LABELS[jobType];
}

export function isJobTypeOfTrade(jobType: JobType, trade: Trade): boolean {
  return jobType in COMMON_JOB_TYPES || jobType in CATALOG[trade].jobTypes;
}

/** Returns the job types of `trade`, ending with `general_work` and `other`. */
export function listJobTypes(trade: Trade): JobType[] {
  return JOB_TYPES.filter((jobType) => isJobTypeOfTrade(jobType, trade));
}

/** Returns the job types of `trade` that a job request can need. */
export function listRequestableJobTypes(trade: Trade): JobType[] {
  return listJobTypes(trade).filter((jobType) => jobType !== "other");
}
