import ImageUp from 'lucide-react-native/icons/image-up';
import Video from 'lucide-react-native/icons/video';

import type { SubmissionSource } from '@/infrastructure/http/api.gen';
import { Button } from '@/shared/ui/Button';
import { ButtonRow } from '@/shared/ui/ButtonRow';

interface SourceButtonsProps {
  /** Null when the screen's primary action is elsewhere. */
  primarySource: SubmissionSource | null;
  onSelect: (source: SubmissionSource) => void;
}

const SOURCES = [
  { source: 'upload', label: 'Upload', icon: ImageUp },
  { source: 'record', label: 'Record', icon: Video },
] as const;

export function SourceButtons({ primarySource, onSelect }: SourceButtonsProps) {
  return (
    <ButtonRow>
      {SOURCES.map(({ source, label, icon }) => (
        <Button
          key={source}
          label={label}
          icon={icon}
          variant={source === primarySource ? 'primary' : 'secondary'}
          onPress={() => onSelect(source)}
        />
      ))}
    </ButtonRow>
  );
}
