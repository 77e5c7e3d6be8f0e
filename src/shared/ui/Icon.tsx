import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorName, useColors } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon: screen readers skip it. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
}
