import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { WeaponMastery } from '@/infrastructure/http/api.gen';
import { LESSON_CATEGORY_LABELS } from '@/shared/domain/categories';
import { Card } from '@/shared/ui/Card';
import { ProgressRing } from '@/shared/ui/ProgressRing';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { useCardContentWidth } from './useCardContentWidth';

const MAX_RING_SIZE = 56;

export function WeaponsCard({ weapons }: { weapons: WeaponMastery[] }) {
  const ringSize = Math.min(MAX_RING_SIZE, useCardContentWidth() / weapons.length - 6);
  return (
    <Card>
      <SectionHeader title="Your weapons" variant="title" />
      <View style={styles.weapons}>
        {weapons.map(({ category, passedCount, lessonCount }) => (
          <Touchable
            key={category}
            aria-label={`${LESSON_CATEGORY_LABELS[category]}: ${passedCount} of ${lessonCount} passed`}
            onPress={() => router.navigate(`/weapon/${category}`)}
            style={styles.weapon}
          >
            <ProgressRing
              fraction={passedCount / lessonCount}
              size={ringSize}
              strokeWidth={5}
              color={passedCount === lessonCount ? 'gold' : 'primaryText'}
              trackColor="fill"
            >
              <Text variant="smallStrong" maxFontSizeMultiplier={1.2}>
                {passedCount}/{lessonCount}
              </Text>
            </ProgressRing>
            <Text variant="small" color="textSecondary">
              {LESSON_CATEGORY_LABELS[category]}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  weapons: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -9 },
  weapon: { minWidth: 52, flexGrow: 1, alignItems: 'center', gap: 4 },
});
