import type { ReactNode } from 'react';

import { StackScreenLayout } from '@/navigation/StackScreenLayout';

export function CaptureLayout(layoutProps: { footer?: ReactNode; children: ReactNode }) {
  return <StackScreenLayout title="Film your rep" hasServerData={false} {...layoutProps} />;
}
