import UserRound from 'lucide-react-native/icons/user-round';
import type { TextInputProps } from 'react-native';

import { type FieldRules, FormField } from '@/shared/ui/FormField';

const DISPLAY_NAME_RULES: FieldRules = {
  maxLength: { value: 40, message: 'Use 40 characters or fewer' },
  validate: (displayName) => displayName.trim() !== '' || 'Enter your name',
};

export function DisplayNameField(inputProps: TextInputProps) {
  return (
    <FormField
      name="displayName"
      rules={DISPLAY_NAME_RULES}
      label="Name"
      icon={UserRound}
      placeholder="Shown on your fighter card"
      autoCapitalize="words"
      autoComplete="name"
      {...inputProps}
    />
  );
}
