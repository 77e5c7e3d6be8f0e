import Hash from 'lucide-react-native/icons/hash';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/shared/ui/Button';
import { FormField } from '@/shared/ui/FormField';
import { IconTile } from '@/shared/ui/IconTile';
import { RequestError } from '@/shared/ui/RequestError';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/Toast';

import { AuthLink } from './AuthLink';
import { PasswordField } from './CredentialFields';
import { RESET_CODE_RULES } from '../domain/fieldRules';
import { useConfirmPasswordReset, useRequestPasswordReset } from '../queries/useSignIn';

export function ResetConfirmationForm({ email }: { email: string }) {
  const confirmation = useConfirmPasswordReset();
  const resetRequest = useRequestPasswordReset();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const submitForm = form.handleSubmit((values) => confirmation.mutate({ email, ...values }));

  function resendCode() {
    resetRequest.mutate({ email }, { onSuccess: () => showToast({ message: 'A new code is on its way' }) });
  }

  return (
    <FormProvider {...form}>
      <IconTile icon={MailCheck} tone="green" />
      <Text role="heading" variant="headline">
        Check your inbox
      </Text>
      <Text color="textSecondary">
        If <Text variant="bodyStrong">{email}</Text> has an account, we’ve sent it a code.
      </Text>
      <FormField
        name="code"
        rules={RESET_CODE_RULES}
        label="Code"
        icon={Hash}
        placeholder="6 digits"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField label="New password" isNew onSubmit={submitForm} />
      <RequestError error={confirmation.error} />
      <Button label="Save and sign in" isBusy={confirmation.isPending} onPress={submitForm} />
      <AuthLink question="Nothing arrived?" label="Send a new code" onPress={resendCode} />
      <RequestError error={resetRequest.error} />
    </FormProvider>
  );
}
