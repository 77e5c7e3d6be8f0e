import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';
import empty from '@assets/images/illustration-empty.webp';
import error from '@assets/images/illustration-error.webp';
import framing from '@assets/images/illustration-framing.webp';
import noMatch from '@assets/images/illustration-no-match.webp';
import offline from '@assets/images/illustration-offline.webp';

import { Button } from './Button';
import { Text } from './Text';

const ILLUSTRATIONS = { empty, error, framing, noMatch, offline };
const MAX_ILLUSTRATION_SIZE = 230;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

interface StateMessageProps {
  illustration: IllustrationName;
  /** Leaves out the illustration, for a section below other content. */
  isCompact?: boolean;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** An illustrated explanation that takes the place of a screen's content, with what to do next. */
export function StateMessage({
  illustration,
  isCompact,
  title,
  message,
  action,
  children,
}: StateMessageProps) {
  const styles = useStyles();
  const size = Math.min(MAX_ILLUSTRATION_SIZE, useWindowDimensions().height * 0.26);
  return (
    <View style={[styles.container, { paddingTop: size * 0.15 }]}>
      {!isCompact && (
        <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
          {illustration === 'framing' && <View style={styles.framingOutline} />}
          <Image source={ILLUSTRATIONS[illustration]} contentFit="contain" style={styles.figure} />
        </View>
      )}
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', gap: 10, paddingHorizontal: 8 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.failFill,
  },
  framingOutline: {
    position: 'absolute',
    width: '56%',
    height: '94%',
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
  },
  figure: { width: '84%', height: '84%' },
  action: { marginTop: 10, paddingHorizontal: 28 },
}));
