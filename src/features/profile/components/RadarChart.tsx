import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';

import { useAnimatedFraction } from '@/shared/ui/useAnimatedFraction';
import { useColors } from '@/theme';

import { calculateVertices, type Point, RADAR_AXIS_COUNT } from '../domain/radarGeometry';

const GRID_SCORES = [25, 50, 75, 100];
/** Leaves room for the marker of a score of 100. */
const MARGIN = 8;

interface RadarChartProps {
  /** One for each axis, clockwise from the top. */
  scores: (number | null)[];
  startingScores: (number | null)[];
  radius: number;
}

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

/** Screen readers skip the chart, so the labels around it must state its values. */
export function RadarChart({ scores, startingScores, radius }: RadarChartProps) {
  const colors = useColors();
  const size = 2 * (radius + MARGIN);
  const canvas = { width: size, height: size, viewBox: `${-size / 2} ${-size / 2} ${size} ${size}` };
  const calculateGridVertices = (score: number) =>
    calculateVertices(Array(RADAR_AXIS_COUNT).fill(score), radius);
  const vertices = calculateVertices(scores, radius);
  const startingVertices = calculateVertices(startingScores, radius);

  const scale = useAnimatedFraction(1, 0.3);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View aria-hidden>
      <Svg {...canvas}>
        {GRID_SCORES.map((score) => (
          <Polygon
            key={score}
            points={formatPoints(calculateGridVertices(score))}
            fill="none"
            stroke={colors.border}
            strokeOpacity={score === 100 ? 1 : 0.45}
          />
        ))}
        {calculateGridVertices(100).map(({ x, y }, axisIndex) => (
          <Line key={axisIndex} x2={x} y2={y} stroke={colors.border} strokeOpacity={0.45} />
        ))}
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
        <Svg {...canvas} strokeLinejoin="round">
          {startingVertices.length > 0 && (
            <Polygon
              points={formatPoints(startingVertices)}
              fill="none"
              stroke={colors.textSecondary}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
          )}
          {vertices.length > 0 && (
            <Polygon
              points={formatPoints(vertices)}
              fill={colors.primaryText}
              fillOpacity={0.16}
              stroke={colors.primaryText}
              strokeWidth={2.5}
            />
          )}
          {vertices.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={5}
              fill={colors.primaryText}
              stroke={colors.card}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}
