import { Chip } from '@/shared/ui/Chip';
import { ChipScroller } from '@/shared/ui/ChipScroller';
import { spacing } from '@/theme';

import { DIFFICULTIES } from '../domain/difficulties';

interface DifficultyFilterProps {
  /** Null selects every difficulty. */
  selectedDifficulty: number | null;
  onSelect: (difficulty: number | null) => void;
}

export function DifficultyFilter({ selectedDifficulty, onSelect }: DifficultyFilterProps) {
  return (
    <ChipScroller label="Difficulty" inset={spacing.pageInset}>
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
    </ChipScroller>
  );
}
