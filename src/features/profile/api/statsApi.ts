import type { CategoryStats, CriterionCategory, ProfileStats } from '@/infrastructure/http/api.gen';
import { httpClient } from '@/infrastructure/http/httpClient';

export async function fetchProfileStats(): Promise<ProfileStats> {
  return (await httpClient.get<ProfileStats>('/profile/stats')).data;
}

export async function fetchCategoryStats(category: CriterionCategory): Promise<CategoryStats> {
  return (await httpClient.get<CategoryStats>(`/profile/categories/${category}`)).data;
}
