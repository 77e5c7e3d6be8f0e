import { useMutation } from '@tanstack/react-query';

import { setSession } from '@/infrastructure/session/sessionStore';

import { deleteAccount, revokeSession } from '../api/authApi';

/** Signs out on this phone even when the server cannot be reached to revoke the token. */
export function useSignOut() {
  return useMutation({ mutationFn: revokeSession, onSettled: () => setSession(null) });
}

/** `onDeleted` runs once the server has accepted the deletion, before the session ends. */
export function useDeleteAccount(onDeleted: () => Promise<void>) {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await onDeleted();
      setSession(null);
    },
  });
}
