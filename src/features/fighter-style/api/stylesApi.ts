import type { FighterStyle, FighterStyleList } from '@/infrastructure/http/api.gen';
import { httpClient } from '@/infrastructure/http/httpClient';

export async function fetchFighterStyles(): Promise<FighterStyle[]> {
  return (await httpClient.get<FighterStyleList>('/styles')).data.items;
}
