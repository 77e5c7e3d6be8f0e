import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useColors } from '@/theme';

import {
  KNOT,
  KNOT_CENTER,
  LOOP_BACK,
  LOOP_FRONT,
  type RopePaths,
  TAIL,
  TAIL_BINDING,
  TASSEL,
} from './armbandPaths';

const TAIL_ANGLES = [20, -16];

interface ArmbandProps {
  /** A rank's `color`. */
  color: string;
  size: number;
}

/** A pra jiad. It has a dark and a light outline, so any colour shows on any background. Decorative. */
export function Armband({ color, size }: ArmbandProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G fill={color} stroke={colors.scrim} strokeWidth={0.9} strokeLinecap="round" strokeLinejoin="round">
          <Rope paths={LOOP_BACK} />
          <Path d={LOOP_BACK.strands} fill={colors.scrim} stroke="none" opacity={0.3} />
          {TAIL_ANGLES.map((angle) => (
            <G key={angle} transform={`rotate(${angle} ${KNOT_CENTER})`}>
              <Rope paths={TAIL} />
              <OutlinedPath d={TASSEL} />
              <Path d={TAIL_BINDING} fill={colors.gold} />
            </G>
          ))}
          <Rope paths={LOOP_FRONT} />
          <Path d={KNOT} fill={colors.gold} />
        </G>
      </Svg>
    </View>
  );
}

function Rope({ paths }: { paths: RopePaths }) {
  const colors = useColors();
  return (
    <>
      <OutlinedPath d={paths.strands} />
      <Path d={paths.highlights} stroke={colors.onDark} strokeOpacity={0.34} strokeWidth={1.8} />
    </>
  );
}

function OutlinedPath({ d }: { d: string }) {
  const colors = useColors();
  return (
    <>
      <Path d={d} stroke={colors.onDarkTrack} strokeWidth={3.4} />
      <Path d={d} />
    </>
  );
}
