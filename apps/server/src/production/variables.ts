/** Schemas of single environment variables. No message repeats a value, which may be a secret. */
import { attempt } from "es-toolkit";
import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";

/** Returns a predicate that is true when `parse` does not throw. */
function isAcceptedBy(parse: (value: string) => unknown) {
  return (value: string): boolean => attempt(() => parse(value))[0] === null;
}

export const textSchema = z.string("is required");

export const httpUrlSchema = textSchema.pipe(
  z.url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" }),
);

export const originSchema = httpUrlSchema
  .transform((url) => new URL(url))
  .refine((url) => url.href === `${url.origin}/`, "must have no path")
  .transform((url) => url.origin);

export const localeSchema = textSchema.refine(
  isAcceptedBy((tag) => new Intl.Locale(tag)),
  "must be a BCP 47 tag such as en-US",
);

export const ipRangeSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  {
    error: "must list IP addresses or CIDR ranges",
  },
);

export const filePathSchema = textSchema.refine(
  isAcceptedBy(readFileSync),
  "must be the path of a readable file",
);

export const fileContentSchema = filePathSchema.transform((path) =>
  readFileSync(path, "utf8"),
);

export const privateKeySchema = textSchema.refine(
  isAcceptedBy(createPrivateKey),
  "must hold a private key in PEM format",
);

export const commaSeparatedListSchema = textSchema
  .default("")
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

export function defineInteger(min: number, max: number): z.ZodType<number> {
  const error = `must be an integer from ${min} to ${max}`;

  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}
