import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '@/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.cardPadding,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
