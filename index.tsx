import { registerRootComponent } from 'expo';

import { expoDevice } from '@/infrastructure/device/expoDevice';
import { Root } from '@/Root';

registerRootComponent(() => <Root device={expoDevice} />);
