import KeyRound from 'lucide-react-native/icons/key-round';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/shared/ui/Button';
import { IconTile } from '@/shared/ui/IconTile';
import { RequestError } from '@/shared/ui/RequestError';
import { Text } from '@/shared/ui/Text';

import { EmailField } from './CredentialFields';
import { useRequestPasswordReset } from '../queries/useSignIn';

interface ResetRequestFormProps {
  initialEmail: string;
  onRequested: (email: string) => void;
}

export function ResetRequestForm({ initialEmail, onRequested }: ResetRequestFormProps) {
  const resetRequest = useRequestPasswordReset();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const submitForm = form.handleSubmit(({ email }) =>
    resetRequest.mutate({ email }, { onSuccess: () => onRequested(email) }),
  );

  return (
    <FormProvider {...form}>
      <IconTile icon={KeyRound} />
      <Text role="heading" variant="headline">
        Forgot your password?
      </Text>
      <Text color="textSecondary">Enter your e-mail address and we’ll send you a 6-digit code.</Text>
      <EmailField enterKeyHint="send" onSubmitEditing={() => submitForm()} />
      <RequestError error={resetRequest.error} />
      <Button label="Send code" isBusy={resetRequest.isPending} onPress={submitForm} />
    </FormProvider>
  );
}
