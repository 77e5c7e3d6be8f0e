import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ProgressRing } from '@/shared/ui/ProgressRing';
import { Text } from '@/shared/ui/Text';
import { useAnimatedFraction } from '@/shared/ui/useAnimatedFraction';
import type { ColorName } from '@/theme';

const MAX_SIZE = 112;
const SCREEN_WIDTH_FRACTION = 0.3;

/** The overall score, counting up from 0 while its ring fills. */
export function ScoreRing({ score, color }: { score: number; color: ColorName }) {
  const size = Math.min(MAX_SIZE, useWindowDimensions().width * SCREEN_WIDTH_FRACTION);
  return (
    <View accessible role="img" aria-label={`Score ${score} of 100`}>
      <ProgressRing fraction={score / 100} size={size} strokeWidth={9} color={color} trackColor="onDarkFill">
        <CountingScore score={score} />
        <Text variant="small" color="onDarkSecondary" allowFontScaling={false} style={styles.scale}>
          of 100
        </Text>
      </ProgressRing>
    </View>
  );
}

function CountingScore({ score }: { score: number }) {
  const [shownScore, setShownScore] = useState(0);
  const fraction = useAnimatedFraction(score / 100);
  useAnimatedReaction(
    () => Math.round(fraction.get() * 100),
    (count, previousCount) => {
      if (count !== previousCount) scheduleOnRN(setShownScore, count);
    },
  );
  return (
    <Text variant="scoreLarge" color="onDark" allowFontScaling={false}>
      {shownScore}
    </Text>
  );
}

const styles = StyleSheet.create({
  scale: { marginTop: -3 },
});
