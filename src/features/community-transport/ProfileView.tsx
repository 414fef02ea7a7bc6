import { useState, type ReactNode } from 'react';

import { useAccountResource } from '@/features/account';
import type { Schema } from '@/shared/api/types';
import { QueryView, Screen, ScreenHeader } from '@/shared/ui';

interface ProfileViewProps {
  screenTitle: string;
  children(profile: Schema<'UserProfile'>): ReactNode;
}

/** Shows the profile's loading, offline or failed screen until there is a profile for `children`. */
export function ProfileView({ screenTitle, children }: ProfileViewProps) {
  const query = useAccountResource('profile');
  // The last profile is kept, so that a form stays mounted when its session expires.
  const [profile, setProfile] = useState(query.data);
  if (query.data && query.data !== profile) setProfile(query.data);

  if (profile) return children(profile);
  return (
    <Screen header={<ScreenHeader title={screenTitle} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
