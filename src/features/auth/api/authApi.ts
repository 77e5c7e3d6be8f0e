import type {
  IdentityProvider,
  IdentityProviderList,
  LoginRequest,
  PasswordResetConfirmation,
  PasswordResetRequest,
  RegisterRequest,
  Session,
  SocialLoginRequest,
} from '@/infrastructure/http/api.gen';
import { httpClient } from '@/infrastructure/http/httpClient';

export async function register(request: RegisterRequest): Promise<Session> {
  return (await httpClient.post<Session>('/auth/register', request)).data;
}

export async function logIn(request: LoginRequest): Promise<Session> {
  return (await httpClient.post<Session>('/auth/login', request)).data;
}

export async function logInWithIdentityToken(request: SocialLoginRequest): Promise<Session> {
  return (await httpClient.post<Session>('/auth/social', request)).data;
}

export async function fetchIdentityProviders(): Promise<IdentityProvider[]> {
  return (await httpClient.get<IdentityProviderList>('/auth/providers')).data.items;
}

export async function refreshSession(): Promise<Session> {
  return (await httpClient.post<Session>('/auth/refresh')).data;
}

export async function revokeSession(): Promise<void> {
  await httpClient.post('/auth/logout');
}

export async function requestPasswordReset(request: PasswordResetRequest): Promise<void> {
  await httpClient.post('/auth/password-reset', request);
}

export async function confirmPasswordReset(confirmation: PasswordResetConfirmation): Promise<Session> {
  return (await httpClient.post<Session>('/auth/password-reset/confirm', confirmation)).data;
}

export async function deleteAccount(): Promise<void> {
  await httpClient.delete('/account');
}
