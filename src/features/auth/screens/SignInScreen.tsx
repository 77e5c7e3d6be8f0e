import { router } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { Button } from '@/shared/ui/Button';
import { RequestError } from '@/shared/ui/RequestError';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { sizes } from '@/theme';
import heroFigure from '@assets/images/sign-in-hero.webp';

import { AuthHero } from '../components/AuthHero';
import { AuthLink } from '../components/AuthLink';
import { EmailField, PasswordField } from '../components/CredentialFields';
import { SocialSignInButtons } from '../components/SocialSignInButtons';
import { usePasswordSignIn } from '../queries/useSignIn';

export function SignInScreen() {
  const signIn = usePasswordSignIn();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submitForm = form.handleSubmit((values) => signIn.mutate(values));

  function openPasswordReset() {
    router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } });
  }

  return (
    <StackScreenLayout
      hasServerData={false}
      hero={<AuthHero title="Mongkon" tagline={'A coach’s eye on\nevery rep.'} figure={heroFigure} />}
    >
      <FormProvider {...form}>
        <EmailField onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField label="Password" onSubmit={submitForm} />
      </FormProvider>
      <View style={styles.statusRow}>
        <RequestError error={signIn.error} />
        <Touchable onPress={openPasswordReset} style={styles.resetLink}>
          <Text variant="smallStrong">Forgot password?</Text>
        </Touchable>
      </View>
      <Button label="Sign in" isBusy={signIn.isPending} onPress={submitForm} />
      <SocialSignInButtons />
      <AuthLink question="New here?" label="Create an account" onPress={() => router.push('/sign-up')} />
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 12, marginVertical: -10 },
  resetLink: { minHeight: sizes.touchTarget, justifyContent: 'center', marginLeft: 'auto' },
});
