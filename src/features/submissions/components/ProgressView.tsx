import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { Button } from '@/shared/ui/Button';
import { ButtonRow } from '@/shared/ui/ButtonRow';
import { OfflineBanner } from '@/shared/ui/OfflineBanner';
import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import { ProgressHero } from './ProgressHero';
import { StageList } from './StageList';
import { useSubmissionActions } from './useSubmissionActions';
import type { LiveSubmission } from '../domain/submissionSummary';
import { getUploadPercentage } from '../domain/upload';

/** Long enough to see the last stage finish. */
const DONE_DISPLAY_MS = 500;

const ANNOUNCEMENTS: Partial<Record<LiveSubmission['status'], string>> = {
  draft: 'Saved as a draft',
  uploading: 'Uploading',
  analysing: 'Analysing',
};

/** Follows a pending submission, and hands over to Result when it is done. */
export function ProgressView({ submission }: { submission: LiveSubmission }) {
  const { id, status, lessonTitle, upload } = submission;
  const { runAction, isBusy, discardSheet } = useSubmissionActions(submission, 'screen');
  const isLastByteSent = upload !== undefined && getUploadPercentage(upload) === 100;
  const isFocused = useIsFocused();
  useAnnouncement(ANNOUNCEMENTS[status]);

  useEffect(() => {
    if (status !== 'done' || !isFocused) return;
    const timer = setTimeout(() => router.replace(`/submission/${id}/result`), DONE_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [id, status, isFocused]);

  return (
    <StackScreenLayout
      title={lessonTitle}
      hasServerData={false}
      footer={
        status === 'uploading' ? (
          <Button
            label="Cancel"
            variant="secondary"
            isBusy={isBusy}
            isDisabled={isLastByteSent}
            onPress={() => runAction('cancel')}
          />
        ) : (
          <ButtonRow>
            {status === 'draft' && (
              <Button label="Discard" variant="secondary" onPress={() => runAction('discard')} />
            )}
            <Button
              label="Keep training"
              variant={status === 'draft' ? 'primary' : 'secondary'}
              onPress={() => router.dismissTo('/')}
            />
          </ButtonRow>
        )
      }
    >
      <OfflineBanner detail={status === 'draft' ? 'Saved as a draft.' : 'Reconnect to see your result.'} />
      <ProgressHero submission={submission} />
      <StageList status={status} upload={upload} />
      <Text color="textSecondary" align="center">
        {status === 'draft'
          ? 'Your clip is safe on this phone, and uploads by itself as soon as it can.'
          : 'You can leave this screen. Your result will be waiting in History.'}
      </Text>
      {discardSheet}
    </StackScreenLayout>
  );
}
