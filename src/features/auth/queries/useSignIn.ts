import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Session } from '@/infrastructure/http/api.gen';
import { queryKeys } from '@/infrastructure/query/queryKeys';
import { setSession } from '@/infrastructure/session/sessionStore';

import { TOKEN_RENEWAL_QUERY_KEY } from './useTokenRenewal';
import {
  confirmPasswordReset,
  logIn,
  logInWithIdentityToken,
  register,
  requestPasswordReset,
} from '../api/authApi';
import { type IdentityClient, requestIdentityToken } from '../api/requestIdentityToken';

/** Starts the session that `requestSession` returns, if any. The route guards then change the screen. */
function useSessionMutation<Request>(requestSession: (request: Request) => Promise<Session | null>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: requestSession,
    onSuccess: (session) => {
      if (!session) return;
      queryClient.removeQueries();
      queryClient.setQueryData(queryKeys.profile, session.profile);
      queryClient.setQueryData(TOKEN_RENEWAL_QUERY_KEY, null);
      setSession({ userId: session.profile.id, token: session.token });
    },
  });
}

export function usePasswordSignIn() {
  return useSessionMutation(logIn);
}

export function useSignUp() {
  return useSessionMutation(register);
}

export function useSocialSignIn() {
  return useSessionMutation(async (client: IdentityClient) => {
    const request = await requestIdentityToken(client);
    return request && logInWithIdentityToken(request);
  });
}

export function useRequestPasswordReset() {
  return useMutation({ mutationFn: requestPasswordReset });
}

export function useConfirmPasswordReset() {
  return useSessionMutation(confirmPasswordReset);
}
