import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonPoster, useLessons } from '@/features/lessons';
import type { Lesson } from '@/infrastructure/http/api.gen';
import { formatCount } from '@/shared/domain/formatNumber';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Chip } from '@/shared/ui/Chip';
import { ListCard } from '@/shared/ui/ListCard';
import { OptionRow } from '@/shared/ui/OptionRow';
import { QueryContent } from '@/shared/ui/QueryContent';

import { VERDICT_LABELS } from './VerdictBadge';
import type { SubmissionFilters } from '../api/submissionsApi';

const VERDICT_OPTIONS = [undefined, 'pass', 'fail'] as const;
const ALL_LESSONS_LABEL = 'All lessons';

interface HistoryFiltersProps {
  filters: SubmissionFilters;
  onChange: (filters: SubmissionFilters) => void;
}

function sortByAttempts(lessons: Lesson[]): Lesson[] {
  return [...lessons].sort((first, second) => second.progress.attempts - first.progress.attempts);
}

export function HistoryFilters({ filters, onChange }: HistoryFiltersProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lessonsQuery = useLessons();
  const lessonLabel =
    lessonsQuery.data?.find(({ id }) => id === filters.lessonId)?.title ?? ALL_LESSONS_LABEL;

  function selectLesson(lessonId: string | undefined) {
    setIsSheetOpen(false);
    onChange({ ...filters, lessonId });
  }

  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label="Verdict" style={styles.verdicts}>
        {VERDICT_OPTIONS.map((verdict) => (
          <Chip
            key={verdict ?? 'all'}
            label={verdict ? VERDICT_LABELS[verdict] : 'All'}
            isSelected={filters.verdict === verdict}
            onPress={() => onChange({ ...filters, verdict })}
          />
        ))}
      </View>
      <Chip
        role="button"
        label={lessonLabel}
        accessibilityLabel={`Filter by lesson: ${lessonLabel}`}
        trailingIcon={ChevronDown}
        isSelected={filters.lessonId !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet title="Filter by lesson" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <QueryContent query={lessonsQuery}>
          {(lessons) => (
            <ListCard role="radiogroup" aria-label="Lesson">
              <OptionRow
                title={ALL_LESSONS_LABEL}
                isSelected={!filters.lessonId}
                onPress={() => selectLesson(undefined)}
              />
              {sortByAttempts(lessons.filter(({ status }) => status !== 'locked')).map((lesson) => (
                <OptionRow
                  key={lesson.id}
                  title={lesson.title}
                  subtitle={formatCount(lesson.progress.attempts, 'attempt')}
                  leading={<LessonPoster lesson={lesson} size={44} />}
                  isSelected={filters.lessonId === lesson.id}
                  onPress={() => selectLesson(lesson.id)}
                />
              ))}
            </ListCard>
          )}
        </QueryContent>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6 },
  verdicts: { flexGrow: 1, flexDirection: 'row', gap: 6 },
});
