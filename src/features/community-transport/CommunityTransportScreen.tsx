import { useSession } from '@/features/account';

import { MyBookings } from './MyBookings';
import { ProfileView } from './ProfileView';
import { ServiceIntroduction } from './ServiceIntroduction';

export function CommunityTransportScreen() {
  const { session, isRestored } = useSession();
  if (isRestored && !session) return <ServiceIntroduction />;
  return (
    <ProfileView screenTitle="Community transport">
      {(profile) => (profile.ctRegistered ? <MyBookings /> : <ServiceIntroduction />)}
    </ProfileView>
  );
}
