import { z } from 'zod';

import { countCodePoints, createRequiredTextSchema } from '../utils/validation';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

const displayName = createRequiredTextSchema({ maxLength: 40, emptyMessage: 'Enter your name.' });

const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an address like name@example.com.');

const currentPassword = z.string().min(1, 'Enter your password.');

const newPassword = z
  .string()
  .refine(
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(
    (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
    `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`,
  );

const code = z.string().length(CODE_LENGTH, `Enter all ${CODE_LENGTH} digits.`);

// The server parses the number, because validity depends on each country's numbering plan.
const phone = z.string().trim().min(1, 'Enter your mobile number.');

export const credentialsSchema = z.object({ email, password: currentPassword });

export const newCredentialsSchema = z.object({ email, password: newPassword });

export const signUpSchema = z.object({ display_name: displayName, email, password: newPassword });

export const displayNameSchema = z.object({ display_name: displayName });

export const emailSchema = z.object({ email });

export const phoneSchema = z.object({ phone });

export const codeSchema = z.object({ code });

export const passwordResetSchema = z.object({ code, new_password: newPassword });

export const passwordChangeSchema = z.object({
  current_password: currentPassword,
  new_password: newPassword,
});
