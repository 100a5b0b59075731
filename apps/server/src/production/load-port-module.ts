import { pathToFileURL } from "node:url";
import { z } from "zod";

const moduleSchema = z.object({ default: z.function({ output: z.unknown() }) });

function assertMethods<Port>(
  port: unknown,
  methodNames: readonly (keyof Port & string)[],
): asserts port is Port {
  if (typeof port !== "object" || port === null)
    throw new Error("its default export must return an object");

  const missingNames = methodNames.filter(
    (name) => typeof Reflect.get(port, name) !== "function",
  );
  if (missingNames.length > 0)
    throw new Error(`it does not implement ${missingNames.join(", ")}`);
}

/** Imports the operator's module at `modulePath`, if any, and calls its default export to create the port. */
export async function loadPortModule<Port>(
  modulePath: string | null,
  methodNames: readonly (keyof Port & string)[],
): Promise<Port | null> {
  if (!modulePath) return null;

  try {
    const { data: portModule } = moduleSchema.safeParse(
      await import(pathToFileURL(modulePath).href),
    );
    if (!portModule) throw new Error("its default export must be a function");

    const port: unknown = await portModule.default();
    assertMethods<Port>(port, methodNames);

    return port;
  } catch (error) {
    throw new Error(`Cannot load ${modulePath}`, { cause: error });
  }
}
