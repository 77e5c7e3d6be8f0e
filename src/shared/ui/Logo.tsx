import Svg, { Ellipse, Path } from 'react-native-svg';

import { useColors } from '@/theme';

/** The Mongkon mark, for dark backgrounds: an M under the headband. */
export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill="none">
      <Ellipse cx={24} cy={8} rx={14.5} ry={5} stroke={colors.gold} strokeWidth={3.2} />
      <Path
        d="M10 43V22l14 14 14-14v21"
        stroke={colors.onDark}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
