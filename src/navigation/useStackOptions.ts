import type { NativeStackNavigationOptions } from 'expo-router';

import { useColors } from '@/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    // The screen layouts draw every header.
    headerShown: false,
    // Once the viewfinder has unlocked rotation, Android rotates every screen that names no orientation.
    orientation: 'portrait_up',
    contentStyle: { backgroundColor: useColors().canvas },
  };
}
