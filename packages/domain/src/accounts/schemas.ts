import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  languageSchema,
  timeZoneSchema,
  visibleName,
} from '../core/index.ts';
import { termsVersionSchema } from '../terms/index.ts';

export const ROLES = ['rider', 'provider', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const passwordSchema = z.string().min(8).max(200);
export const displayNameSchema = visibleName(60);

/** The name of the rider under 18 for whom a parent holds an account, if they do. */
export const youngRiderSchema = z.string().nullish();
export const youngRiderChangeSchema = z.object({ name: displayNameSchema.nullable() });

export const userSchema = z.object({
  id: idSchema,
  /** The id of the sign-in behind this user. Railside is its own identity service: same as `id`. */
  authId: z.string(),
  role: z.enum(ROLES).nullable(),
  displayName: z.string(),
  email: z.string(),
  language: languageSchema,
  timezone: z.string(),
  createdAt: instantSchema,
  /** Whether the holder has said that they are 18 or older. A session kept by 0.1.0 does not say. */
  adult: z.boolean().optional(),
  youngRider: youngRiderSchema,
  /** The latest version of the operator's terms that the holder has accepted, or 0. */
  termsVersion: z.int().optional(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** What an account's holder is asked once: at sign-up, or else when the app next reaches the server. */
export const confirmationsSchema = z.object({
  adult: z.literal(true).optional(),
  /** The version of the operator's terms that was shown and accepted. */
  termsVersion: termsVersionSchema.optional(),
});
export type Confirmations = z.infer<typeof confirmationsSchema>;

/** From one address. */
export const MAX_SIGN_UPS_AN_HOUR = 100;

export const signUpSchema = confirmationsSchema.extend({
  email: emailSchema,
  password: passwordSchema,
  displayName: displayNameSchema,
  /** The app sends it once its box is ticked, and the server records when. */
  acceptsTerms: z.boolean().optional(),
  language: languageSchema.optional(),
  timezone: timeZoneSchema.optional(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1).max(200) });
export type SignIn = z.infer<typeof signInSchema>;

export const profileChangeSchema = z
  .object({ displayName: displayNameSchema, language: languageSchema, timezone: timeZoneSchema })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1).max(200),
  newPassword: passwordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z.string().trim().min(1).max(40),
  newPassword: passwordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const accountDeletionSchema = signInSchema.pick({ password: true });

/** Someone as others see them named. */
export const personSchema = userSchema.pick({ id: true, displayName: true });
export type Person = z.infer<typeof personSchema>;
