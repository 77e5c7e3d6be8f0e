import UserRound from 'lucide-react-native/icons/user-round';
import type { TextInputProps } from 'react-native';

import { FormField } from '@/shared/ui/FormField';

export function DisplayNameField(inputProps: TextInputProps) {
  return (
    <FormField
      name="displayName"
      label="Name"
      icon={UserRound}
      placeholder="Shown on your fighter card"
      autoCapitalize="words"
      autoComplete="name"
      {...inputProps}
    />
  );
}
