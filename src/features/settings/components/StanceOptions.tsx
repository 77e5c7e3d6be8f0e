import { useUpdateProfile } from '@/features/account';
import type { Stance } from '@/infrastructure/http/api.gen';
import { ListCard } from '@/shared/ui/ListCard';
import { OptionRow } from '@/shared/ui/OptionRow';
import { RequestError } from '@/shared/ui/RequestError';
import { Text } from '@/shared/ui/Text';

import { StanceDiagram } from './StanceDiagram';

const OPTIONS: { stance: Stance; label: string; explanation: string }[] = [
  {
    stance: 'orthodox',
    label: 'Orthodox',
    explanation: 'Left foot in front. Suits most right-handed people.',
  },
  {
    stance: 'southpaw',
    label: 'Southpaw',
    explanation: 'Right foot in front. Suits most left-handed people.',
  },
];

export function StanceOptions({ savedStance }: { savedStance: Stance }) {
  const update = useUpdateProfile();
  const selectedStance = update.isPending ? update.variables.stance : savedStance;
  return (
    <>
      <ListCard role="radiogroup" aria-label="Stance">
        {OPTIONS.map(({ stance, label, explanation }) => (
          <OptionRow
            key={stance}
            title={label}
            subtitle={explanation}
            leading={<StanceDiagram stance={stance} />}
            isSelected={stance === selectedStance}
            onPress={() => update.mutate({ stance })}
          />
        ))}
      </ListCard>
      <RequestError error={update.error} />
      <Text variant="small" color="textSecondary">
        Lesson videos and filming tips match your stance. Reps are scored the same in either.
      </Text>
    </>
  );
}
