import * as z from 'zod/mini';

import { displayNameSchema } from '@/features/account';

/** bcrypt's limit. */
const MAX_PASSWORD_BYTES = 72;

const emailSchema = z.pipe(
  z.string().check(z.trim(), z.minLength(1, 'Enter your e-mail address')),
  z.email('Check your e-mail address'),
);

const newPasswordSchema = z.string().check(
  z.minLength(8, 'Use at least 8 characters'),
  z.refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'Use a shorter password',
  ),
);

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().check(z.minLength(1, 'Enter your password')),
});

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({
  code: z.string().check(z.trim(), z.regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail')),
  password: newPasswordSchema,
});
