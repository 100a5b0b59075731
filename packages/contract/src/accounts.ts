import { USER_ROLES } from "@doorstep/domain/permissions";
import { z } from "zod";
import { createTextSchema, emailSchema } from "./fields";

export const requestCodeSchema = z.object({ email: emailSchema });

export const signInCodeSchema = z
  .string()
  .max(40)
  .transform((text) => text.replace(/[\s-]/g, ""))
  .pipe(z.string().regex(/^\d{6}$/, "Enter all 6 digits of the code."));

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});
export type VerifyCodeInput = z.output<typeof verifyCodeSchema>;

export const sessionSchema = z
  .object({ token: z.string(), userId: z.string() })
  .meta({ id: "Session" });
export type Session = z.output<typeof sessionSchema>;

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    role: z.enum(USER_ROLES),
    businessId: z.string().nullable(),
    displayName: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: "User" });

export const updateUserSchema = z.object({
  displayName: createTextSchema(80).min(1, "Enter your name."),
});
