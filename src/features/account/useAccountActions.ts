import { useMutation } from '@tanstack/react-query';

import { usePlatform } from '@/shared/platform/PlatformProvider';
import { showToast } from '@/shared/ui';

import { notifyAccountDeletion } from './account-deletion';
import { requestAccountDeletion, revokeSession } from './api';
import type { Session } from './session-storage';
import { useSession } from './SessionProvider';

const DELETION_CONFIRMATION = {
  title: 'Delete your account?',
  message:
    "We'll erase your details and cancel your open bookings. Reports you have sent stay with the council, without your details. Any not yet sent are erased. This can't be undone.",
  confirmLabel: 'Delete account',
  cancelLabel: 'Keep account',
  isDestructive: true,
};

export function useAccountActions(session: Session) {
  const { requestConfirmation } = usePlatform();
  const { endSession } = useSession();

  const deletion = useMutation({
    async mutationFn() {
      await requestAccountDeletion();
      await Promise.all([endSession(), notifyAccountDeletion(session.userId)]);
      showToast('Your account has been deleted');
    },
  });

  async function signOut() {
    await endSession();
    showToast("You're signed out", { icon: 'log-out-outline' });
    // Signing out works offline. The phone has erased the token, and the server's copy then expires unused.
    await revokeSession(session.token).catch(() => undefined);
  }

  async function confirmDeletion() {
    if (await requestConfirmation(DELETION_CONFIRMATION)) deletion.mutate();
  }

  return { signOut, confirmDeletion, isDeleting: deletion.isPending, deletionError: deletion.error };
}
