import * as z from 'zod';
import {limits} from '../limits';
import {
  coordinatesSchema,
  countSchema,
  idSchema,
  instantSchema,
} from './common';
import {singleLine} from './text';

const emailSchema = z
  .string('email_invalid')
  .trim()
  .toLowerCase()
  .max(254, 'email_invalid')
  .pipe(z.email('email_invalid'));

// Spaces are part of a password; only the encoding of accents is evened out.
const givenPasswordSchema = z
  .string('password_missing')
  .normalize('NFC')
  .min(1, 'password_missing');

const newPasswordSchema = z
  .string('password_length')
  .normalize('NFC')
  .refine(password => {
    const {length} = [...password];
    return length >= limits.password.min && length <= limits.password.max;
  }, 'password_length');

const resetCodeSchema = z
  .string('reset_code_invalid')
  .normalize('NFKC')
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'reset_code_invalid');

export const avatarIdSchema = z.int().min(0).lt(limits.avatars);
export const postalCodeSchema = singleLine(
  limits.postalCode,
  'postal_code_unknown',
);

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});
export const signInSchema = z.object({
  email: emailSchema,
  password: givenPasswordSchema,
});
export const resetRequestSchema = z.object({email: emailSchema});
export const resetSchema = signUpSchema.extend({code: resetCodeSchema});
export const passwordCheckSchema = z.object({password: givenPasswordSchema});
export const passwordChangeSchema = passwordCheckSchema.extend({
  newPassword: newPasswordSchema,
});
export const sessionSchema = z.object({token: z.string()});

export const profileSchema = z.object({
  displayName: singleLine(limits.displayName, 'display_name_length'),
  avatarId: avatarIdSchema,
  homePostalCode: postalCodeSchema.nullable().describe('Empty or null: none.'),
});
export const profileChangesSchema = profileSchema
  .extend({
    eventMail: z.boolean(),
    pushToken: z
      .string()
      .regex(/^[!-~]{1,512}$/)
      .nullable(),
  })
  .partial();

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  emailConfirmed: z.boolean(),
  eventMail: z.boolean(),
  displayName: z.string().describe('Empty until the profile is set up.'),
  avatarId: avatarIdSchema,
  homePostalCode: z.string().nullable(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  playPoints: countSchema,
  influencePoints: countSchema,
  supportPoints: countSchema,
  level: z.int(),
  pushToken: z.string().nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const postalPlaceSchema = coordinatesSchema.extend({
  code: z.string(),
  place: z.string(),
});
export type PostalPlace = z.infer<typeof postalPlaceSchema>;

export const appConfigSchema = z.object({
  defaultCentre: coordinatesSchema,
  mapStyleUrl: z.string().nullable(),
  darkMapStyleUrl: z.string().nullable(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;
