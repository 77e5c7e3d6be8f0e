import { useQuery } from '@tanstack/react-query';

import { useProfile } from '@/features/account';
import type { FighterStyle } from '@/infrastructure/http/api.gen';

import { fetchFighterStyles } from '../api/stylesApi';

export function useFighterStyles() {
  return useQuery({ queryKey: ['styles'], queryFn: fetchFighterStyles });
}

/** The user's style, once both the profile and the styles have loaded. */
export function useCurrentFighterStyle(): FighterStyle | undefined {
  const styleId = useProfile().data?.styleId;
  return useFighterStyles().data?.find((fighterStyle) => fighterStyle.id === styleId);
}
