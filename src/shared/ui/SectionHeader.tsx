import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
  /** `section` stands above cards and `title` inside one. */
  variant?: 'section' | 'title';
}

export function SectionHeader({ title, trailing, variant = 'section' }: SectionHeaderProps) {
  return (
    <View style={[styles.header, variant === 'section' && styles.aboveCards]}>
      <Text role="heading" variant={variant} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  aboveCards: { marginTop: 6 },
  title: { flexShrink: 1 },
});
