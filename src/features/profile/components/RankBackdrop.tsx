import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Rank } from '@/infrastructure/http/api.gen';
import { useColors } from '@/theme';

import { useRankColors } from './useRankColors';

const LIGHT_RADIUS = 80;
const RAYS_PER_LEVEL = 4;

function buildRayPath(rayCount: number): string {
  function formatEdgePoint(rayOffset: number): string {
    const angle = (2 * Math.PI * rayOffset) / rayCount;
    return `${(LIGHT_RADIUS * Math.sin(angle)).toFixed(1)} ${(LIGHT_RADIUS * Math.cos(angle)).toFixed(1)}`;
  }
  return Array.from(
    { length: rayCount },
    (_, index) => `M0 0L${formatEdgePoint(index - 0.2)}L${formatEdgePoint(index + 0.2)}Z`,
  ).join('');
}

interface RankBackdropProps extends ViewProps {
  rank: Rank;
  /** The centre of the light, in percent of the surface's longer side. */
  center: { x: number; y: number };
}

/** A dark surface lit in the rank's colour. Each rank adds rays to the light. */
export function RankBackdrop({ rank, center, style, children }: RankBackdropProps) {
  const colors = useColors();
  const { glowColor, accentColor } = useRankColors(rank);
  const glowId = useId();
  const rayId = useId();
  return (
    <View style={[styles.surface, { backgroundColor: colors.videoBackdrop }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMin slice">
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0} stopColor={glowColor} stopOpacity={0.55} />
              <Stop offset={0.4} stopColor={glowColor} stopOpacity={0.18} />
              <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
            </RadialGradient>
            <RadialGradient id={rayId}>
              <Stop offset={0} stopColor={accentColor} stopOpacity={0.4} />
              <Stop offset={0.75} stopColor={accentColor} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <G transform={`translate(${center.x} ${center.y})`}>
            <Circle r={LIGHT_RADIUS} fill={`url(#${glowId})`} />
            {rank.minLevel > 1 && (
              <Path d={buildRayPath((rank.minLevel - 1) * RAYS_PER_LEVEL)} fill={`url(#${rayId})`} />
            )}
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
});
