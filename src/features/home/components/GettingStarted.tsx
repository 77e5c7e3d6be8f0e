import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Video from 'lucide-react-native/icons/video';

import { IconTile } from '@/shared/ui/IconTile';
import { ListCard } from '@/shared/ui/ListCard';
import { ListRow } from '@/shared/ui/ListRow';
import { SectionHeader } from '@/shared/ui/SectionHeader';

const STEPS = [
  { icon: CirclePlay, title: 'Watch the lesson', subtitle: 'See what coaches look for.' },
  { icon: Video, title: 'Film a rep', subtitle: 'Side-on, 2–15 seconds. No kit needed.' },
  {
    icon: ClipboardCheck,
    title: 'Get your verdict',
    subtitle: 'A score, one thing to fix and your first XP.',
  },
];

export function GettingStarted() {
  return (
    <>
      <SectionHeader title="Your first round" />
      <ListCard>
        {STEPS.map(({ icon, title, subtitle }) => (
          <ListRow
            key={title}
            accessible
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </ListCard>
    </>
  );
}
