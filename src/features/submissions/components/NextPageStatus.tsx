import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { RequestError } from '@/shared/ui/RequestError';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';

/** The end of a paged list: the next page loading, or the reason why it is not. */
export function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  if (!query.hasNextPage) return null;
  if (query.isPaused) {
    return (
      <Text variant="small" color="textSecondary" align="center">
        Older clips load when you reconnect.
      </Text>
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <View style={styles.failure}>
        <RequestError error={query.error} />
        <Button label="Load older clips" variant="link" onPress={query.fetchNextPage} />
      </View>
    );
  }
  return <Skeleton rowCount={1} />;
}

const styles = StyleSheet.create({
  failure: { alignItems: 'center' },
});
