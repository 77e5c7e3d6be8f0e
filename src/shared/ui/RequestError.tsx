import { InlineError } from './InlineError';
import { describeApiError } from '../domain/describeApiError';

/** The inline message of a failed request. Renders nothing without an error. */
export function RequestError({ error }: { error?: Error | null }) {
  return error ? <InlineError message={describeApiError(error)} /> : null;
}
