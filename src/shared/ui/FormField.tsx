import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController, type UseControllerProps } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, radii, sizes, typography, useColors } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { Text } from './Text';

type TextValues = Record<string, string>;

export type FieldRules = UseControllerProps<TextValues>['rules'];

interface FormFieldProps extends TextInputProps {
  /** The field's name in the enclosing FormProvider. */
  name: string;
  rules: FieldRules;
  label: string;
  icon: LucideIcon;
}

export function FormField({ name, rules, label, icon, secureTextEntry, ...inputProps }: FormFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<TextValues>({ name, rules });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="smallStrong">
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <Icon icon={icon} color="textSecondary" />
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.textSecondary}
          style={styles.input}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="textSecondary"
            size={20}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error?.message && <InlineError message={error.message} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.primaryText },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 10,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.action.fontSize,
    color: colors.text,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
