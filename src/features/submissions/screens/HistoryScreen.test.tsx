import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Submission } from '@/infrastructure/http/api.gen';
import * as layoutModule from '@/navigation/TabScreenLayout';
import { buildDraft } from '@test/factories/draft';
import { buildLesson } from '@test/factories/lesson';
import { buildSubmission, buildSubmissionList, buildSubmissionWithStatus } from '@test/factories/submission';
import { fakeApi } from '@test/fakeApi';
import { advanceTime, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { HistoryScreen } from './HistoryScreen';
import * as rowModule from '../components/SubmissionRow';
import type { Upload } from '../domain/upload';
import { dispatchUploadAction, useUploadStore } from '../queue/uploadStore';

const draft = buildDraft({
  id: 'draft-1',
  lessonTitle: 'Cross',
  sizeBytes: 100,
  createdAt: '2027-01-07T12:30:00Z',
});

async function renderHistory(items: Submission[], uploads: Upload[] = [], nextCursor: string | null = null) {
  useUploadStore.setState({ isLoaded: true, uploads });
  fakeApi.onGet('/submissions').replyOnce(200, buildSubmissionList(items, nextCursor));
  fakeApi.onGet('/lessons').reply(200, { items: [buildLesson()] });
  const view = renderScreen(HistoryScreen);
  await advanceTime(10);
  return view;
}

function buildSubmissions(count: number) {
  return Array.from({ length: count }, (_, index) => buildSubmission({ id: `submission-${index}` }));
}

async function selectOption(name: string | RegExp) {
  fakeApi.onGet('/submissions').reply(200, buildSubmissionList([]));
  fireEvent.press(await screen.findByRole('radio', { name }));
  await advanceTime(10);
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await advanceTime(10);
}

function getLastListParameters() {
  return fakeApi.history.get.findLast(({ url }) => url === '/submissions')?.params;
}

test('leads from the empty state to the lessons', async () => {
  const { getPathname } = await renderHistory([]);
  expect(screen.getByText('No submissions yet – start a lesson')).toBeOnTheScreen();

  await pressButton('Browse lessons');
  expect(getPathname()).toBe('/lessons');
});

test('gives each day one heading', async () => {
  const timestamps = ['2020-03-05T18:00:00', '2020-03-05T07:00:00', '2020-03-04T23:00:00'];

  await renderHistory(timestamps.map((createdAt) => buildSubmission({ id: createdAt, createdAt })));

  const headings = screen.getAllByRole('heading', { name: /2020/ }).map((heading) => heading.props.children);
  expect(headings).toEqual(['Thursday 5 March 2020', 'Wednesday 4 March 2020']);
});

test.each([
  ['Submission Detail for a verdict', buildSubmission(), '/submission/submission-1'],
  [
    'Analysis Progress without one',
    buildSubmissionWithStatus('analysing'),
    '/submission/submission-1/progress',
  ],
])('opens %s', async (_, submission, expectedPathname) => {
  const { getPathname } = await renderHistory([submission]);

  fireEvent.press(screen.getByText('Jab'));

  expect(getPathname()).toBe(expectedPathname);
});

test.each([
  ['Uploading', 'Cancel', buildSubmissionWithStatus('uploading')],
  ['Not tracked', 'Film again', buildSubmissionWithStatus('failed', { errorCode: 'no_pose' })],
  ['Not analysed', 'Retry', buildSubmissionWithStatus('failed', { errorCode: 'analysis_failed' })],
  ['Cancelled', 'Remove', buildSubmissionWithStatus('cancelled')],
])('shows the row state %s with the action %s', async (expectedState, expectedAction, submission) => {
  await renderHistory([submission]);

  expect(screen.getByText(expectedState)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `${expectedAction}: Jab` })).toBeOnTheScreen();
});

test('removes a cancelled submission after confirmation', async () => {
  await renderHistory([buildSubmissionWithStatus('cancelled')]);
  fakeApi.onDelete('/submissions/submission-1').reply(204);

  await pressButton('Remove: Jab');
  await pressButton('Discard clip');

  expect(await screen.findByText('No submissions yet – start a lesson')).toBeOnTheScreen();
});

test('lists an upload once when the server lists it too', async () => {
  const listed = buildSubmissionWithStatus('uploading', { id: draft.id, lessonTitle: 'Cross' });

  await renderHistory([listed], [{ draft, status: 'uploading', sentBytes: 40 }]);

  expect(screen.getAllByText('Cross')).toHaveLength(1);
});

test('counts the waiting clips in the offline banner', async () => {
  onlineManager.setOnline(false);
  const refused: Upload = { draft: buildDraft(), status: 'failed', errorCode: 'upload_failed' };

  await renderHistory([], [{ draft, status: 'draft' }, refused]);

  expect(screen.getByText('You’re offline. 1 clip uploads when you reconnect.')).toBeOnTheScreen();
});

test('lists a draft although the server’s list has never loaded', async () => {
  onlineManager.setOnline(false);

  await renderHistory([], [{ draft, status: 'draft' }]);

  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('sends both filters to the server', async () => {
  await renderHistory([buildSubmission()]);

  await selectOption('Fail');
  await pressButton(/^Filter by lesson/);
  await selectOption(/^Jab/);

  expect(getLastListParameters()).toEqual({ verdict: 'fail', lessonId: 'jab', cursor: null });
});

test('offers to clear filters that match nothing', async () => {
  await renderHistory([buildSubmission()]);
  await selectOption('Fail');

  await pressButton('Clear filters');

  expect(screen.getByText('Jab')).toBeOnTheScreen();
});

test('appends the page after the cursor at the end of the list', async () => {
  await renderHistory([buildSubmission()], [], 'cursor-1');
  const olderPage = buildSubmissionList([buildSubmission({ id: 'older', lessonTitle: 'Lead teep' })]);
  fakeApi.onGet('/submissions', { params: { cursor: 'cursor-1' } }).reply(200, olderPage);

  await scrollToEnd();

  expect(screen.getByText('Lead teep')).toBeOnTheScreen();
});

test('keeps its rows and offers another try when the next page fails', async () => {
  await renderHistory([buildSubmission()], [], 'cursor-1');
  fakeApi.onGet('/submissions').networkError();

  await scrollToEnd();

  expect(screen.getByText('Jab')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Load older clips' })).toBeOnTheScreen();
});

test('mounts only the first of 1,000 rows', async () => {
  await renderHistory(buildSubmissions(1000));

  expect(screen.getAllByText('Jab').length).toBeLessThan(30);
});

test('re-renders only the uploading row among 1,000 on upload progress', async () => {
  const renderLayout = jest.spyOn(layoutModule, 'TabScreenLayout');
  const renderRow = jest.spyOn(rowModule, 'SubmissionRow');
  await renderHistory(buildSubmissions(1000), [{ draft, status: 'uploading', sentBytes: 0 }]);
  jest.clearAllMocks();

  for (const sentBytes of [20, 40, 60])
    act(() => dispatchUploadAction({ type: 'progressed', id: draft.id, sentBytes }));

  expect(screen.getByText('Uploading 60%')).toBeOnTheScreen();
  expect(renderRow.mock.calls.map(([props]) => props.submission.id)).toEqual(Array(3).fill(draft.id));
  expect(renderLayout).not.toHaveBeenCalled();
});
