import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import type { Lesson } from '@/infrastructure/http/api.gen';
import { formatNumber } from '@/shared/domain/formatNumber';
import { Badge } from '@/shared/ui/Badge';

export function LessonStatusBadge({ lesson }: { lesson: Lesson }) {
  if (lesson.status === 'passed') return <Badge label="Passed" tone="green" icon={Check} />;
  if (lesson.status === 'available') return <Badge label="Available" tone="red" />;

  const requiredXp = `${formatNumber(lesson.requiredXp)} XP`;
  return (
    <View role="img" aria-label={`Locked until ${requiredXp}`}>
      <Badge label={requiredXp} icon={Lock} />
    </View>
  );
}
