import { StateMessage } from '@/shared/ui/StateMessage';

import { navigateBack } from './navigateBack';
import { StackScreenLayout } from './StackScreenLayout';

export function NotFoundScreen() {
  return (
    <StackScreenLayout title="Not found" hasServerData={false}>
      <StateMessage
        illustration="noMatch"
        title="That one missed"
        message="This link doesn’t lead anywhere in Mongkon."
        action={{ label: 'Back to training', onPress: navigateBack }}
      />
    </StackScreenLayout>
  );
}
