import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { useColors } from '@/theme';

import { formatPoint, type PictureRect, projectPoint } from '../domain/crop';
import type { MeasuredFrame } from '../domain/evidence';

/** The radius of the ring around the joint, in line widths. */
const RING_RADIUS_RATIO = 7;

interface EvidenceOverlayProps {
  measuredFrame: MeasuredFrame;
  picture: PictureRect;
  lineWidth: number;
}

/** A gold ring on the measured joint, and the green region where that joint belongs. */
export function EvidenceOverlay({ measuredFrame, picture, lineWidth }: EvidenceOverlayProps) {
  const colors = useColors();
  const { landmarks, landmarkIndex, targetPolygon } = measuredFrame;
  const landmark = landmarks[landmarkIndex];
  const joint = landmark && projectPoint(picture, landmark);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {targetPolygon.length > 0 && (
          <Polygon
            points={targetPolygon.map((point) => formatPoint(picture, point)).join(' ')}
            fill={colors.passOnDark}
            fillOpacity={0.28}
            stroke={colors.passOnDark}
            strokeWidth={lineWidth * 0.7}
            strokeDasharray={[lineWidth * 2, lineWidth * 1.5]}
            strokeLinejoin="round"
          />
        )}
        {joint && (
          <Circle
            cx={joint.x}
            cy={joint.y}
            r={lineWidth * RING_RADIUS_RATIO}
            fill={colors.gold}
            fillOpacity={0.2}
            stroke={colors.gold}
            strokeWidth={lineWidth * 1.1}
          />
        )}
      </Svg>
    </View>
  );
}
