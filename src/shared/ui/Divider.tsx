import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useColors } from '@/theme';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  const colors = useColors();
  return <View style={[{ height: 1, backgroundColor: colors.divider }, style]} />;
}
