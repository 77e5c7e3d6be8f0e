import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single-choice list. */
export function OptionRow({ isSelected, ...rowProps }: OptionRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        isSelected ? (
          <Icon icon={CircleCheck} color="primaryText" size={24} />
        ) : (
          <Icon icon={Circle} color="border" size={24} />
        )
      }
    />
  );
}
