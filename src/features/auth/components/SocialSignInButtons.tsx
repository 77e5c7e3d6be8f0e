import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { Divider } from '@/shared/ui/Divider';
import { RequestError } from '@/shared/ui/RequestError';
import { Text } from '@/shared/ui/Text';

import { useIdentityClients } from '../queries/useIdentityClients';
import { useSocialSignIn } from '../queries/useSignIn';

export function SocialSignInButtons() {
  const clients = useIdentityClients();
  const signIn = useSocialSignIn();
  if (clients.length === 0) return null;

  return (
    <>
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <Text variant="small" color="textSecondary">
          or
        </Text>
        <Divider style={styles.line} />
      </View>
      {clients.map((client) => (
        <Button
          key={client.providerId}
          label={`Continue with ${client.name}`}
          variant="secondary"
          isBusy={signIn.isPending && signIn.variables.providerId === client.providerId}
          onPress={() => signIn.mutate(client)}
        />
      ))}
      <RequestError error={signIn.error} />
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flex: 1 },
});
