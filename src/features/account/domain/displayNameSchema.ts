import * as z from 'zod/mini';

export const displayNameSchema = z
  .string()
  .check(z.trim(), z.minLength(1, 'Enter your name'), z.maxLength(40, 'Use 40 characters or fewer'));
