export { useSessionLifecycle } from './queries/useSessionLifecycle';
export { useDeleteAccount, useSignOut } from './queries/useSignOut';
export { useTokenRenewal } from './queries/useTokenRenewal';
export { ConnectingScreen } from './screens/ConnectingScreen';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
