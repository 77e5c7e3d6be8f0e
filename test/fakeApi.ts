import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/infrastructure/http/httpClient';

/** Answers the app's HTTP requests. A request without a handler fails. */
export const fakeApi = new MockAdapter(httpClient, { onNoMatch: 'throwException' });
