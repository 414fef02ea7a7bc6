import type { ReactNode } from 'react';

/** State and background work that features keep for as long as the app runs. */
export function FeatureProviders({ children }: { children: ReactNode }) {
  return children;
}
