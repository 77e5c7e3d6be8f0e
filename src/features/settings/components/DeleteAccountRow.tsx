import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useDeleteAccount } from '@/features/auth';
import { useDiscardDrafts } from '@/features/submissions';
import { ConfirmationSheet } from '@/shared/ui/ConfirmationSheet';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { showToast } from '@/shared/ui/Toast';

export function DeleteAccountRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  const discardDrafts = useDiscardDrafts();
  const deletion = useDeleteAccount(async () => {
    await discardDrafts();
    showToast({ message: 'Your account is deleted' });
  });

  return (
    <>
      <ListRow
        title="Delete account"
        titleColor="fail"
        subtitle="Removes your clips, results and XP"
        leading={<IconTile icon={Trash} />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Delete your account?"
        message="Your account closes now. Every clip, every result and all your XP are removed within 30 days, and we confirm by e-mail. This can’t be undone."
        confirmLabel="Delete my account"
        cancelLabel="Keep my account"
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
