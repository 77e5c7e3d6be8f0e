import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/shared/ui/Chip';
import { spacing } from '@/theme';

import { DIFFICULTIES } from '../domain/difficulties';

interface DifficultyFilterProps {
  /** Null selects every difficulty. */
  selectedDifficulty: number | null;
  onSelect: (difficulty: number | null) => void;
}

export function DifficultyFilter({ selectedDifficulty, onSelect }: DifficultyFilterProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Difficulty"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip label="Any difficulty" isSelected={selectedDifficulty === null} onPress={() => onSelect(null)} />
      {DIFFICULTIES.map((difficulty) => (
        <Chip
          key={difficulty}
          label={String(difficulty)}
          accessibilityLabel={`Difficulty ${difficulty}`}
          isSelected={difficulty === selectedDifficulty}
          onPress={() => onSelect(difficulty)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.pageInset, marginTop: -4, marginBottom: -10 },
  chips: { gap: 5, paddingHorizontal: spacing.pageInset },
});
