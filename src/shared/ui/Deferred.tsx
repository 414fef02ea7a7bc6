import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in an interruptible background render, and shows `fallback` meanwhile. */
export function DeferredMount({ children, fallback = null }: { children: ReactNode; fallback?: ReactNode }) {
  return useDeferredValue(true, false) ? children : fallback;
}

/**
 * Renders each change of `children` in an interruptible background render, and shows the previous content meanwhile.
 * It suits long lists, and not controlled inputs, whose value must change at once.
 */
export function DeferredUpdates({ children }: { children: ReactNode }) {
  return useDeferredValue(children);
}
