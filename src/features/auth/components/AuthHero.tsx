import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';

import { Logo } from '@/shared/ui/Logo';
import { Text } from '@/shared/ui/Text';
import { createThemedStyles, radii, spacing } from '@/theme';

const WINDOW_HEIGHT_FRACTION = 0.32;

interface AuthHeroProps {
  title: string;
  tagline: string;
  figure: number;
}

export function AuthHero({ title, tagline, figure }: AuthHeroProps) {
  const styles = useStyles();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <View style={[styles.hero, { minHeight: height }]}>
      <View style={[styles.halo, { width: height * 1.15, height: height * 1.15, right: -height * 0.3 }]} />
      <Image
        aria-hidden
        source={figure}
        contentFit="contain"
        contentPosition="bottom"
        style={styles.figure}
      />
      <View style={styles.text}>
        <Logo size={height * 0.19} />
        <Text role="heading" variant="display" color="onDark">
          {title}
        </Text>
        <Text color="onDarkSecondary">{tagline}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.pageInset,
    paddingTop: 12,
    paddingBottom: 28,
  },
  halo: { position: 'absolute', top: 0, borderRadius: radii.pill, backgroundColor: colors.onDarkHalo },
  figure: { position: 'absolute', top: 4, bottom: 6, right: 12, width: '48%' },
  text: { width: '52%', gap: 4 },
}));
