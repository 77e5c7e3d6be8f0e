import { useColors } from '@/theme';

/** The screen layouts draw every header, so the navigator draws none. */
export function useStackOptions() {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().canvas } };
}
