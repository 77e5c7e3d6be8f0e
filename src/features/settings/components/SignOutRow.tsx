import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { useSignOut } from '@/features/auth';
import { useDiscardDrafts, useDraftCount } from '@/features/submissions';
import { formatCount } from '@/shared/domain/formatNumber';
import { ConfirmationSheet } from '@/shared/ui/ConfirmationSheet';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';

export function SignOutRow({ email }: { email: string | null }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const draftCount = useDraftCount();
  const discardDrafts = useDiscardDrafts();
  const signOut = useSignOut();

  async function confirmSignOut() {
    await discardDrafts();
    signOut.mutate();
  }

  return (
    <>
      <ListRow
        title="Sign out"
        subtitle={email ?? undefined}
        leading={<IconTile icon={LogOut} tone="neutral" />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Sign out?"
        message={
          draftCount > 0
            ? `Signing out discards ${formatCount(draftCount, 'clip')} that this phone hasn’t uploaded yet.`
            : 'Your clips and progress stay in your account.'
        }
        confirmLabel={draftCount > 0 ? 'Discard and sign out' : 'Sign out'}
        cancelLabel="Stay signed in"
        isBusy={signOut.isPending}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
