import { z } from "zod";

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

/** The longest edge in pixels of each stored size. */
export const PHOTO_EDGE_PIXELS = { full: 1600, thumbnail: 400 };

export const photoQuerySchema = z.object({
  size: z.enum(["full", "thumbnail"]).default("full"),
});
export type PhotoSize = z.output<typeof photoQuerySchema>["size"];

export const photoSchema = z
  .object({ id: z.string(), url: z.string(), width: z.int(), height: z.int() })
  .meta({ id: "Photo" });
export type Photo = z.output<typeof photoSchema>;
