import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { ProgressRing } from '@/shared/ui/ProgressRing';
import { Text } from '@/shared/ui/Text';
import { createThemedStyles, radii } from '@/theme';

import { SpinningRing } from './SpinningRing';
import { useThumbnailSource } from './SubmissionThumbnail';
import type { LiveSubmission } from '../domain/submissionSummary';
import { getUploadPercentage } from '../domain/upload';

const RING = { size: 132, strokeWidth: 9, color: 'onDark', trackColor: 'onDarkTrack' } as const;
const ICON_SIZE = 48;

/** A frame of the clip behind a ring that shows the current stage. */
export function ProgressHero({ submission }: { submission: LiveSubmission }) {
  const styles = useStyles();
  const height = useWindowDimensions().height * 0.3;
  const source = useThumbnailSource(submission.id, submission.thumbnailUrl);
  return (
    <View style={[styles.hero, { height }]}>
      <Image source={source} contentFit="contain" style={styles.frame} />
      <StageRing submission={submission} />
    </View>
  );
}

function StageRing({ submission: { status, upload } }: { submission: LiveSubmission }) {
  const styles = useStyles();
  if (upload?.status === 'uploading') {
    const percentage = getUploadPercentage(upload);
    return (
      <ProgressRing {...RING} fraction={percentage / 100}>
        <Text
          role="progressbar"
          aria-label="Upload"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          variant="display"
          color="onDark"
        >
          {percentage}%
        </Text>
      </ProgressRing>
    );
  }
  if (status === 'queued' || status === 'analysing') {
    return (
      <>
        <SpinningRing {...RING} />
        <View style={styles.ringCenter}>
          <Icon icon={ScanLine} color="onDark" size={ICON_SIZE} />
        </View>
      </>
    );
  }
  return (
    <ProgressRing {...RING} fraction={status === 'done' ? 1 : 0}>
      <Icon icon={status === 'done' ? Check : CloudUpload} color="onDark" size={ICON_SIZE} />
    </ProgressRing>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.videoBackdrop,
    overflow: 'hidden',
  },
  frame: { position: 'absolute', inset: 0, opacity: 0.4 },
  ringCenter: { position: 'absolute' },
}));
