import { router } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';

import { DisplayNameField } from '@/features/account';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { Button } from '@/shared/ui/Button';
import { RequestError } from '@/shared/ui/RequestError';
import heroFigure from '@assets/images/sign-up-hero.webp';

import { AuthHero } from '../components/AuthHero';
import { AuthLink } from '../components/AuthLink';
import { EmailField, PasswordField } from '../components/CredentialFields';
import { useSignUp } from '../queries/useSignIn';

export function SignUpScreen() {
  const signUp = useSignUp();
  const form = useForm({ defaultValues: { displayName: '', email: '', password: '' } });
  const submitForm = form.handleSubmit((values) => signUp.mutate(values));

  return (
    <StackScreenLayout
      hasServerData={false}
      hero={
        <AuthHero title="Start training" tagline={'Film a rep and learn\nwhat to fix.'} figure={heroFigure} />
      }
    >
      <FormProvider {...form}>
        <DisplayNameField
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField label="Password" isNew onSubmit={submitForm} />
      </FormProvider>
      <RequestError error={signUp.error} />
      <Button
        label="Create account"
        isBusy={signUp.isPending}
        onPress={submitForm}
        style={{ marginTop: 8 }}
      />
      <AuthLink
        question="Already have an account?"
        label="Sign in"
        onPress={() => router.dismissTo('/sign-in')}
      />
    </StackScreenLayout>
  );
}
