import { CarClubCard } from '@/features/car-club';
import { NextBookingCard } from '@/features/community-transport';
import { useReportSummary } from '@/features/reports';
import { useAppNavigation } from '@/navigation/routes';
import { Card, DividedList, ListRow, Screen, TabHeader } from '@/shared/ui';

export function ServicesScreen() {
  const navigation = useAppNavigation();
  const reportSummary = useReportSummary();

  return (
    <Screen>
      <TabHeader title="Services" subtitle="More ways to get about, from your council." />
      <NextBookingCard
        onBook={() => navigation.navigate('NewBooking')}
        onOpen={() => navigation.navigate('CommunityTransport')}
      />
      <CarClubCard onPress={() => navigation.navigate('CarClub')} />
      <Card padding="rows">
        <DividedList>
          <ListRow
            icon="construct-outline"
            title="Report damage"
            subtitle="Broken shelter, sign or light at a stop"
            onPress={() => navigation.navigate('ReportDamage')}
          />
          <ListRow
            icon="document-text-outline"
            title="My reports"
            subtitle={reportSummary}
            onPress={() => navigation.navigate('MyReports')}
          />
        </DividedList>
      </Card>
    </Screen>
  );
}
