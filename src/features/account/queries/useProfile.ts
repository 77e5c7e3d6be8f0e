import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/infrastructure/query/queryKeys';
import { useSessionStore } from '@/infrastructure/session/sessionStore';

import { fetchProfile, updateProfile } from '../api/profileApi';

export function useProfile() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return useQuery({ queryKey: queryKeys.profile, queryFn: fetchProfile, enabled: isSignedIn });
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateProfile,
    onSuccess: async (profile) => {
      // A read that started before the update would overwrite it.
      await queryClient.cancelQueries({ queryKey: queryKeys.profile });
      queryClient.setQueryData(queryKeys.profile, profile);
      // Style weights, the style path and training days depend on the profile.
      void queryClient.invalidateQueries({ queryKey: queryKeys.lessons });
      void queryClient.invalidateQueries({ queryKey: queryKeys.stats });
    },
    // Updates run one at a time, so the last response is the newest profile.
    scope: { id: 'profile' },
  });
}
