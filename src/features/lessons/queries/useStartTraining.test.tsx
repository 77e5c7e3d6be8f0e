import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/shared/ui/Button';
import { buildLesson, buildLessonProgress } from '@test/factories/lesson';
import { fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';

import { useLessons } from './useLessons';
import { useStartTraining } from './useStartTraining';

function StartButton() {
  const startTraining = useStartTraining();
  return useLessons().isPending ? null : <Button label="Start" onPress={startTraining} />;
}

async function getPathnameAfterStart() {
  const { getPathname } = renderScreen(StartButton);
  fireEvent.press(await screen.findByRole('button', { name: 'Start' }));
  return getPathname();
}

test('opens the recommended lesson before its first attempt', async () => {
  fakeApi.onGet('/lessons').reply(200, { items: [buildLesson({ id: 'cross' }), buildLesson()] });

  expect(await getPathnameAfterStart()).toBe('/lesson/jab');
});

test('opens Capture for a recommended lesson with an attempt', async () => {
  const lesson = buildLesson({ progress: buildLessonProgress({ attempts: 1 }) });
  fakeApi.onGet('/lessons').reply(200, { items: [lesson] });

  expect(await getPathnameAfterStart()).toBe('/lesson/jab/capture');
});

test('opens Lessons when the lessons failed to load', async () => {
  fakeApi.onGet('/lessons').networkError();

  expect(await getPathnameAfterStart()).toBe('/lessons');
});
