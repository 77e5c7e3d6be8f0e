import { memo } from 'react';
import { View } from 'react-native';

import { Divider } from '@/shared/ui/Divider';
import { Text } from '@/shared/ui/Text';
import { createThemedStyles, radii, spacing } from '@/theme';

import { SubmissionRow } from './SubmissionRow';
import { formatDay } from '../domain/formatDate';
import type { SubmissionSummary } from '../domain/submissionSummary';

interface HistoryItemProps {
  submission: SubmissionSummary;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** One row's share of its day's heading and card. The list virtualises rows, so no view can wrap a whole day. */
export const HistoryItem = memo(function HistoryItem({
  submission,
  isFirstOfDay,
  isLastOfDay,
}: HistoryItemProps) {
  const styles = useStyles();
  return (
    <>
      {isFirstOfDay && (
        <Text role="heading" variant="overline" color="textSecondary" style={styles.heading}>
          {formatDay(submission.createdAt)}
        </Text>
      )}
      <View style={[styles.card, isFirstOfDay && styles.cardTop, isLastOfDay && styles.cardBottom]}>
        <SubmissionRow submission={submission} hasDay={false} />
        {!isLastOfDay && <Divider />}
      </View>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  heading: { marginTop: 8, marginBottom: 10 },
  card: {
    paddingHorizontal: spacing.cardPadding,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  cardTop: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  cardBottom: {
    marginBottom: 10,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
