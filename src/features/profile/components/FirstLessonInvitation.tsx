import { StyleSheet, View } from 'react-native';

import { useRecommendedLesson } from '@/features/lessons';
import { CRITERION_CATEGORIES } from '@/shared/domain/categories';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { Text } from '@/shared/ui/Text';

import { TrainLessonButton } from './TrainLessonButton';

/** Takes the place of the charts while the user has no result. */
export function FirstLessonInvitation() {
  const lesson = useRecommendedLesson();
  return (
    <Card>
      <View style={styles.text}>
        <Text role="heading" variant="headline">
          Your fighter starts here
        </Text>
        <Text color="textSecondary">
          Film one rep to see your strengths and what to work on, in the six things coaches watch.
        </Text>
      </View>
      <View style={styles.categories}>
        {Object.values(CRITERION_CATEGORIES).map(({ label, icon }) => (
          <View key={label} style={styles.category}>
            <IconTile icon={icon} />
            <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {lesson && <TrainLessonButton lesson={lesson} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: 4 },
  categories: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginVertical: 2 },
  category: { width: '33%', alignItems: 'center', gap: 2 },
});
