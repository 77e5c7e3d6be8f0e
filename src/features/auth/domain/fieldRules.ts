import type { FieldRules } from '@/shared/ui/FormField';

const MIN_PASSWORD_LENGTH = 8;
/** bcrypt's limit. */
const MAX_PASSWORD_BYTES = 72;

// The patterns allow surrounding spaces, which the server trims.

export const EMAIL_RULES: FieldRules = {
  required: 'Enter your e-mail address',
  pattern: { value: /^\s*[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+\s*$/, message: 'Check your e-mail address' },
};

export const RESET_CODE_RULES: FieldRules = {
  validate: (code) => /^\s*\d{6}\s*$/.test(code) || 'Enter the 6 digits from the e-mail',
};

export const CURRENT_PASSWORD_RULES: FieldRules = { required: 'Enter your password' };

export const NEW_PASSWORD_RULES: FieldRules = {
  validate: {
    minLength: (password) => [...password].length >= MIN_PASSWORD_LENGTH || 'Use at least 8 characters',
    maxBytes: (password) =>
      new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES || 'Use a shorter password',
  },
};
