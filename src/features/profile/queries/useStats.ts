import { useQuery } from '@tanstack/react-query';

import type { CriterionCategory } from '@/infrastructure/http/api.gen';
import { queryKeys } from '@/infrastructure/query/queryKeys';

import { fetchCategoryStats, fetchProfileStats } from '../api/statsApi';

export function useProfileStats() {
  return useQuery({ queryKey: queryKeys.stats, queryFn: fetchProfileStats });
}

export function useCategoryStats(category: CriterionCategory) {
  return useQuery({ queryKey: [...queryKeys.stats, category], queryFn: () => fetchCategoryStats(category) });
}
