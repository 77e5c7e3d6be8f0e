import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polygon } from 'react-native-svg';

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

/** A gold ring on the measured joint, and the green region where it belongs. Dark outlines suit any footage. */
export function EvidenceOverlay({ measuredFrame, picture, lineWidth }: EvidenceOverlayProps) {
  const colors = useColors();
  const { landmarks, landmarkIndex, targetPolygon } = measuredFrame;
  const points = targetPolygon.map((point) => formatPoint(picture, point)).join(' ');
  const landmark = landmarks[landmarkIndex];
  const joint = landmark && projectPoint(picture, landmark);
  const ring = joint && { cx: joint.x, cy: joint.y, r: lineWidth * RING_RADIUS_RATIO };
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" fill="none">
        {targetPolygon.length > 0 && (
          <G strokeLinejoin="round">
            <Polygon
              points={points}
              fill={colors.passOnDark}
              fillOpacity={0.3}
              stroke={colors.scrim}
              strokeWidth={lineWidth * 1.6}
            />
            <Polygon
              points={points}
              stroke={colors.passOnDark}
              strokeWidth={lineWidth * 0.8}
              strokeDasharray={[lineWidth * 2.4, lineWidth * 1.2]}
            />
          </G>
        )}
        {ring && (
          <G>
            <Circle
              {...ring}
              fill={colors.gold}
              fillOpacity={0.2}
              stroke={colors.scrim}
              strokeWidth={lineWidth * 2.3}
            />
            <Circle {...ring} stroke={colors.gold} strokeWidth={lineWidth * 1.3} />
          </G>
        )}
      </Svg>
    </View>
  );
}
