import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { formatShortDate, SubmissionThumbnail } from '@/features/submissions';
import type { CategoryClip } from '@/infrastructure/http/api.gen';
import { Badge } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Divider } from '@/shared/ui/Divider';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { spacing } from '@/theme';

/** The best and the latest clip side by side, above the comment on the latest. */
export function CategoryClips({
  bestClip,
  latestClip,
}: {
  bestClip: CategoryClip;
  latestClip: CategoryClip;
}) {
  const isLatestBest = bestClip.submissionId === latestClip.submissionId;
  return (
    <Card>
      <View style={styles.tiles}>
        {!isLatestBest && <ClipTile label="Best" clip={bestClip} />}
        <ClipTile label={isLatestBest ? 'Latest and best' : 'Latest'} clip={latestClip} />
      </View>
      <Divider />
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
  tiles: { flexDirection: 'row', gap: spacing.cardGap },
  tile: { flex: 1 },
  picture: { marginBottom: 8 },
  thumbnail: { width: '100%', height: 160 },
  label: { position: 'absolute', bottom: 6, left: 6 },
  comment: { gap: 2 },
});
