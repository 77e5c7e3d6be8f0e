import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/shared/ui/Badge';

import type { PictureRect, Size } from '../domain/crop';
import type { MeasuredFrame } from '../domain/evidence';
import { calculateLabelPosition } from '../domain/labelPosition';

interface TargetLabelProps {
  measuredFrame: MeasuredFrame;
  picture: PictureRect;
  viewSize: Size;
}

export function TargetLabel({ measuredFrame, picture, viewSize }: TargetLabelProps) {
  const [labelSize, setLabelSize] = useState<Size | null>(null);
  const position = labelSize && calculateLabelPosition(measuredFrame, picture, viewSize, labelSize);
  return (
    <View
      onLayout={({ nativeEvent }) => setLabelSize(nativeEvent.layout)}
      // A transform, unlike `left`, does not change the width that the label is measured in.
      style={[
        styles.label,
        position
          ? { transform: [{ translateX: position.x }, { translateY: position.y }] }
          : styles.unmeasured,
      ]}
    >
      <Badge label={measuredFrame.targetLabel} tone="onVideo" icon={Target} iconColor="passOnDark" />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  unmeasured: { opacity: 0 },
});
