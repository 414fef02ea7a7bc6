import { useRequireSession, useSession } from '@/features/account';
import { useAppNavigation } from '@/navigation/routes';
import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { Button, Card, DarkCard, DividedList, ListRow, Screen, ScreenHeader, Text } from '@/shared/ui';

import { ServiceIllustration } from './ServiceIllustration';

const { minDaysAhead, maxDaysAhead, maxPassengers, cancellationTime } = DOMAIN_RULES.booking;

/** Explains the service to a traveller who is signed out or has not registered. */
export function ServiceIntroduction() {
  const navigation = useAppNavigation();
  const { session } = useSession();
  const requireSession = useRequireSession();

  async function openRegistration() {
    if (await requireSession()) navigation.navigate('Register');
  }

  return (
    <Screen
      header={<ScreenHeader title="Community transport" subtitle="From your council" />}
      footer={
        <>
          <Button label="Register" onPress={openRegistration} />
          {!session && <Button variant="quiet" label="Already registered? Sign in" onPress={requireSession} />}
        </>
      }
    >
      <DarkCard className="gap-1">
        <ServiceIllustration />
        <Text variant="title" role="heading" aria-level={2} className="pt-2">
          To work and back
        </Text>
        <Text color="foreground-secondary">A shared ride on a flexible route, from the place you choose.</Text>
      </DarkCard>
      <Card padding="rows">
        <DividedList>
          <ListRow icon="person-outline" title="Register once" subtitle="Tell us where you live and work" />
          <ListRow
            icon="calendar-outline"
            title={`Book ${minDaysAhead} to ${maxDaysAhead} days ahead`}
            subtitle={`For up to ${maxPassengers} passengers`}
          />
          <ListRow
            icon="mail-outline"
            title="We'll e-mail to confirm"
            subtitle={`Cancel until ${cancellationTime} the day before`}
          />
        </DividedList>
      </Card>
    </Screen>
  );
}
