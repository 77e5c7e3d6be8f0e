import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import type { TextInputProps } from 'react-native';

import { FormField } from '@/shared/ui/FormField';

import { CURRENT_PASSWORD_RULES, EMAIL_RULES, NEW_PASSWORD_RULES } from '../domain/fieldRules';

export function EmailField(inputProps: TextInputProps) {
  return (
    <FormField
      name="email"
      rules={EMAIL_RULES}
      label="E-mail"
      icon={Mail}
      placeholder="you@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      // Password managers pair a password with the `username` field.
      autoComplete="username"
      enterKeyHint="next"
      submitBehavior="submit"
      {...inputProps}
    />
  );
}

interface PasswordFieldProps {
  label: string;
  isNew?: boolean;
  onSubmit: () => void;
}

export function PasswordField({ label, isNew, onSubmit }: PasswordFieldProps) {
  return (
    <FormField
      name="password"
      rules={isNew ? NEW_PASSWORD_RULES : CURRENT_PASSWORD_RULES}
      label={label}
      icon={LockKeyhole}
      placeholder={isNew ? 'At least 8 characters' : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
