export { DisplayNameField } from './components/DisplayNameField';
export { useProfile, useUpdateProfile } from './queries/useProfile';
export { useTimeZoneSync } from './queries/useTimeZoneSync';
