import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import Scan from 'lucide-react-native/icons/scan';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';

import type { Lesson, Stance, SubmissionSource } from '@/infrastructure/http/api.gen';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { ListCard } from '@/shared/ui/ListCard';
import { ListRow } from '@/shared/ui/ListRow';
import { OfflineBanner } from '@/shared/ui/OfflineBanner';
import { Text } from '@/shared/ui/Text';

import { CaptureLayout } from './CaptureLayout';
import { FramingExample } from './FramingExample';
import { SourceButtons } from './SourceButtons';
import { describeCameraSide } from '../domain/describeCameraSide';

interface GuideStepProps {
  lesson: Lesson;
  stance: Stance;
  /** True while the system picker is open, and afterwards while it downloads the video from cloud storage. */
  isPicking: boolean;
  onSourceSelect: (source: SubmissionSource) => void;
}

export function GuideStep({ lesson, stance, isPicking, onSourceSelect }: GuideStepProps) {
  return (
    <CaptureLayout
      footer={
        isPicking ? (
          <Button
            isBusy
            label="Fetching your video…"
            variant="secondary"
            onPress={() => onSourceSelect('upload')}
          />
        ) : (
          <SourceButtons primarySource="record" onSelect={onSourceSelect} />
        )
      }
    >
      <OfflineBanner detail="Film now and it uploads later." />
      <FramingExample lesson={lesson} stance={stance} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Smartphone} />}
          title="Phone at hip height, 3 big steps away"
          subtitle="Upright or on its side, with the volume up."
        />
        <ListRow
          leading={<IconTile icon={Scan} />}
          title={describeCameraSide(lesson.cameraSide, stance)}
          subtitle="Stand side-on, head to toe in frame."
        />
        <ListRow
          leading={<IconTile icon={Repeat} />}
          title={`${lesson.title}, 1 to 5 reps`}
          subtitle="Back to stance after each. 2–15 seconds."
        />
      </ListCard>
      <View style={styles.privacyNote}>
        <Icon icon={Lock} color="textSecondary" size={14} />
        <Text variant="small" color="textSecondary" style={styles.privacyText}>
          Only you can see your clips.
        </Text>
      </View>
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
