import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { ProgressRing } from '@/shared/ui/ProgressRing';
import { Spotlight } from '@/shared/ui/Spotlight';
import { Text } from '@/shared/ui/Text';
import { createThemedStyles, radii } from '@/theme';

import { SpinningRing } from './SpinningRing';
import { useThumbnailSource } from './SubmissionThumbnail';
import type { LiveSubmission } from '../domain/submissionSummary';
import { getUploadPercentage } from '../domain/upload';

const MAX_HEIGHT = 300;
const RING = { size: 132, strokeWidth: 9, color: 'onDark', trackColor: 'onDarkTrack' } as const;
const ICON_SIZE = 48;

/** A frame of the clip behind a ring that shows the current stage. */
export function ProgressHero({ submission }: { submission: LiveSubmission }) {
  const styles = useStyles();
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * 0.33);
  const source = useThumbnailSource(submission.id, submission.thumbnailUrl);
  return (
    <Spotlight style={[styles.hero, { height }]}>
      <Image source={source} blurRadius={40} style={StyleSheet.absoluteFill} />
      <Image source={source} contentFit="contain" style={StyleSheet.absoluteFill} />
      <View style={styles.scrim}>
        <StageRing submission={submission} />
      </View>
    </Spotlight>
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
  hero: { borderRadius: radii.card },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  ringCenter: { position: 'absolute' },
}));
