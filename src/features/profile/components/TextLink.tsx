import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { sizes } from '@/theme';

/** A link at the end of a line of text. Its touch target overflows the line instead of heightening it. */
export function TextLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="smallStrong" color="primaryText">
        {label}
      </Text>
      <Icon icon={ChevronRight} color="primaryText" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -10,
    marginRight: -4,
  },
});
