import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { ScrollView, Text } from 'react-native';

import type { LessonDetail } from '@/infrastructure/http/api.gen';
import { buildLesson, buildLessonDetail, buildLessonProgress } from '@test/factories/lesson';
import { buildProfile } from '@test/factories/profile';
import { fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';

import { LessonScreen } from './LessonScreen';
import { LessonVideo } from '../components/LessonVideo';

jest.mock('../components/LessonVideo', () => ({ LessonVideo: jest.fn() }));

const seekToCriterion = jest.fn();
jest.mocked(LessonVideo).mockImplementation(function FakeLessonVideo({ isMirrored, ref }) {
  useImperativeHandle(ref, () => ({ seekToCriterion }));
  return <Text>{isMirrored ? 'Mirrored video' : 'Unmirrored video'}</Text>;
});

function renderLesson(overrides: Partial<LessonDetail> = {}, profile = buildProfile()) {
  const lesson = buildLessonDetail(overrides);
  fakeApi.onGet(`/lessons/${lesson.id}`).reply(200, lesson);
  fakeApi.onGet('/lessons').reply(200, { items: [buildLesson()] });
  return renderScreen(LessonScreen, { params: { lessonId: lesson.id }, profile });
}

test('opens Capture on "Try it"', async () => {
  const { getPathname } = renderLesson();

  fireEvent.press(await screen.findByRole('button', { name: 'Try it' }));

  expect(getPathname()).toBe('/lesson/jab/capture');
});

test.each([
  ['orthodox', 'Unmirrored video'],
  ['southpaw', 'Mirrored video'],
] as const)('the %s stance gets the "%s"', async (stance, expectedText) => {
  renderLesson({}, buildProfile({ stance }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('seeks the video to a pressed criterion', async () => {
  renderLesson();

  fireEvent.press(await screen.findByRole('button', { name: /Rear hand stays home/ }));

  expect(seekToCriterion).toHaveBeenCalledWith('jab.guard');
});

test('scrolls the video into view for a pressed criterion', async () => {
  renderLesson();

  fireEvent.press(await screen.findByRole('button', { name: /Rear hand stays home/ }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

test('shows the safety note', async () => {
  renderLesson({ safetyNote: 'Warm up first.' });

  expect(await screen.findByText('Warm up first.')).toBeOnTheScreen();
});

test('shows the best score and the last tip after an attempt', async () => {
  renderLesson({ progress: buildLessonProgress({ attempts: 1, bestScore: 64 }), lastTip: 'Chin down.' });

  expect(await screen.findByText('64')).toBeOnTheScreen();
  expect(screen.getByText('Chin down.')).toBeOnTheScreen();
});

test('shows no best score before the first attempt', async () => {
  renderLesson();
  await screen.findByRole('button', { name: 'Try it' });

  expect(screen.queryByText('Your best score')).toBeNull();
});

test('replaces "Try it" with the missing XP while the lesson is locked', async () => {
  renderLesson({ id: 'lead_hook', status: 'locked', requiredXp: 700 }, buildProfile({ totalXp: 80 }));

  expect(await screen.findByText('620 XP to unlock')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try it' })).toBeNull();
});

test('leads from a locked lesson to the recommended one', async () => {
  const { getPathname } = renderLesson({ id: 'lead_hook', status: 'locked', requiredXp: 700 });

  fireEvent.press(await screen.findByRole('button', { name: 'Earn XP: Jab' }));

  expect(getPathname()).toBe('/lesson/jab');
});
