import type { CameraSide, Stance } from '@/infrastructure/http/api.gen';

const SHOULDERS: Record<Stance, Record<CameraSide, string>> = {
  orthodox: { lead: 'Left', rear: 'Right' },
  southpaw: { lead: 'Right', rear: 'Left' },
};

export function describeCameraSide(cameraSide: CameraSide, stance: Stance): string {
  return `${SHOULDERS[stance][cameraSide]} shoulder to the phone`;
}
