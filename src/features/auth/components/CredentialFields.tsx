import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import type { TextInputProps } from 'react-native';

import { FormField } from '@/shared/ui/FormField';

export function EmailField(inputProps: TextInputProps) {
  return (
    <FormField
      name="email"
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
