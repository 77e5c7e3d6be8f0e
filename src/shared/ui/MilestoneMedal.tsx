import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';

import type { MilestoneId } from '@/infrastructure/http/api.gen';
import { useColors } from '@/theme';

import { Icon } from './Icon';

const ICONS: Record<MilestoneId, LucideIcon> = {
  first_verdict: Bell,
  first_pass: Flag,
  score_90: Target,
  pass_after_three_fails: Heart,
  improve_by_15: TrendingUp,
  five_passes_in_a_row: Flame,
  ten_solid_guards: ShieldCheck,
  weakness_to_strength: RefreshCcw,
  every_weapon: Swords,
  weapon_mastered: Crown,
  style_path_complete: Route,
  four_week_streak: CalendarCheck,
};

const EDGE_VERTEX_COUNT = 32;
const EDGE_POINTS = Array.from({ length: EDGE_VERTEX_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / EDGE_VERTEX_COUNT;
  const radius = index % 2 === 0 ? 47 : 42;
  return `${(radius * Math.sin(angle)).toFixed(1)},${(radius * Math.cos(angle)).toFixed(1)}`;
}).join(' ');

interface MilestoneMedalProps {
  milestoneId: MilestoneId;
  isEarned: boolean;
  size: number;
}

/** Gold when earned and grey when locked. Decorative. */
export function MilestoneMedal({ milestoneId, isEarned, size }: MilestoneMedalProps) {
  const colors = useColors();
  const metalColor = isEarned ? colors.gold : colors.fill;
  return (
    <View aria-hidden style={[styles.medal, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Polygon
            points={EDGE_POINTS}
            fill={metalColor}
            stroke={metalColor}
            strokeWidth={6}
            strokeLinejoin="round"
          />
          {isEarned && (
            <>
              <Circle r={35} fill={colors.onDark} opacity={0.25} />
              <Path d="M-24.7 24.7A35 35 0 0 1 24.7-24.7Z" fill={colors.onDark} opacity={0.3} />
            </>
          )}
          <Circle
            r={35}
            fill="none"
            stroke={isEarned ? colors.onGold : colors.textSecondary}
            strokeOpacity={0.22}
            strokeWidth={2}
          />
        </Svg>
      </View>
      <Icon icon={ICONS[milestoneId]} color={isEarned ? 'onGold' : 'textSecondary'} size={size * 0.4} />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center' },
});
