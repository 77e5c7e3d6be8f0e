import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '@/infrastructure/http/api.gen';
import { Badge } from '@/shared/ui/Badge';

function describeXp({ status, baseXp, styleWeight, maxXp }: Lesson): string {
  if (status === 'passed') return `Up to ${maxXp} XP a repeat`;
  return styleWeight > 1 ? `${baseXp} XP × ${styleWeight} for your style` : `Up to ${maxXp} XP`;
}

export function LessonBadges({ lesson }: { lesson: Lesson }) {
  return (
    <View style={styles.badges}>
      {lesson.thaiName && <Badge label={lesson.thaiName} />}
      <Badge label={`Difficulty ${lesson.difficulty}`} />
      <Badge label={describeXp(lesson)} tone="gold" icon={Zap} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
