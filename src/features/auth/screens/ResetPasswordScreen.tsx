import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { StackScreenLayout } from '@/navigation/StackScreenLayout';

import { ResetConfirmationForm } from '../components/ResetConfirmationForm';
import { ResetRequestForm } from '../components/ResetRequestForm';

export function ResetPasswordScreen() {
  const { email: initialEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);

  return (
    <StackScreenLayout title="Reset password" hasServerData={false}>
      {requestedEmail ? (
        <ResetConfirmationForm email={requestedEmail} />
      ) : (
        <ResetRequestForm initialEmail={initialEmail} onRequested={setRequestedEmail} />
      )}
    </StackScreenLayout>
  );
}
