import { StyleSheet } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { sizes } from '@/theme';

interface AuthLinkProps {
  question: string;
  label: string;
  onPress: () => void;
}

export function AuthLink({ question, label, onPress }: AuthLinkProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text color="textSecondary" align="center">
        {question}{' '}
        <Text variant="bodyStrong" color="primaryText">
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
