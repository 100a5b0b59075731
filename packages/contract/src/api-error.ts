import { z } from "zod";
import { ACCOUNT_ERRORS } from "./errors/accounts";
import { BUSINESS_ERRORS } from "./errors/businesses";
import { CHAT_ERRORS } from "./errors/chat";
import { COMMON_ERRORS } from "./errors/common";
import { CONTACT_ERRORS } from "./errors/contacts";
import { CSV_ERRORS } from "./errors/csv";
import { JOB_ERRORS } from "./errors/jobs";
import { MEDIA_ERRORS } from "./errors/media";
import { OFFER_ERRORS } from "./errors/offers";
import { PAYMENT_ERRORS } from "./errors/payments";
import { RATING_ERRORS } from "./errors/ratings";
import { SCHEDULE_ERRORS } from "./errors/schedule";
import { TEAM_ERRORS } from "./errors/teams";

const ERRORS = {
  ...ACCOUNT_ERRORS,
  ...BUSINESS_ERRORS,
  ...CHAT_ERRORS,
  ...COMMON_ERRORS,
  ...CONTACT_ERRORS,
  ...CSV_ERRORS,
  ...JOB_ERRORS,
  ...MEDIA_ERRORS,
  ...OFFER_ERRORS,
  ...PAYMENT_ERRORS,
  ...RATING_ERRORS,
  ...SCHEDULE_ERRORS,
  ...TEAM_ERRORS,
} satisfies Record<string, { status: number; message: string }>;

export type ErrorCode = keyof typeof ERRORS;

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
    message: z.string().describe("A sentence that a person can act on."),
    field: z
      .string()
      .optional()
      .describe("The dotted path of the input that caused the error."),
  })
  .meta({ id: "ErrorBody" });

export type ErrorBody = z.output<typeof errorBodySchema>;

/** An expected failure with a user-facing message. Any other exception is a defect. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly field: string | undefined;

  constructor(code: ErrorCode, details: Partial<Omit<ErrorBody, "code">> = {}) {
    super(details.message ?? ERRORS[code].message);
    this.name = "ApiError";
    this.code = code;
    this.field = details.field;
  }
}

export function getHttpStatus(code: ErrorCode): number {
  return ERRORS[code].status;
}
