import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { formatShortDate, SubmissionThumbnail } from '@/features/submissions';
import type { CategoryClip } from '@/infrastructure/http/api.gen';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface CategoryClipsProps {
  bestClip: CategoryClip;
  latestClip: CategoryClip;
}

/** The latest comment goes under the two clips, or beside the best one when that is also the latest. */
export function CategoryClips({ bestClip, latestClip }: CategoryClipsProps) {
  return (
    <Card style={styles.card}>
      <ClipTile label="Best" clip={bestClip} />
      {latestClip.submissionId !== bestClip.submissionId && <ClipTile label="Latest" clip={latestClip} />}
      <View accessible style={styles.comment}>
        <Text variant="overline" color="primaryText">
          Latest comment
        </Text>
        <Text>{latestClip.comment}</Text>
      </View>
    </Card>
  );
}

function ClipTile({ label, clip }: { label: string; clip: CategoryClip }) {
  const { submissionId, thumbnailUrl, lessonTitle, score, createdAt } = clip;
  return (
    <Touchable
      aria-label={`${label} clip: ${lessonTitle}, score ${score}, ${formatShortDate(createdAt)}`}
      onPress={() => router.navigate(`/submission/${submissionId}`)}
      style={styles.tile}
    >
      <View style={styles.picture}>
        <SubmissionThumbnail
          submissionId={submissionId}
          thumbnailUrl={thumbnailUrl}
          style={styles.thumbnail}
        />
        <Badge label={`${label} · ${score}`} tone="highlight" icon={Play} style={styles.label} />
      </View>
      <Text variant="smallStrong">{lessonTitle}</Text>
      <Text variant="small" color="textSecondary">
        {formatShortDate(createdAt)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { flexBasis: '40%', flexGrow: 1 },
  picture: { aspectRatio: 0.75, marginBottom: 8 },
  thumbnail: { width: '100%', height: '100%' },
  label: { position: 'absolute', bottom: 6, left: 6 },
  comment: { flexBasis: '40%', flexGrow: 1, gap: 2 },
});
