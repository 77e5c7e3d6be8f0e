import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorName, radii, useColors } from '@/theme';

const OVERSCROLL_HEIGHT = 1000;

/** The coloured block with one rounded corner that opens a screen's scrolling content. */
export function Hero({ color = 'header', style, children }: ViewProps & { color?: ColorName }) {
  const backgroundColor = useColors()[color];
  return (
    <View>
      <View style={[styles.overscroll, { backgroundColor }]} />
      <View style={[styles.hero, { backgroundColor }, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overscroll: { position: 'absolute', top: -OVERSCROLL_HEIGHT, height: OVERSCROLL_HEIGHT, left: 0, right: 0 },
  hero: { borderBottomLeftRadius: radii.header, overflow: 'hidden' },
});
