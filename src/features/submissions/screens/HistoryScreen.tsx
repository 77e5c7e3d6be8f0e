import { isSameDay } from 'date-fns/isSameDay';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { TabScreenLayout } from '@/navigation/TabScreenLayout';
import { formatCount } from '@/shared/domain/formatNumber';
import { OfflineBanner } from '@/shared/ui/OfflineBanner';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { StateMessage } from '@/shared/ui/StateMessage';

import type { SubmissionFilters } from '../api/submissionsApi';
import { HistoryFilters } from '../components/HistoryFilters';
import { HistoryItem } from '../components/HistoryItem';
import { NextPageStatus } from '../components/NextPageStatus';
import { matchesFilters, mergeDrafts, type SubmissionSummary } from '../domain/submissionSummary';
import { useSubmissionList } from '../queries/useSubmissionList';
import { useDrafts, useWaitingUploadCount } from '../queue/uploadStore';

function isOnSameDay(submission: SubmissionSummary, neighbour: SubmissionSummary | undefined): boolean {
  return neighbour !== undefined && isSameDay(submission.createdAt, neighbour.createdAt);
}

function describeWaitingUploads(count: number): string | undefined {
  if (count === 0) return undefined;
  return `${formatCount(count, 'clip')} ${count === 1 ? 'uploads' : 'upload'} when you reconnect.`;
}

export function HistoryScreen() {
  const [filters, setFilters] = useState<SubmissionFilters>({});
  const query = useSubmissionList(filters);
  const drafts = useDrafts();
  const waitingUploadCount = useWaitingUploadCount();
  const submissions = useMemo(
    () => mergeDrafts(query.data ?? [], drafts).filter((submission) => matchesFilters(submission, filters)),
    [query.data, drafts, filters],
  );
  const isFiltered = filters.lessonId !== undefined || filters.verdict !== undefined;

  const emptyState = isFiltered ? (
    <StateMessage
      illustration="noMatch"
      title="No clips match"
      message="Nothing in your History fits these filters."
      action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
    />
  ) : (
    <StateMessage
      illustration="empty"
      title="No submissions yet – start a lesson"
      message="Every rep you film is kept here with its verdict."
      action={{ label: 'Browse lessons', onPress: () => router.navigate('/lessons') }}
    />
  );

  async function loadNextPage() {
    if (!query.hasNextPage || query.isError) return;
    // The query runs one fetch at a time, so a refetch of the loaded pages finishes first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <TabScreenLayout
      title="History"
      renderList={(scrollProps) => (
        <FlatList
          {...scrollProps}
          testID="history-list"
          data={submissions}
          renderItem={({ item, index }) => (
            <HistoryItem
              submission={item}
              isFirstOfDay={!isOnSameDay(item, submissions[index - 1])}
              isLastOfDay={!isOnSameDay(item, submissions[index + 1])}
            />
          )}
          onEndReached={loadNextPage}
          showsVerticalScrollIndicator={false}
          ListHeaderComponent={
            <View style={styles.header}>
              <OfflineBanner detail={describeWaitingUploads(waitingUploadCount)} />
              {(isFiltered || submissions.length > 0) && (
                <HistoryFilters filters={filters} onChange={setFilters} />
              )}
            </View>
          }
          // Drafts stay listed above the query's loading, offline or error state.
          ListFooterComponent={
            <QueryContent query={query} skeleton={<Skeleton rowCount={6} />}>
              {() =>
                submissions.length > 0 || query.hasNextPage ? <NextPageStatus query={query} /> : emptyState
              }
            </QueryContent>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, marginBottom: 2 },
});
