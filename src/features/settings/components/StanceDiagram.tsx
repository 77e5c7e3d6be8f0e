import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Stance } from '@/infrastructure/http/api.gen';
import { radii, useColors } from '@/theme';

const SIZE = 64;

/** The feet seen from above, with the lead foot in red. */
export function StanceDiagram({ stance }: { stance: Stance }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={radii.input} fill={colors.fill} />
      <G transform={stance === 'southpaw' ? `translate(${SIZE} 0) scale(-1 1)` : undefined}>
        <LeftFoot transform="translate(20 23) rotate(8)" fill={colors.primaryText} />
        <LeftFoot transform="translate(43 44) rotate(35) scale(-1 1)" fill={colors.textSecondary} />
      </G>
    </Svg>
  );
}

function LeftFoot({ transform, fill }: { transform: string; fill: string }) {
  return (
    <G transform={transform} fill={fill}>
      <Path d="M1-9c4 0 5 3 4 6-1 3-3 4-3 7 0 2 1 3 1 5 0 5-7 5-7 0 0-4-2-7-2-11s3-7 7-7z" />
      <Circle cx={3.4} cy={-12.4} r={2.4} />
      <Circle cx={-1.2} cy={-12} r={1.6} />
      <Circle cx={-4.4} cy={-10.2} r={1.4} />
      <Circle cx={-6.7} cy={-7.6} r={1.2} />
    </G>
  );
}
