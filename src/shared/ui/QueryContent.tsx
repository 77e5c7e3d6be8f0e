import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getApiErrorCode } from '@/infrastructure/http/apiError';

import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even when stale, or else its loading, offline or error state. */
export function QueryContent<Data>({
  query,
  skeleton = <Skeleton />,
  isCompact,
  children,
}: QueryContentProps<Data>) {
  const errorCode = query.error && getApiErrorCode(query.error);
  const retryAction = { label: 'Retry', onPress: () => void query.refetch() };

  if (errorCode === 'not_found') {
    return (
      <StateMessage
        isCompact={isCompact}
        illustration="noMatch"
        title="This isn’t here any more"
        message="It may have been deleted."
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'fetching') return skeleton;
  if (query.fetchStatus === 'paused') {
    return (
      <StateMessage
        isCompact={isCompact}
        illustration="offline"
        title="You’re offline"
        message="This isn’t saved on your phone yet. It loads as soon as you reconnect."
      />
    );
  }
  if (errorCode === 'no_connection') {
    return (
      <StateMessage
        isCompact={isCompact}
        illustration="offline"
        title="No connection, try again"
        message="We couldn’t reach Mongkon. Check your signal or Wi-Fi."
        action={retryAction}
      />
    );
  }
  if (errorCode) {
    return (
      <StateMessage
        isCompact={isCompact}
        illustration="error"
        title="That didn’t load"
        message="Something went wrong on our side. Your training is safe."
        action={retryAction}
      />
    );
  }
  return skeleton;
}
