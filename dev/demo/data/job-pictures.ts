import {
  TRADES,
  isJobTypeOfTrade,
  type JobType,
  type Trade,
} from "@doorstep/domain/catalog";
import type { SampleJobType } from "./job-descriptions";

/** The job illustrations, each with the job type that it shows best. */
export const JOB_PICTURES = [
  { name: "sink-trap", label: "Leaking sink", jobType: "leak_repair" },
  { name: "faucet", label: "Dripping faucet", jobType: "faucet_repair" },
  { name: "bathtub", label: "Slow drain", jobType: "drain_clearing" },
  { name: "toilet", label: "Running toilet", jobType: "toilet_repair" },
  { name: "water-heater", label: "No hot water", jobType: "water_heater" },
  { name: "pipe", label: "Corroded pipe", jobType: "pipe_replacement" },
  { name: "outlet", label: "Dead outlet", jobType: "outlet_or_switch" },
  { name: "radiator", label: "Cold radiator", jobType: "boiler_or_radiator" },
  { name: "yard", label: "Long grass", jobType: "lawn_mowing" },
  { name: "room", label: "Room to paint", jobType: "interior_painting" },
  { name: "roof", label: "Lost shingles", jobType: "shingle_repair" },
  { name: "washer", label: "Broken washer", jobType: "washing_machine" },
] as const;

export type JobPictureName = (typeof JOB_PICTURES)[number]["name"];

const PICTURE_BY_TRADE: Record<Trade, JobPictureName> = {
  plumbing: "sink-trap",
  electrical: "outlet",
  landscaping: "yard",
  general_contracting: "room",
  heating_and_cooling: "radiator",
  painting: "room",
  carpentry: "room",
  roofing: "roof",
  flooring: "room",
  appliance_repair: "washer",
  cleaning: "room",
  masonry: "roof",
};

const PICTURE_BY_JOB_TYPE = new Map<JobType, JobPictureName>([
  ...JOB_PICTURES.map(({ jobType, name }) => [jobType, name] as const),
  ["sump_pump", "pipe"],
  ["fence_repair", "yard"],
  ["staining", "yard"],
]);

export function getJobTypeTrade(jobType: SampleJobType): Trade {
  const trade = TRADES.find((trade) => isJobTypeOfTrade(jobType, trade));
  if (!trade) throw new Error(`No trade has jobType ${jobType}`);

  return trade;
}

export function getJobPicture(jobType: SampleJobType): JobPictureName {
  return (
    PICTURE_BY_JOB_TYPE.get(jobType) ??
    PICTURE_BY_TRADE[getJobTypeTrade(jobType)]
  );
}
