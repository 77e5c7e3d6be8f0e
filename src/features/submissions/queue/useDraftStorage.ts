import { useState } from 'react';

import { useDevice } from '@/infrastructure/device/DeviceContext';
import { getSession } from '@/infrastructure/session/sessionStore';

import { createDraftStorage, type DraftStorage } from './draftStorage';

/** The storage of the signed-in user. The route guards unmount every caller before the user changes. */
export function useDraftStorage(): DraftStorage {
  const device = useDevice();
  const [storage] = useState(() => {
    const session = getSession();
    if (!session) throw new Error('useDraftStorage: session is null');
    return createDraftStorage(device, session.userId);
  });
  return storage;
}
