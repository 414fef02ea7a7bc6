import { useSession } from '@/features/account';
import { LatestPostCard } from '@/features/feed';
import { useAppNavigation } from '@/navigation/routes';
import { useRegion } from '@/shared/platform/PlatformProvider';
import { Card, DividedList, ListRow, Screen, TabHeader } from '@/shared/ui';

export function MoreScreen() {
  const navigation = useAppNavigation();
  const { councilName } = useRegion();
  const { session } = useSession();

  return (
    <Screen>
      <TabHeader title="More" subtitle="Your account, travel news and help." />
      <LatestPostCard onPress={() => navigation.navigate('Feed')} />
      <Card padding="rows">
        <DividedList>
          <ListRow
            icon="person-outline"
            title="Account"
            subtitle={session?.email ?? 'Sign in for bookings and reports'}
            onPress={() => navigation.navigate('Account')}
          />
          <ListRow
            icon="heart-outline"
            title="Saved places"
            subtitle="Home, work and favourites"
            onPress={() => navigation.navigate('SavedPlaces')}
          />
        </DividedList>
      </Card>
      <Card padding="rows">
        <DividedList>
          <ListRow
            icon="newspaper-outline"
            title="Feed"
            subtitle="Roadworks, diversions and news"
            onPress={() => navigation.navigate('Feed')}
          />
          <ListRow
            icon="call-outline"
            title="Contacts"
            subtitle={councilName}
            onPress={() => navigation.navigate('Contacts')}
          />
          <ListRow
            icon="information-circle-outline"
            title="About"
            subtitle="Privacy, accessibility and credits"
            onPress={() => navigation.navigate('About')}
          />
        </DividedList>
      </Card>
    </Screen>
  );
}
