export { subscribeToAccountDeletion } from './account-deletion';
export { updateAccountResource } from './account-resources';
export { AccountScreen } from './AccountScreen';
export type { Session } from './session-storage';
export { SessionProvider, useSession } from './SessionProvider';
export { SignInGate } from './SignInGate';
export { SignInScreen } from './SignInScreen';
export { useAccountResource } from './useAccountResource';
export { useRequireSession } from './useRequireSession';
