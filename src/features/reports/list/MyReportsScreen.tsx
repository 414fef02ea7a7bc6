import { SignInGate } from '@/features/account';
import { useAppNavigation } from '@/navigation/routes';
import { useNow } from '@/shared/time/useNow';
import {
  Button,
  QueryView,
  RefreshButton,
  Screen,
  ScreenHeader,
  StaleBanner,
  StateCard,
  useUpdatedStamp,
} from '@/shared/ui';

import { useReportQueue } from '../queue/ReportQueueProvider';
import { DeliveryBanner } from './DeliveryBanner';
import { ReportCard } from './ReportCard';
import { useReportItems } from './useReportItems';

const TITLE = 'My reports';

export function MyReportsScreen() {
  return (
    <SignInGate
      screenTitle={TITLE}
      icon="document-text-outline"
      title="Sign in to see your reports"
      message="Follow each one from sent to fixed."
    >
      <ReportList />
    </SignInGate>
  );
}

function ReportList() {
  const navigation = useAppNavigation();
  const { items, query } = useReportItems();
  const { sendingReportId } = useReportQueue();
  const nowMs = useNow();
  const updatedStamp = useUpdatedStamp(query.updatedAtMs);
  const pendingCount = items.filter(({ status }) => status === 'pending').length;

  return (
    <Screen
      header={
        <ScreenHeader title={TITLE} subtitle={updatedStamp} trailing={<RefreshButton onRefresh={query.refetch} />} />
      }
      footer={<Button icon="add" label="Report damage" onPress={() => navigation.navigate('ReportDamage')} />}
      onRefresh={query.refetch}
    >
      {pendingCount > 0 ? (
        <DeliveryBanner pendingCount={pendingCount} />
      ) : (
        query.data && <StaleBanner query={query} contentName="reports" />
      )}
      {items.map((item) => (
        <ReportCard
          key={item.id}
          item={item}
          isSending={item.id === sendingReportId}
          nowMs={nowMs}
          onPress={() => navigation.navigate('ReportDetail', { reportId: item.id })}
        />
      ))}
      <QueryView
        query={query}
        failed={{ title: "Your reports didn't load" }}
        offline={{ message: 'Reports you have sent will load when you have a signal.' }}
      >
        {() =>
          items.length === 0 && (
            <StateCard
              icon="construct-outline"
              title="No reports yet"
              message="Seen a broken shelter, sign or light at a stop? Tell the council."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
