import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface ChipScrollerProps {
  /** Names the group for screen readers. */
  label: string;
  /** The parent's horizontal padding, which the chips scroll through. */
  inset: number;
  children: ReactNode;
}

/** A single-choice row of chips that scrolls sideways. */
export function ChipScroller({ label, inset, children }: ChipScrollerProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      // A chip's touch target is taller than its outline.
      style={{ marginHorizontal: -inset, marginVertical: -5 }}
      contentContainerStyle={{ gap: 5, paddingHorizontal: inset }}
    >
      {children}
    </ScrollView>
  );
}
