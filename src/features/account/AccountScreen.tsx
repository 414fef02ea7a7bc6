import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/routes';
import { getErrorMessage } from '@/shared/api/api-error';
import { Banner, Button, Card, DarkCard, DividedList, ListRow, Screen, ScreenHeader, Section, Text } from '@/shared/ui';

import type { Session } from './session-storage';
import { useSession } from './SessionProvider';
import { SignInGate } from './SignInGate';
import { useAccountActions } from './useAccountActions';
import { useAccountResource } from './useAccountResource';

export function AccountScreen() {
  const { session } = useSession();
  return (
    <SignInGate
      screenTitle="Account"
      icon="person-outline"
      title="You're not signed in"
      message="Sign in to book community transport and report damage. Everything else works without an account."
    >
      {session && <SignedInAccount session={session} />}
    </SignInGate>
  );
}

function SignedInAccount({ session }: { session: Session }) {
  const navigation = useAppNavigation();
  const { data: profile } = useAccountResource('profile');
  const { signOut, confirmDeletion, isDeleting, deletionError } = useAccountActions(session);

  return (
    <Screen header={<ScreenHeader title="Account" />}>
      <DarkCard className="gap-1">
        <Text variant="label" color="accent">
          Signed in
        </Text>
        <Text variant="title">{profile?.name ?? 'Welcome'}</Text>
        <Text color="foreground-secondary">{session.email}</Text>
      </DarkCard>
      <Card padding="rows">
        <DividedList>
          <ListRow
            icon="person-outline"
            title="Community transport details"
            subtitle={profile?.ctRegistered ? 'Phone, addresses and mobility needs' : 'Register to book trips'}
            onPress={() => navigation.navigate('Register')}
          />
          <ListRow
            icon="calendar-outline"
            title="My bookings"
            onPress={() => navigation.navigate('CommunityTransport')}
          />
          <ListRow icon="document-text-outline" title="My reports" onPress={() => navigation.navigate('MyReports')} />
        </DividedList>
      </Card>
      <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={signOut} />
      <Section title="Leaving Hereabouts">
        <View className="gap-3">
          <Text variant="supporting">Deleting your account erases your details and cancels your open bookings.</Text>
          {deletionError && <Banner tone="error" message={getErrorMessage(deletionError)} />}
          <Button variant="destructive" label="Delete account" isLoading={isDeleting} onPress={confirmDeletion} />
        </View>
      </Section>
    </Screen>
  );
}
