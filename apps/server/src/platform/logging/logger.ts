import { isPlainObject } from "es-toolkit";
import {
  destination,
  levels,
  pino,
  type Logger,
  type LoggerOptions,
} from "pino";
import type { ServerSettings } from "../context";
import { reportError } from "../monitoring";
import { serializeError } from "./serialize-error";

const REPORTED_LEVELS = [levels.values.error, levels.values.fatal];

/**
 * Creates the JSON logger. Pass errors as `err`, and keep messages free of values:
 * at level error and above, both also go to Sentry.
 */
export function createLogger(settings: ServerSettings): Logger {
  const options: LoggerOptions = {
    level: settings.logLevel,
    serializers: {
      err: (error) => serializeError(error, settings.logErrorMessages),
      // Fastify's own serializer writes the URL and the client's IP address.
      req: () => undefined,
    },
    hooks: {
      logMethod(args, writeEntry, level) {
        const [fields, message] = args;
        if (
          REPORTED_LEVELS.includes(level) &&
          isPlainObject(fields) &&
          "err" in fields
        )
          reportError(fields.err, String(message));

        writeEntry.apply(this, args);
      },
    },
  };

  // Asynchronous writes are batched under load, and pino flushes them on exit.
  return pino(options, destination({ sync: false }));
}
