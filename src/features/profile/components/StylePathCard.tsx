import { View } from 'react-native';

import { useCurrentFighterStyle } from '@/features/fighter-style';
import { findNextUnlock, formatPassedCount } from '@/features/lessons';
import type { Lesson } from '@/infrastructure/http/api.gen';
import { Card } from '@/shared/ui/Card';
import { SectionHeader } from '@/shared/ui/SectionHeader';
import { Text } from '@/shared/ui/Text';

import { StylePathStep } from './StylePathStep';

export function StylePathCard({ lessons }: { lessons: Lesson[] }) {
  const fighterStyle = useCurrentFighterStyle();
  const nextUnlock = findNextUnlock(lessons);
  if (!fighterStyle || lessons.length === 0) return null;

  return (
    <Card style={{ gap: 6, paddingBottom: 10 }}>
      <SectionHeader
        title={`${fighterStyle.name} path`}
        variant="title"
        trailing={
          <Text variant="small" color="textSecondary">
            {formatPassedCount(lessons)}
          </Text>
        }
      />
      <View>
        {lessons.map((lesson, index) => (
          <StylePathStep
            key={lesson.id}
            lesson={lesson}
            isFirst={index === 0}
            isLast={index === lessons.length - 1}
            isNextUnlock={lesson === nextUnlock}
          />
        ))}
      </View>
    </Card>
  );
}
