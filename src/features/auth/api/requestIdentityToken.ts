import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, makeRedirectUri } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

import { APP_SCHEME } from '@/config/environment';
import type { SocialLoginRequest } from '@/infrastructure/http/api.gen';

/** Android also hands the redirect to the router, so it names the screen that is already open. */
const REDIRECT_PATH = 'sign-in';

/** An identity provider with the client id of this platform. */
export interface IdentityClient {
  providerId: string;
  name: string;
  issuer: string;
  clientId: string;
}

/** Runs the OIDC authorization code flow with PKCE. Returns null when the user backs out. */
export async function requestIdentityToken(client: IdentityClient): Promise<SocialLoginRequest | null> {
  const { providerId, issuer, clientId } = client;
  const discovery = await fetchDiscoveryAsync(issuer);
  const redirectUri = makeRedirectUri({ native: `${APP_SCHEME}:/${REDIRECT_PATH}`, path: REDIRECT_PATH });
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    extraParams: { nonce },
  });

  const response = await request.promptAsync(discovery);
  if (response.type === 'error' && response.params.error !== 'access_denied') {
    throw new Error(`authorize: providerId=${providerId} error=${response.error?.code}`);
  }
  if (response.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: response.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery,
  );
  if (!idToken) throw new Error(`exchange code: no id_token in the response, providerId=${providerId}`);
  return { providerId, idToken, nonce };
}
