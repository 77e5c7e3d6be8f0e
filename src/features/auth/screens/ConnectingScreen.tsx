import { useProfile } from '@/features/account';
import { StackScreenLayout } from '@/navigation/StackScreenLayout';
import { Button } from '@/shared/ui/Button';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Skeleton } from '@/shared/ui/Skeleton';

import { useSignOut } from '../queries/useSignOut';

/** Shown while a session has no cached profile, as after a reinstall: the iOS keychain outlives the app's data. */
export function ConnectingScreen() {
  const signOut = useSignOut();
  return (
    <StackScreenLayout
      footer={
        <Button label="Sign out" variant="secondary" isBusy={signOut.isPending} onPress={signOut.mutate} />
      }
    >
      <QueryContent query={useProfile()} skeleton={<Skeleton blockHeights={[110, 220]} rowCount={3} />}>
        {() => null}
      </QueryContent>
    </StackScreenLayout>
  );
}
