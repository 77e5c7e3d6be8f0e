import Target from 'lucide-react-native/icons/target';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/shared/domain/clamp';
import { Badge } from '@/shared/ui/Badge';

import { calculateBounds, type PictureRect, projectPoint, type Size } from '../domain/crop';
import type { MeasuredFrame } from '../domain/evidence';

const LABEL_HEIGHT = 24;
/** Clears the ring of a joint on the target's edge. */
const LABEL_GAP = 22;
const EDGE_INSET = 8;
/** Clears the badge at the top of the player. */
const MIN_TOP = 42;

interface TargetLabelProps {
  measuredFrame: MeasuredFrame;
  picture: PictureRect;
  viewSize: Size;
}

/** Names the target, on its side that faces away from the body. A timing has no region, so it labels the joint. */
export function TargetLabel({ measuredFrame, picture, viewSize }: TargetLabelProps) {
  const { landmarks, landmarkIndex, targetLabel, targetPolygon } = measuredFrame;
  const points = targetPolygon.length > 0 ? targetPolygon : landmarks.slice(landmarkIndex, landmarkIndex + 1);
  const bounds = calculateBounds(points);
  const bodyBounds = calculateBounds(landmarks);
  const start = projectPoint(picture, [bounds.minX, bounds.minY]);
  const end = projectPoint(picture, [bounds.maxX, bounds.maxY]);
  const isOnRight = bounds.minX + bounds.maxX > bodyBounds.minX + bodyBounds.maxX;
  const top = clamp(
    (start.y + end.y - LABEL_HEIGHT) / 2,
    MIN_TOP,
    viewSize.height - LABEL_HEIGHT - EDGE_INSET,
  );
  return (
    <View style={[styles.row, { top, flexDirection: isOnRight ? 'row' : 'row-reverse' }]}>
      <View
        style={[
          styles.spacer,
          { width: (isOnRight ? end.x : viewSize.width - start.x) + LABEL_GAP - EDGE_INSET },
        ]}
      />
      <Badge label={targetLabel} tone="onVideo" icon={Target} iconColor="passOnDark" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: EDGE_INSET, right: EDGE_INSET },
  // The spacer gives way where the label would leave the view.
  spacer: { flexShrink: 1 },
});
