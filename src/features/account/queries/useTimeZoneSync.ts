import { useEffect } from 'react';

import { useProfile, useUpdateProfile } from './useProfile';

/** Keeps the profile's time zone, which decides training days and streaks, equal to the phone's. */
export function useTimeZoneSync(): void {
  const profileTimeZone = useProfile().data?.timeZone;
  const { mutate: updateProfile } = useUpdateProfile();
  useEffect(() => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    if (profileTimeZone && profileTimeZone !== timeZone) updateProfile({ timeZone });
  }, [profileTimeZone, updateProfile]);
}
