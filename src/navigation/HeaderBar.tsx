import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { type ColorName, sizes } from '@/theme';

interface HeaderBarProps {
  title: string;
  titleColor: ColorName;
  leading: ReactNode;
  trailing: ReactNode;
}

export function HeaderBar({ title, titleColor, leading, trailing }: HeaderBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.slot}>{leading}</View>
      <Text
        role="heading"
        variant="header"
        color={titleColor}
        align="center"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.slot}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.headerBar, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 12 },
  slot: { width: sizes.touchTarget, alignItems: 'center' },
  title: { flex: 1 },
});
