import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { type ColorName, sizes } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Drawn under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  hasChevron = onPress !== undefined,
  ...accessibilityProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 1 },
});
