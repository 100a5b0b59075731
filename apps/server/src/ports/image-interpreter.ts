import type { Catalog } from "@doorstep/contract/catalog";

export interface InterpreterInput {
  /** Upright JPEG images without metadata. */
  photos: Buffer[];
  description: string;
  catalog: Catalog["trades"];
}

export interface ImageInterpreter {
  /**
   * Resolves to `{ trade, issue, confidence, estHours }` and optionally `jobTypes`.
   * The server validates the result, and treats an invalid one as a failure.
   */
  interpretJob(input: InterpreterInput): Promise<unknown>;
}
