import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '@/infrastructure/query/connectivity';

import { Notice } from './Notice';

/** Renders nothing while the phone is online. */
export function OfflineBanner({ detail = 'Updates resume when you reconnect.' }: { detail?: string }) {
  return useIsOnline() ? null : <Notice icon={WifiOff} message={`You’re offline. ${detail}`} />;
}
