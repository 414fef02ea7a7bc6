type DeletionListener = (userId: string) => Promise<void>;

const listeners = new Set<DeletionListener>();

/** For a feature that keeps an account's data beyond sign-out. Returns the function that unsubscribes. */
export function subscribeToAccountDeletion(listener: DeletionListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function notifyAccountDeletion(userId: string): Promise<void> {
  await Promise.all([...listeners].map((listener) => listener(userId)));
}
