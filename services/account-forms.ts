import { z } from 'zod';

import { countCodePoints } from '@/utils/text';

export const MAX_DISPLAY_NAME_LENGTH = 60;
const MIN_PASSWORD_LENGTH = 8;
/** bcrypt's limit. */
const MAX_PASSWORD_BYTES = 72;

// Each message is an error code that FormField translates.
const email = z
  .string()
  .trim()
  .min(1, 'required')
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'invalid_email' }));

const password = z
  .string()
  .min(1, 'required')
  .refine((value) => countCodePoints(value) >= MIN_PASSWORD_LENGTH, 'password_too_short')
  .refine((value) => new TextEncoder().encode(value).length <= MAX_PASSWORD_BYTES, 'too_long');

const displayName = z
  .string()
  .trim()
  .min(1, 'required')
  .refine((value) => countCodePoints(value) <= MAX_DISPLAY_NAME_LENGTH, 'too_long');

export const signInSchema = z.object({ email, password });
export const signUpSchema = z.object({
  role: z.enum(['student', 'teacher']),
  displayName,
  email,
  password,
});

export type SignInValues = z.infer<typeof signInSchema>;
export type SignUpValues = z.infer<typeof signUpSchema>;

export const displayNameSchema = z.object({ displayName });
export const resetRequestSchema = z.object({ email });
export const resetConfirmationSchema = z.object({
  code: z.string().trim().min(1, 'required'),
  newPassword: password,
});
export const passwordChangeSchema = z.object({ currentPassword: password, newPassword: password });
export const accountDeletionSchema = z.object({ password });
