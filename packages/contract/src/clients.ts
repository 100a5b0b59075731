import { z } from "zod";
import { createTextSchema } from "./fields";

export const clientSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    firstName: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: "Client" });

export const updateClientSchema = z.object({
  firstName: createTextSchema(50).min(1, "Enter your first name."),
});
