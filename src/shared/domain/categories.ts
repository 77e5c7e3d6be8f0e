import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { CriterionCategory, LessonCategory } from '@/infrastructure/http/api.gen';

export const CRITERION_CATEGORIES: Record<CriterionCategory, { label: string; icon: LucideIcon }> = {
  stance: { label: 'Stance', icon: Footprints },
  guard: { label: 'Guard', icon: Shield },
  rotation: { label: 'Rotation', icon: RotateCw },
  balance: { label: 'Balance', icon: Scale },
  extension: { label: 'Extension', icon: MoveUpRight },
  recovery: { label: 'Recovery', icon: Undo2 },
};

export const LESSON_CATEGORY_LABELS: Record<LessonCategory, string> = {
  punch: 'Punches',
  kick: 'Kicks',
  knee: 'Knees',
  elbow: 'Elbows',
  defence: 'Defence',
};
