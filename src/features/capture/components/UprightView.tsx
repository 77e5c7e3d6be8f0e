import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { UprightRotation } from '@/infrastructure/device/device';

interface UprightViewProps {
  rotation: UprightRotation;
  children: (isLandscape: boolean) => ReactNode;
}

/** Fills the safe area with content that is upright for the viewer, whether or not the screen itself turned. */
export function UprightView({ rotation, children }: UprightViewProps) {
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = screen.width - insets.left - insets.right;
  const safeHeight = screen.height - insets.top - insets.bottom;
  const [width, height] = rotation % 180 === 0 ? [safeWidth, safeHeight] : [safeHeight, safeWidth];

  return (
    <View style={[styles.safeArea, insets]}>
      <View testID="upright-view" style={{ width, height, transform: [{ rotate: `${rotation}deg` }] }}>
        {children(width > height)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  safeArea: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
