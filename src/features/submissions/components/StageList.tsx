import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { StyleSheet, View } from 'react-native';

import type { SubmissionStatus } from '@/infrastructure/http/api.gen';
import { Icon } from '@/shared/ui/Icon';
import { ListCard } from '@/shared/ui/ListCard';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

import { SpinningRing } from './SpinningRing';
import { formatMegabytes } from '../domain/formatMegabytes';
import type { Upload } from '../domain/upload';

const STAGES: { label: string; statuses: SubmissionStatus[] }[] = [
  { label: 'Uploading', statuses: ['draft', 'uploading'] },
  { label: 'Analysing', statuses: ['queued', 'analysing'] },
  { label: 'Done', statuses: ['done'] },
];

const STAGE_ICONS = {
  finished: <Icon icon={CircleCheck} color="pass" size={26} />,
  'in progress': <SpinningRing size={24} strokeWidth={3} color="primaryText" trackColor="failFill" />,
  paused: <Icon icon={CirclePause} color="goldText" size={26} />,
  'not started': <Icon icon={Circle} color="border" size={26} />,
};

function getStageState(stageIndex: number, status: SubmissionStatus): keyof typeof STAGE_ICONS {
  const currentIndex = STAGES.findIndex((stage) => stage.statuses.includes(status));
  if (stageIndex > currentIndex) return 'not started';
  if (stageIndex < currentIndex || status === 'done') return 'finished';
  return status === 'draft' ? 'paused' : 'in progress';
}

function describeActivity(status: SubmissionStatus, upload: Upload | undefined): string {
  if (upload?.status === 'uploading') {
    return `${formatMegabytes(upload.sentBytes)} of ${formatMegabytes(upload.draft.sizeBytes)} MB`;
  }
  if (status === 'draft') return 'Waiting';
  if (status === 'queued') return 'In the queue';
  return status === 'analysing' ? 'Tracking your body' : '';
}

export function StageList({ status, upload }: { status: SubmissionStatus; upload: Upload | undefined }) {
  return (
    <ListCard>
      {STAGES.map(({ label, statuses }, index) => {
        const state = getStageState(index, status);
        return (
          <ListRow
            key={label}
            accessible
            aria-label={`${label}: ${state}`}
            title={label}
            titleColor={state === 'not started' ? 'textSecondary' : 'text'}
            leading={<View style={styles.icon}>{STAGE_ICONS[state]}</View>}
            trailing={
              statuses.includes(status) && (
                <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.2}>
                  {describeActivity(status, upload)}
                </Text>
              )
            }
          />
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  icon: { width: 26, alignItems: 'center' },
});
