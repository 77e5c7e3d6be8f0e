import { Stack } from 'expo-router';

import { useTimeZoneSync } from '@/features/account';
import { useTokenRenewal } from '@/features/auth';
import { useSubmissionSync } from '@/features/submissions';
import { useStackOptions } from '@/navigation/useStackOptions';

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  useTokenRenewal();
  useTimeZoneSync();
  useSubmissionSync();
  return <Stack screenOptions={useStackOptions()} />;
}
