export { DisplayNameField } from './components/DisplayNameField';
export { displayNameSchema } from './domain/displayNameSchema';
export { useProfile, useUpdateProfile } from './queries/useProfile';
export { useTimeZoneSync } from './queries/useTimeZoneSync';
