import type { ProfileUpdate, UserProfile } from '@/infrastructure/http/api.gen';
import { httpClient } from '@/infrastructure/http/httpClient';

export async function fetchProfile(): Promise<UserProfile> {
  return (await httpClient.get<UserProfile>('/profile')).data;
}

export async function updateProfile(update: ProfileUpdate): Promise<UserProfile> {
  return (await httpClient.patch<UserProfile>('/profile', update)).data;
}
