import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { fetchIdentityProviders } from '../api/authApi';
import type { IdentityClient } from '../api/requestIdentityToken';

/** The social logins that the server has configured for this platform. */
export function useIdentityClients(): IdentityClient[] {
  const { data: providers = [] } = useQuery({
    queryKey: ['identity-providers'],
    queryFn: fetchIdentityProviders,
  });
  return providers.flatMap(({ id, name, issuer, clientIds }) => {
    const clientId = clientIds[Platform.OS];
    return clientId ? [{ providerId: id, name, issuer, clientId }] : [];
  });
}
