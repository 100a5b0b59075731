/**
 * The allow-list of what the server and the app send to Sentry. Parsing drops every field that is
 * not named here: error messages, URLs, headers, bodies, users, breadcrumbs and local variables.
 */
import { z } from "zod";
import { ApiError } from "./api-error";

const frameSchema = z
  .object({
    filename: z.string(),
    abs_path: z.string(),
    module: z.string(),
    function: z.string(),
    lineno: z.number(),
    colno: z.number(),
    in_app: z.boolean(),
    platform: z.string(),
  })
  .partial();

const SOURCE_FILE_PATTERN = /^node:[\w/]+$|\.([cm]?js|tsx?|bundle|jsbundle)$/;

/** Sentry can misread a line of a multi-line message as a frame, with the text as its file name. */
const framesSchema = z
  .array(frameSchema)
  .transform((frames) =>
    frames.filter((frame) => SOURCE_FILE_PATTERN.test(frame.filename ?? "")),
  );

const exceptionSchema = z
  .object({
    type: z.string(),
    stacktrace: z.object({ frames: framesSchema.optional() }),
    mechanism: z.object({ type: z.string(), handled: z.boolean().optional() }),
  })
  .partial();

const traceSchema = z.object({
  trace_id: z.string(),
  span_id: z.string(),
  parent_span_id: z.string().optional(),
  op: z.string().optional(),
  status: z.string().optional(),
});

const sourceMapSchema = z.object({
  type: z.literal("sourcemap"),
  code_file: z.string(),
  debug_id: z.string(),
});

const versionedNameSchema = z
  .object({ name: z.string(), version: z.string() })
  .partial();

const eventSchema = z
  .object({
    event_id: z.string(),
    timestamp: z.number(),
    platform: z.string(),
    environment: z.string(),
    release: z.string(),
    dist: z.string(),
    sdk: versionedNameSchema,
    /** A route pattern, without its parameters. */
    transaction: z.string(),
    tags: z.object({ summary: z.string().optional() }),
    contexts: z
      .object({
        trace: traceSchema,
        os: versionedNameSchema,
        device: z.object({ model: z.string().optional() }),
      })
      .partial(),
  })
  .partial();

const errorEventSchema = eventSchema.extend({
  level: z.enum(["fatal", "error"]).catch("error"),
  exception: z.object({ values: z.array(exceptionSchema) }),
  debug_meta: z
    .object({ images: z.array(sourceMapSchema).catch([]) })
    .optional(),
});

const spanSchema = traceSchema.extend({
  start_timestamp: z.number(),
  timestamp: z.number().optional(),
  data: z.object({
    "http.method": z.string().optional(),
    "http.response.status_code": z.number().optional(),
  }),
});

const transactionEventSchema = eventSchema.extend({
  type: z.literal("transaction"),
  start_timestamp: z.number(),
  spans: z.array(spanSchema).optional(),
  measurements: z
    .record(z.string(), z.object({ value: z.number(), unit: z.string() }))
    .optional(),
});

/** Sentry's `beforeSend`. An `ApiError` is an expected failure, and is dropped. */
export function scrubErrorEvent(
  event: unknown,
  hint: { originalException?: unknown },
): (z.output<typeof errorEventSchema> & { type: undefined }) | null {
  if (hint.originalException instanceof ApiError) return null;

  const { data } = errorEventSchema.safeParse(event);

  return data ? { ...data, type: undefined } : null;
}

/** Sentry's `beforeSendTransaction`. */
export function scrubTransactionEvent(
  event: unknown,
): z.output<typeof transactionEventSchema> | null {
  return transactionEventSchema.safeParse(event).data ?? null;
}
